import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { worldForFile } from './support/suite';

const world = await worldForFile();
let ours, theirs;

// Both companies use the same ids, as two phones could.
beforeAll(async () => {
  [ours, theirs] = await Promise.all([world.addCompany(), world.addCompany()]);
  for (const [company, name] of [
    [ours, 'ours'],
    [theirs, 'theirs'],
  ]) {
    await company.addProperty({
      id: 'p',
      name,
      units: [{ id: 'u', propertyId: 'p', number: name }],
    });
  }
});

describe('a scoped handle', () => {
  it('filters tables, aliases, joins and subqueries', async () => {
    const rows = await ours.scope.db
      .selectFrom('properties as building')
      .leftJoin('units', 'units.propertyId', 'building.id')
      .select((eb) => [
        'building.name',
        'units.number',
        eb.selectFrom('units').select(eb.fn.countAll().as('count')).as('unitsInAll'),
      ])
      .execute();
    expect(rows).toEqual([{ name: 'ours', number: 'ours', unitsInAll: 1 }]);
  });

  it('is not widened by a bare OR', async () => {
    const query = ours.scope.db.selectFrom('properties').select('name');
    expect(await query.where(sql`1 = 0 or 1 = 1`).execute()).toEqual([{ name: 'ours' }]);
  });

  it("updates and deletes only its company's rows", async () => {
    await ours.scope.write(async ({ db }) => {
      await db.updateTable('properties').set({ address: 'moved' }).execute();
      await db.deleteFrom('apiKeys').execute();
    });
    expect((await theirs.sato.list('/properties'))[0].address).not.toBe('moved');
    expect(await theirs.scope.db.selectFrom('apiKeys').select('id').execute()).toHaveLength(1);
  });

  it("cannot store a row that points at another company's", async () => {
    await expect(ours.addProperty({ assigneeId: theirs.sato.id })).rejects.toThrow(/foreign key/i);
  });
});

describe('writes that share a commit', () => {
  it('undo only the one that fails, and number their changes without a gap', async () => {
    const { scope, changes } = await world.addCompany();
    const outcomes = await Promise.allSettled(
      ['a', 'b', 'c'].map((id) =>
        scope.write(async (write) => {
          await write.db
            .insertInto('receipts')
            .values({ id, kind: 'test', fingerprint: '' })
            .execute();
          write.publish({ type: 'test.done', id, data: null });
          if (id === 'b') await sql`select * from nowhere`.execute(write.db);
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const kept = await scope.db.selectFrom('receipts').select('id').orderBy('id').execute();
    expect(kept).toEqual([{ id: 'a' }, { id: 'c' }]);
    const feed = await changes();
    expect(feed.slice(-2).map((change) => change.recordId)).toEqual(['a', 'c']);
    expect(feed.map((change) => change.position)).toEqual(feed.map((_, index) => index + 1));
  });
});
