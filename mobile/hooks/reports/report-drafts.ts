import { sortedBy } from '@genba/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks/workspace';
import { reportDraftsAmong, type ReportValues } from './report-values';

/** The visits that were begun and not submitted, the oldest first. */
export function useReportDrafts(): ReportValues[] {
  const drafts = useStore(useWorkspace().drafts.state, (state) => state.drafts);
  return useMemo(() => sortedBy(reportDraftsAmong(drafts), ({ date }) => date), [drafts]);
}
