import { randomUUID } from 'node:crypto';
import { addDays } from '@genba/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { setEnabled } from '../src/features/accounts/users';
import { addOfficeEvent } from './support/records';
import { worldForFile } from './support/suite';

const world = await worldForFile();
let company, sato, suzuki, tanaka, visit;

const tokyo = (time) => `2027-${time}:00+09:00`;

beforeEach(async () => {
  company = await world.addCompany();
  ({ sato, suzuki, tanaka } = company);
  const times = { start: tokyo('04-01T10:00'), end: tokyo('04-01T11:00') };
  visit = { title: '内見', ...times, assigneeId: suzuki.id };
});

describe('an event', () => {
  it('must end after it starts', async () => {
    for (const end of [visit.start, tokyo('04-01T09:00')]) {
      const answer = await sato.post('/events', { ...visit, id: randomUUID(), end });
      expect(answer).toMatchObject({ status: 422, body: { errors: [{ field: 'end' }] } });
    }
  });

  it('is changed and deleted by its creator or assignee alone', async () => {
    const path = `/events/${(await sato.create('/events', visit)).id}`;
    expect((await tanaka.put(path, visit)).body.code).toBe('not_allowed');
    expect((await tanaka.delete(path)).body.code).toBe('not_allowed');
    const { body } = await suzuki.put(path, { ...visit, title: '再内見' });
    expect(body).toMatchObject({ title: '再内見', createdBy: sato.id });
    expect((await sato.delete(path)).status).toBe(204);
    expect((await sato.get(path)).status).toBe(404);
    expect((await sato.put('/events/nothing', visit)).status).toBe(404);
  });

  it("keeps the back office's code when its assignee moves it", async () => {
    const times = { start: '2027-01-01T00:00:00.000Z', end: '2027-01-01T01:00:00.000Z' };
    const { id, code } = await addOfficeEvent(company, { ...times, assigneeId: suzuki.id });
    const { body } = await suzuki.put(`/events/${id}`, visit);
    expect(body).toMatchObject({ code, createdBy: null, start: '2027-04-01T01:00:00.000Z' });
  });

  it('tells each new assignee once, unless they assigned themselves', async () => {
    const { id } = await sato.create('/events', visit);
    for (const { id: assigneeId } of [suzuki, tanaka, tanaka, sato]) {
      await sato.put(`/events/${id}`, { ...visit, assigneeId });
    }
    const assigned = { kind: 'assignment_update', targetType: 'event', targetId: id };
    const unassigned = { notice: { change: 'unassigned' } };
    expect(await suzuki.list('/notifications')).toMatchObject([unassigned, assigned]);
    expect(await tanaka.list('/notifications')).toMatchObject([unassigned, assigned]);
    expect(await sato.list('/notifications')).toEqual([]);
  });

  it('may keep a disabled assignee, but not be given one', async () => {
    const { id } = await sato.create('/events', visit);
    await company.scope.write((write) => setEnabled(write, suzuki.user, false));
    expect((await sato.put(`/events/${id}`, { ...visit, title: '延期' })).status).toBe(200);
    const { body } = await sato.post('/events', { ...visit, id: randomUUID() });
    expect(body.errors).toMatchObject([{ field: 'assigneeId' }]);
  });

  it("lasts from the company's midnight to midnight when all-day, over a clock change", async () => {
    const member = (await world.addCompany({ timeZone: 'America/New_York' })).sato;
    const times = { start: '2027-03-13T15:00:00Z', end: '2027-03-14T15:00:00Z' };
    const input = { ...visit, ...times, allDay: true, assigneeId: member.id };
    const event = await member.create('/events', input);
    expect([event.start, event.end]).toEqual([
      '2027-03-13T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ]);
    expect((await member.put(`/events/${event.id}`, event)).body).toEqual(event);
  });
});

describe('the schedule', () => {
  it("holds every event that touches the company's days, for the chosen members", async () => {
    const plan = (title, start, end, assigneeId = sato.id) =>
      sato.create('/events', { title, start: tokyo(start), end: tokyo(end), assigneeId });
    await plan('before', '03-31T23:00', '04-01T00:00');
    await plan('across', '03-20T09:00', '04-10T09:00', suzuki.id);
    await plan('early', '04-01T00:00', '04-01T00:30');
    await plan('late', '04-02T23:59', '04-03T01:00', tanaka.id);
    await plan('after', '04-03T00:00', '04-03T01:00');
    const titles = async (filter) =>
      (await sato.list(`/events?from=2027-04-01&to=2027-04-02${filter}`)).map(({ title }) => title);
    expect(await titles('')).toEqual(['across', 'early', 'late']);
    const members = `&assigneeIds=${sato.id}&assigneeIds=${tanaka.id}`;
    expect(await titles(members)).toEqual(['early', 'late']);
  });

  it('holds an event on each of its days, wherever in the month it starts', async () => {
    const day = (number) => addDays('2027-03-25', number);
    const spans = [
      [0, 40],
      [1, 3],
      [4, 8],
      [7, 7],
      [8, 14],
      [15, 16],
      [16, 24],
      [26, 27],
    ];
    for (const [first, last] of spans) {
      const times = { start: `${day(first)}T12:00:00+09:00`, end: `${day(last)}T13:00:00+09:00` };
      await sato.create('/events', { ...times, title: `${first}`, assigneeId: sato.id });
    }
    const longest = (await sato.list('/events'))[0];
    for (const kept of [spans, spans.slice(1)]) {
      for (let from = 0; from < 30; from++) {
        const listed = await sato.list(`/events?from=${day(from)}`);
        const expected = kept.filter(([, last]) => last >= from).map(([first]) => `${first}`);
        expect(listed.map(({ title }) => title)).toEqual(expected);
      }
      await sato.delete(`/events/${longest.id}`);
    }
  });
});
