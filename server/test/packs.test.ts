import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readPacks } from '../src/features/packs/queries';
import { testPhoto } from './support/images';
import { addApplication, addEarlierReading, addMoveOut } from './support/records';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const company = await world.addCompany();
const { sato } = company;

const pathOf = (ids) => `/property-packs?${ids.map((id) => `ids=${id}`).join('&')}`;
const packOf = async (property) => (await sato.list(pathOf([property.id])))[0];
const leak = { category: 'water', urgency: 'normal', description: '水漏れ' };

describe('a property pack', () => {
  it("holds its own building's open work and latest records", async () => {
    const units = [{ number: '10' }, { number: '2' }, { number: '3', archived: 1 }];
    const [property, neighbour] = await company.addProperties([
      { code: 'A', units },
      { code: 'B', units },
    ]);
    const [ten, two, gone] = property.units;
    const propertyId = property.id;
    const repair = await sato.create('/repairs', { ...leak, propertyId });
    const closed = await sato.create('/repairs', { ...leak, propertyId });
    await sato.patch(`/repairs/${closed.id}`, { version: 1, status: 'completed' });
    const application = await addApplication(company, ten);
    await addApplication(company, ten, { status: 'moved_in' });
    const moveOut = await addMoveOut(company, two);
    await addMoveOut(company, two, { status: 'closed' });
    const patrol = { propertyId, kind: 'patrol', date: '2020-04-01', note: '異常なし' };
    const checklist = [{ id: randomUUID(), title: '共用灯', result: 'ok' }];
    const report = await sato.create('/reports', { ...patrol, checklist });
    await addEarlierReading(company, two, { value: 30, readAt: '2020-02-01T00:00:00.000Z' });
    await addEarlierReading(company, two, { value: 10 });
    await addEarlierReading(company, two, { value: 7, meterType: 'gas' });
    await addEarlierReading(company, gone, { value: 1 });
    for (const body of '1234') await sato.create('/posts', { body, propertyId });

    const [pack, other] = await sato.list(pathOf([neighbour.id, propertyId]));
    expect(pack).toMatchObject({
      property: { code: 'A', unitCount: 2 },
      units: [{ number: '2' }, { number: '10' }],
      openRepairs: [repair],
      applications: [application],
      moveOuts: [moveOut],
      latestReports: [report],
      latestReadings: [
        { meterType: 'water', value: 30, usage: 20 },
        { meterType: 'gas', value: 7 },
      ],
      latestPosts: [{ body: '4' }, { body: '3' }, { body: '2' }],
    });
    const { property: _property, units: _units, ...work } = other;
    expect(Object.values(work).flat()).toEqual([]);
  });

  it("includes an archived property, and leaves out unknown ones and other companies'", async () => {
    const archived = await company.addProperty({ archived: 1 });
    const foreign = await (await world.addCompany()).addProperty();
    const packs = await sato.list(pathOf([archived.id, foreign.id, randomUUID(), archived.id]));
    expect(packs).toMatchObject([{ property: { id: archived.id, archived: true } }]);
  });

  it('comes 200 at a time, in a few queries', async () => {
    const buildings = Array.from({ length: 201 }, () => ({ units: [{ number: '1' }] }));
    const ids = (await company.addProperties(buildings)).map(({ id }) => id);
    expect(await sato.list(pathOf(ids.slice(1)))).toHaveLength(200);
    expect((await sato.get(pathOf(ids))).status).toBe(422);

    let queries = 0;
    const db = company.scope.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queries += 1;
        return result;
      },
    });
    await readPacks({ ...company.scope, db }, ids.slice(1));
    expect(queries).toBeLessThan(20);
  });

  it('is named by sync whenever something in it changes', async () => {
    const property = await company.addProperty({
      units: [{ number: '1', renewalDate: '2027-04-01' }],
    });
    const [unit] = property.units;
    const { id: moveOutId, tasks } = await addMoveOut(company, unit);
    const image = await testPhoto({ width: 20, height: 20 });
    const photoId = (await sato.uploadPhoto(image)).body.id;
    const at = world.runtime.now();
    const id = randomUUID();
    const onPost = { parentType: 'post', parentId: id };
    const reading = { unitId: unit.id, meterType: 'gas', value: 1, readAt: at, photoId };
    const actions = [
      () => sato.put(`/tasks/${tasks[0].id}/done`, { done: true, at }),
      () => sato.post(`/units/${unit.id}/renewal`, { dueDate: '2027-04-01' }),
      () => sato.create('/meter-readings', reading),
      () => sato.create('/posts', { id, body: '掲示', unitId: unit.id }),
      () => sato.put(`/posts/${id}/done`, { done: true }),
      () => sato.put(`/posts/${id}/reactions`, { emoji: '👍', on: true }),
      () => sato.create('/comments', { ...onPost, body: '了解' }),
      () => sato.uploadPhoto(image, onPost),
      () => sato.uploadPhoto(image, { parentType: 'moveout', parentId: moveOutId }),
    ];
    for (const act of actions) {
      const before = await packOf(property);
      const { cursor } = (await sato.get('/sync')).body;
      await act();
      expect(await packOf(property)).not.toEqual(before);
      expect((await sato.get(`/sync?cursor=${cursor}`)).body.propertyIds).toEqual([property.id]);
    }
  });
});
