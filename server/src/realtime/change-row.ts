import type { Selectable } from 'kysely';
import type { CompanyTables } from '../db/tables';
import { fromJson } from '../db/tables/columns';

export type ChangeRow = Omit<Selectable<CompanyTables['changes']>, 'companyId'>;

export function frameOf({ type, recordId, data }: ChangeRow): string {
  // An import's summary is for the office, and can be long. Phones ask `/sync` what it touched.
  const shown = type === 'import.completed' ? null : fromJson(data);
  return JSON.stringify({ type, id: recordId, data: shown });
}

/** Whether a session may have ended, or a role changed. */
export function touchesAccess(change: ChangeRow): boolean {
  return change.type === 'session.ended' || fromJson(change.stale).includes('members');
}
