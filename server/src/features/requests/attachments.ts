import { createHash } from 'node:crypto';
import type { Attachment, User } from '@genba/contract';
import type { StoredFile } from '../../http/send-file';
import { prepareImage } from '../../media/images';
import { newFileKey } from '../../media/keys';
import { found, Refusal } from '../../refusal';
import { createOnce, type Created } from '../../scope/create-once';
import type { Reader, Scope } from '../../scope/scope';
import { getDraft, publishRequest } from './drafts';
import { getAttachmentRow, getRequest, toAttachment } from './queries';

/** Readers of PDF accept its mark anywhere in the first kilobyte. */
const PDF_HEADER_BYTES = 1024;
const LONGEST_NAME = 100;

interface SentFile {
  fileName: string;
  bytes: Buffer;
}

/** A name that is safe to save under on any device, and that ends in what the file really is. */
function safeName(sent: string, extension: 'pdf' | 'jpg'): string {
  const stem = sent
    .normalize('NFC')
    .replace(/\.[a-z][a-z\d]{1,3}$/i, '')
    .replace(/[\p{C}\\/:*?"<>|]/gu, '_')
    .trim();
  return `${Array.from(stem).slice(0, LONGEST_NAME).join('') || 'attachment'}.${extension}`;
}

/** A PDF is kept as it is. An image is encoded anew, which drops its location. */
async function prepareFile({ fileName, bytes }: SentFile): Promise<Required<StoredFile>> {
  try {
    if (bytes.subarray(0, PDF_HEADER_BYTES).includes('%PDF-')) {
      return { bytes, mime: 'application/pdf', fileName: safeName(fileName, 'pdf') };
    }
    const { full } = await prepareImage(bytes);
    return { bytes: full, mime: 'image/jpeg', fileName: safeName(fileName, 'jpg') };
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'unreadable_image') throw error;
    throw new Refusal('unsupported_file', 'file: is not a PDF, or a whole JPEG, PNG or WebP image');
  }
}

export async function attachFile(
  scope: Scope<User>,
  ids: { id: string; requestId: string },
  sent: SentFile,
): Promise<Created<Attachment>> {
  await getRequest(scope, ids.requestId);
  const { bytes, ...file } = await prepareFile(sent);
  const content = { ...ids, digest: createHash('sha256').update(sent.bytes).digest('base64url') };
  const fileKey = newFileKey(scope.company.id);
  await scope.media.put(fileKey, bytes);
  try {
    const saved = await scope.write((write) => {
      const load = async (): Promise<Attachment> =>
        toAttachment(write, await getAttachmentRow(write, ids.id));
      return createOnce(write, 'attachment', content, {
        load,
        async create() {
          await getDraft(write, ids.requestId);
          const row = { ...ids, ...file, fileKey, sizeBytes: bytes.length, createdAt: write.now() };
          await write.db.insertInto('attachments').values(row).execute();
          await publishRequest(write, 'request.updated', ids.requestId);
          return load();
        },
      });
    });
    if (!saved.isNew) await scope.media.remove(fileKey);
    return saved;
  } catch (error) {
    // After any other failure the commit may have held, so the file must stay.
    if (error instanceof Refusal) await scope.media.remove(fileKey);
    throw error;
  }
}

export async function readAttachmentFile(reader: Reader, id: string): Promise<StoredFile> {
  const { fileKey, mime, fileName } = await getAttachmentRow(reader, id);
  return { bytes: found(await reader.media.get(fileKey), 'attachment'), mime, fileName };
}

export async function removeAttachment(scope: Scope<User>, id: string): Promise<void> {
  const removedKey = await scope.write(async (write) => {
    const { requestId, fileKey } = await getAttachmentRow(write, id);
    await getDraft(write, requestId);
    await write.db.deleteFrom('attachments').where('id', '=', id).execute();
    await publishRequest(write, 'request.updated', requestId);
    return fileKey;
  });
  await scope.media.remove(removedKey);
}
