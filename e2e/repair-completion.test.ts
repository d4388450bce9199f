import { addDays } from '@genba/contract';
import { todayOf } from '../server/src/scope/scope';
import { succeeded } from '../server/test/support/client';
import { logLeak } from '../server/test/support/feed';
import { rowsOf } from '../server/test/support/files';
import { testPhoto } from '../server/test/support/images';
import { expect, test } from './support/fixtures';
import { preparedPhone, readyOffline } from './support/offline';
import { named } from './support/photos';

test('in Japanese, a leak is estimated, approved, arranged, and completed without signal', async ({
  newPhone,
  company,
}) => {
  const property = await company.addProperty({ name: 'メゾン青葉', units: [{ number: '203' }] });
  const vendors = [
    { name: '光電気', trade: '電気' },
    { name: '青葉設備', trade: '水道', phone: '03-5555-0101' },
  ];
  succeeded(await company.office.post('/back-office/imports/vendors', { rows: vendors }));
  const { id } = await logLeak(company.suzuki, property, { unitId: property.units[0].id });
  const today = todayOf(company.scope);
  const stored = async () => succeeded(await company.sato.get(`/repairs/${id}`));
  const phone = await newPhone({ locale: 'ja-JP', serviceWorkers: 'allow' });
  await phone.signIn(company);
  await phone.installed();
  await phone.open(`repairs/${id}`);

  await phone.tap('金額を入力');
  await phone.field('見積金額（円）').fill('３８，５００');
  await phone.choose('オーナー');
  await phone.tap(/^保存$/);
  await phone.pickFiles('見積書を添付', named('御見積書.jpg', await testPhoto()));
  await phone.tap('オーナー確認中にする');
  await expect(phone.text('オーナー確認中 · 今日')).toBeVisible();
  await phone.tap('承認された');

  await phone.tap('業者を手配');
  await expect(phone.role('checkbox')).toHaveText([/青葉設備/, /光電気/]);
  await phone.role('checkbox', '青葉設備').click();
  await expect(phone.button('03-5555-0101 に電話')).toBeVisible();
  await phone.field('訪問日').fill(addDays(today, 1));
  await phone.tap('手配済みにする');
  await phone.tap('PDFを開く');
  await expect(phone.page.locator('canvas')).toHaveCount(1);
  await phone.open();
  await expect(phone.role('group', /^今日/)).toContainText(/明日.*修繕の訪問 · 青葉設備/);
  await readyOffline(phone);

  await phone.goOffline();
  await phone.tap(/修繕の訪問/);
  await phone.tap('修繕依頼書');
  await phone.tap('PDFを開く');
  await expect(phone.text('に開いたときの内容です')).toBeVisible();
  await expect(phone.page.locator('canvas')).toHaveCount(1);
  await phone.tap('戻る');
  await phone.tap('作業を開始');
  await phone.tap('完了を報告');
  await phone.pickFiles('撮影', await testPhoto());
  await phone.tap('見積どおり ¥38,500');
  await phone.tap('完了にする');
  await expect(phone.button('修繕完了報告書')).toBeVisible();
  await phone.restart(`repairs/${id}`);
  await expect(phone.role('group', '完了日')).toBeVisible();
  expect((await stored()).status).toBe('arranged');

  await phone.goOnline();
  await expect.poll(stored).toMatchObject({ status: 'completed', photoCount: 1 });
  const exported = await company.office.get('/back-office/exports/repairs?format=csv&language=en');
  expect(rowsOf(succeeded(exported))).toMatchObject([
    {
      assignee: 'sato',
      contractor: '青葉設備',
      visitDate: addDays(today, 1),
      estimateYen: '38500',
      costYen: '38500',
      payer: 'owner',
      ownerDecision: 'approved',
      ownerDecidedOn: today,
      completedOn: today,
      ownerSummary: '水回りの修繕が完了しました。',
    },
  ]);
  expect((await stored()).estimateFiles).toMatchObject([{ fileName: '御見積書.jpg' }]);
  const photos = () => company.sato.list(`/photos?parentType=repair&parentId=${id}`);
  expect(await photos()).toMatchObject([{ phase: 'after' }]);
  await expect(phone.text('送信待ち')).toHaveCount(0);
  await phone.tap('修繕完了報告書');
  await expect(phone.page.locator('canvas')).toHaveCount(1);
  await phone.tap('戻る');

  await phone.tap('経費を申請');
  await expect(phone.field(/金額/)).toHaveValue('38500');
  await phone.tap(/^申請する$/);
  await phone.tap(/経費 · ¥38,500/);
  await phone.tap(/天井から水漏れ/);
  await phone.tap('写真 1');
  await phone.tap('作業前にする');
  await expect.poll(photos).toMatchObject([{ phase: 'before' }]);
});

