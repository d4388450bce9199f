import { invalidField } from '../../refusal';
import type { CompanyRecord } from '../../scope/scope';

export function cursorAt(company: CompanyRecord, position: number): string {
  return `${company.epoch}.${position}`;
}

/** The feed position of a cursor, or null for one from before a restore or from elsewhere. */
export function positionOf(company: CompanyRecord, cursor: string): number | null {
  const [, epoch, position] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!position) throw invalidField('cursor', 'is not a cursor of this feed');
  return epoch === company.epoch && Number(position) <= company.lastChange
    ? Number(position)
    : null;
}
