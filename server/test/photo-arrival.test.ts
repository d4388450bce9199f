import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { testPhoto } from './support/images';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const photo = await testPhoto();
let company, id, patrol, parent;

beforeEach(async () => {
  company = await world.addCompany();
  id = randomUUID();
  patrol = {
    propertyId: (await company.addProperty()).id,
    kind: 'patrol',
    date: '2026-04-10',
    checklist: [{ id: 'a', title: '共用灯', result: 'problem', photoIds: [id] }],
  };
  parent = { parentType: 'report', parentId: (await company.sato.create('/reports', patrol)).id };
});

const report = async () => (await company.suzuki.get(`/reports/${parent.parentId}`)).body;

describe('a photo that its record lists', () => {
  it('is attached when it arrives later, even without naming the record', async () => {
    expect(await report()).toMatchObject({ photoIds: [id], photoCount: 0 });
    expect((await company.sato.uploadPhoto(photo, { id })).body).toMatchObject(parent);
    expect((await company.sato.uploadPhoto(photo, { id })).status).toBe(200);
    expect(await report()).toMatchObject({ photoIds: [id], photoCount: 1 });
  });

  it('is no longer awaited once refused, and joins its item if sent again whole', async () => {
    const cutOff = photo.subarray(0, photo.length - 200);
    expect((await company.sato.uploadPhoto(cutOff, { ...parent, id })).status).toBe(422);
    expect(await report()).toMatchObject({ photoIds: [], photoCount: 0 });
    expect((await company.changes()).at(-1)).toMatchObject({ stale: '["photos","reports"]' });
    expect((await company.sato.uploadPhoto(photo, { ...parent, id })).status).toBe(201);
    expect(await report()).toMatchObject({ photoCount: 1, checklist: [{ photoIds: [id] }] });
  });

  it('can be given up by its sender, and by no other staff', async () => {
    expect((await company.suzuki.delete(`/photos/${id}`)).body.code).toBe('not_allowed');
    expect((await company.sato.delete(`/photos/${id}`)).status).toBe(204);
    expect((await report()).photoIds).toEqual([]);
  });

  it('leaves the record and its item when it is removed', async () => {
    await company.sato.uploadPhoto(photo, { ...parent, id });
    await company.sato.delete(`/photos/${id}`);
    expect(await report()).toMatchObject({ photoIds: [], checklist: [{ photoIds: [] }] });
  });

  it('cannot be listed by a second record', async () => {
    const second = await company.sato.post('/reports', { ...patrol, id: randomUUID() });
    expect(second.body.code).toBe('photo_in_use');
  });

  it('goes to the record that its upload names', async () => {
    const other = await company.sato.create('/reports', { ...patrol, checklist: [] });
    const { body } = await company.sato.uploadPhoto(photo, { ...parent, id, parentId: other.id });
    expect(body.parentId).toBe(other.id);
    expect(await report()).toMatchObject({ photoIds: [], photoCount: 0 });
  });
});

it('refuses an image of more than 50 megapixels', async () => {
  const create = { width: 8000, height: 6251, channels: 3, background: 'red' };
  const huge = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await company.sato.uploadPhoto(huge, parent)).toMatchObject({
    status: 413,
    body: { detail: expect.stringContaining('50 megapixels') },
  });
});

const samples = new URL('../../../shared/samples/public/', import.meta.url);

describe.runIf(existsSync(samples))('photos from real cameras', () => {
  const upload = (name) => company.sato.uploadPhoto(readFileSync(new URL(name, samples)), parent);

  it('come out the same way up, whatever their orientation tag', async () => {
    const sketches = [];
    for (const orientation of [1, 5, 6]) {
      const { body } = await upload(`orientation-${orientation}.jpg`);
      expect(body).toMatchObject({ width: 1200, height: 1800 });
      const stored = (await company.sato.get(body.url)).body;
      sketches.push(await sharp(stored).resize(8, 12).greyscale().raw().toBuffer());
    }
    const differences = sketches.flatMap((sketch) =>
      Array.from(sketch, (grey, at) => Math.abs(grey - sketches[0][at])),
    );
    expect(Math.max(...differences)).toBeLessThan(12);
  });

  it('are converted when they are HEIC', async () => {
    const { body } = await upload('iphone-arrow.heic');
    expect(body).toMatchObject({ width: 1536, height: 2048 });
  });
});
