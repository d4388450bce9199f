import { naturalSortKey, sortedBy } from '@genba/contract';
import type { Remembered } from '../../scope/remembered';
import type { Reader } from '../../scope/scope';
import { readPacks } from './queries';

const START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');
const END = Buffer.from('],"nextCursor":null}');

export interface EncodedPack {
  sortKey: string;
  json: Buffer;
}

/** Every phone of a company asks for the same packs, so each is read and encoded once per change. */
export async function packsAsJson(
  reader: Reader,
  remembered: Remembered<EncodedPack>,
  ids: string[],
): Promise<Buffer> {
  const memory = await remembered.open(reader);
  const packs: EncodedPack[] = [];
  const missing: string[] = [];
  for (const id of new Set(ids)) {
    const known = memory.get(id);
    if (known) packs.push(known);
    else missing.push(id);
  }
  for (const pack of missing.length > 0 ? await readPacks(reader, missing) : []) {
    const { id, code } = pack.property;
    const encoded = { sortKey: naturalSortKey(code), json: Buffer.from(JSON.stringify(pack)) };
    // Records carry their people's names.
    memory.set(id, encoded, [`pack/${id}`, 'members'], encoded.json.length);
    packs.push(encoded);
  }
  const items = sortedBy(packs, ({ sortKey }) => sortKey).flatMap(({ json }) => [COMMA, json]);
  return Buffer.concat([START, ...items.slice(1), END]);
}
