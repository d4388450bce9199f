const quoted = (columns: string[]): string => columns.map((name) => `"${name}"`).join(', ');

/** A table of one company's rows. Ids come from phones, so they are unique only within a company. */
export function companyTable(name: string, columns: string, key: string[] = ['id']): string {
  return `create table "${name}" (
    "companyId" text not null references "companies" ("id"), "id" text not null, ${columns},
    primary key (${quoted(['companyId', ...key])}))`;
}

/** A foreign key that includes the company, so no row can point into another one. */
export function references(column: string, table: string): string {
  return `foreign key ("companyId", "${column}") references "${table}" ("companyId", "id")`;
}
