import type { RecordOf, Resource } from '@genba/contract';

export type Delivery = 'pending' | 'failed';

/** A record as a screen shows it. `delivery` is set while it is still in the outbox. */
export type Shown<Name extends Resource> = RecordOf<Name> & { delivery?: Delivery };

export interface AnyRecord {
  id: string;
}

/** What the user's own work does to one record. Undefined stands for no record. */
export interface Change {
  resource: Resource;
  id: string;
  apply: (record: AnyRecord | undefined) => AnyRecord | undefined;
}

/** Edits a record, wherever the phone shows it. */
export function change<Name extends Resource>(
  resource: Name,
  id: string,
  edit: (record: Shown<Name>) => Shown<Name>,
): Change {
  return { resource, id, apply: (record) => record && edit(record as Shown<Name>) };
}

/** Edits a record, or makes it if there is none. */
export function upsert<Name extends Resource>(
  resource: Name,
  id: string,
  edit: (record: Shown<Name> | undefined) => Shown<Name>,
): Change {
  return { resource, id, apply: (record) => edit(record as Shown<Name> | undefined) };
}
