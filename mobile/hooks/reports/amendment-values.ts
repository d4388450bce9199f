import type { CheckResult, Report } from '@genba/contract';

/** What an amendment can change. */
export interface Findings {
  version: number;
  date: string;
  note: string;
  checklist: { id: string; title: string; result: CheckResult; note: string }[];
}

export function findingsOf({ version, date, note, checklist }: Report): Findings {
  return {
    version,
    date,
    note,
    checklist: checklist.map(({ photoIds, ...item }) => ({ ...item, note: item.note ?? '' })),
  };
}

/** The latest report with the user's edits on top: whatever they left alone follows `latest`. */
export function rebased(mine: Findings, base: Findings, latest: Findings): Findings {
  const pick = <Value>(own: Value, was: Value, is: Value): Value => (own === was ? is : own);
  return {
    version: latest.version,
    date: pick(mine.date, base.date, latest.date),
    note: pick(mine.note, base.note, latest.note),
    checklist: latest.checklist.map((item) => {
      const [own, was] = [mine, base].map((side) =>
        side.checklist.find(({ id }) => id === item.id),
      );
      if (!own || !was) return item;
      return {
        ...item,
        result: pick(own.result, was.result, item.result),
        note: pick(own.note, was.note, item.note),
      };
    }),
  };
}
