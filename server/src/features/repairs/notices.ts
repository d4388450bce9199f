import type { Repair } from '@genba/contract';
import type { Write } from '../../scope/scope';
import { approverIds } from '../accounts/users';
import { getProperty } from '../properties/queries';
import { becameUrgent, tellOfRepair } from './service';

/** One notice per person for one change, however much of it concerns them. */
export async function notifyOfRepairChange(
  write: Write,
  before: Repair,
  after: Repair,
): Promise<void> {
  let alerted: (string | null)[] = [];
  if (becameUrgent(before, after)) {
    const { assigneeId } = await getProperty(write, after.propertyId);
    alerted = [assigneeId, after.assigneeId, ...(await approverIds(write))];
    await tellOfRepair(write, alerted, 'urgent_repair', after);
  }
  if (alerted.includes(after.assigneeId)) return;
  if (after.assigneeId !== before.assigneeId) {
    await tellOfRepair(write, [after.assigneeId], 'assigned', after);
  } else if (after.status !== before.status) {
    await tellOfRepair(write, [after.assigneeId], 'status_changed', after);
  }
}
