import {
  problemCountOf,
  sortedBy,
  type CheckResult,
  type Repair,
  type Report,
} from '@genba/contract';
import { inBatches } from '../../db/batches';
import type { Reader } from '../../scope/scope';
import type { StoredPhoto } from '../photos/queries';
import { selectRepairs, toRepair } from '../repairs/queries';
import type { Figure } from './photo-grid';
import { colors, type Sheet } from './sheet';
import { writeTable, type Cell } from './tables';
import { placeOf, type Wording } from './wording';

const resultStyles: Record<CheckResult, Omit<Cell, 'text'>> = {
  ok: { color: colors.good },
  problem: { color: colors.bad, bold: true },
  na: { color: colors.muted },
};

export async function repairsFrom(reader: Reader, reports: Report[]): Promise<Repair[]> {
  const repairs: Repair[] = [];
  for (const ids of inBatches(reports.map(({ id }) => id))) {
    const rows = await selectRepairs(reader).where('repairs.reportId', 'in', ids).execute();
    repairs.push(...rows.map((row) => toRepair(reader, row)));
  }
  return sortedBy(repairs, ({ number }) => number);
}

/** Numbered in the checklist's order, with the photos of no item last. */
export function figuresOf({ checklist }: Report, photos: StoredPhoto[]): Figure[] {
  const itemOf = ({ id }: StoredPhoto) => checklist.find((item) => item.photoIds.includes(id));
  const positionOf = (photo: StoredPhoto): number => {
    const item = itemOf(photo);
    return item ? checklist.indexOf(item) : checklist.length;
  };
  return sortedBy(photos, positionOf).map((photo) => ({
    photo,
    subject: [itemOf(photo)?.title, photo.caption],
  }));
}

export function outcomeOf(words: Wording, reports: Report[]): Cell {
  const count = reports.reduce((sum, report) => sum + problemCountOf(report), 0);
  // With nothing checked, "no problems" would claim more than the reports do.
  const checked = reports.some(({ checklist }) => checklist.some(({ result }) => result !== 'na'));
  if (!checked) return { text: '–' };
  return { text: words.problems(count), ...resultStyles[count ? 'problem' : 'ok'] };
}

export function writeChecklist(
  sheet: Sheet,
  { checklist }: Report,
  figures: Figure[],
): Promise<void> {
  const { words } = sheet;
  const rows = checklist.map(({ title, result, note, photoIds }) => {
    const numbers = figures.flatMap(({ photo }, at) => (photoIds.includes(photo.id) ? at + 1 : []));
    const remarks = [note, numbers.length > 0 && words.photoNumbers(numbers)].filter(Boolean);
    const fill = result === 'problem' ? colors.badTint : undefined;
    return [
      { text: title, fill },
      { text: words.results[result], fill, ...resultStyles[result] },
      { text: remarks.join('\n'), fill },
    ];
  });
  return writeTable(
    sheet,
    [
      [words.item, 176],
      [words.result, 74],
      [words.remarks, 0],
    ],
    rows,
  );
}

export async function writeNote(sheet: Sheet, { note }: Report): Promise<void> {
  if (!note) return;
  await sheet.heading(sheet.words.note);
  await sheet.paragraph(note);
}

/** Says what and where, and never who reported it or how to reach them. */
export async function writeRepairs(sheet: Sheet, repairs: Repair[]): Promise<void> {
  if (repairs.length === 0) return;
  const { words } = sheet;
  await sheet.heading(words.repairs, 70);
  await writeTable(
    sheet,
    [
      [words.number, 56],
      [words.place, 100],
      [words.description, 0],
      [words.status, 74],
    ],
    repairs.map((repair) => [
      `#${repair.number}`,
      placeOf(words, repair),
      repair.description,
      words.statuses[repair.status],
    ]),
  );
}
