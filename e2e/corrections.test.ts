import { addDays } from '@genba/contract';
import { todayOf } from '../server/src/scope/scope';
import { succeeded } from '../server/test/support/client';
import { addApplication } from '../server/test/support/records';
import { expect, test } from './support/fixtures';
import { readyOffline } from './support/offline';

test('a new post comes into view, and its author corrects and deletes what they wrote', async ({
  phone,
  company,
}) => {
  for (let count = 1; count <= 20; count++)
    await company.suzuki.create('/posts', { body: `連絡 ${count}` });
  await phone.signIn(company);
  await phone.openTab('Board');
  await phone.button('連絡 15').scrollIntoViewIfNeeded();
  await phone.tap('New post');
  await phone.field('Message').fill('鍵は管理質');
  await phone.tap(/^Post$/);
  await expect(phone.button('鍵は管理質')).toBeInViewport();

  await phone.tap('鍵は管理質');
  await phone.tap('Edit post');
  await phone.field('Message').fill('鍵は管理室');
  await phone.tap(/^Save$/);
  await expect(phone.text('· edited')).toBeVisible();
  await phone.field('Write a comment').fill('別の話でした');
  await phone.tap('Send');
  await phone.tap('Edit comment');
  await phone.tap('Delete');
  await phone.role('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.text('No comments yet')).toBeVisible();
  expect((await company.suzuki.list('/posts'))[0]).toMatchObject({
    body: '鍵は管理室',
    commentCount: 0,
  });

  await phone.tap('Edit post');
  await phone.tap('Delete');
  await phone.role('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.button('連絡 20')).toBeVisible();
  await expect(phone.button('鍵は管理室')).toBeHidden();
});

test('an approver’s slip without signal leaves a colleague’s tick, and a renewal is undone', async ({
  phone,
  company,
}) => {
  const renewalDate = addDays(todayOf(company.scope), 5);
  const [unit] = (await company.addProperty({ units: [{ number: '101', renewalDate }] })).units;
  const { id, tasks } = await addApplication(company, unit, { tasks: ['審査'] });
  await phone.signIn(company, 'tanaka');
  await phone.open(`cases/application/${id}`);
  await readyOffline(phone);
  await phone.goOffline();
  const task = phone.role('checkbox', '審査');
  await task.dblclick();
  await expect(task).toBeChecked();
  await expect(async () => {
    await task.click();
    await expect(task).not.toBeChecked({ timeout: 2000 });
  }).toPass();
  const path = `/tasks/${tasks[0].id}`;
  succeeded(await company.sato.put(`${path}/done`, { done: true, at: new Date().toISOString() }));
  await phone.goOnline();
  await expect(phone.text('佐藤 花 had already completed')).toBeVisible();
  await phone.open('outbox');
  await expect(phone.text('A colleague completed this task meanwhile')).toBeVisible();
  expect(succeeded(await company.sato.get(path)).doneBy).toBe(company.sato.id);

  succeeded(await company.sato.post(`/units/${unit.id}/renewal`, { dueDate: renewalDate }));
  await phone.open(`properties/${unit.propertyId}/units/${unit.id}`);
  await phone.tap('Undo the renewal');
  await phone.role('dialog').getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => company.sato.list('/renewals')).toHaveLength(1);
});

test('an approver sees what waits and what was decided, and is asked about overlapping leave', async ({
  phone,
  company,
}) => {
  const day = addDays(todayOf(company.scope), 7);
  async function submit(member, fields) {
    const { id } = await member.create('/requests', fields);
    return succeeded(await member.post(`/requests/${id}/submit`));
  }
  await submit(company.sato, { type: 'expense', amountYen: 800, reason: '電球' });
  const decided = await submit(company.sato, { type: 'expense', amountYen: 900, reason: '切手' });
  succeeded(await company.tanaka.post(`/requests/${decided.id}/approve`));
  await submit(company.tanaka, { type: 'leave', leaveFrom: day, leaveTo: day, reason: '通院' });
  await phone.signIn(company, 'tanaka');
  await phone.tap('To approve: 1');
  await expect(phone.role('radio', 'To approve (1)')).toBeChecked();
  await phone.role('checkbox', 'Decided').click();
  await expect(phone.button('切手')).toContainText('Approved');

  await phone.tap('New request');
  await phone.choose('Paid leave');
  await phone.field('First day').fill(day);
  await phone.field('Reason').fill('私用');
  await phone.tap(/^Submit$/);
  await phone.tap('Submit anyway');
  await expect(phone.button('私用')).toContainText('Pending');
});
