import {
  markPath,
  markStroke,
  photoParentTypes,
  sortedBy,
  wallTimeAt,
  type ChecklistItem,
  type DayRange,
  type Marked,
  type PhotoParentType,
} from '@genba/contract';
import { sql } from 'kysely';
import { inBatches } from '../../db/batches';
import { fromJson, type Json } from '../../db/tables/columns';
import { propertyFolder, safeFileName, tagOf } from '../../features/documents/file-names';
import { wordings } from '../../features/documents/wording';
import type { Reader } from '../../scope/scope';
import { duringDays } from '../kinds/selecting';
import { recordName, selectParents } from './parent-records';

const BUILDINGS_AT_ONCE = 10;

/** `from` and `to` are days of capture. */
export interface PhotoSelection extends Partial<DayRange> {
  types?: readonly PhotoParentType[];
  /** Null stands for the posts that are about no building. */
  propertyIds?: (string | null)[];
  arrivedSince?: string;
}

export interface OfficePhoto extends Marked {
  id: string;
  /** Relative, with `/` between its parts: property, then record, then time of capture. */
  file: string;
  fileKey: string;
  propertyCode: string | null;
  propertyName: string | null;
  record: string;
  recordId: string;
  itemTitle: string | undefined;
  caption: string | null;
  uploaderName: string | null;
  takenAt: string;
  createdAt: string;
}

function selectPhotos(reader: Reader, type: PhotoParentType, wanted: PhotoSelection) {
  const { propertyIds, arrivedSince } = wanted;
  let query = selectParents(reader, type)
    .innerJoin('photos', 'photos.parentId', 'parent.id')
    .leftJoin('users', 'users.id', 'photos.uploaderUserId')
    .select(['photos.id', 'photos.fileKey', 'photos.takenAt', 'photos.createdAt'])
    .select(['photos.width', 'photos.height', 'photos.marks', 'photos.caption'])
    .select('users.displayName as uploaderName')
    .$if(type === 'report', (own) =>
      own.select(sql.ref<Json<ChecklistItem[]>>('parent.checklist').as('checklist')),
    )
    .where('photos.parentType', '=', type)
    .where('photos.removedAt', 'is', null)
    .where(duringDays(reader, 'photos.takenAt', wanted));
  if (propertyIds) {
    const named = propertyIds.filter((id) => id !== null);
    query = query.where((eb) =>
      eb.or([
        ...(named.length > 0 ? [eb('parent.propertyId', 'in', named)] : []),
        ...(type === 'post' && propertyIds.includes(null)
          ? [eb('parent.propertyId', 'is', null)]
          : []),
      ]),
    );
  }
  if (arrivedSince) query = query.where('photos.createdAt', '>=', arrivedSince);
  return query;
}

function folderOf(
  { company }: Reader,
  { propertyCode, propertyName }: Pick<OfficePhoto, 'propertyCode' | 'propertyName'>,
): string {
  return propertyCode && propertyName
    ? propertyFolder({ propertyCode, propertyName })
    : wordings[company.language].folders.post;
}

/** The photos as the office gets them, without removed ones and those of voided reports. */
export async function listOfficePhotos(
  reader: Reader,
  wanted: PhotoSelection,
): Promise<OfficePhoto[]> {
  const { timeZone } = reader.company;
  const photos: OfficePhoto[] = [];
  for (const type of wanted.types ?? photoParentTypes) {
    for (const { checklist, ...row } of await selectPhotos(reader, type, wanted).execute()) {
      const { id } = row;
      const record = recordName(reader, type, row);
      const taken = wallTimeAt(row.takenAt, timeZone).replace(/[-:]/g, '').replace('T', '-');
      const item = checklist && fromJson(checklist).find(({ photoIds }) => photoIds.includes(id));
      photos.push({
        ...row,
        file: `${folderOf(reader, row)}/${safeFileName(...record)}/${taken}_${tagOf(id)}.jpg`,
        record: record.join(' '),
        itemTitle: item?.title,
        marks: fromJson(row.marks),
      });
    }
  }
  return sortedBy(photos, ({ file }) => file);
}

/** The same photos in the same order, for a few buildings at a time. */
export async function* officePhotosInParts(
  reader: Reader,
  wanted: Omit<PhotoSelection, 'propertyIds'>,
): AsyncGenerator<OfficePhoto[]> {
  const buildings = await reader.db
    .selectFrom('properties')
    .select(['id', 'code as propertyCode', 'name as propertyName'])
    .execute();
  const places = [...buildings, { id: null, propertyCode: null, propertyName: null }];
  const ids = sortedBy(places, (place) => `${folderOf(reader, place)}/`).map(({ id }) => id);
  for (const propertyIds of inBatches(ids, BUILDINGS_AT_ONCE)) {
    yield await listOfficePhotos(reader, { ...wanted, propertyIds });
  }
}

/** Whether more than this many match. It reads no further than it must to tell. */
export async function hasMorePhotosThan(
  reader: Reader,
  wanted: PhotoSelection,
  most: number,
): Promise<boolean> {
  let count = 0;
  for (const type of wanted.types ?? photoParentTypes) {
    const found = await selectPhotos(reader, type, wanted)
      .clearSelect()
      .select('photos.id')
      .limit(most - count + 1)
      .execute();
    count += found.length;
    if (count > most) return true;
  }
  return false;
}

export interface PhotoFile {
  path: string;
  /** Changes whenever the content would. */
  stamp: string;
  /** Null when storage has lost the photo. */
  content(): Promise<Buffer | null>;
}

async function withMarksDrawn(jpeg: Buffer, photo: Marked): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { color, width } = markStroke(photo);
  const paths = photo.marks.map((mark) => `<path d="${markPath(mark, photo)}"/>`);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${photo.width}" height="${photo.height}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return sharp(jpeg)
    .composite([{ input: Buffer.from(drawing) }])
    .jpeg()
    .toBuffer();
}

/** The stored photo and, beside one that has mark-up, a copy that shows it. */
export function filesOfPhoto({ media }: Reader, photo: OfficePhoto): PhotoFile[] {
  const stored = { path: photo.file, stamp: photo.id, content: () => media.get(photo.fileKey) };
  if (photo.marks.length === 0) return [stored];
  const marked = {
    path: photo.file.replace(/\.jpg$/, '_marked.jpg'),
    stamp: tagOf(JSON.stringify(photo.marks)),
    content: () => stored.content().then((jpeg) => jpeg && withMarksDrawn(jpeg, photo)),
  };
  return [stored, marked];
}