test('a line added without signal meets a colleague’s, and both are kept', async ({
  newPhone,
  company,
}) => {
  const { id } = await logLeak(company.suzuki, await company.addProperty(), {
    description: '水漏れ',
  });
  const stored = async () => succeeded(await company.sato.get(`/repairs/${id}`));
  const phone = await preparedPhone(newPhone, company);
  await phone.goOffline();
  await phone.open(`repairs/${id}`);
  await phone.tap('Edit details');
  await phone.field('Description').fill('水漏れ\nバケツを置いた');
  await phone.choose('Not allowed');
  await phone.tap(/^Save$/);
  await phone.tap(/^Received/);
  await phone.tap('In progress');
  await phone.tap('Unassigned');
  await phone.tap('佐藤 花');
  await company.suzuki.patch(`/repairs/${id}`, { version: 1, description: '水漏れ\n上の階は不在' });

  await phone.goOnline();
  const applied = { mayEnter: false, status: 'in_progress', assigneeId: company.sato.id };
  await expect.poll(stored).toMatchObject({ ...applied, description: '水漏れ\n上の階は不在' });
  await phone.restart('outbox');
  await phone.tap('Compare and choose');
  await expect(phone.role('radiogroup', 'Description')).toContainText(
    /上の階は不在.*バケツを置いた/s,
  );
  await phone.role('dialog').getByRole('button', { name: /Save/ }).click();
  await expect.poll(stored).toMatchObject({ description: '水漏れ\n上の階は不在\nバケツを置いた' });
});

test('Save asks about an unseen twin, and an urgent report reopens it once it was completed', async ({
  newPhone,
  company,
}) => {
  const property = await company.addProperty({ units: [{ number: '101' }, { number: '102' }] });
  const [{ id: unitId }, other] = property.units;
  const past = await logLeak(company.suzuki, property, { unitId, description: '去年の水漏れ' });
  await company.suzuki.patch(`/repairs/${past.id}`, { version: 1, status: 'completed' });
  const { id } = await logLeak(company.suzuki, property, { unitId });
  const phone = await preparedPhone(newPhone, company);
  await phone.open(`new-repair?propertyId=${property.id}&unitId=${unitId}`);
  await expect(phone.button('Past repairs: 1')).toContainText('去年の水漏れ');
  await phone.goOffline();
  await company.suzuki.patch(`/repairs/${id}`, { version: 1, status: 'completed' });

  await phone.choose('Water');
  await phone.field('Description').fill('別の蛇口');
  await phone.tap('Save repair');
  await expect(phone.heading('Is it already logged?')).toBeVisible();
  await phone.tap('Save as a new repair');
  await expect(phone.text('Repair saved')).toBeVisible();

  await phone.open(`new-repair?propertyId=${property.id}&unitId=${other.id}`);
  await phone.choose('Water');
  await phone.choose('Urgent');
  await phone.field('Description').fill('隣にも漏れている');
  await phone.tap('Review');
  await phone
    .role('group', '天井から水漏れ')
    .getByRole('button', { name: 'Add to this one' })
    .click();
  await phone.goOnline();
  await expect
    .poll(async () => (await company.sato.get(`/repairs/${id}`)).body)
    .toMatchObject({ status: 'received', urgency: 'urgent' });
  await expect(phone.role('group', 'Comments')).toContainText(/隣にも漏れている\s+Where: Unit 102/);
  expect(await company.tanaka.list('/notifications')).toMatchObject([
    { targetId: id, notice: { reason: 'urgent_repair' } },
  ]);
  expect(await company.sato.list('/repairs')).toHaveLength(3);
});
