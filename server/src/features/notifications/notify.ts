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
import { inBatches } from '../../db/batches';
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

export interface News extends Occasion {
  userId: string;
}

export function newsFor(userIds: readonly (string | null)[], occasion: Occasion): News[] {
  return userIds.flatMap((userId) => (userId ? { ...occasion, userId } : []));
}

/** A person's first piece of news about each record, and none for the one who acted. */
export function distinctNews({ user }: Write, news: readonly News[]): News[] {
  const firsts = new Map<string, News>();
  for (const piece of news) {
    const key = piece.userId + piece.targetId;
    if (piece.userId !== user?.id && !firsts.has(key)) firsts.set(key, piece);
  }
  return [...firsts.values()];
}

export function notify(
  write: Write,
  userIds: readonly (string | null)[],
  occasion: Occasion,
): Promise<void> {
  return deliver(write, newsFor(userIds, occasion));
}

/** Put the most important news first: a person gets one notice about a record. */
export async function deliver(write: Write, news: readonly News[]): Promise<void> {
  if (write.replay) return;
  const actorName = write.user?.displayName ?? null;
  const rows = distinctNews(write, news).map(({ userId, targetType, targetId, ...told }) => ({
    id: randomUUID(),
    userId,
    targetType,
    targetId,
    kind: noticeKind(told.reason),
    notice: toJson({ ...told, actorName }),
    read: 0,
    createdAt: write.now(),
  }));
  for (const batch of inBatches(rows)) {
    await write.db.insertInto('notifications').values(batch).execute();
  }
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
