import { randomUUID } from 'node:crypto';
import {
  historyEntrySchema,
  idParams,
  pageOf,
  pageQuery,
  type HistoryEntry,
} from '@genba/contract';
import { inBatches } from '../../db/batches';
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

/** `recordHistory` for many records of one type, a step each. */
export async function recordHistories(
  write: Write,
  recordType: string,
  entries: Pick<HistoryEntry, 'id' | 'action' | 'edits'>[],
): Promise<void> {
  const shared = { recordType, actorId: write.user?.id ?? null, at: write.now() };
  for (const batch of inBatches(entries)) {
    const counts = await write.db
      .selectFrom('history')
      .select((eb) => ['recordId', eb.fn.countAll<number>().as('count')])
      .where('recordType', '=', recordType)
      .where(
        'recordId',
        'in',
        batch.map(({ id }) => id),
      )
      .groupBy('recordId')
      .execute();
    const taken = new Map(counts.map(({ recordId, count }) => [recordId, count]));
    const rows = batch.map(({ id: recordId, action, edits }) => ({
      ...{ id: randomUUID(), recordId, action, ...shared },
      step: (taken.get(recordId) ?? 0) + 1,
      edits: toJson(edits),
    }));
    await write.db.insertInto('history').values(rows).execute();
  }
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
