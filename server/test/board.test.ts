import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { testPhoto } from './support/images';
import { worldForFile } from './support/suite';

const world = await worldForFile();
let company, sato, suzuki;

beforeEach(async () => {
  company = await world.addCompany();
  ({ sato, suzuki } = company);
});

const body = '共用灯が切れています';
const postChanges = async () =>
  (await company.changes()).map(({ type }) => type).filter((type) => type.startsWith('post.'));

describe('a post', () => {
  it('tells each mentioned member once, and never its author', async () => {
    const post = { id: randomUUID(), body, mentions: [suzuki.id, sato.id, suzuki.id] };
    expect((await sato.post('/posts', post)).body.mentions).toEqual([suzuki.id, sato.id]);
    expect((await sato.post('/posts', post)).status).toBe(200);
    expect(await suzuki.list('/notifications')).toMatchObject([
      { kind: 'mention', targetType: 'post', targetId: post.id },
    ]);
    expect(await sato.list('/notifications')).toEqual([]);
    expect(await postChanges()).toEqual(['post.created']);
  });

  it("cannot name another company's member, or another property's unit", async () => {
    const stranger = (await world.addCompany()).sato;
    const [here, there] = await company.addProperties([{}, { units: [{ number: '1' }] }]);
    const refusalOf = async (fields) =>
      (await sato.post('/posts', { id: randomUUID(), body, ...fields })).body.code;
    expect(await refusalOf({ mentions: [stranger.id] })).toBe('not_found');
    expect(await refusalOf({ propertyId: here.id, unitId: there.units[0].id })).toBe(
      'unit_not_in_property',
    );
    expect(await sato.list('/posts')).toEqual([]);
  });

  it('counts its photos and comments', async () => {
    const photo = (await sato.uploadPhoto(await testPhoto())).body;
    const { id } = await sato.create('/posts', { body, photoIds: [photo.id, randomUUID()] });
    await suzuki.create('/comments', { parentType: 'post', parentId: id, body: '交換します' });
    expect(await sato.list('/posts')).toMatchObject([
      { photoCount: 1, thumbnailUrl: photo.thumbnailUrl, commentCount: 1 },
    ]);
  });

  it('is done by whoever says so first, and can be reopened', async () => {
    const { id } = await sato.create('/posts', { body });
    const mark = async (member, done) => (await member.put(`/posts/${id}/done`, { done })).body;
    await mark(suzuki, true);
    expect(await mark(sato, true)).toMatchObject({ done: true, doneByName: '鈴木 健' });
    expect(await mark(sato, false)).toMatchObject({ done: false, doneBy: null, doneAt: null });
    expect(await postChanges()).toEqual(['post.created', 'post.updated', 'post.updated']);
  });

  it('takes one of each of the five emoji from each member', async () => {
    const { id } = await sato.create('/posts', { body });
    const react = async (member, emoji, on) =>
      (await member.put(`/posts/${id}/reactions`, { emoji, on })).body;
    await Promise.all([sato, sato, suzuki].map((member) => react(member, '👍', true)));
    expect((await react(sato, '👀', true)).reactions).toHaveLength(3);
    const { reactions } = await react(sato, '👍', false);
    expect(reactions.map(({ emoji, userId }) => emoji + userId).sort()).toEqual([
      `👀${sato.id}`,
      `👍${suzuki.id}`,
    ]);
    expect((await react(sato, '🐟', true)).errors).toMatchObject([{ field: 'emoji' }]);
  });
});

describe('the board', () => {
  it('is filtered by place, by open or done, and by mentions', async () => {
    const property = await company.addProperty({ units: [{ number: '101' }] });
    const unitId = property.units[0].id;
    const { id } = await sato.create('/posts', { body: 'unit', unitId });
    await sato.put(`/posts/${id}/done`, { done: true });
    await sato.create('/posts', { body: 'mention', mentions: [suzuki.id] });
    const bodies = async (filter) => (await suzuki.list(`/posts?${filter}`)).map((p) => p.body);
    expect(await bodies('')).toEqual(['mention', 'unit']);
    for (const filter of [`propertyId=${property.id}`, `unitId=${unitId}`, 'done=true']) {
      expect(await bodies(filter)).toEqual(['unit']);
    }
    expect(await bodies('done=false')).toEqual(['mention']);
    expect(await bodies('mentionsMe=true')).toEqual(['mention']);
    expect(await sato.list('/posts?mentionsMe=true')).toEqual([]);
  });
});
