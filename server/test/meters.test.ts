import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { testPhoto } from './support/images';
import { addEarlierReading } from './support/records';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const company = await world.addCompany();
const { sato, suzuki } = company;
const image = await testPhoto({ width: 20, height: 20 });
let unit;

beforeEach(async () => {
  [unit] = (await company.addProperty({ units: [{ number: '101' }] })).units;
});

async function readingOf(value, month, fields = {}) {
  const photoId = (await sato.uploadPhoto(image)).body.id;
  const readAt = `2020-0${month}-01T00:00:00.000Z`;
  const meter = { unitId: unit.id, meterType: 'water' };
  return { id: randomUUID(), ...meter, value, readAt, photoId, ...fields };
}
const send = (reading) => sato.post('/meter-readings', reading);
const read = async (value, month, fields?) =>
  (await send(await readingOf(value, month, fields))).body;
const stored = async () => (await sato.list(`/meter-readings?unitId=${unit.id}`)).reverse();
const usages = async () => (await stored()).map((reading) => reading.usage);

describe('usage', () => {
  it('is exact, and is taken from the same meter alone', async () => {
    await addEarlierReading(company, unit, { value: 1200.1 });
    await read(9000, 2, { meterType: 'gas' });
    expect(await read('１，２００．３', 3)).toMatchObject({ previousValue: 1200.1, usage: 0.2 });
  });

  it('is blank for a replaced meter, and counts from there', async () => {
    await read(1200, 1);
    await read(5, 2, { replaced: true });
    await read(17, 3);
    expect(await usages()).toEqual([null, null, 12]);
  });

  it('follows the time of reading when one arrives late, and the office is told', async () => {
    await read(100, 1);
    const last = await read(130, 3);
    await read(110, 2);
    expect(await usages()).toEqual([null, 10, 20]);
    const change = (await company.changes()).findLast(({ recordId }) => recordId === last.id);
    expect(change.type).toBe('meter_reading.updated');
    expect(JSON.parse(change.data).usage).toBe(20);
  });

  it('follows the order of arrival among readings of one instant', async () => {
    for (const value of [10, 11, 13]) await read(value, 1);
    expect(await usages()).toEqual([null, 1, 2]);
    expect((await read(12, 1)).code).toBe('meter_lower');
  });
});

describe('a new reading', () => {
  it('that turns out lower at sync is saved only once confirmed, under the same id', async () => {
    const waiting = await readingOf(1100, 2);
    await read(1200, 1);
    const refused = await send(waiting);
    expect(refused).toMatchObject({ status: 409, body: { code: 'meter_lower' } });
    expect(refused.body.detail).toContain('1200');
    expect(await stored()).toHaveLength(1);
    expect(await send({ ...waiting, replaced: true })).toMatchObject({
      status: 201,
      body: { value: 1100, previousValue: 1200, usage: null, replaced: true },
    });
  });

  it('claims its photo, and has no second effect when repeated', async () => {
    const reading = await readingOf(0, 1);
    expect((await send(reading)).status).toBe(201);
    const changes = await company.changes();
    expect(await send(reading)).toMatchObject({ status: 200, body: { readByName: '佐藤 花' } });
    expect(await company.changes()).toEqual(changes);
    const photos = await sato.list(`/photos?parentType=meter&parentId=${reading.id}`);
    expect(photos.map(({ id }) => id)).toEqual([reading.photoId]);
  });

  it("carries its photo's marks", async () => {
    const { photoId, thumbnailMarks } = await read(100, 1);
    expect(thumbnailMarks).toBeUndefined();
    const marks = [
      {
        tool: 'arrow',
        points: [
          [0, 0],
          [1, 1],
        ],
      },
    ];
    await sato.put(`/photos/${photoId}/markup`, { caption: null, marks });
    expect((await stored())[0].thumbnailMarks).toEqual({ width: 20, height: 20, marks });
  });

  it('needs a photo of its own that has arrived', async () => {
    const { photoId } = await read(1, 1);
    const othersPhoto = (await suzuki.uploadPhoto(image)).body.id;
    expect((await read(2, 2, { photoId: undefined })).errors).toMatchObject([{ field: 'photoId' }]);
    expect((await read(2, 2, { photoId: randomUUID() })).code).toBe('not_found');
    expect((await read(2, 2, { photoId })).code).toBe('photo_in_use');
    expect((await read(2, 2, { photoId: othersPhoto })).code).toBe('photo_in_use');
    expect(await stored()).toHaveLength(1);
  });

  it.each([-1, '', '12a', 1.00001, 1e9])('is refused with the value %j', async (value) => {
    expect(await read(value, 1)).toMatchObject({ status: 422, errors: [{ field: 'value' }] });
  });

  it('cannot be dated in the future, where it would stay the latest', async () => {
    const { readAt } = await read(1, 1, { readAt: '2999-01-01T00:00:00Z' });
    expect(Date.parse(readAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe('a correction', () => {
  const correct = (member, { id }, fields) => member.patch(`/meter-readings/${id}`, fields);

  it('changes the usage on both sides, and the office is told of both', async () => {
    await read(300, 1);
    const mistyped = await read(358.25, 2);
    const next = await read(400, 3);
    for (let sent = 0; sent < 2; sent++) await correct(sato, mistyped, { value: '３８５．２５' });
    expect(await usages()).toEqual([null, 85.25, 14.75]);
    const feed = (await company.changes()).slice(-2);
    expect(feed).toMatchObject(
      [mistyped, next].map(({ id }) => ({ type: 'meter_reading.updated', recordId: id })),
    );
    expect(await sato.list(`/meter-readings/${mistyped.id}/history`)).toMatchObject([
      { actorId: sato.id, edits: [{ field: 'value', from: '358.25', to: '385.25' }] },
    ]);
  });

  it('below the previous reading needs the meter to have been replaced', async () => {
    await read(300, 1);
    const reading = await read(350, 2);
    expect((await correct(sato, reading, { value: 5 })).body.code).toBe('meter_lower');
    expect(await usages()).toEqual([null, 50]);
    await correct(sato, reading, { value: 5, replaced: true });
    expect(await usages()).toEqual([null, null]);
  });

  it('is for the reader or an approver, and not of an imported reading', async () => {
    await addEarlierReading(company, unit, { value: 1 });
    const [imported] = await stored();
    const reading = await read(350, 2);
    expect((await correct(suzuki, reading, { value: 2 })).body.code).toBe('not_allowed');
    expect((await correct(company.tanaka, imported, { value: 2 })).body.code).toBe('not_allowed');
    expect((await correct(company.tanaka, reading, { value: 2 })).body.value).toBe(2);
  });
});
