import { claimIds, createOnce, type Created, type Filing } from './create-once';
import type { Reader, Scope, Write } from './scope';

const LARGEST_GROUP = 50;

/** A kind of record that is stored with the same few statements, however many there are. */
export interface Creation<Input, Record> {
  kind: string;
  /** Gives a record for each filing. It acts as each filing's user, never as the write's. */
  createAll(write: Write, filings: Filing<Input>[]): Promise<Record[]>;
  load(reader: Reader, id: string): Promise<Record>;
}

export function createAlone<Input extends { id: string }, Record>(
  write: Write,
  creation: Creation<Input, Record>,
  input: Input,
): Promise<Created<Record>> {
  return createOnce(write, creation.kind, input, {
    create: async () =>
      (await creation.createAll(write, [{ user: write.user, input }]))[0] as Record,
    load: () => creation.load(write, input.id),
  });
}

class Mixed extends Error {}

/**
 * Lets the creates that wait for a company's lock share their statements. A group that holds a
 * repeat, or that fails, is undone, and each of its members then has a write of its own.
 */
export function createTogether<Input extends { id: string }, Record>(
  creation: Creation<Input, Record>,
): (scope: Scope, input: Input) => Promise<Created<Record>> {
  /** By company: the group that has not yet had its turn. */
  const waiting = new Map<string, { filings: Filing<Input>[]; done: Promise<Created<Record>[]> }>();

  async function createGroup(write: Write, filings: Filing<Input>[]): Promise<Created<Record>[]> {
    const records =
      (await claimIds(write, creation.kind, filings)) &&
      (await creation.createAll(write, filings).catch(() => null));
    if (!records) throw new Mixed();
    return records.map((record) => ({ record, isNew: true }));
  }

  function openGroup(scope: Scope, input: Input): Promise<Created<Record>[]> {
    const { id } = scope.company;
    const filings = [{ user: scope.user, input }];
    const close = (): void => void (waiting.get(id)?.filings === filings && waiting.delete(id));
    const writing = scope.write(async (write) => {
      close();
      if (filings.length > 1) return createGroup(write, filings);
      return [await createAlone(write, creation, input)];
    });
    // The write may fail before its turn.
    const done = writing.finally(close);
    waiting.set(id, { filings, done });
    return done;
  }

  return async (scope, input) => {
    // A replay has a time of its own, which no other create may share.
    if (scope.replay) return scope.write((write) => createAlone(write, creation, input));
    const group = waiting.get(scope.company.id);
    const joins = group && group.filings.length < LARGEST_GROUP;
    const place = joins ? group.filings.push({ user: scope.user, input }) - 1 : 0;
    try {
      return (await (joins ? group.done : openGroup(scope, input)))[place] as Created<Record>;
    } catch (error) {
      if (!(error instanceof Mixed)) throw error;
      return scope.write((write) => createAlone(write, creation, input));
    }
  };
}
