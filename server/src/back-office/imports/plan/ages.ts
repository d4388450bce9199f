import type { Reader } from '../../../scope/scope';
import { isKey, type Cells, type Kind } from '../../kinds/kind';
import type { Memory } from './memory';

// A dropped file that was refused is tried again later, when newer files may have been applied.

/** Whether a refused file that could be of this kind arrived before then, and still waits. */
export async function olderFileWaits(
  { db }: Reader,
  kindName: string,
  age: string,
): Promise<boolean> {
  const waiting = await db
    .selectFrom('droppedFiles')
    .select('id')
    .where('isWaiting', '=', 1)
    .where('arrivedAt', '<', age)
    .where((eb) => eb.or([eb('kind', '=', kindName), eb('kind', 'is', null)]))
    .executeTakeFirst();
  return waiting !== undefined;
}

/** Whether any file of this kind was applied after then. */
export async function newerFileApplied(
  { db }: Reader,
  kindName: string,
  age: string,
): Promise<boolean> {
  const applied = await db
    .selectFrom('imports')
    .select('id')
    .where('at', '>', age)
    .where('kind', '=', kindName)
    .where('errors', '=', 0)
    .executeTakeFirst();
  return applied !== undefined;
}

/** The fields that a newer file gave, with those that only make sense beside them. */
export function fieldsOfNewerFiles(kind: Kind, { givenAt }: Memory, age: string): string[] {
  if (!givenAt) return [];
  const groupOf = (name: string): string => {
    const field = kind.fields[name];
    return field?.perItem ? 'items' : (field?.group ?? name);
  };
  const newer = Object.keys(givenAt).filter((name) => (givenAt[name] ?? '') > age);
  const groups = new Set(newer.map(groupOf));
  return Object.keys(kind.fields).filter((name) => groups.has(groupOf(name)));
}

export function withAge(kind: Kind, memory: Memory, given: Partial<Cells>, age: string): Memory {
  const givenAt = { ...memory.givenAt };
  for (const [name, field] of Object.entries(kind.fields)) {
    const isGiven = name in given && !isKey(field) && field.use !== 'naming';
    if (isGiven && (givenAt[name] ?? '') < age) givenAt[name] = age;
  }
  return { ...memory, givenAt };
}
