import { companyTable } from '../ddl';

export const importSchema: string[] = [
  companyTable(
    'imports',
    `"kind" text not null, "source" text not null, "actor" text not null, "fileName" text,
    "at" text not null, "created" integer not null, "updated" integer not null,
    "unchanged" integer not null, "conflicts" integer not null, "errors" integer not null`,
  ),
  `create index "importsByTime" on "imports" ("companyId", "at", "id")`,

  companyTable('importedCells', `"kind" text not null, "cells" text not null`, ['kind', 'id']),

  companyTable('importMappings', `"entries" text not null`),

  companyTable('dropFolders', `"path" text not null`),
];
