import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { isUpright, testPhoto } from './support/images';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const photo = await testPhoto();
let company, leak, parent;

beforeEach(async () => {
  company = await world.addCompany();
  const property = await company.addProperty();
  leak = { propertyId: property.id, category: 'water', urgency: 'low', description: '水漏れ' };
  parent = { parentType: 'repair', parentId: (await company.sato.create('/repairs', leak)).id };
});

const listed = () => company.sato.list(`/photos?${new URLSearchParams(parent)}`);

describe('an uploaded photo', () => {
  it('is kept upright, within 2048 px and without its position', async () => {
    const sideways = await testPhoto({ width: 1500, height: 3000, orientation: 6, gps: true });
    const takenAt = '2026-04-01T00:00:00.000Z';
    const { status, body } = await company.sato.uploadPhoto(sideways, { ...parent, takenAt });
    expect(status).toBe(201);
    expect(body).toMatchObject({ width: 1024, height: 2048, takenAt, uploaderName: '佐藤 花' });
    for (const url of [body.url, body.thumbnailUrl]) {
      const stored = (await company.suzuki.get(url)).body;
      expect(await isUpright(stored)).toBe(true);
      expect((await sharp(stored).metadata()).exif).toBeUndefined();
    }
  });

  it('is never enlarged', async () => {
    expect((await company.sato.uploadPhoto(photo)).body).toMatchObject({ width: 300, height: 400 });
  });

  it('is attached once however often it arrives', async () => {
    const fields = { ...parent, id: randomUUID() };
    expect((await company.sato.uploadPhoto(photo, fields)).status).toBe(201);
    expect((await company.sato.uploadPhoto(photo, fields)).status).toBe(200);
    expect((await company.sato.uploadPhoto(await testPhoto({ width: 10 }), fields)).status).toBe(
      409,
    );
    const [only, ...others] = await listed();
    expect(others).toEqual([]);
    expect((await company.sato.get(only.url)).status).toBe(200);
  });

  it('joins a record that lists it later, and only one', async () => {
    const { id, thumbnailUrl } = (await company.sato.uploadPhoto(photo)).body;
    const withPhoto = { ...leak, photoIds: [id] };
    expect(await company.sato.create('/repairs', withPhoto)).toMatchObject({
      photoCount: 1,
      thumbnailUrl,
    });
    const second = await company.sato.post('/repairs', { ...withPhoto, id: randomUUID() });
    expect(second.body.code).toBe('photo_in_use');
  });

  it.each([
    ['a cut-off JPEG', photo.subarray(0, photo.length - 200)],
    ['a text file', Buffer.from('hello')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('is refused when it is %s', async (_name, bytes) => {
    const answer = await company.sato.uploadPhoto(bytes, parent);
    expect(answer).toMatchObject({ status: 422, body: { code: 'unreadable_image' } });
    expect(await listed()).toEqual([]);
  });

  it('stops at 30 on one record, also when two phones race', async () => {
    await Promise.all(Array.from({ length: 29 }, () => company.sato.uploadPhoto(photo, parent)));
    const last = await Promise.all(
      [company.sato, company.suzuki].map((one) => one.uploadPhoto(photo, parent)),
    );
    expect(last.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await listed()).toHaveLength(30);
  });

  it('is not found by another company, whose user stays signed in', async () => {
    const { url, thumbnailUrl } = (await company.sato.uploadPhoto(photo, parent)).body;
    const other = await world.addCompany();
    for (const path of [url, thumbnailUrl]) expect((await other.sato.get(path)).status).toBe(404);
    expect((await other.office.get(`/back-office${url}`)).status).toBe(404);
    expect((await world.anonymous.get(url)).status).toBe(401);
    expect((await other.sato.get('/me')).status).toBe(200);
  });

  it('is removed only by its uploader or an approver, and that is recorded', async () => {
    const { id, url } = (await company.sato.uploadPhoto(photo, parent)).body;
    expect((await company.suzuki.delete(`/photos/${id}`)).status).toBe(409);
    expect((await company.tanaka.delete(`/photos/${id}`)).status).toBe(204);
    expect(await listed()).toEqual([]);
    expect((await company.sato.get(url)).status).toBe(404);
    const history = await company.sato.list(`/repairs/${parent.parentId}/history`);
    expect(history.at(-1)).toMatchObject({ action: 'photo_removed', actorName: '田中 誠' });
    expect((await company.changes()).at(-1)).toMatchObject({ type: 'photo.removed', forOffice: 1 });
  });
});
