import { existsSync } from 'node:fs';
import { readFile, rm, rmdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { addDays, sortedBy, startOfDay } from '@genba/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { propertyFolder, reportFileName, tagOf } from '../../features/documents/file-names';
import { selectReports, toReport } from '../../features/reports/queries';
import { todayOf, type Reader } from '../../scope/scope';
import { exportFile, fileOfEntries } from '../exports/export';
import { filesOfPhoto, listOfficePhotos } from '../exports/photo-files';
import { exportKinds, kindNamed } from '../kinds';
import { firstOf } from '../kinds/kind';
import { replaceFile } from './folders';

/** Photos and PDFs are kept current this far back. Older files stay, and are the office's to tidy. */
const CURRENT_DAYS = 90;
/** The reports workbook has a row per checklist item, so it cannot hold every year. */
const WORKBOOK_DAYS = 366;
const WORK_MS = 5000;
const INDEX = '.genba-index.json';

export interface OutRequest {
  folder: string;
}

export interface OutResult {
  /** False when time ran out. The next call goes on from there. */
  finished: boolean;
  /** Such as a workbook that someone has open in Excel. */
  failures: string[];
  tookMs: number;
}

interface OutFile {
  /** Relative, with `/` between its parts. */
  path: string;
  /** Changes whenever the content would. */
  stamp: string;
  /** When its record arrived. */
  since: string;
  content(): Promise<Buffer | null>;
}

// Anyone in the office can edit the index, and its paths are ones that get deleted.
const insideFolder = z
  .string()
  .regex(/^(?:[^./\\:][^/\\:]*\/){1,2}[^./\\:][^/\\:]*\.(?:jpg|pdf)$|^[^./\\:]+\.xlsx$/);
const indexSchema = z.object({
  version: z.literal(1),
  files: z.record(insideFolder, z.object({ stamp: z.string(), since: z.string() })),
});

function readIndex(folder: string): Promise<z.infer<typeof indexSchema>['files']> {
  return readFile(join(folder, INDEX), 'utf8')
    .then((json) => indexSchema.parse(JSON.parse(json)).files)
    .catch(() => ({}));
}

const workbookName = ({ company }: Reader, kind: string): string =>
  `${company.language === 'ja' ? firstOf(kindNamed(exportKinds, kind).titles) : kind}.xlsx`;

async function workbooks(reader: Reader): Promise<OutFile[]> {
  const { language, epoch } = reader.company;
  const lastYear = addDays(todayOf(reader), -WORKBOOK_DAYS);
  const starts = { repairs: undefined, reports: lastYear, comments: lastYear };
  const files: OutFile[] = [];
  for (const [kind, from] of Object.entries(starts)) {
    const last = await reader.db
      .selectFrom('changes')
      .select('position')
      .where('stale', 'like', `%"${kind}"%` as never)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst();
    files.push({
      path: workbookName(reader, kind),
      stamp: `${epoch} ${last?.position}`,
      since: '',
      content: () => exportFile(reader, kind, { format: 'xlsx', from, language }),
    });
  }
  return files;
}

/** Their list, then the files, newest first. */
async function photos(reader: Reader, since: string): Promise<OutFile[]> {
  const types = ['report', 'repair', 'moveout', 'meter'] as const;
  const recent = await listOfficePhotos(reader, { types, arrivedSince: since });
  const { language } = reader.company;
  const list = {
    path: workbookName(reader, 'photos'),
    stamp: tagOf(recent.map(({ file, itemTitle, caption }) => [file, itemTitle, caption]).join()),
    since: '',
    content: () => fileOfEntries(reader, 'photos', recent, { format: 'xlsx', language }),
  };
  const files = sortedBy(recent, ({ createdAt }) => createdAt)
    .reverse()
    .flatMap((photo) =>
      filesOfPhoto(reader, photo).map((file) => ({ ...file, since: photo.createdAt })),
    );
  return [list, ...files];
}

async function reportPdfs(reader: Reader, since: string): Promise<OutFile[]> {
  const rows = await selectReports(reader)
    .select((eb) => [
      eb
        .selectFrom('photos')
        .select((own) => own.fn.sum(sql`length(marks) + length(coalesce(caption, ''))`).as('size'))
        .whereRef('photos.parentId', '=', 'reports.id')
        .as('markup'),
      eb
        .selectFrom('repairs')
        .select((own) => own.fn.sum('repairs.version').as('versions'))
        .whereRef('repairs.reportId', '=', 'reports.id')
        .as('followUps'),
    ])
    .where('reports.createdAt', '>=', since)
    .where('reports.voidedAt', 'is', null)
    .orderBy('reports.createdAt', 'desc')
    .execute();
  return rows.map(({ markup, followUps, ...row }) => ({
    path: `${propertyFolder(row)}/${reportFileName(toReport(reader, row), reader.company.language)}`,
    stamp: [row.version, row.photoCount, markup, followUps].join(' '),
    since: row.createdAt,
    async content() {
      const { reportPdf } = await import('../../features/documents/single-report');
      return (await reportPdf(reader, row.id)).bytes;
    },
  }));
}

/** Brings a company's `out` folder up to date, writing only what has changed. */
export async function refreshOut(reader: Reader, { folder }: OutRequest): Promise<OutResult> {
  const started = Date.now();
  const since = startOfDay(addDays(todayOf(reader), -CURRENT_DAYS), reader.company.timeZone);
  const wanted = [
    ...(await workbooks(reader)),
    ...(await photos(reader, since)),
    ...(await reportPdfs(reader, since)),
  ];
  const written = await readIndex(folder);
  const result = { finished: true, failures: [] as string[] };
  const attempt = (path: string, work: (target: string) => Promise<void>): Promise<unknown> =>
    work(join(folder, path)).catch((error: Error) =>
      result.failures.push(`${path}: ${error.message}`),
    );

  // A photo that was removed, or a report that was voided, must not stay to be sent to an owner.
  const wantedPaths = new Set(wanted.map(({ path }) => path));
  for (const [path, entry] of Object.entries(written).filter(([own]) => !wantedPaths.has(own))) {
    await attempt(path, async (target) => {
      if (entry.since >= since) {
        await rm(target, { force: true });
        await rmdir(dirname(target)).catch(() => {});
      }
      delete written[path];
    });
  }

  let deadline = Infinity;
  for (const file of wanted) {
    const isLost = file.since === '' && !existsSync(join(folder, file.path));
    if (written[file.path]?.stamp === file.stamp && !isLost) continue;
    if (Date.now() > deadline) {
      result.finished = false;
      break;
    }
    await attempt(file.path, async (target) => {
      const bytes = await file.content();
      if (bytes) await replaceFile(target, bytes);
      written[file.path] = { stamp: file.stamp, since: file.since };
      // The workbooks come first, and however long they take the rest gets its turn.
      if (file.since) deadline = Math.min(deadline, Date.now() + WORK_MS);
    });
  }
  await replaceFile(join(folder, INDEX), JSON.stringify({ version: 1, files: written }));
  return { ...result, tookMs: Date.now() - started };
}
