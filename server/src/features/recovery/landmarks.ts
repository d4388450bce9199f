import type { Landmark, Moved } from '@genba/contract';
import type { Reader } from '../../scope/scope';

const tables = { property: 'properties', repair: 'repairs', moveout: 'moveOuts' } as const;

function candidatesFor(
  { db }: Reader,
  { kind, code, within = '' }: Landmark,
): Promise<{ id: string }[]> {
  const idsWithCode = (table: 'properties' | 'applications' | 'moveOuts') =>
    db.selectFrom(table).select('id').where('code', '=', within);
  switch (kind) {
    case 'unit':
      return db
        .selectFrom('units')
        .select('id')
        .where('propertyId', 'in', idsWithCode('properties'))
        .where('number', '=', code)
        .execute();
    case 'report':
      return db
        .selectFrom('reports')
        .select('id')
        .where('propertyId', 'in', idsWithCode('properties'))
        .where('code', '=', code)
        .execute();
    case 'application task':
    case 'moveout task':
      return db
        .selectFrom('tasks')
        .select('id')
        .where('parentId', 'in', idsWithCode(kind === 'moveout task' ? 'moveOuts' : 'applications'))
        .where('title', '=', code)
        .execute();
    default:
      return db.selectFrom(tables[kind]).select('id').where('code', '=', code).execute();
  }
}

/** Undefined unless exactly one record answers to the landmark. */
export async function findByCode(reader: Reader, landmark: Landmark): Promise<string | undefined> {
  const candidates = await candidatesFor(reader, landmark);
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

export async function findMoved(reader: Reader, landmarks: Landmark[]): Promise<Moved> {
  const moved: Moved['moved'] = [];
  for (const landmark of landmarks) {
    const to = await findByCode(reader, landmark);
    if (to && to !== landmark.id) moved.push({ from: landmark.id, to });
  }
  return { moved };
}
