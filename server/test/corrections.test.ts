import { randomUUID } from 'node:crypto';
import { addDays } from '@genba/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { todayOf } from '../src/scope/scope';
import { succeeded } from './support/client';
import { readWholeFeed } from './support/feed';
import { SMALL_PHOTO } from './support/furnished';
import { Mirror } from './support/mirror';
import { addApplication } from './support/records';
import { worldForFile } from './support/suite';
import { PASSWORD } from './support/world';

const world = await worldForFile();
let company, sato, suzuki, tanaka, unit, phone;

beforeEach(async () => {
  company = await world.addCompany();
  ({ sato, suzuki, tanaka } = company);
  const renewalDate = addDays(todayOf(company.scope), 5);
  [unit] = (await company.addProperty({ units: [{ number: '101', renewalDate }] })).units;
  phone = await Mirror.of(suzuki);
});

const codeOf = async (answer) => (await answer).body.code;
const noticesOf = async (member) => (await member.list('/notifications')).map(({ text }) => text);

async function expectPhoneUpToDate() {
  await phone.sync();
  expect(phone.contents()).toEqual((await Mirror.of(suzuki)).contents());
}

describe('a mistyped reading', () => {
  async function read(value, month, fields = {}) {
    const photoId = succeeded(await sato.uploadPhoto(SMALL_PHOTO)).id;
    const readAt = `2020-0${month}-01T00:00:00.000Z`;
    const meter = { unitId: unit.id, meterType: 'water' };
    return sato.create('/meter-readings', { ...meter, value, readAt, photoId, ...fields });
  }
  const usages = async () =>
    (await sato.list('/meter-readings')).reverse().map(({ usage }) => usage);
  const correct = (reading, value) =>
    sato.patch(`/meter-readings/${reading.id}`, { value }).then(succeeded);

  it('gives the next reading its usage back once it is corrected, for the office too', async () => {
    await read(512, 1);
    const typo = await read(5240, 2);
    const next = await read(536, 3, { replaced: true });
    await correct(typo, 524);
    expect(await usages()).toEqual([null, 12, 12]);
    const { items } = await readWholeFeed(company.office);
    expect(items.at(-1)).toMatchObject({ id: next.id, data: { usage: 12, replaced: false } });
  });

  it('leaves a meter that really was replaced, lower or higher, as it is', async () => {
    const first = await read(5240, 1);
    const lower = await read(3, 2, { replaced: true });
    await read(900, 3, { replaced: true, previousValue: 3 });
    await correct(first, 524);
    await sato.patch(`/meter-readings/${lower.id}`, { value: 4 }).then(succeeded);
    expect(await usages()).toEqual([null, null, null]);
  });

  it('does not mark the next as a new meter when it was discarded before it was sent', async () => {
    await read(512, 1);
    await read(536, 3, { replaced: true, previousValue: 5240 });
    expect(await usages()).toEqual([null, 24]);
  });

  it('leaves lists, usage and phones once voided, and stays in history', async () => {
    await read(500, 1);
    await read(512, 2);
    const wrongUnit = await read(5240, 3);
    await read(536, 4, { replaced: true });
    await phone.sync();
    const path = `/meter-readings/${wrongUnit.id}`;
    expect(await codeOf(suzuki.post(`${path}/void`, {}))).toBe('not_allowed');
    succeeded(await tanaka.post(`${path}/void`, { reason: '隣の部屋' }));
    succeeded(await sato.post(`${path}/void`, {}));
    expect(await usages()).toEqual([null, 12, 24]);
    expect(await sato.list(`${path}/history`)).toMatchObject([
      { action: 'voided', actorId: tanaka.id, edits: [{ to: '隣の部屋' }] },
    ]);
    expect(await codeOf(sato.patch(path, { value: 524 }))).toBe('wrong_state');
    await expectPhoneUpToDate();
  });
});

describe('a tap on a task', () => {
  const notDone = { doneBy: null, doneAt: null };
  const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
  const tap = (member, task, done, minutes, seen?) =>
    member.put(`/tasks/${task.id}/done`, { id: randomUUID(), done, at: ago(minutes), seen });
  const newTask = async (fields = {}) =>
    (await addApplication(company, unit, { tasks: ['審査'], ...fields })).tasks[0];

  it('undoes only the completion that its user saw', async () => {
    const task = await newTask();
    const { doneBy, doneAt } = succeeded(await tap(sato, task, true, 9));
    succeeded(await tap(tanaka, task, true, 8, notDone));
    const ownTick = { doneBy: tanaka.id, doneAt: ago(8) };
    expect(await codeOf(tap(tanaka, task, false, 7, ownTick))).toBe('done_by_another');
    expect(succeeded(await sato.get(`/tasks/${task.id}`)).doneBy).toBe(sato.id);
    expect(succeeded(await tap(tanaka, task, false, 6, { doneBy, doneAt })).doneBy).toBeNull();
  });

  it('says so when a later undo has overtaken it', async () => {
    const task = await newTask();
    succeeded(await tap(sato, task, true, 3));
    succeeded(await tap(sato, task, false, 2));
    expect(await codeOf(tap(suzuki, task, true, 5, notDone))).toBe('undone_since');
  });

  it('is refused on a cancelled application', async () => {
    const task = await newTask({ status: 'cancelled' });
    expect(await codeOf(tap(sato, task, true, 0))).toBe('case_cancelled');
  });
});

