import { z } from 'zod';
import { reportKinds, type ReportKind } from './reports';
import { sortedBy } from './text';
import { visitRowSchema, type VisitRow } from './visits';

export const visitListSchema = z.object({ items: z.array(visitRowSchema) });

type Counts = Pick<VisitRow, 'planned' | 'done' | 'missed'>;

export interface VisitTotal extends Counts {
  /** Null for work that no vendor does, or that has no assignee. */
  name: string | null;
  kind: ReportKind;
  buildings: number;
}

/** The most missed first, and otherwise in the order given. */
export function missedFirst<Row extends Counts>(rows: readonly Row[]): Row[] {
  return sortedBy(rows, ({ missed }) => -missed);
}

/** An extra visit to one building makes up for none missed at another, so `missed` is summed. */
export function visitTotals(rows: readonly VisitRow[], by: 'vendor' | 'assignee'): VisitTotal[] {
  const totals = new Map<string, VisitTotal>();
  for (const row of rows) {
    const { kind } = row;
    const name = by === 'vendor' ? row.vendor : row.assigneeName;
    // Two colleagues may have one name. Those with none sort last.
    const key = [
      Number(!name),
      name,
      by === 'assignee' && row.assigneeId,
      reportKinds.indexOf(kind),
    ].join();
    const total = totals.get(key) ?? { name, kind, buildings: 0, planned: 0, done: 0, missed: 0 };
    total.buildings += 1;
    total.planned += row.planned;
    total.done += row.done;
    total.missed += row.missed;
    totals.set(key, total);
  }
  return sortedBy([...totals], ([key]) => key).map(([, total]) => total);
}
