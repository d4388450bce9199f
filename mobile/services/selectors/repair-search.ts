import { matchesTerms, repairSearchTerms, repairSearchText, type Repair } from '@genba/contract';
import type { Held, View } from '@/services/records/view';
import { memoized } from '@/utils/memo';
import { eachInSlices } from '@/utils/slices';

const searchTextOf = memoized((repair: Repair) => repairSearchText(repair));

/** Folds the repairs' texts a slice at a time, ahead of the first keystroke. */
export function prepareRepairSearch(repairs: Repair[]): Promise<void> {
  return eachInSlices(repairs, searchTextOf);
}

export function matchesRepairSearch(
  typed: string,
  view: View,
): (repair: Held<'repairs'>) => boolean {
  const terms = repairSearchTerms(typed);
  return (repair) => matchesTerms(searchTextOf(view.shown('repairs', repair)), terms);
}