describe('a post or comment', () => {
  it('is corrected by its author alone, and tells only those newly mentioned', async () => {
    const post = await sato.create('/posts', { body: '鍵は 1234', mentions: [suzuki.id] });
    const edit = { body: '鍵は管理室', mentions: [suzuki.id, tanaka.id] };
    expect(await codeOf(tanaka.patch(`/posts/${post.id}`, edit))).toBe('not_allowed');
    const stale = { ...edit, seen: { body: '別の文' } };
    expect(await codeOf(sato.patch(`/posts/${post.id}`, stale))).toBe('stale_version');
    expect(succeeded(await sato.patch(`/posts/${post.id}`, edit)).editedAt).not.toBeNull();
    for (const member of [suzuki, tanaka]) {
      expect(await noticesOf(member)).toEqual([expect.stringContaining('鍵は管理室')]);
    }
    expect(await tanaka.list('/posts?mentionsMe=true')).toMatchObject([{ body: '鍵は管理室' }]);
    await expectPhoneUpToDate();
  });

  it('is removed with its notices, from phones too, and a late copy does not bring it back', async () => {
    const post = await suzuki.create('/posts', { body: '点検です', unitId: unit.id });
    const parent = { parentType: 'post', parentId: post.id };
    const photo = succeeded(await suzuki.uploadPhoto(SMALL_PHOTO, parent));
    const wrong = await sato.create('/comments', { ...parent, body: '別の話でした' });
    const kept = await sato.create('/comments', { ...parent, body: '了解でs' });
    await phone.sync();
    expect(await codeOf(suzuki.delete(`/comments/${wrong.id}`))).toBe('not_allowed');
    succeeded(await sato.delete(`/comments/${wrong.id}`));
    succeeded(await sato.patch(`/comments/${kept.id}`, { body: '了解です' }));
    await sato.post('/comments', { ...parent, id: wrong.id, body: wrong.body });
    expect(await sato.list(`/comments?${new URLSearchParams(parent)}`)).toMatchObject([
      { body: '了解です' },
    ]);
    expect(await noticesOf(suzuki)).toEqual([expect.stringContaining('了解です')]);
    await expectPhoneUpToDate();

    succeeded(await suzuki.delete(`/posts/${post.id}`));
    expect(await sato.list('/posts')).toEqual([]);
    expect(await noticesOf(suzuki)).toEqual([]);
    expect((await sato.get(photo.url)).status).toBe(404);
    expect((await sato.post('/comments', { ...parent, id: randomUUID(), body: '?' })).status).toBe(
      404,
    );
    await expectPhoneUpToDate();
  });
});

it('stops asking for approval of a withdrawn request, and lists decided ones', async () => {
  async function submit() {
    const { id } = await sato.create('/requests', {
      type: 'expense',
      amountYen: 800,
      reason: '電球',
    });
    return succeeded(await sato.post(`/requests/${id}/submit`)).id;
  }
  succeeded(await sato.post(`/requests/${await submit()}/withdraw`));
  expect(await noticesOf(tanaka)).toEqual([expect.stringContaining('取り下げました')]);
  const id = await submit();
  await submit();
  succeeded(await tanaka.post(`/requests/${id}/approve`));
  expect(await tanaka.list('/requests?box=decided')).toMatchObject([{ id }]);
  expect(await suzuki.list('/requests?box=decided')).toEqual([]);
});

it('undoes a renewal that was recorded by mistake, and tells the office', async () => {
  const due = { dueDate: unit.renewalDate };
  succeeded(await sato.post(`/units/${unit.id}/renewal`, due));
  await phone.sync();
  expect(succeeded(await sato.post(`/units/${unit.id}/renewal/undo`, due)).renewed).toBe(false);
  expect(await sato.list('/renewals')).toMatchObject([{ id: unit.id }]);
  expect((await readWholeFeed(company.office)).items.at(-1).type).toBe('renewal.undone');
  await expectPhoneUpToDate();
});

it('takes a password change twice, but not the old password as the new one', async () => {
  const same = await sato.put('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });
  expect(same.body.errors).toMatchObject([{ field: 'newPassword' }]);
  const change = { currentPassword: PASSWORD, newPassword: 'a new long password' };
  succeeded(await sato.put('/me/password', change));
  succeeded(await sato.put('/me/password', change));
  const guess = { currentPassword: 'not it at all', newPassword: 'another long password' };
  expect(await codeOf(sato.put('/me/password', guess))).toBe('wrong_password');
});
