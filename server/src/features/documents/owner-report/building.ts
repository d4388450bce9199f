import { amountOf, placeOf, resultCell, statusCell, tones } from '../cells';
import { byPhase, type OwnerPhoto, type OwnerRepair, type OwnerVisit } from '../owner-view/records';
import { fullGrid, writeAwaited, writePhotos, type Figure, type Grid } from '../pdf/photo-grid';
import type { Sheet } from '../pdf/sheet';
import { colors, page } from '../pdf/style';
import { writeFacts, writeTable, type Cell, type Fact } from '../pdf/tables';
import type { Wording } from '../wording';
import type { BuildingContents, Move } from './contents';
import { isDealtWith, problemsOf, type Outcome, type Problem } from './figures';
import { sceneryOf, type PhotoChoice } from './photo-choice';

/** One problem or repair: a line that names it and its state, its text, then its photos. */
interface Entry {
  title: string;
  state: Cell;
  facts?: string;
  text: string | null;
  photos: OwnerPhoto[];
  awaitedCount: number;
}

const STATE_WIDTH = 150;
const TITLE = { bold: true, lines: 3 };
const FACTS = { size: 8.5, color: colors.muted };
/** A longer text may run over pages, and need not keep its photos beside it. */
const TALLEST_KEPT_TEXT = 120;
const UNDER_PHOTO = 46;

function photoRowsOf(
  words: Wording,
  photos: OwnerPhoto[],
): { figures: (Figure | null)[]; grid: Grid } {
  const figureOf = (photo: OwnerPhoto): Figure => ({
    photo,
    subject: [photo.phase && words.phases[photo.phase], photo.caption],
  });
  const { before, after } = byPhase(photos);
  const grid = fullGrid(photos.length === 4 ? 4 : 3, 4);
  // With two rows, those from after the work start the second.
  const needsGap = photos.length > 4 && after.length > 0 && before.length === 2;
  return {
    grid,
    figures: [...before.map(figureOf), ...(needsGap ? [null] : []), ...after.map(figureOf)],
  };
}

async function writeEntries(
  sheet: Sheet,
  heading: string,
  entries: Entry[],
  { isShown, images }: PhotoChoice,
): Promise<void> {
  const titleWidth = page.width - STATE_WIDTH;
  for (const [index, { title, state, facts, text, photos, awaitedCount }] of entries.entries()) {
    const shown = photos.filter(isShown);
    const { figures, grid } = photoRowsOf(sheet.words, shown);
    const textHeight = text ? sheet.heightOf(text, page.width) : 0;
    const photoHeight = shown.length > 0 ? grid.frameHeight + UNDER_PHOTO : 0;
    const height =
      sheet.heightOf(title, titleWidth, TITLE) +
      (facts ? 28 : 14) +
      (textHeight > TALLEST_KEPT_TEXT ? 30 : textHeight + photoHeight);
    if (index === 0) await sheet.heading(heading, height);
    else if (!(await sheet.makeRoom(height + 8))) sheet.y += 8;

    sheet.rule();
    const top = sheet.y + 5;
    const stateStyle = { ...state, size: 9, bold: true, align: 'right' } as const;
    sheet.text(state.text, page.left + titleWidth, top + 0.5, STATE_WIDTH, stateStyle);
    sheet.y = sheet.text(title, page.left, top, titleWidth, TITLE);
    if (facts) await sheet.paragraph(facts, FACTS);
    if (text) await sheet.paragraph(text);
    if (shown.length > 0) sheet.y += 5;
    await writePhotos(sheet, figures, { images, grid });
    if (shown.length < photos.length) {
      await sheet.footnote(sheet.words.firstPhotos(shown.length, photos.length));
    }
    await writeAwaited(sheet, awaitedCount);
  }
}

function outcomeText(words: Wording, outcome: Outcome): string {
  if ('number' in outcome) return words.outcomes[outcome.kind](outcome.number);
  if ('date' in outcome) return words.outcomes.gone(words.shortDay(outcome.date));
  return words.outcomes[outcome.kind];
}

type DayFormat = (day: string) => string;

