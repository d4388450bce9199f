import { z } from 'zod';

/**
 * A backup is a zip file. Each entry but the manifest is a run of frames: four bytes of length, then
 * that many bytes. A table's frames are JSON arrays of rows. The media's are a key and its file in
 * turn, in one entry, because the zip writer slows down with every entry that it holds.
 */
export const BACKUP_FORMAT = 1;
export const MANIFEST_ENTRY = 'genba-backup.json';
export const MEDIA_ENTRY = 'media';
export const tableEntry = (table: string): string => `tables/${table}`;

/** The part of the manifest that every format keeps. */
export const manifestVersions = z.object({ format: z.int().min(1), schema: z.int().min(1) });

export const manifestSchema = manifestVersions.extend({
  createdAt: z.iso.datetime(),
  /** In the order of each row's values. */
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  /** The SHA-256 of every other entry. */
  digests: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type Row = (string | number | null)[];

const LENGTH_BYTES = 4;
const MOST_FRAME_BYTES = 256 * 1024 * 1024;

export async function* framed(frames: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const frame of frames) {
    if (frame.length > MOST_FRAME_BYTES) throw new Error('A record is too large to back up');
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(frame.length);
    yield* [length, frame];
  }
}

export async function* unframed(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let part = Buffer.alloc(LENGTH_BYTES);
  let filled = 0;
  let isLength = true;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length || filled === part.length;) {
      const copied = chunk.copy(part, filled, taken);
      taken += copied;
      filled += copied;
      if (filled < part.length) break;
      if (!isLength) yield part;
      const nextSize: number = isLength ? part.readUInt32BE() : LENGTH_BYTES;
      if (nextSize > MOST_FRAME_BYTES) throw new Error('a frame is too long');
      [part, filled, isLength] = [Buffer.alloc(nextSize), 0, !isLength];
    }
  }
  if (filled > 0 || !isLength) throw new Error('a frame is cut off');
}
