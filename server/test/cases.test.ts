import { beforeEach, describe, expect, it } from 'vitest';
import { addApplication, addMoveOut } from './support/records';
import { worldForFile } from './support/suite';

const world = await worldForFile();
const company = await world.addCompany();
const { sato, suzuki, tanaka } = company;
let unit;

beforeEach(async () => {
  [unit] = (await company.addProperty({ units: [{ number: '101' }] })).units;
});

describe('the lists of cases', () => {
  const datesOf = async (path, filter) =>
    (await sato.list(`${path}?propertyId=${unit.propertyId}&${filter}`)).map(
      (found) => found.moveInDate ?? found.moveOutDate,
    );

  it('show a case with its place and its tasks in order', async () => {
    const tasks = Array.from({ length: 11 }, (_, index) => `作業${index}`);
    const { id } = await addApplication(company, unit, { tasks, assigneeId: suzuki.id });
    const { body } = await sato.get(`/applications/${id}`);
    expect(body).toMatchObject({ unitNumber: '101', assigneeName: '鈴木 健' });
    expect(body.tasks.map((task) => task.title)).toEqual(tasks);

    const path = `/tasks?parentType=application&parentId=${id}`;
    const first = (await sato.get(`${path}&limit=9`)).body;
    const rest = await sato.list(`${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest]).toEqual(body.tasks);
  });

  it('put open applications soonest first, and tell which need action', async () => {
    await addApplication(company, unit, { moveInDate: '2027-04-03' });
    await addApplication(company, unit, { moveInDate: '2027-04-02', status: 'cancelled' });
    await addApplication(company, unit, { moveInDate: '2027-04-01', tasks: [] });
    const dates = (filter) => datesOf('/applications', filter);
    expect(await dates('')).toEqual(['2027-04-03', '2027-04-02', '2027-04-01']);
    expect(await dates('open=true')).toEqual(['2027-04-01', '2027-04-03']);
    expect(await dates('open=false')).toEqual(['2027-04-02']);
    expect(await dates('needsAction=true')).toEqual(['2027-04-03']);
    expect(await dates('from=2027-04-01&to=2027-04-02')).toEqual(['2027-04-01', '2027-04-02']);
  });

  it('keep a move-out open until it is closed', async () => {
    await addMoveOut(company, unit, { moveOutDate: '2027-04-02', status: 'inspected' });
    await addMoveOut(company, unit, { moveOutDate: '2027-04-01', status: 'closed' });
    expect(await datesOf('/move-outs', 'open=true')).toEqual(['2027-04-02']);
    expect(await datesOf('/move-outs', 'open=false')).toEqual(['2027-04-01']);
  });

  it("hide another company's cases and tasks", async () => {
    const { id, tasks } = await addMoveOut(company, unit);
    const stranger = (await world.addCompany()).tanaka;
    expect((await stranger.get(`/move-outs/${id}`)).status).toBe(404);
    const tap = { done: true, at: new Date().toISOString() };
    expect((await stranger.put(`/tasks/${tasks[0].id}/done`, tap)).status).toBe(404);
    expect(await stranger.list('/tasks')).toEqual([]);
  });
});

describe('toggling a task', () => {
  let moveOut, taskId;
  beforeEach(async () => {
    moveOut = await addMoveOut(company, unit);
    taskId = moveOut.tasks[0].id;
  });
  const time = (dayAndClock) => `2020-04-${dayAndClock}:00.000Z`;
  const tap = async (member, done, at) =>
    (await member.put(`/tasks/${taskId}/done`, { done, at: time(at) })).body;
  const published = async () =>
    (await company.changes()).filter((change) => change.recordId === taskId);

  it('records who and when once, and the first completion stands', async () => {
    const done = await tap(sato, true, '01T09:00');
    expect(done).toMatchObject({ doneAt: time('01T09:00'), doneByName: '佐藤 花' });
    expect(await tap(sato, true, '01T09:00')).toEqual(done);
    expect(await tap(suzuki, true, '01T10:00')).toEqual(done);
    expect((await suzuki.get(`/tasks/${taskId}`)).body).toEqual(done);

    const [change, ...others] = await published();
    expect(others).toEqual([]);
    expect(change).toMatchObject({ type: 'task.updated', stale: '["tasks","move-outs"]' });
    expect(JSON.parse(change.data).caseCode).toBe(moveOut.code);
  });

  it('is undone by the same user within 24 h of tapping, and later by an approver', async () => {
    await tap(sato, true, '01T09:00');
    expect((await tap(sato, false, '02T09:00')).doneAt).toBeNull();
    await tap(sato, true, '03T09:00');
    expect((await tap(sato, false, '04T09:01')).code).toBe('undo_needs_approver');
    expect(await tap(tanaka, false, '04T09:01')).toMatchObject({ doneAt: null, doneBy: null });
  });

  it("needs an approver to undo someone else's completion", async () => {
    await tap(sato, true, '01T09:00');
    expect(await tap(suzuki, false, '01T09:01')).toMatchObject({
      status: 409,
      code: 'undo_needs_approver',
    });
  });

  it('ignores an older tap that arrives late', async () => {
    await tap(sato, true, '01T09:00');
    await tap(sato, false, '01T09:05');
    expect((await tap(sato, true, '01T09:00')).doneAt).toBeNull();
    await tap(suzuki, true, '01T09:10');
    expect((await tap(sato, false, '01T09:05')).doneBy).toBe(suzuki.id);
    expect(await published()).toHaveLength(3);
  });

  it("takes no time from the server's future", async () => {
    const future = { done: true, at: '2999-01-01T00:00:00Z' };
    const { body } = await sato.put(`/tasks/${taskId}/done`, future);
    expect(Date.parse(body.doneAt)).toBeLessThanOrEqual(Date.now());
  });
});
