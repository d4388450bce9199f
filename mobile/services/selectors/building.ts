import type { Property } from '@genba/contract';
import type { Shown } from '@/services/records/changes';
import type { View } from '@/services/records/view';
import { selectList } from './lists';

/** What the phone keeps about one building. */
export interface Building {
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

const POSTS_SHOWN = 3;

export function selectBuilding(view: View, propertyId: string): Building | undefined {
  const property = view.one('properties', propertyId);
  return (
    property && {
      property,
      units: selectList(view, 'units', { propertyId }),
      openRepairs: selectList(view, 'repairs', { propertyId, status: 'open' }),
      applications: selectList(view, 'applications', { propertyId, open: true }),
      moveOuts: selectList(view, 'move-outs', { propertyId, open: true }),
      latestReports: selectList(view, 'reports', { propertyId }),
      latestReadings: selectList(view, 'meter-readings', { propertyId }),
      latestPosts: selectList(view, 'posts', { propertyId }).slice(0, POSTS_SHOWN),
    }
  );
}
