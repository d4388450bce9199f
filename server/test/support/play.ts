import { createHash } from 'node:crypto';
import { todayOf } from '../../src/scope/scope';

const MOST_TRIES = 4;

class NothingToActOn extends Error {}

/** The seeded choices of the acts in `company-life.ts`. */
export class Play {
  /** The id of the next report's item, so that a repair can name it before the report arrives. */
  nextItemId;
  private seed = 0;
  private draws = 0;
  private idsMade = 0;

  /** `meanwhile` is what may happen between two writes of one act, such as a sync. */
  constructor(
    readonly company,
    readonly meanwhile,
  ) {
    this.nextItemId = this.id();
  }

  /** Tries an act a few times, until it is not refused. Resolves to its replies. */
  async perform(act, seed) {
    this.seed = seed;
    this.draws = 0;
    const replies = [];
    for (let tries = 0; tries < MOST_TRIES && !(replies.at(-1)?.status < 300); tries++) {
      try {
        replies.push((await act(this)) ?? { status: 200 });
      } catch (error) {
        if (!(error instanceof NothingToActOn)) throw error;
      }
    }
    return replies;
  }

  number(least, most) {
    const digest = createHash('md5').update(`${this.seed} ${this.draws++}`).digest();
    return least + (digest.readUInt32BE() % (most - least + 1));
  }

  pick(choices) {
    return choices[this.number(0, choices.length - 1)];
  }

  /** True one time in `times`. */
  chance(times) {
    return this.number(1, times) === 1;
  }

  maybe(value) {
    return this.chance(2) ? value : undefined;
  }

  id() {
    const hex = createHash('md5').update(`id ${this.idsMade++}`).digest('hex');
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  takeItemId() {
    const taken = this.nextItemId;
    this.nextItemId = this.id();
    return taken;
  }

  today() {
    return todayOf(this.company.scope);
  }

  /** The member with this id, or any of the three. */
  member(id?) {
    const { sato, suzuki, tanaka } = this.company;
    const members = [sato, suzuki, tanaka];
    return members.find((member) => member.id === id) ?? this.pick(members);
  }

  /** One of a table's rows. Ids that the server makes differ from run to run, so they decide last. */
  async row(table, where = {}) {
    let query = this.company.scope.db.selectFrom(table).selectAll();
    for (const [column, value] of Object.entries(where)) {
      query = query.where(column, value === null ? 'is' : '=', value);
    }
    const rows = await query.execute();
    if (rows.length === 0) throw new NothingToActOn();
    const codes = await this.codes();
    const keyOf = (row) =>
      [
        codes.get(row.propertyId ?? row.parentId),
        row.code,
        row.number,
        row.order,
        row.title,
        row.createdAt,
        row.readAt,
        row.loginId,
        row.id,
      ].join();
    return this.pick(rows.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)));
  }

  private async codes() {
    const { db } = this.company.scope;
    const select = (table) => db.selectFrom(table).select(['id', 'code']);
    const rows = await select('properties')
      .unionAll(select('applications'))
      .unionAll(select('moveOuts'))
      .execute();
    return new Map(rows.map(({ id, code }) => [id, code]));
  }
}

/** Keeps one type of change out of the feed, until the returned function is called. */
export function leaveUnpublished({ runtime: { committer } }, type) {
  const { run } = committer;
  committer.run = (companyId, work) =>
    run.call(committer, companyId, (db, publish, ...rest) =>
      work(db, (change) => change.type === type || publish(change), ...rest),
    );
  return () => void delete committer.run;
}