function problemEntry(words: Wording, day: DayFormat, problem: Problem): Entry {
  const { visit, item, outcome } = problem;
  const tone = isDealtWith(problem) ? 'good' : outcome.kind === 'standing' ? 'bad' : 'inHand';
  return {
    title: `${item.title}　${words.aside(`${day(visit.date)} ${words.kinds[visit.kind]}`)}`,
    state: { text: outcomeText(words, outcome), ...tones[tone] },
    text: item.note,
    photos: visit.photos.filter(({ id }) => item.photoIds.includes(id)),
    awaitedCount: 0,
  };
}

function repairEntry(words: Wording, repair: OwnerRepair): Entry {
  const amount = amountOf(words, repair);
  const facts = [
    `${words.received} ${words.plainDay(repair.openedOn)}`,
    repair.completedOn && `${words.completedOn} ${words.plainDay(repair.completedOn)}`,
    amount && `${words.ownerPays} ${amount}`,
  ];
  const category = words.aside(words.categories[repair.category]);
  return {
    title: `#${repair.number}　${placeOf(words, repair)}　${category}`,
    state: statusCell(words, repair),
    facts: facts.filter(Boolean).join('　｜　'),
    text: repair.summary,
    photos: repair.photos,
    awaitedCount: repair.awaitedCount,
  };
}

/** A problem's note has a place of its own below. */
function remarksOf(words: Wording, { note, checklist, awaitedCount }: OwnerVisit): string {
  const items = checklist
    .filter((item) => item.result !== 'problem' && (item.note !== null || item.notDone))
    .map((item) => {
      const remark = [item.notDone && words.notDone, item.note].filter(Boolean).join(' ');
      return words.labelled(item.title, remark);
    });
  const awaited = awaitedCount > 0 && words.photosAwaited(awaitedCount);
  return [note, ...items, awaited].filter(Boolean).join('\n');
}

async function writeVisits(
  sheet: Sheet,
  building: BuildingContents,
  day: DayFormat,
  { isShown, images }: PhotoChoice,
): Promise<void> {
  const { words } = sheet;
  const { visits } = building;
  await sheet.heading(words.visits, visits.length > 0 ? 48 : 14);
  if (visits.length === 0) return sheet.paragraph(words.noVisits, tones.quiet);
  await writeTable(
    sheet,
    [
      [words.date, 80],
      [words.kind, 50],
      [words.author, 82],
      [words.result, 96],
      [words.note, 0],
    ],
    visits.map((visit) => [
      day(visit.date),
      words.kinds[visit.kind],
      { text: visit.authorName ?? words.vendor, lines: 2 },
      resultCell(words, visit),
      remarksOf(words, visit),
    ]),
    8.5,
  );
  const scenery = sceneryOf(building);
  const figures = visits.flatMap(({ kind, checklist }, index) =>
    (scenery[index] ?? []).filter(isShown).map((photo) => {
      const item = checklist.find(({ photoIds }) => photoIds.includes(photo.id));
      return { photo, subject: [words.kinds[kind], photo.caption ?? item?.title] };
    }),
  );
  if (figures.length > 0) sheet.y += 10;
  await writePhotos(sheet, figures, { images, grid: fullGrid(4, 3) });
}

function tenancyFacts(words: Wording, building: BuildingContents, day: DayFormat): Fact[][] {
  const { occupancy, moves } = building;
  const listOf = (wanted: Move['kind']): string =>
    moves
      .filter(({ kind }) => kind === wanted)
      .map(({ unitNumber, date }) => `${words.unit(unitNumber)} ${day(date)}`)
      .join(words.comma);
  return [
    [[words.occupancy, occupancy && words.occupied(occupancy)]],
    [[words.moves.in, listOf('in')]],
    [[words.moves.out, listOf('out')]],
  ];
}

/** One building's part of an owner's report. */
export async function writeBuilding(
  sheet: Sheet,
  title: string,
  building: BuildingContents,
  photos: PhotoChoice,
): Promise<void> {
  const { words } = sheet;
  const isOneYear = building.from.slice(0, 4) === building.to.slice(0, 4);
  const day = isOneYear ? words.shortDay : words.plainDay;
  await sheet.banner(title, building.address, 150);
  await writeFacts(sheet, tenancyFacts(words, building, day));
  await writeVisits(sheet, building, day, photos);
  const problems = problemsOf(building).map((problem) => problemEntry(words, day, problem));
  await writeEntries(sheet, words.problems, problems, photos);
  const repairs = building.repairs.map((repair) => repairEntry(words, repair));
  await writeEntries(sheet, words.repairs, repairs, photos);
}
