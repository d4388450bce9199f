import type { Page, PageQuery, Vendor } from '@genba/contract';
import { fetchPage } from '../../db/paging';
import type { Reader } from '../../scope/scope';

export function selectVendors({ db }: Reader) {
  return db.selectFrom('vendors').select(['id', 'name', 'trade', 'phone']);
}

export function listVendors(reader: Reader, page: PageQuery): Promise<Page<Vendor>> {
  const ordering = { table: 'vendors', by: ['name'], direction: 'asc' } as const;
  return fetchPage(selectVendors(reader), ordering, page, (row) => row);
}
