import type { CommentParentType, PhotoParentType, Resource } from '@genba/contract';
import { found } from '../refusal';
import type { Reader } from '../scope/scope';

const parents = {
  report: { table: 'reports', resource: 'reports' },
  repair: { table: 'repairs', resource: 'repairs' },
  moveout: { table: 'moveOuts', resource: 'move-outs' },
  meter: { table: 'meterReadings', resource: 'meter-readings' },
  post: { table: 'posts', resource: 'posts' },
} as const satisfies Record<PhotoParentType | CommentParentType, unknown>;

/** A record that photos or comments hang on. */
export interface Parent {
  type: keyof typeof parents;
  id: string;
  resource: Resource;
  propertyId: string | null;
}

export async function requireParent(
  { db }: Reader,
  type: Parent['type'],
  id: string,
): Promise<Parent> {
  const { table, resource } = parents[type];
  const row = await db
    .selectFrom(table)
    .select('propertyId')
    .where('id', '=', id)
    .executeTakeFirst();
  return { type, id, resource, propertyId: found(row, type).propertyId };
}
