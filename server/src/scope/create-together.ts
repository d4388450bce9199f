import { claimIds, createOnce, type Created, type PendingCreate } from './create-once';
import type { Reader, Scope, Write } from './scope';

const LARGEST_GROUP = 50;

/** A kind of record that is stored with the same few statements, however many there are. */
export interface Creation<Input, Record> {
  kind: string;
  /** Gives a record for each of `creates`. It acts as each one's user, never as the write's. */
  createAll(write: Write, creates: PendingCreate<Input>[]): Promise<Record[]>;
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

class GroupRefused extends Error {}

/**
 * Lets the creates that wait for a company's lock share their statements. A group that holds a
 * repeat, or that fails, is undone, and each of its members then has a write of its own.
 */
export function createTogether<Input extends { id: string }, Record>(
  creation: Creation<Input, Record>,
): (scope: Scope, input: Input) => Promise<Created<Record>> {
  /** By company: the group that has not yet had its turn. */
  const waiting = new Map<
    string,
    { creates: PendingCreate<Input>[]; done: Promise<Created<Record>[]> }
  >();

  async function createGroup(
    write: Write,
    creates: PendingCreate<Input>[],
  ): Promise<Created<Record>[]> {
    const records =
      (await claimIds(write, creation.kind, creates)) &&
      (await creation.createAll(write, creates).catch(() => null));
    if (!records) throw new GroupRefused();
    return records.map((record) => ({ record, isNew: true }));
  }

  function openGroup(scope: Scope, input: Input): Promise<Created<Record>[]> {
    const { id } = scope.company;
    const creates = [{ user: scope.user, input }];
    const close = (): void => void (waiting.get(id)?.creates === creates && waiting.delete(id));
    const writing = scope.write(async (write) => {
      close();
      if (creates.length > 1) return createGroup(write, creates);
      return [await createAlone(write, creation, input)];
    });
    // The write may fail before its turn.
    const done = writing.finally(close);
    waiting.set(id, { creates, done });
    return done;
  }

  return async (scope, input) => {
    // A replay has a time of its own, which no other create may share.
    if (scope.replay) return scope.write((write) => createAlone(write, creation, input));
    const group = waiting.get(scope.company.id);
    const joins = group && group.creates.length < LARGEST_GROUP;
    const place = joins ? group.creates.push({ user: scope.user, input }) - 1 : 0;
    try {
      return (await (joins ? group.done : openGroup(scope, input)))[place] as Created<Record>;
    } catch (error) {
      if (!(error instanceof GroupRefused)) throw error;
      return scope.write((write) => createAlone(write, creation, input));
    }
  };
}
