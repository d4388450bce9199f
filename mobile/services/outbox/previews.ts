import { blankFollowUp, usageOf, type User } from '@genba/contract';
import type { EntryPlace, Intent, OutboxEntry, Payloads, RecordKind } from './entries';
import type { RecordOfKind } from './kinds';

const KEPT_SCHEME = 'kept://';

/** The URL of a photo that is still on the phone. */
export const keptUrl = (file: string): string => KEPT_SCHEME + file;

export function keptFileOf(url: string): string | null {
  return url.startsWith(KEPT_SCHEME) ? url.slice(KEPT_SCHEME.length) : null;
}

interface Context {
  user: User;
  place: EntryPlace;
  savedAt: string;
}

const NOWHERE: EntryPlace = {
  propertyId: '',
  propertyCode: '',
  propertyName: '',
  unitNumber: null,
};
/** Its photos are laid over a record like any others. */
const firstVersion = { code: null, version: 1, photoCount: 0, thumbnailUrl: null };

const previews: {
  [Kind in RecordKind]: (payload: Payloads[Kind], context: Context) => RecordOfKind<Kind>;
} = {
  repair: (repair, { user, place, savedAt }) => ({
    ...place,
    ...repair,
    ...blankFollowUp,
    ...firstVersion,
    unitNumber: place.unitNumber ?? null,
    // The server gives the number.
    number: 0,
    status: 'received',
    assigneeId: null,
    assigneeName: null,
    createdBy: user.id,
    createdByName: user.displayName,
    createdAt: savedAt,
    updatedAt: savedAt,
  }),
  report: (report, { user, place, savedAt }) => ({
    ...place,
    ...report,
    ...firstVersion,
    authorType: 'staff',
    authorUserId: user.id,
    authorName: user.displayName,
    voidedAt: null,
    createdAt: savedAt,
  }),
  reading: (reading, { user, place }) => ({
    ...place,
    ...reading,
    unitNumber: place.unitNumber ?? '',
    usage: usageOf(reading),
    thumbnailUrl: null,
    readBy: user.id,
    readByName: user.displayName,
  }),
  comment: (comment, { user, savedAt }) => ({
    ...comment,
    authorId: user.id,
    authorName: user.displayName,
    createdAt: savedAt,
  }),
  toggle: ({ task, done, at }, { user }) => ({
    ...task,
    doneAt: done ? at : null,
    doneBy: done ? user.id : null,
    doneByName: done ? user.displayName : null,
  }),
  photo: ({ file, parentType = null, parentId = null, phase = null, ...photo }, { user }) => ({
    ...photo,
    parentType,
    parentId,
    phase,
    url: keptUrl(file),
    thumbnailUrl: keptUrl(file),
    uploaderType: 'staff',
    uploaderUserId: user.id,
    uploaderName: user.displayName,
  }),
};

/** The record as it will be once the step has arrived. */
export function previewOf<Kind extends RecordKind>(
  { kind, payload }: Intent<Kind>,
  { place, savedAt }: OutboxEntry,
  user: User,
): RecordOfKind<Kind> {
  return previews[kind](payload, { user, place: place ?? NOWHERE, savedAt });
}
