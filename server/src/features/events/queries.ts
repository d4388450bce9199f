import {
  addDays,
  startOfDay,
  type FilterOf,
  type Page,
  type PageQuery,
  type ScheduleEvent,
} from '@genba/contract';
import { sql, type InferResult } from 'kysely';
import { fetchPage } from '../../db/paging';
import { found } from '../../refusal';
import type { Reader } from '../../scope/scope';

export function selectEvents({ db }: Reader) {
  return db
    .selectFrom('events')
    .leftJoin('properties', 'properties.id', 'events.propertyId')
    .leftJoin('users', 'users.id', 'events.assigneeId')
    .selectAll('events')
    .select([
      'properties.code as propertyCode',
      'properties.name as propertyName',
      'users.displayName as assigneeName',
    ]);
}

type EventRow = InferResult<ReturnType<typeof selectEvents>>[number];

export function toEvent({ companyId, ...row }: EventRow): ScheduleEvent {
  return { ...row, allDay: row.allDay === 1 };
}

/** Where the list of events that end after `since` begins, so that it need not walk the past. */
function selectFirstStart({ db }: Reader, since: string) {
  // For a bare `min("start")`, the databases would walk the past here instead.
  return db
    .selectFrom('events as ahead')
    .select(sql<string>`min(${sql.ref('ahead.start')} || '')`.as('start'))
    .where('ahead.end', '>', since);
}

/** Every event that touches the company's days `from` to `to`, the earliest first. */
export function listEvents(
  reader: Reader,
  { from, to, assigneeIds, propertyId, ...page }: FilterOf<'events'> & PageQuery,
): Promise<Page<ScheduleEvent>> {
  const { timeZone } = reader.company;
  let query = selectEvents(reader);
  const since = from && startOfDay(from, timeZone);
  if (since) query = query.where('events.end', '>', since);
  if (since && !assigneeIds && !propertyId) {
    query = query.where('events.start', '>=', selectFirstStart(reader, since));
  }
  if (to) query = query.where('events.start', '<', startOfDay(addDays(to, 1), timeZone));
  if (assigneeIds) query = query.where('events.assigneeId', 'in', assigneeIds);
  if (propertyId) query = query.where('events.propertyId', '=', propertyId);
  const ordering = { table: 'events', by: ['start', 'id'], direction: 'asc' } as const;
  return fetchPage(query, ordering, page, toEvent);
}

export async function getEvent(reader: Reader, id: string): Promise<ScheduleEvent> {
  const row = await selectEvents(reader).where('events.id', '=', id).executeTakeFirst();
  return toEvent(found(row, 'event'));
}
