import type { ApplicationFilter } from '@genba/contract';

export const caseLabels = [
  'properties.code as propertyCode',
  'properties.name as propertyName',
  'units.number as unitNumber',
  'users.displayName as assigneeName',
] as const;

/** Work that lies ahead is listed soonest first; a list that holds the past, latest first. */
export function caseListDirection({ open, needsAction, from }: ApplicationFilter): 'asc' | 'desc' {
  return open === true || needsAction === true || from !== undefined ? 'asc' : 'desc';
}
