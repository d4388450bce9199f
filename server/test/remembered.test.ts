import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { gathered } from '../src/db/gathered';
import { openOffice } from '../src/features/accounts/companies';
import { recall, Remembered } from '../src/scope/remembered';
import { runGenba } from './support/command';
import { worldForFile } from './support/suite';

const world = await worldForFile();

/** As a new request would see it. */
const open = async (remembered, { code }) => remembered.open(await openOffice(world.runtime, code));
const change = ({ scope }, touched, count = 1) =>
  scope.write(async (write) => {
    for (let n = 0; n < count; n++)
      write.publish({ type: 'test.done', id: '', stale: [], ...touched });
  });

describe('remembered answers', () => {
  it('last until a change names one of their topics, and belong to one company', async () => {
    const [ours, theirs] = await Promise.all([world.addCompany(), world.addCompany()]);
    const remembered = new Remembered(10);
    const memory = await open(remembered, ours);
    memory.set('a', 1, ['repairs']);
    memory.set('b', 2, ['pack/p']);
    memory.set('c', 3, ['posts']);
    expect((await open(remembered, theirs)).get('a')).toBeUndefined();

    await change(ours, { stale: ['repairs'], propertyIds: ['p'] });
    expect(['a', 'b', 'c'].map((await open(remembered, ours)).get)).toEqual([
      undefined,
      undefined,
      3,
    ]);
    await change(ours, {}, 1001);
    expect((await open(remembered, ours)).get('c')).toBeUndefined();
  });

  it('leave out what was read before a change that another request has already passed', async () => {
    const company = await world.addCompany();
    const remembered = new Remembered(10);
    const slow = await open(remembered, company);
    await change(company, { stale: ['repairs'] });
    await open(remembered, company);
    slow.set('count', 0, ['repairs']);
    expect((await open(remembered, company)).get('count')).toBeUndefined();
  });

  it('give up the least recently used when full', async () => {
    const memory = await open(new Remembered(10), await world.addCompany());
    memory.set('a', 1, [], 4);
    memory.set('b', 2, [], 4);
    memory.get('a');
    memory.set('c', 3, [], 4);
    expect(['a', 'b', 'c'].map(memory.get)).toEqual([1, undefined, 3]);
  });

  it('are read once for requests that come together, and again after a failure', async () => {
    const memory = await open(new Remembered(10), await world.addCompany());
    let reads = 0;
    const ask = () =>
      recall(memory, 'a', [], async () =>
        ++reads === 1 ? Promise.reject(new Error('away')) : reads,
      );
    await expect(ask()).rejects.toThrow('away');
    expect(await Promise.all([ask(), ask()])).toEqual([2, 2]);
  });

  it("show another process's import on the very next request", async () => {
    const company = await world.addCompany();
    const { sato } = company;
    const { id } = await company.addProperty({ code: 'P1' });
    const repair = { propertyId: id, category: 'water', urgency: 'low', description: '水漏れ' };
    await sato.create('/repairs', repair);
    const shown = async () => ({
      open: (await sato.get('/home')).body.counts.openRepairs,
      listed: (await sato.get('/repairs?status=open')).body.items.map((one) => one.createdByName),
      authors: (await sato.list(`/property-packs?ids=${id}`))[0].openRepairs.map(
        (one) => one.createdByName,
      ),
    });
    async function importByCommand(kind, csv) {
      const file = join(world.env.GENBA_DATA_DIR, `${kind}.csv`);
      writeFileSync(file, csv);
      const args = ['import', kind, file, '--company', company.code];
      expect(await runGenba(world.env, args)).toMatchObject({ code: 0 });
    }

    expect(await shown()).toEqual({ open: 1, listed: ['佐藤 花'], authors: ['佐藤 花'] });
    await importByCommand('users', 'loginId,displayName\nsato,山田 花\n');
    expect(await shown()).toEqual({ open: 1, listed: ['山田 花'], authors: ['山田 花'] });
    await importByCommand('repairs', 'number,version,status\n1,1,completed\n');
    expect(await shown()).toEqual({ open: 0, listed: [], authors: [] });
  }, 60_000);
});

it('gathers look-ups asked together, and never joins one that has begun', async () => {
  const batches = [];
  let late;
  const find = gathered(async (keys) => {
    batches.push([...keys]);
    late ??= find('a');
    return new Map([['a', batches.length]]);
  });
  expect(await Promise.all([find('a'), find('b')])).toEqual([1, undefined]);
  expect(await late).toBe(2);
  expect(batches).toEqual([['a', 'b'], ['a']]);
});
