import { day, instantAt, limits } from '@genba/contract';
import { removePhotoFiles, stagePhoto, type StagedPhoto } from '../../features/photos/service';
import { prepareImage } from '../../media/images';
import { Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';
import { refuse, Unreadable, wording } from '../wording';
import type { Preparation } from './kind';
import type { NamedPhoto } from './report-photo-names';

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
