import { createHash } from 'node:crypto';
import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { day, instantAt, limits } from '@genba/contract';
import { removePhotoFiles, stagePhoto, type StagedPhoto } from '../../features/photos/service';
import { prepareImage } from '../../media/images';
import { Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { foldCode } from '../cells/text';
import { refuse, Unreadable, wording } from '../messages';
import type { Preparation } from './kind';

export const photoFaults = {
  noFolder: wording(
    'is not the id of an uploaded photo. Send the photo to /back-office/media first, and give its id',
    'アップロード済みの写真IDではありません。先に /back-office/media へ送り、そのIDを指定してください',
  ),
  outside: wording(
    'lies outside the folder of the file that names it',
    '取り込むファイルのフォルダーの外は指定できません',
  ),
  missing: wording(
    'is not a file beside the one that names it',
    '同じフォルダーにこのファイルがありません',
  ),
  tooLarge: wording(
    `is larger than ${limits.photoBytes >> 20} MB or ${limits.photoPixels / 1e6} megapixels`,
    `${limits.photoBytes >> 20} MB または ${limits.photoPixels / 1e4} 万画素を超えています`,
  ),
  heic: wording('is a HEIC image. Convert it to JPEG', 'HEIC 形式です。JPEG に変換してください'),
  notAnImage: wording(
    'is not a whole JPEG, PNG or WebP image',
    'JPEG・PNG・WebP の画像として読めません',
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
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** A file's id follows from its report and its name, so a second run adds nothing. */
export function photosNamed(reportCode: string, cell = ''): NamedPhoto[] {
  const names = cell
    .split(/[;；|\n、,]/)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.map((fileName) => {
    if (UUID.test(fileName)) return { id: fileName.toLowerCase() };
    const hash = createHash('sha256')
      .update(`${foldCode(reportCode)}\0${fileName}`)
      .digest('hex');
    return {
      id: hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5'),
      fileName,
    };
  });
}

function requireInside(folder: string, path: string): string {
  const route = relative(folder, path);
  return route.split(sep)[0] === '..' || isAbsolute(route) ? refuse(photoFaults.outside) : path;
}

async function readBeside(folder: string, name: string): Promise<Buffer> {
  const root = await realpath(folder);
  const named = requireInside(root, resolve(root, name.replaceAll('\\', '/')));
  // A link may lead out where the name does not.
  const path = requireInside(root, await realpath(named).catch(() => refuse(photoFaults.missing)));
  const file = await stat(path);
  if (!file.isFile()) refuse(photoFaults.missing);
  return file.size > limits.photoBytes ? refuse(photoFaults.tooLarge) : readFile(path);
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
  heic_image: photoFaults.heic,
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
        const bytes = await readBeside(folder ?? refuse(photoFaults.noFolder), fileName);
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
