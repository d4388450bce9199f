import { createHash } from 'node:crypto';
import { Refusal } from '../refusal';
import type { Write } from './scope';

export interface Created<Record> {
  record: Record;
  /** False when the same create had already arrived. */
  isNew: boolean;
}

interface Steps<Record, Facts> {
  /** Reads for `create`, sent together with the receipt. A repeat ignores them, and their refusals. */
  lookUp?: () => Promise<Facts>;
  create: (facts: Facts) => Promise<Record>;
  load: () => Promise<Record>;
}

/** Leaves out what is empty, so that a field added later does not make a resend look different. */
function fingerprintOf(content: unknown): string {
  const json = JSON.stringify(content, (_key, value: unknown) =>
    value === null || (Array.isArray(value) && value.length === 0) ? undefined : value,
  );
  return createHash('sha256').update(json).digest('base64url');
}

/**
 * Makes a create safe to repeat. The first arrival runs `create`; a repeat has no effect and gets
 * the stored record; the same id with other content, or from someone else, is refused.
 */
export async function createOnce<Record, Facts = undefined>(
  write: Write,
  kind: string,
  input: { id: string },
  steps: Steps<Record, Facts>,
): Promise<Created<Record>> {
  const fingerprint = fingerprintOf([write.user?.id, input]);
  const claiming = write.db
    .insertInto('receipts')
    .values({ id: input.id, kind, fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const facts = steps.lookUp?.();
  await Promise.allSettled([claiming, facts]);
  if (await claiming) return { record: await steps.create((await facts) as Facts), isNew: true };

  const first = await write.db
    .selectFrom('receipts')
    .select('fingerprint')
    .where('kind', '=', kind)
    .where('id', '=', input.id)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) {
    throw new Refusal('id_reused', `This id was already used for another ${kind}`);
  }
  return { record: await steps.load(), isNew: false };
}
