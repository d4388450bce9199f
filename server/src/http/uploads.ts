import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../refusal';

const FIELD_BYTES = 1024 * 1024;
const MOST_FIELDS = 16;

export interface Upload {
  fields: Record<string, string>;
  fileName: string;
  bytes: Buffer;
}

/** Reads a multipart body with one file, named `file`, of at most `maxBytes`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw invalidField('file', 'must be sent as multipart/form-data');
  const tooLarge = new Refusal('too_large', `file: is larger than ${maxBytes >> 20} MB`);
  if (Number(request.headers['content-length']) > maxBytes + FIELD_BYTES) throw tooLarge;

  const fields = new Map<string, string>();
  let file: Omit<Upload, 'fields'> | undefined;
  const limits = { fileSize: maxBytes, files: 1, fields: MOST_FIELDS, fieldSize: FIELD_BYTES };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        const { value } = part;
        fields.set(part.fieldname, typeof value === 'string' ? value : JSON.stringify(value));
        continue;
      }
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw tooLarge;
      if (part.fieldname === 'file') file = { fileName: part.filename, bytes };
    }
  } catch (error) {
    if (error === tooLarge || (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw tooLarge;
    }
    throw invalidField('body', 'is not a whole multipart form with one file');
  }
  if (!file) throw invalidField('file', 'is required');
  return { fields: Object.fromEntries(fields), ...file };
}
