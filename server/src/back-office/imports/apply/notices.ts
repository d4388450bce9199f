import type { NoticeReason } from '@genba/contract';
import { notify } from '../../../features/notifications/notify';
import type { Write } from '../../../scope/scope';
import type { AnyEntry, Kind, Step } from '../../kinds/kind';

function reasonForAssignee({ before, after }: Step<AnyEntry>): NoticeReason | undefined {
  if (after.assigneeId !== before?.assigneeId) return 'assigned';
  return after.status === before?.status ? undefined : 'status_changed';
}

/** One notification a person: of the record if just one concerns them, else of how many do. */
export async function notifyOfImport(
  write: Write,
  { notice }: Kind,
  steps: Step<AnyEntry>[],
  importId: string,
): Promise<void> {
  if (!notice) return;
  const alerted = await notice.alerted?.(write);
  const news = new Map<string, { count: number; reason: NoticeReason; entry: AnyEntry }>();
  for (const step of steps) {
    const reasons = new Map([[step.after.assigneeId, reasonForAssignee(step)]]);
    for (const userId of alerted?.(step) ?? []) reasons.set(userId, 'urgent_repair');
    for (const [userId, reason] of reasons) {
      if (!userId || !reason) continue;
      news.set(userId, { count: (news.get(userId)?.count ?? 0) + 1, reason, entry: step.after });
    }
  }

  for (const [userId, { count, reason, entry }] of news) {
    const about = notice.targetType;
    await notify(
      write,
      [userId],
      count === 1
        ? { reason, about, subject: notice.subject(entry), targetType: about, targetId: entry.id }
        : {
            reason: 'assigned_many',
            about,
            subject: String(count),
            targetType: 'import',
            targetId: importId,
          },
    );
  }
}
