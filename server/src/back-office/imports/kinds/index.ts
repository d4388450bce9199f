import { Refusal } from '../../../refusal';
import type { Kind, Listing } from './kind';
import { properties } from './properties';
import { repairs } from './repairs';
import { units } from './units';

/** Each kind comes after those that it refers to. */
export const importKinds: Record<string, Kind> = { properties, units, repairs };

export const exportKinds: Record<string, Listing> = { ...importKinds };

export function kindNamed<Found>(kinds: Record<string, Found>, name: string): Found {
  const kind = Object.hasOwn(kinds, name) ? kinds[name] : undefined;
  if (kind) return kind;
  throw new Refusal(
    'not_found',
    `No such kind: "${name}". The kinds are ${Object.keys(kinds).join(', ')}`,
  );
}
