import type { Repair, RepairFields } from '@genba/contract';
import { useStore } from 'zustand';
import { useEnqueue } from '@/hooks/data/outbox';
import { useAccount, useWorkspace } from '@/hooks/workspace';
import { savedFeedback } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { repairChangeIntent } from '@/services/edits/repair';
import { showFailure } from '@/services/feedback';
import { isUnsent, type OutboxEntry, type Step } from '@/services/outbox/entries';
import type { Delivery } from '@/services/records/changes';

/** Makes a one-tap change to a repair as the user saw it, with or without signal. */
export function useRepairChange(): (seen: Repair, wanted: Partial<RepairFields>) => void {
  const enqueue = useEnqueue();
  const { timeZone } = useAccount().company;
  return (seen, wanted) => {
    const intent = repairChangeIntent(seen, wanted, { id: newId(), timeZone });
    if (intent) enqueue([intent], seen).then(savedFeedback, showFailure);
  };
}

function isUnsentChange(step: Step, repairId: string): boolean {
  const isChange = step.kind === 'repairChange' || step.kind === 'reportedAgain';
  return isChange && step.payload.repairId === repairId && isUnsent(step);
}

/** Whether this phone's changes to a repair have yet to arrive. */
export function useChangeDelivery(repairId: string): Delivery | undefined {
  return useStore(useWorkspace().ledger.state, ({ entries }) => {
    const unsent = entries.flatMap(({ steps }) =>
      steps.filter((step) => isUnsentChange(step, repairId)),
    );
    if (unsent.length === 0) return undefined;
    return unsent.some((step) => step.state === 'refused') ? 'failed' : 'pending';
  });
}

/** The first entry with a change to this repair that the server would not take. */
export function useRefusedChange(repairId: string): OutboxEntry | undefined {
  return useStore(useWorkspace().ledger.state, ({ entries }) =>
    entries.find(({ steps }) =>
      steps.some((step) => step.refusal && isUnsentChange(step, repairId)),
    ),
  );
}
