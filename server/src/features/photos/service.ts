import { createHash } from 'node:crypto';
import {
  limits,
  notAfter,
  type Markup,
  type Photo,
  type PhotoInput,
  type PhotoParentType,
  type User,
} from '@genba/contract';
import { toJson } from '../../db/tables/columns';
import { prepareImage } from '../../media/images';
import { newFileKey, thumbnailKeyOf } from '../../media/keys';
import { Refusal } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Reader, Scope, Write } from '../../scope/scope';
import { recordHistory } from '../history/history';
import { requireParent, type Parent } from '../parents';
import { getPhoto } from './queries';

/** A photo whose files are stored but which no row names yet. */
export interface StagedPhoto {
  fileKey: string;
  width: number;
  height: number;
  /** Of the bytes as they were sent. */
  digest: string;
}

/** The slow half of an upload, done before the write lock is taken. */
export async function stagePhoto({ media, company }: Reader, bytes: Buffer): Promise<StagedPhoto> {
  const { full, thumbnail, width, height } = await prepareImage(bytes);
  const fileKey = newFileKey(company.id);
  await Promise.all([media.put(fileKey, full), media.put(thumbnailKeyOf(fileKey), thumbnail)]);
  return { fileKey, width, height, digest: createHash('sha256').update(bytes).digest('base64url') };
}

export async function removePhotoFiles({ media }: Reader, fileKey: string): Promise<void> {
  await Promise.all([media.remove(fileKey), media.remove(thumbnailKeyOf(fileKey))]);
}

function parentOf(reader: Reader, photo: Partial<Photo>): Promise<Parent> | null {
  const { parentType, parentId } = photo;
  return parentType && parentId ? requireParent(reader, parentType, parentId) : null;
}

function publishPhoto(write: Write, type: `photo.${string}`, photo: Photo, parent: Parent): void {
  write.publish({
    type,
    id: photo.id,
    data: photo,
    stale: ['photos', parent.resource],
    propertyIds: [parent.propertyId],
  });
}

async function requireRoom({ db }: Reader, parent: Parent): Promise<void> {
  const { count } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('parentId', '=', parent.id)
    .where('parentType', '=', parent.type)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (count >= limits.photosPerParent) {
    const detail = `A ${parent.type} takes at most ${limits.photosPerParent} photos`;
    throw new Refusal('photo_limit', detail);
  }
}

/** Records a staged photo. The back office's photos are vendors'. */
export function savePhoto(
  write: Write,
  input: PhotoInput,
  { digest, ...file }: StagedPhoto,
): Promise<Created<Photo>> {
  const content = { ...input, digest };
  return createOnce(write, 'photo', content, {
    load: () => getPhoto(write, input.id, { evenIfRemoved: true }),
    async create() {
      const parent = await parentOf(write, input);
      if (parent) await requireRoom(write, parent);
      await write.db
        .insertInto('photos')
        .values({
          ...input,
          ...file,
          uploaderUserId: write.user?.id ?? null,
          takenAt: notAfter(input.takenAt, write.now()),
          marks: toJson(input.marks),
          createdAt: write.now(),
        })
        .execute();
      const photo = await getPhoto(write, input.id);
      if (parent) publishPhoto(write, 'photo.created', photo, parent);
      return photo;
    },
  });
}

export async function uploadPhoto(
  scope: Scope,
  input: PhotoInput,
  bytes: Buffer,
): Promise<Created<Photo>> {
  const staged = await stagePhoto(scope, bytes);
  try {
    const saved = await scope.write((write) => savePhoto(write, input, staged));
    if (!saved.isNew) await removePhotoFiles(scope, staged.fileKey);
    return saved;
  } catch (error) {
    // After any other failure the commit may have held, so the files must stay.
    if (error instanceof Refusal) await removePhotoFiles(scope, staged.fileKey);
    throw error;
  }
}

/**
 * Attaches those of a new record's photos that the same person uploaded ahead of it. The others are
 * still on their way. Call it once the record is stored and published.
 */
export async function claimPhotos(
  write: Write,
  parentType: PhotoParentType,
  parentId: string,
  photoIds: readonly string[],
): Promise<number> {
  if (photoIds.length === 0) return 0;
  const arrived = await write.db
    .selectFrom('photos')
    .select(['id', 'parentId', 'uploaderUserId'])
    .where('id', 'in', photoIds)
    .where('removedAt', 'is', null)
    .execute();
  if (arrived.length === 0) return 0;
  const uploaderId = write.user?.id ?? null;
  if (arrived.some((photo) => photo.parentId !== null || photo.uploaderUserId !== uploaderId)) {
    throw new Refusal('photo_in_use', 'A listed photo belongs to another record or uploader');
  }
  const parent = await requireParent(write, parentType, parentId);
  for (const { id } of arrived) {
    await write.db
      .updateTable('photos')
      .set({ parentType, parentId })
      .where('id', '=', id)
      .execute();
    publishPhoto(write, 'photo.created', await getPhoto(write, id), parent);
  }
  return arrived.length;
}

async function getOwnPhoto(write: Write<User>, id: string): Promise<Photo> {
  const photo = await getPhoto(write, id);
  if (photo.uploaderUserId !== write.user.id && write.user.role !== 'approver') {
    throw new Refusal('not_allowed', 'Only its uploader or an approver may change a photo');
  }
  return photo;
}

export async function markUpPhoto(write: Write<User>, id: string, markup: Markup): Promise<Photo> {
  const photo = { ...(await getOwnPhoto(write, id)), ...markup };
  await write.db
    .updateTable('photos')
    .set({ caption: markup.caption, marks: toJson(markup.marks) })
    .where('id', '=', id)
    .execute();
  const parent = await parentOf(write, photo);
  if (parent) publishPhoto(write, 'photo.updated', photo, parent);
  return photo;
}

export async function removePhoto(write: Write<User>, id: string): Promise<void> {
  const photo = await getOwnPhoto(write, id);
  if (photo.parentType === 'meter') {
    throw new Refusal('photo_in_use', 'A meter reading cannot be without its photo');
  }
  await write.db
    .updateTable('photos')
    .set({ removedAt: write.now(), removedBy: write.user.id })
    .where('id', '=', id)
    .execute();
  const parent = await parentOf(write, photo);
  if (!parent) return;
  const edits = [{ field: 'photo', from: id, to: null }];
  await recordHistory(write, parent, { action: 'photo_removed', edits });
  publishPhoto(write, 'photo.removed', photo, parent);
}
