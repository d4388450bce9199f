import { resources, type Resource, type User } from '@genba/contract';
import type { z } from 'zod';
import type { EntryPlace, OutboxEntry, Step } from '@/services/outbox/entries';
import { kindOf } from '@/services/outbox/kinds';
import type { Shown } from './changes';

const NOWHERE: EntryPlace = { propertyId: '', propertyCode: '', propertyName: '' };

function withNulls(resource: Resource, given: object): Shown<Resource> {
  const record: Record<string, unknown> = { ...given };
  for (const [field, schema] of Object.entries<z.ZodType>(resources[resource].record.shape)) {
    if (record[field] === undefined && schema.safeParse(null).success) record[field] = null;
  }
  return record as Shown<Resource>;
}

/** The record as it will be once the step has arrived. */
export function createdBy(
  step: Step,
  { place, savedAt }: OutboxEntry,
  user: User,
): Shown<Resource> | undefined {
  const { resource, creates } = kindOf(step);
  const delivery = step.state === 'refused' ? 'failed' : 'pending';
  const given = creates?.(step.payload, { user, place: place ?? NOWHERE, savedAt, delivery });
  return given && withNulls(resource, { ...given, delivery });
}
