import { foldForSearch, naturalSortKey, sortedBy, type Property, type User } from '@genba/contract';
import { useMemo } from 'react';
import { wholeSource } from '@/services/cache/sources';
import { useCached, type Loadable } from './cached';

export interface PropertyIndex {
  /** In the server's order, which is by code. */
  byCode: Property[];
  byId: Map<string, Property>;
  byName(): Property[];
  /** Those of `among` whose name, reading, code or address holds every typed word. */
  search(among: Property[], typed: string): Property[];
  /** Readies the search a slice at a time, ahead of the first keystroke. Returns what stops it. */
  prepareSearch(): () => void;
}

/** Few enough to fold within a frame on a slow phone. */
const SLICE = 200;

const indexes = new WeakMap<Property[], PropertyIndex>();

/** Keys are worked out once per fetched list, on first use, and shared by every screen. */
function indexOf(byCode: Property[]): PropertyIndex {
  const known = indexes.get(byCode);
  if (known) return known;
  let byName: Property[] | undefined;
  const searchTexts = new Map<Property, string>();
  function searchTextOf(property: Property): string {
    const { name, nameKana, code, address } = property;
    if (!searchTexts.has(property)) {
      searchTexts.set(property, foldForSearch([name, nameKana, code, address].join('\0')));
    }
    return searchTexts.get(property) as string;
  }
  const index: PropertyIndex = {
    byCode,
    byId: new Map(byCode.map((property) => [property.id, property])),
    byName: () =>
      (byName ??= sortedBy(byCode, ({ name, nameKana }) => naturalSortKey(nameKana ?? name))),
    search(among, typed) {
      const words = typed.split(/\s+/).map(foldForSearch).filter(Boolean);
      if (words.length === 0) return among;
      return among.filter((property) =>
        words.every((word) => searchTextOf(property).includes(word)),
      );
    },
    prepareSearch() {
      let timer: ReturnType<typeof setTimeout>;
      function prepareFrom(start: number): void {
        byCode.slice(start, start + SLICE).forEach(searchTextOf);
        if (searchTexts.size < byCode.length) timer = setTimeout(prepareFrom, 0, start + SLICE);
      }
      timer = setTimeout(prepareFrom, 0, 0);
      return () => clearTimeout(timer);
    },
  };
  indexes.set(byCode, index);
  return index;
}

export function usePropertyIndex(): Loadable<PropertyIndex> {
  const { data, error, retry } = useCached(wholeSource('properties', {}));
  return { data: data && indexOf(data.items), error, retry };
}

/** The members who can be given work or mentioned. */
export function useActiveMembers(): User[] {
  const { data } = useCached(wholeSource('members', {}));
  return useMemo(() => data?.items.filter((member) => member.isActive) ?? [], [data]);
}
