import type { Property, Resource } from '@genba/contract';
import { useMemo } from 'react';
import type { Shown } from '@/services/cache/overlay';
import { packSource } from '@/services/cache/sources';
import { useCached, useOverlay, type Loadable } from './cached';

export interface ShownPack {
  property: Property;
  units: Shown<'units'>[];
  openRepairs: Shown<'repairs'>[];
  applications: Shown<'applications'>[];
  moveOuts: Shown<'move-outs'>[];
  /** Newest first, as are the readings and posts. */
  latestReports: Shown<'reports'>[];
  latestReadings: Shown<'meter-readings'>[];
  latestPosts: Shown<'posts'>[];
}

const PACKED: Resource[] = [
  'units',
  'repairs',
  'applications',
  'move-outs',
  'reports',
  'meter-readings',
  'posts',
];

/** What the phone keeps about one building, with the user's pending work in it. */
export function usePack(propertyId: string | null | undefined): Loadable<ShownPack> {
  const overlay = useOverlay(PACKED);
  const {
    data: pack,
    tick,
    error,
    retry,
  } = useCached(packSource(propertyId ?? ''), Boolean(propertyId));
  const data = useMemo(() => {
    if (!pack) return undefined;
    const here = { propertyId: pack.property.id };
    return {
      property: pack.property,
      units: overlay.list('units', here, pack.units, tick),
      openRepairs: overlay.list('repairs', { ...here, status: 'open' }, pack.openRepairs, tick),
      applications: overlay.list('applications', here, pack.applications, tick),
      moveOuts: overlay.list('move-outs', here, pack.moveOuts, tick),
      latestReports: overlay.list('reports', here, pack.latestReports, tick),
      latestReadings: overlay.list('meter-readings', here, pack.latestReadings, tick),
      latestPosts: overlay.list('posts', here, pack.latestPosts, tick),
    };
  }, [overlay, pack, tick]);
  return { data, error, retry };
}
