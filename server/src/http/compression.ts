import zlib from 'node:zlib';
import compress from '@fastify/compress';
import type { Api } from './api';

/** Up to the size of a page, compressing on the spot costs less than setting up a stream. */
const PAGE_BYTES = 64 * 1024;
const KEPT_ANSWERS = 32;

/** Many phones get the very same page within moments. Comparing bytes is far cheaper than gzip. */
function gzipEachOnce(): (plain: Buffer) => Buffer {
  /** By length. The least recently used comes first. */
  const kept = new Map<number, { plain: Buffer; packed: Buffer }>();
  return (plain) => {
    const known = kept.get(plain.length);
    const answer = known?.plain.equals(plain) ? known : { plain, packed: zlib.gzipSync(plain) };
    kept.delete(plain.length);
    kept.set(plain.length, answer);
    const [oldest] = kept.keys();
    if (kept.size > KEPT_ANSWERS) kept.delete(oldest as number);
    return answer.packed;
  };
}

export async function compressAnswers(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: PAGE_BYTES,
    zlib: { gzipSync: gzipEachOnce() },
  });
}
