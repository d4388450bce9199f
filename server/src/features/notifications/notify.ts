import { randomUUID } from 'node:crypto';
import {
  noticeKind,
  noticeText,
  type InboxItem,
  type Language,
  type Notice,
  type NotificationTarget,
} from '@genba/contract';
import type { Selectable } from 'kysely';
import type { CompanyTables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/columns';
import type { Write } from '../../scope/scope';

type InboxRow = Omit<Selectable<CompanyTables['notifications']>, 'companyId'>;

export function toInboxItem(row: InboxRow, language: Language): InboxItem {
  const { id, userId, kind, targetType, targetId, createdAt } = row;
  const notice = fromJson(row.notice);
  const text = noticeText(notice, language);
  return { id, userId, kind, targetType, targetId, text, notice, read: row.read === 1, createdAt };
}

export interface Occasion extends Omit<Notice, 'actorName'> {
  targetType: NotificationTarget;
  targetId: string;
}

/** Tells each of these people once, and never the one who acted. */
export async function notify(
  write: Write,
  userIds: readonly (string | null)[],
  { targetType, targetId, ...told }: Occasion,
): Promise<void> {
  const notice = toJson({ ...told, actorName: write.user?.displayName ?? null });
  const rows = [...new Set(userIds)]
    .filter((userId): userId is string => userId !== null && userId !== write.user?.id)
    .map((userId) => ({
      targetType,
      targetId,
      id: randomUUID(),
      userId,
      kind: noticeKind(told.reason),
      notice,
      read: 0,
      createdAt: write.now(),
    }));
  if (rows.length === 0) return;
  await write.db.insertInto('notifications').values(rows).execute();
  for (const row of rows) {
    write.publish({
      type: 'notification.created',
      id: row.id,
      data: toInboxItem(row, write.company.language),
      audience: { userId: row.userId },
      forOffice: false,
    });
  }
}
