import { plainItem, type Page, type PageQuery, type Template } from '@genba/contract';
import type { Insertable, Selectable } from 'kysely';
import { fetchPage } from '../../db/paging';
import type { CompanyTables } from '../../db/tables';
import { bit, fromJson, toJson } from '../../db/tables/columns';
import type { Reader } from '../../scope/scope';

export function toTemplate(row: Selectable<CompanyTables['templates']>): Template {
  const titles = fromJson(row.titles);
  return {
    id: row.id,
    kind: row.kind,
    propertyId: row.propertyId,
    titles,
    items: row.items ? fromJson(row.items) : titles.map(plainItem),
    adds: row.adds === 1,
  };
}

export function templateRow(
  template: Omit<Template, 'titles'>,
): Insertable<CompanyTables['templates']> {
  return {
    id: template.id,
    kind: template.kind,
    propertyId: template.propertyId,
    titles: toJson(template.items.map((item) => item.title)),
    items: toJson(template.items),
    adds: bit(template.adds),
  };
}

export async function allTemplates({ db }: Reader): Promise<Template[]> {
  return (await db.selectFrom('templates').selectAll().execute()).map(toTemplate);
}

export function listTemplates({ db }: Reader, page: PageQuery): Promise<Page<Template>> {
  const ordering = { table: 'templates', by: ['id'], direction: 'asc' } as const;
  return fetchPage(db.selectFrom('templates').selectAll(), ordering, page, toTemplate);
}
