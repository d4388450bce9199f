import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReportKind } from '@genba/contract';
import type { Workspace } from '@/services/session/workspace';
import { memoized } from '@/utils/memo';

export interface Stop {
  propertyId: string;
  kind: ReportKind;
}

/** The order of one day's visits. Which of them are done follows from the reports. */
export interface Round {
  day: string;
  stops: Stop[];
}

interface RoundState {
  round: Round | null;
  /** False until the stored round has been read. */
  isRead: boolean;
  /** Whether the stops are about to be put in order, or could not be. */
  position: 'locating' | 'unknown' | null;
}

const ROUND_ROW = 'round';

/** The user's round, which stays on this phone through a restart and until sign-out. */
export const roundOf = memoized(({ rows }: Workspace): StoreApi<RoundState> => {
  const store = createStore<RoundState>(() => ({ round: null, isRead: false, position: null }));
  void rows.read<Round>(ROUND_ROW).then((stored) => {
    store.setState(({ round }) => ({ round: round ?? stored ?? null, isRead: true }));
  });
  return store;
});

export function keepRound(workspace: Workspace, round: Round): void {
  roundOf(workspace).setState({ round, position: null });
  void workspace.rows.write(ROUND_ROW, round);
}
