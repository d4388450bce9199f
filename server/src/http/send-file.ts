import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export interface StoredFile {
  bytes: Buffer;
  mime: string;
  /** Makes it a download of that name. */
  fileName?: string;
}

/** Sends a file that can never run as a page, and that no browser or proxy keeps. */
export function sendFile(
  reply: FastifyReply,
  { bytes, mime, fileName }: Omit<StoredFile, 'bytes'> & { bytes: Buffer | Readable },
): FastifyReply {
  if (fileName) {
    const encoded = encodeURIComponent(fileName).replace(
      /['()*]/g,
      (character) => `%${character.charCodeAt(0).toString(16)}`,
    );
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  return reply
    .header('content-security-policy', "default-src 'none'; sandbox")
    .header('cache-control', 'no-store')
    .type(mime)
    .send(bytes);
}
