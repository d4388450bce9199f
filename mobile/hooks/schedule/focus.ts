import { dayAt, type ScheduleEvent } from '@genba/contract';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useToday } from '@/hooks/formats';
import { useWorkspace } from '@/hooks/workspace';
import type { Workspace } from '@/services/session/workspace';

/** What the schedule is looking at. The event form and notifications point it at an event. */
interface Focus {
  /** Null follows today. */
  day: string | null;
  teammateIds: string[];
  /** An event whose sheet was asked for from outside the schedule. */
  openEventId: string | null;
}

const focuses = new WeakMap<Workspace, StoreApi<Focus>>();

export function focusOf(workspace: Workspace): StoreApi<Focus> {
  const focus =
    focuses.get(workspace) ??
    createStore<Focus>(() => ({ day: null, teammateIds: [], openEventId: null }));
  focuses.set(workspace, focus);
  return focus;
}

/** Turns to the event's day and shows its assignee, so that it is in view. */
export function revealEvent(workspace: Workspace, { start, assigneeId }: ScheduleEvent): void {
  const { user, company } = workspace.account.getState();
  focusOf(workspace).setState(({ teammateIds }) => ({
    day: dayAt(start, company.timeZone),
    teammateIds:
      assigneeId && assigneeId !== user.id
        ? [...new Set([...teammateIds, assigneeId])]
        : teammateIds,
  }));
}

export function useScheduleFocus(): Focus & { day: string; set: (change: Partial<Focus>) => void } {
  const store = focusOf(useWorkspace());
  const [focus, today] = [useStore(store), useToday()];
  return { ...focus, day: focus.day ?? today, set: store.setState };
}
