import { randomUUID } from 'node:crypto';
import {
  historyEntrySchema,
  idParams,
  pageOf,
  pageQuery,
  type HistoryEntry,
} from '@genba/contract';
import { fetchPage } from '../../db/paging';
import { fromJson, toJson } from '../../db/tables/columns';
import type { Api } from '../../http/api';
import type { Reader, Write } from '../../scope/scope';

/** Keeps who did what to a record. Steps are numbered, since two can share a millisecond. */
export async function recordHistory(
  write: Write,
  record: { type: string; id: string },
  entry: Pick<HistoryEntry, 'action'> & Partial<Pick<HistoryEntry, 'edits' | 'at'>>,
): Promise<void> {
  await write.db
    .insertInto('history')
    .values((eb) => ({
      id: randomUUID(),
      recordType: record.type,
      recordId: record.id,
      step:
        entry.action === 'created'
          ? 1
          : eb
              .selectFrom('history')
              .select((earlier) => earlier(earlier.fn.countAll<number>(), '+', 1).as('step'))
              .where('recordType', '=', record.type)
              .where('recordId', '=', record.id),
      action: entry.action,
      actorId: write.user?.id ?? null,
      at: entry.at ?? write.now(),
      edits: toJson(entry.edits ?? []),
    }))
    .execute();
}

/** `GET /<resource>/:id/history`, oldest first. `getRecord` refuses a record that is not there. */
export function historyRoute(
  api: Api,
  resource: 'repairs' | 'reports',
  recordType: string,
  getRecord: (reader: Reader, id: string) => Promise<unknown>,
): void {
  const response = { 200: pageOf(historyEntrySchema) };
  api.get(
    `/${resource}/:id/history`,
    { schema: { tags: [resource], params: idParams, querystring: pageQuery, response } },
    async ({ scope, params, query }) => {
      await getRecord(scope, params.id);
      const entries = scope.db
        .selectFrom('history')
        .leftJoin('users', 'users.id', 'history.actorId')
        .select([
          'history.id',
          'step',
          'action',
          'actorId',
          'displayName as actorName',
          'at',
          'edits',
        ])
        .where('recordType', '=', recordType)
        .where('recordId', '=', params.id);
      const ordering = {
        table: 'history',
        by: ['step'],
        numeric: ['step'],
        direction: 'asc',
      } as const;
      return fetchPage(entries, ordering, query, ({ step, ...entry }) => ({
        ...entry,
        edits: fromJson(entry.edits),
      }));
    },
  );
}
