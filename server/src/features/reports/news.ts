import {
  addDays,
  excerpt,
  needsAction,
  terms,
  type ChecklistItem,
  type Report,
} from '@genba/contract';
import { inBatches } from '../../db/batches';
import { todayOf, type Reader } from '../../scope/scope';
import { approverIds, selectDisabledIds } from '../accounts/users';
import type { RecordChange } from '../notifications/changes';
import { followersOfEach } from '../notifications/followers';
import { newsFor, type News } from '../notifications/notify';

/** A problem in an older report, such as last year's ledger, is history. */
const NEWS_DAYS = 14;

function reportSubject({ company }: Reader, report: Report): string {
  return `${report.propertyName} ${terms[company.language].reportKind[report.kind]} ${report.date}`;
}

function newProblems({ before, after }: RecordChange<Report>): ChecklistItem[] {
  const known = new Set(before?.checklist.filter(needsAction).map(({ id }) => id));
  return after.checklist.filter((item) => needsAction(item) && !known.has(item.id));
}

async function problemNews(
  reader: Reader,
  changes: readonly RecordChange<Report>[],
): Promise<News[]> {
  const oldest = addDays(todayOf(reader), -NEWS_DAYS);
  const troubled = changes.filter(
    (change) => change.after.date >= oldest && newProblems(change).length > 0,
  );
  const news: News[] = [];
  for (const batch of inBatches(troubled)) {
    const buildings = await reader.db
      .selectFrom('properties')
      .select(['id', 'assigneeId'])
      .where('assigneeId', 'not in', selectDisabledIds(reader))
      .where(
        'id',
        'in',
        batch.map(({ after }) => after.propertyId),
      )
      .execute();
    const caretakers = new Map(buildings.map(({ id, assigneeId }) => [id, assigneeId]));
    const approvers = await approverIds(reader);
    for (const change of batch) {
      const { id, propertyId, propertyName, authorUserId } = change.after;
      const caretaker = caretakers.get(propertyId);
      // No member of staff has seen a vendor's finding, so it must reach someone.
      const userIds = caretaker ? [caretaker] : authorUserId ? [] : approvers;
      const problems = newProblems(change).map(({ title, note }) =>
        note ? `${title}: ${note}` : title,
      );
      news.push(
        ...newsFor(userIds, {
          reason: 'status_changed',
          change: authorUserId ? 'problem' : 'vendor_problem',
          subject: `${propertyName} ${excerpt(problems.join(' / '), 80)}`,
          targetType: 'report',
          targetId: id,
        }),
      );
    }
  }
  return news;
}

/** New problems go to the building's assignee, and a change to the report's followers. */
export async function newsOfReports(
  reader: Reader,
  changes: readonly RecordChange<Report>[],
): Promise<News[]> {
  // A vendor's file that grows by a row or a photo is no amendment.
  const amended = reader.user ? changes.flatMap(({ before, after }) => (before ? after : [])) : [];
  const followers = await followersOfEach(
    reader,
    'report',
    amended.map(({ id }) => id),
  );
  const amendments = amended.flatMap((report) =>
    newsFor([...(followers.get(report.id) ?? [])], {
      reason: 'status_changed',
      change: report.voidedAt ? 'voided' : 'amended',
      subject: reportSubject(reader, report),
      targetType: 'report',
      targetId: report.id,
    }),
  );
  return [...(await problemNews(reader, changes)), ...amendments];
}
