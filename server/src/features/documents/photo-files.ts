import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import {
  addDays,
  fieldFaults,
  photoParentTypes,
  sortedBy,
  startOfDay,
  wallTimeAt,
  type PhotoParentType,
  type ReportKind,
} from '@genba/contract';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';
import { invalidField, Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { propertyFolder, safeFileName, tagOf } from './file-names';
import { wordings } from './wording';

const MOST_FILES = 10_000;

export interface PhotoSelection {
  ids?: readonly string[];
  propertyId?: string;
  /** Days of capture in the company's time zone, both included. */
  from?: string;
  to?: string;
}

export interface PhotoFile {
  id: string;
  /** Relative, with `/` between its parts: property, then day and record, then time. */
  path: string;
  fileKey: string;
  takenAt: string;
}

/** Each parent's table, and the column that tells one such record from another in a folder's name. */
const sources = {
  report: { table: 'reports', detail: 'parent.kind' },
  repair: { table: 'repairs', detail: 'parent.number' },
  moveout: { table: 'moveOuts', detail: 'units.number' },
  meter: { table: 'meterReadings', detail: 'units.number' },
  post: { table: 'posts', detail: 'units.number' },
} as const;

function selectFiles({ db, company }: Reader, type: PhotoParentType, wanted: PhotoSelection) {
  const { table, detail } = sources[type];
  let query = db
    // Kysely cannot type a join on one of several tables, so one of them stands for all.
    .selectFrom(`${table as 'repairs'} as parent`)
    .innerJoin('photos', 'photos.parentId', 'parent.id')
    .leftJoin('properties', 'properties.id', 'parent.propertyId')
    .$if(detail === 'units.number', (joined) =>
      joined.leftJoin('units', 'units.id', 'parent.unitId'),
    )
    .select(['photos.id', 'photos.fileKey', 'photos.takenAt'])
    .select(['properties.code as propertyCode', 'properties.name as propertyName'])
    .select(sql.ref<string | number | null>(detail).as('detail'))
    .where('photos.parentType', '=', type)
    .where('photos.removedAt', 'is', null);
  const { ids, propertyId, from, to } = wanted;
  const start = (day: string): string => startOfDay(day, company.timeZone);
  if (type === 'report') query = query.where(sql.ref('parent.voidedAt'), 'is', null);
  if (ids) query = query.where('photos.id', 'in', ids);
  if (propertyId) {
    const records = db.selectFrom(table).select('id').where('propertyId', '=', propertyId);
    query = query.where('photos.parentId', 'in', records);
  }
  if (from) query = query.where('photos.takenAt', '>=', start(from));
  if (to) query = query.where('photos.takenAt', '<', start(addDays(to, 1)));
  return query.limit(MOST_FILES + 1);
}

/** The photos as files for the office, without removed ones and those of voided reports. */
export async function listPhotoFiles(reader: Reader, wanted: PhotoSelection): Promise<PhotoFile[]> {
  if (wanted.from && wanted.to && wanted.to < wanted.from) {
    throw invalidField('to', fieldFaults.last_day_before_first);
  }
  if (wanted.ids?.length === 0) return [];
  const { language, timeZone } = reader.company;
  const { kinds, folders } = wordings[language];
  const files: PhotoFile[] = [];
  for (const type of photoParentTypes) {
    const rows = await selectFiles(reader, type, wanted).execute();
    if (files.length + rows.length > MOST_FILES) {
      const detail = `More than ${MOST_FILES} photos match: choose one property or fewer days`;
      throw new Refusal('too_large', detail);
    }
    for (const { detail, propertyCode, propertyName, ...photo } of rows) {
      const [day = '', clock = ''] = wallTimeAt(photo.takenAt, timeZone).split('T');
      const record = type === 'report' ? [kinds[detail as ReportKind]] : [folders[type], detail];
      const path = [
        propertyCode && propertyName
          ? propertyFolder({ propertyCode, propertyName })
          : folders.post,
        safeFileName(day, ...record),
        `${clock.replaceAll(':', '')}_${tagOf(photo.id)}.jpg`,
      ].join('/');
      files.push({ ...photo, path });
    }
  }
  return sortedBy(files, ({ path }) => path);
}

async function fillZip({ media }: Reader, zip: ZipFile, files: PhotoFile[]): Promise<void> {
  const lost: string[] = [];
  for (const { path, fileKey, takenAt } of files) {
    const bytes = await media.get(fileKey);
    if (!bytes) {
      lost.push(path);
      continue;
    }
    const entry = new PassThrough().end(bytes);
    zip.addReadStream(entry, path, {
      compress: false,
      size: bytes.length,
      mtime: new Date(takenAt),
    });
    // The next photo is read only when the receiver has taken this one.
    await finished(entry);
  }
  if (lost.length > 0) zip.addBuffer(Buffer.from(`${lost.join('\n')}\n`), 'missing-photos.txt');
  zip.end();
}

/** A zip of the photos, which holds one of them in memory at a time. */
export async function photoZip(reader: Reader, wanted: PhotoSelection): Promise<Readable> {
  const files = await listPhotoFiles(reader, wanted);
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  fillZip(reader, zip, files).catch(fail);
  return output;
}
