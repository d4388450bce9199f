import { sortedBy, type Repair } from '@genba/contract';
import type { Reader } from '../../scope/scope';
import { storedPhotosOf, type StoredPhoto } from '../photos/queries';

export interface PrintedPhotos {
  photos: StoredPhoto[];
  /** How many more the record lists, which are still on their way. */
  awaitedCount: number;
}

export async function photosForPrint(
  reader: Reader,
  type: 'report' | 'repair',
  record: Pick<Repair, 'id' | 'photoIds' | 'photoCount'>,
): Promise<PrintedPhotos> {
  const photos = record.photoCount > 0 ? await storedPhotosOf(reader, type, record.id) : [];
  const awaited = record.photoIds.filter((id) => !photos.some((photo) => photo.id === id));
  // In the order that the form showed. Those added later follow, in the order taken.
  const placeOf = ({ id }: StoredPhoto): number =>
    record.photoIds.includes(id) ? record.photoIds.indexOf(id) : Infinity;
  return { photos: sortedBy(photos, placeOf), awaitedCount: awaited.length };
}
