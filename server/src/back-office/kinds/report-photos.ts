import { createHash } from 'node:crypto';
import { day, instantAt, limits } from '@genba/contract';
import { removePhotoFiles, stagePhoto, type StagedPhoto } from '../../features/photos/service';
import { prepareImage } from '../../media/images';
import { Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { foldCode } from '../cells/text';
import { refuse, Unreadable, wording } from '../wording';
import type { Draft, Preparation, Selection } from './kind';

export const photoFaults = {
  noFolder: wording(
    'is not the id of an uploaded photo. Send the photo to /back-office/media first, and give its id',
    'アップロード済みの写真IDではありません。先に /back-office/media へ送り、そのIDを指定してください',
  ),
  tooLarge: wording(
    `is larger than ${limits.photoBytes >> 20} MB or ${limits.photoPixels / 1e6} megapixels`,
    `${limits.photoBytes >> 20} MB または ${limits.photoPixels / 1e4} 万画素を超えています`,
  ),
  notAnImage: wording(
    'is not a whole JPEG, PNG, WebP or HEIC image',
    'JPEG・PNG・WebP・HEIC の画像として読めません',
  ),
  unavailable: wording(
    'is not an uploaded photo that is free to use',
    'このIDの写真はないか、別の記録で使われています',
  ),
  tooMany: wording(
    `a report takes at most ${limits.photosPerParent} photos`,
    `写真は1件の報告につき ${limits.photosPerParent} 枚までです`,
  ),
};

/** A photo that a row names: an uploaded one, or a file. */
export interface NamedPhoto {
  id: string;
  fileName?: string;
  /** The photo that this file's earlier content became. */
  replaces?: string;
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function namesIn(cell: unknown): string[] {
  const names = typeof cell === 'string' ? cell.split(/[;；|\n、,]/) : [];
  return names.map((name) => name.trim()).filter(Boolean);
}

function idFrom(parts: unknown[]): string {
  const hash = createHash('sha256').update(parts.join('\0')).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

interface Naming {
  id: string;
  code: string | null;
  vendor: string | null;
  propertyCode: string;
  date: string;
  shownPhotoIds: string[];
  removedPhotoIds: string[];
}

/**
 * Returns the function that tells which photo a name stands for. A report remembers the content of
 * each of its files, so a second run adds nothing, and a file that was replaced replaces its photo.
 */
export async function photoFinder({
  rows = [],
  folder,
}: Selection): Promise<(draft: Draft<Naming>, name: string) => NamedPhoto> {
  const digests = new Map<string, string | undefined>();
  const lastDays = new Map<string, string>();
  const days = new Map<unknown, string>();
  for (const { code, date, photoFiles } of rows) {
    if (date) days.set(code, String(date));
    for (const name of namesIn(photoFiles).filter((own) => !UUID.test(own))) {
      if (!digests.has(name)) digests.set(name, await folder?.digestOf(name));
      lastDays.set(name, [lastDays.get(name) ?? '', days.get(code) ?? ''].sort()[1] ?? '');
    }
  }

  return ({ before, after, previous, remember }, fileName) => {
    if (UUID.test(fileName)) return { id: fileName.toLowerCase() };
    const digest = digests.get(fileName);
    const key = `photo ${fileName}`;
    // Version 1 of the database knew a file's photo by its report's code and its name alone.
    const [knownId = idFrom([foldCode(after.code ?? ''), fileName]), knownDigest = digest] =
      previous[key]?.toString().split(' ') ?? [];
    const isKnown =
      before?.shownPhotoIds.includes(knownId) || before?.removedPhotoIds.includes(knownId);
    // Cameras reuse names, so a file that a later visit names is that visit's.
    const isOfLaterVisit = (lastDays.get(fileName) ?? '') > after.date;
    if (isKnown && (!digest || digest === knownDigest || isOfLaterVisit)) {
      if (digest && !(key in previous)) remember({ [key]: `${knownId} ${digest}` });
      return { id: knownId, fileName };
    }
    const id = idFrom([after.code, after.vendor, after.propertyCode, fileName, digest, knownId]);
    remember({ [key]: `${id} ${digest}` });
    return { id, fileName, replaces: isKnown ? knownId : undefined };
  };
}

/** EXIF keeps its times as text near the start of a file. The earliest is that of the capture. */
function captureTime(bytes: Buffer, timeZone: string): string | undefined {
  const stamps = bytes
    .toString('latin1', 0, 65_536)
    .match(/\d{4}:\d\d:\d\d ([01]\d|2[0-3])(:[0-5]\d){2}/g);
  const [date = '', clock = ''] = stamps?.sort()[0]?.split(' ') ?? [];
  const taken = day.safeParse(date.replaceAll(':', '-')).data;
  return taken && instantAt(taken, clock, timeZone);
}

/** By photo id. */
export type StagedFiles = Map<string, StagedPhoto & { takenAt?: string }>;

const imageFaults = {
  too_large: photoFaults.tooLarge,
  unreadable_image: photoFaults.notAnImage,
};

/** Reads and stores the files that reports name. A dry run only decodes them. */
export async function stageFiles(
  reader: Reader,
  reports: { id: string; newPhotos: NamedPhoto[] }[],
  { folder, dryRun, error }: Preparation,
): Promise<StagedFiles> {
  const staged: StagedFiles = new Map();
  for (const report of reports) {
    for (const { id, fileName } of report.newPhotos) {
      if (!fileName) continue;
      try {
        const bytes = await (folder ?? refuse(photoFaults.noFolder)).read(fileName);
        const takenAt = captureTime(bytes, reader.company.timeZone);
        if (dryRun) await prepareImage(bytes);
        else staged.set(id, { ...(await stagePhoto(reader, bytes)), takenAt });
      } catch (thrown) {
        const cause =
          thrown instanceof Unreadable
            ? thrown.wording
            : thrown instanceof Refusal && imageFaults[thrown.code as keyof typeof imageFaults];
        if (!cause) throw thrown;
        error(report.id, 'photoFiles', cause, fileName);
      }
    }
  }
  return staged;
}

export async function discardFiles(reader: Reader, staged: StagedFiles): Promise<void> {
  for (const { fileKey } of staged.values()) await removePhotoFiles(reader, fileKey);
}
