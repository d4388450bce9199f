import { newsOfChanges } from '../../../features/notifications/changes';
import { deliver, distinctNews, newsFor, type News } from '../../../features/notifications/notify';
import type { Write } from '../../../scope/scope';
import type { AnyKindRecord, Kind, Step } from '../../kinds/kind';

const MOST_NOTICES = 3;
/** An urgent repair has a notice of its own, short of a whole ledger of them. */
const MOST_URGENT_NOTICES = 20;

async function newsOfImport(
  write: Write,
  kind: Kind,
  steps: Step<AnyKindRecord>[],
): Promise<News[]> {
  if (kind.news) return kind.news(write, steps);
  if (!kind.notice) return [];
  const { targetType, subject } = kind.notice;
  const alerted = await kind.notice.alerted?.(write);
  const urgent = steps.flatMap((step) => {
    const userIds = alerted?.(step) ?? [];
    if (userIds.length === 0) return [];
    const target = { targetType, targetId: step.after.id };
    return newsFor(userIds, { reason: 'urgent_repair', subject: subject(step.after), ...target });
  });
  return [...urgent, ...(await newsOfChanges(write, targetType, steps, subject))];
}

function withinLimit(userId: string, news: News[], importId: string): News[] {
  const single = news.filter(
    ({ reason }, index) =>
      index < (reason === 'urgent_repair' ? MOST_URGENT_NOTICES : MOST_NOTICES),
  );
  if (single.length === news.length) return single;
  const summary: News = {
    userId,
    reason: 'assigned_many',
    change: 'more',
    about: news[0]?.targetType,
    subject: String(news.length - single.length),
    targetType: 'import',
    targetId: importId,
  };
  return [...single, summary];
}

/** A person gets a few notices that each open their record, and one that counts the rest. */
export async function notifyOfImport(
  write: Write,
  kind: Kind,
  steps: Step<AnyKindRecord>[],
  importId: string,
): Promise<void> {
  const byUser = new Map<string, News[]>();
  for (const piece of distinctNews(write, await newsOfImport(write, kind, steps))) {
    const news = byUser.get(piece.userId) ?? [];
    byUser.set(piece.userId, news);
    news.push(piece);
  }
  const limited = [...byUser].flatMap(([userId, news]) => withinLimit(userId, news, importId));
  await deliver(write, limited);
}
