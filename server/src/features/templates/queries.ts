import type { Page, PageQuery, Template } from '@genba/contract';
import { fetchPage } from '../../db/paging';
import { fromJson } from '../../db/tables/columns';
import type { Reader } from '../../scope/scope';

export function listTemplates({ db }: Reader, page: PageQuery): Promise<Page<Template>> {
  const query = db.selectFrom('templates').select(['id', 'kind', 'propertyId', 'titles']);
  const ordering = { table: 'templates', by: ['id'], direction: 'asc' } as const;
  return fetchPage(query, ordering, page, (row) => ({ ...row, titles: fromJson(row.titles) }));
}
