import { sortedBy, type Repair, type RepairCategory, type RepairFilter } from '@genba/contract';
import { useEffect, useMemo, useState } from 'react';
import { useCached } from '@/hooks/data/cached';
import { usePack } from '@/hooks/data/packs';
import { usePagedRecords, type PagedList } from '@/hooks/data/records';
import { useAccount } from '@/hooks/workspace';
import { belongsInList } from '@/services/cache/list-rules';
import type { Shown } from '@/services/cache/overlay';
import { pagedSource } from '@/services/cache/sources';

const TYPING_PAUSE_MS = 300;

function useAfterPause(text: string | undefined): string | undefined {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/**
 * Any filter of the repairs. Until the server has answered it, and without signal, the open repairs
 * that the phone keeps are filtered here instead; `partial` says when that is all there will be.
 */
export function useRepairList(
  filter: RepairFilter,
): PagedList<Shown<'repairs'>> & { partial: boolean } {
  const account = useAccount();
  const search = useAfterPause(filter.search);
  const asked = usePagedRecords('repairs', { ...filter, search });
  const answered = useCached(pagedSource('repairs', { ...filter, search })).data !== undefined;
  const allOpen = usePagedRecords('repairs', { status: 'open' }).data;
  const openHere = usePack(filter.propertyId).data?.openRepairs;
  const kept = openHere ?? allOpen;
  if ((answered && search === filter.search) || !kept) return { ...asked, partial: false };

  const matching = kept.filter((repair) => belongsInList('repairs', repair, filter, account));
  const partial = asked.error !== null;
  const data = matching.length > 0 || partial ? matching : undefined;
  return { ...asked, data, hasMore: false, partial };
}

interface Likeness {
  id: string;
  propertyId: string | null;
  unitId: string | null;
  category: RepairCategory | null;
}

/** The open repairs at a property, the same unit and category first. */
export function useLikelyDuplicates({
  id,
  propertyId,
  unitId,
  category,
}: Likeness): Shown<'repairs'>[] {
  const open = usePack(propertyId).data?.openRepairs;
  return useMemo(
    () =>
      sortedBy(
        (open ?? []).filter((repair) => repair.id !== id && repair.delivery !== 'failed'),
        // With no unit chosen yet, the category says more than the place does.
        (repair) =>
          (repair.unitId === unitId ? 0 : unitId ? 4 : 1) + (repair.category === category ? 0 : 2),
      ),
    [open, id, unitId, category],
  );
}

type Fault = Pick<Repair, 'category' | 'unitId' | 'place'>;

/** The same category in the same place. A common area with no place given may be any of them. */
export function isSameFault(one: Fault, other: Fault): boolean {
  if (one.category !== other.category || one.unitId !== other.unitId) return false;
  return one.unitId !== null || !one.place || !other.place || one.place === other.place;
}
