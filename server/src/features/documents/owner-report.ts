import { daysOfMonth, type Language, type Report, type ReportKind } from '@genba/contract';
import { Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { storedPhotosOf } from '../photos/queries';
import { getProperty } from '../properties/queries';
import { getReport, listReports } from '../reports/queries';
import { reportFileName, safeFileName } from './file-names';
import { writePhotos } from './photo-grid';
import { printImages, type PrintImages } from './print-images';
import {
  figuresOf,
  outcomeOf,
  repairsFrom,
  writeChecklist,
  writeNote,
  writeRepairs,
} from './report-parts';
import { writePdf, type Pdf, type Sheet } from './sheet';
import { writeFacts, writeTable } from './tables';
import { wordings } from './wording';

const MOST_REPORTS = 1000;

/** The owner's copy of one report. It holds no comments, which are internal. */
export async function reportPdf(
  reader: Reader,
  reportId: string,
  language: Language = reader.company.language,
): Promise<Pdf> {
  const report = await getReport(reader, reportId);
  if (report.voidedAt) throw new Refusal('wrong_state', 'This report is voided');
  const [property, photos, repairs] = await Promise.all([
    getProperty(reader, report.propertyId),
    storedPhotosOf(reader, 'report', report.id),
    repairsFrom(reader, [report]),
  ]);
  const words = wordings[language];
  const date = words.longDay(report.date);
  const cover = {
    language,
    title: words.reportTitles[report.kind],
    subject: `${property.name}　${date}`,
    fileName: reportFileName(report, language),
  };
  return writePdf(reader, cover, async (sheet) => {
    await writeFacts(sheet, [
      [[words.property, { text: property.name, bold: true }]],
      [[words.address, property.address]],
      [
        [words.date, date],
        [words.author, report.authorName ?? words.vendor],
      ],
      [[words.result, outcomeOf(words, [report])]],
    ]);
    const figures = figuresOf(report, photos);
    if (report.checklist.length > 0) {
      await sheet.heading(words.checklist);
      await writeChecklist(sheet, report, figures);
    }
    await writeNote(sheet, report);
    await writeRepairs(sheet, repairs);
    await writePhotos(sheet, words.photos, figures, printImages(reader, photos.length));
  });
}

async function writeVisitList(sheet: Sheet, reports: Report[]): Promise<void> {
  const { words } = sheet;
  await sheet.heading(words.visits);
  if (reports.length === 0) return sheet.paragraph(words.noVisits);
  await writeTable(
    sheet,
    [
      [words.date, 130],
      [words.kind, 80],
      [words.author, 0],
      [words.result, 120],
    ],
    reports.map((report) => [
      words.longDay(report.date),
      words.kinds[report.kind],
      report.authorName ?? words.vendor,
      outcomeOf(words, [report]),
    ]),
  );
}

async function writeVisit(sheet: Sheet, report: Report, images: PrintImages): Promise<void> {
  const { words, reader } = sheet;
  const figures = figuresOf(report, await storedPhotosOf(reader, 'report', report.id));
  const title = `${words.longDay(report.date)}　${words.kinds[report.kind]}`;
  const shortChecklistHeight = 24 * (1 + Math.min(report.checklist.length, 10));
  await sheet.banner(title, report.authorName ?? words.vendor, shortChecklistHeight);
  if (report.checklist.length > 0) await writeChecklist(sheet, report, figures);
  await writeNote(sheet, report);
  await writePhotos(sheet, words.photos, figures, images);
}

/** One property's month for its owner: a summary, then every report from the first to the last. */
export async function monthPdf(
  reader: Reader,
  propertyId: string,
  month: string,
  language: Language = reader.company.language,
): Promise<Pdf> {
  const property = await getProperty(reader, propertyId);
  const filter = { propertyId, ...daysOfMonth(month), limit: MOST_REPORTS };
  const { items, nextCursor } = await listReports(reader, filter);
  if (nextCursor) throw new Refusal('too_large', `month: has more than ${MOST_REPORTS} reports`);
  const reports = items.reverse();
  const repairs = await repairsFrom(reader, reports);
  const photoCount = reports.reduce((sum, report) => sum + report.photoCount, 0);
  const countOf = (kind: ReportKind): number => reports.filter((one) => one.kind === kind).length;

  const words = wordings[language];
  const cover = {
    language,
    title: words.monthTitle,
    subject: `${property.name}　${words.longMonth(month)}`,
    fileName: `${safeFileName(property.name, month, words.monthTitle)}.pdf`,
  };
  return writePdf(reader, cover, async (sheet) => {
    await writeFacts(sheet, [
      [[words.property, { text: property.name, bold: true }]],
      [[words.address, property.address]],
      [
        [words.period, words.longMonth(month)],
        [words.visits, words.visitCounts(countOf('patrol'), countOf('cleaning'))],
      ],
      [[words.result, outcomeOf(words, reports)]],
    ]);
    await writeVisitList(sheet, reports);
    await writeRepairs(sheet, repairs);
    const images = printImages(reader, photoCount);
    for (const report of reports) await writeVisit(sheet, report, images);
  });
}
