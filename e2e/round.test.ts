import { addDays, addMonths, daysOfMonth, monthOf } from '@genba/contract';
import Papa from 'papaparse';
import { succeeded } from '../server/test/support/client';
import { testPhoto } from '../server/test/support/images';
import { expect, test } from './support/fixtures';
import { readyOffline } from './support/offline';
import {
  addPhotos,
  AOBA,
  daysAgo,
  itemOf,
  patrolOf,
  resultOf,
  standingAt,
} from './support/reports';

const importRows = async (company, kind, rows) =>
  succeeded(await company.office.post(`/back-office/imports/${kind}`, { rows }));

/** The further north, the lower its number, so that nearest first is not the order of the codes. */
const building = (number, fields) => ({
  code: `P${number}`,
  name: `ハイツ${number}号館`,
  address: `練馬区青葉町${number}`,
  lat: AOBA.lat + (200 - number) * 0.002,
  lng: AOBA.lng,
  ...fields,
});

const numbersUpTo = (length) => Array.from({ length }, (_, index) => index + 1);

async function addPhoto(phone, group) {
  const chooser = phone.page.waitForEvent('filechooser');
  await group.getByRole('button', { name: '写真を選ぶ' }).click();
  const buffer = await testPhoto();
  await (await chooser).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
  await expect(group.getByRole('button', { name: /^写真 ?1/ })).toBeVisible();
}

test('a month of plans becomes a round offline, a comment is answered, and the export shows what was skipped', async ({
  newPhone,
  company,
  world,
}) => {
  test.setTimeout(180_000);
  const today = daysAgo(company, 0);
  const month = monthOf(today);
  const patrolPlan = `毎月${Number(today.slice(8))}日`;
  // Sato patrols ten buildings. A vendor cleans all 180, and skips the last.
  await importRows(
    company,
    'properties',
    numbersUpTo(180).map((number) =>
      building(number, {
        assignee: 'sato',
        patrolPlan: number <= 10 ? patrolPlan : 'なし',
        cleaningPlan: '毎月末',
        cleaningVendor: '練馬クリーン',
        accessNotes: `キーボックス ${number}番`,
        ...(number === 1 && { lat: null, lng: null }),
      }),
    ),
  );
  await importRows(
    company,
    'reports',
    numbersUpTo(179).map((number) => ({
      code: `C${number}`,
      propertyCode: `P${number}`,
      kind: 'cleaning',
      date: today,
      vendor: '練馬クリーン',
    })),
  );
  const phone = await newPhone({ ...standingAt(AOBA), locale: 'ja-JP', serviceWorkers: 'allow' });
  await phone.signIn(company);
  await Promise.all([phone.installed(), readyOffline(phone)]);
  await phone.goOffline();

  await phone.tap('10件でルートを作る');
  await expect(phone.button('次へ: ハイツ10号館の巡回')).toBeVisible();
  await expect(itemOf(phone, 'ハイツ10号館')).toContainText('キーボックス 10番');
  await phone.tap('ルートを編集');
  const control = (number, name) =>
    itemOf(phone, `ハイツ${number}号館`).getByRole('button', { name });
  await control(8, 'ルートから外す').click();
  await control(6, 'ルートから外す').click();
  await control(9, '前へ移動').click();
  await phone.tap('完了');

  async function visit(number, fillIn = async () => {}) {
    await phone.tap(`次へ: ハイツ${number}号館の巡回`);
    await fillIn();
    await phone.tap('残りはすべて良好');
    await phone.tap('提出');
    await expect(phone.heading('今日のルート')).toBeVisible();
  }
  await visit(9, async () => {
    await resultOf(phone, '共用灯', '問題あり').click();
    await phone.field('共用灯のメモ').fill('2階が点滅');
  });
  await visit(10, async () => {
    await resultOf(phone, 'ゴミ置き場', '問題あり').click();
    await phone.role('checkbox', 'その場で対応した').click();
    await addPhoto(phone, itemOf(phone, '対応後'));
    await addPhoto(phone, itemOf(phone, '対応前'));
  });
  await visit(7);
  await phone.restart();
  await expect(itemOf(phone, '今日のルート')).toContainText('3/8件');
  await phone.tap('ルートを開く');
  await phone.tap(/^地図$/);
  await expect(phone.text(/位置未登録 1件/)).toBeVisible();
  await phone.tap('一覧');
  for (const number of [5, 4, 3, 2, 1]) await visit(number);
  await phone.tap('位置を登録');
  await expect(phone.text('8/8件')).toBeVisible();
  await phone.tap('すべて回りました');

  await phone.goOnline();
  const { sato, tanaka } = company;
  await expect.poll(() => sato.list('/reports?kind=patrol'), { timeout: 30_000 }).toHaveLength(8);
  await expect.poll(async () => (await sato.list('/properties'))[0].lat).toBe(AOBA.lat);
  const [swept] = (await sato.list('/reports?kind=patrol')).filter(
    ({ photoIds }) => photoIds.length,
  );
  const phases = async () => {
    const photos = await sato.list(`/photos?parentType=report&parentId=${swept.id}`);
    return swept.photoIds.map((id) => photos.find((photo) => photo.id === id)?.phase);
  };
  await expect.poll(phases).toEqual(['before', 'after']);
  const problems = await sato.list('/reports?hasProblems=true');
  expect(problems).toMatchObject([{ propertyCode: 'P9' }]);

  const parent = { parentType: 'report', parentId: problems[0].id };
  await tanaka.create('/comments', { ...parent, body: '球は交換できますか' });
  await phone.open('work?list=reports');
  await phone.role('checkbox', '問題あり').click();
  await phone.tap(/ハイツ9号館.*新着/);
  await expect
    .poll(async () => (await sato.list('/notifications'))[0])
    .toMatchObject({ targetId: parent.parentId, read: true });
  await phone.field('コメントを入力').fill('@鈴木 健 明日お願いします');
  await phone.tap('送信');
  await expect(itemOf(phone, 'コメント').getByText('明日お願いします')).toBeInViewport();
  await expect
    .poll(() => tanaka.list('/notifications'))
    .toMatchObject([{ notice: { reason: 'commented' } }]);
  expect(await company.suzuki.list('/notifications')).toMatchObject([{ kind: 'mention' }]);

  await phone.page.close();
  world.setClock(`${addMonths(month, 1)}-02T00:00:00Z`);
  const { from, to } = daysOfMonth(month);
  const { body } = await company.office.get(`/back-office/exports/visits?from=${from}&to=${to}`);
  const rows = Papa.parse(String(body).trim(), { header: true }).data;
  expect(rows).toHaveLength(190);
  const skipped = rows.filter(({ missed }) => missed !== '0');
  expect(skipped.map(({ propertyCode, kind }) => `${propertyCode} ${kind}`)).toEqual([
    'P6 patrol',
    'P8 patrol',
    'P180 cleaning',
  ]);
});

test('a round of eight with nothing wrong takes 25 taps, and its scheduled patrol shows as reported', async ({
  newPhone,
  company,
}) => {
  const due = { assignee: 'sato', patrolPlan: '週1回', lat: null, lng: null };
  const rows = [...numbersUpTo(7).map((number) => building(number, due)), building(8, {})];
  await importRows(company, 'properties', rows);
  const today = daysAgo(company, 0);
  await company.sato.create('/events', {
    title: '巡回の代行',
    start: `${today}T00:00:00+09:00`,
    end: `${addDays(today, 1)}T00:00:00+09:00`,
    propertyId: (await company.sato.list('/properties'))[7].id,
    assigneeId: company.sato.id,
  });
  const phone = await newPhone(standingAt(AOBA));
  await phone.signIn(company);
  await phone.page.evaluate(() => {
    window.taps = 0;
    addEventListener('click', () => (window.taps += 1), true);
  });

  await phone.tap('Make a round of 8');
  for (const number of [8, 1, 2, 3, 4, 5, 6, 7]) {
    await phone.tap(`Next: patrol ハイツ${number}号館`);
    await phone.tap('The rest are OK');
    await phone.tap('Submit');
  }
  await expect(phone.text('8 of 8')).toBeVisible();
  expect(await phone.page.evaluate(() => window.taps)).toBe(25);

  await phone.tap('All stops are done');
  await expect(phone.button(/巡回の代行.*Reported/)).toBeVisible();
});

test('an item that needs a photo holds Submit back, and a problem joins a repair that is open', async ({
  phone,
  company,
}) => {
  const property = await company.addProperty({ code: 'P1' });
  await importRows(company, 'templates', [
    { kind: 'patrol', section: '共用部', title: '玄関', photoRequired: true },
    { kind: 'patrol', section: '屋外', title: '外灯', photoRequired: false },
  ]);
  const light = { id: 'a', title: '外灯', result: 'problem', note: '球切れ' };
  const last = await company.sato.create(
    '/reports',
    patrolOf(company, property, { date: daysAgo(company, 7), checklist: [light] }),
  );
  const repair = await company.suzuki.create('/repairs', {
    propertyId: property.id,
    category: 'other',
    urgency: 'normal',
    description: '門灯がつかない',
  });
  await phone.signIn(company);

  await phone.open(`new-report?propertyId=${property.id}`);
  await expect(phone.heading('屋外')).toBeVisible();
  await phone.tap('The rest are OK');
  await expect(phone.heading('A problem last time: 外灯')).toBeVisible();
  await phone.tap('It is OK now');
  await phone.tap('Submit');
  await expect(itemOf(phone, '玄関')).toContainText('This item needs a photo');

  await phone.open(`reports/${last.id}`);
  await phone.tap('Start a repair from this');
  await phone.tap('Review');
  await phone.tap('Add to this one');
  await expect(phone.button(/Patrol/).filter({ hasText: 'Problem 1' })).toBeVisible();
  await phone.tap('Back');
  await expect(itemOf(phone, '外灯')).toContainText('#1');
  await expect(phone.button('Start a repair from this')).toBeHidden();

  await phone.tap('Amend');
  await phone.tap('Add a photo');
  await addPhotos(phone, itemOf(phone, '外灯'), [await testPhoto()]);
  await phone.tap('Save');
  await expect
    .poll(async () => (await company.sato.get(`/reports/${last.id}`)).body)
    .toMatchObject({
      photoCount: 1,
      checklist: [{ repairId: repair.id, photoIds: [expect.any(String)] }],
    });
});

test('a building with no pin is never near, is briefed on a round, and is pinned offline', async ({
  newPhone,
  company,
}) => {
  const property = await company.addProperty();
  const checklist = [{ id: 'a', title: '共用灯', result: 'problem', note: '球切れ' }];
  await company.sato.create(
    '/reports',
    patrolOf(company, property, { date: daysAgo(company, 7), checklist }),
  );
  const leak = {
    propertyId: property.id,
    category: 'water',
    urgency: 'normal',
    description: '散水栓の水漏れ',
  };
  const { id, version } = await company.suzuki.create('/repairs', leak);
  await company.suzuki.patch(`/repairs/${id}`, { version, assigneeId: company.sato.id });
  const phone = await newPhone(standingAt(AOBA));
  await phone.signIn(company);
  await expect(itemOf(phone, 'Your repairs: 1')).toContainText(/散水栓の水漏れ.*New/);

  await phone.tap('Start patrol');
  await expect(phone.text(/no pin, whose distance is unknown: 1/)).toBeVisible();
  await expect(phone.heading('Nearest properties')).toBeHidden();

  await phone.open('round');
  await phone.tap('Add a patrol');
  await phone.tap('メゾン青葉');
  await phone.tap('Done');
  await expect(itemOf(phone, 'メゾン青葉')).toContainText(/共用灯: 球切れ.*散水栓の水漏れ/);
  await phone.goOffline();
  await phone.tap(/^1.*メゾン青葉/);
  await phone.tap('Set its pin here');
  await phone.tap('Pin it here');
  await expect(phone.button('Move its pin here')).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => company.sato.list('/properties'))
    .toMatchObject([{ lat: AOBA.lat, lng: AOBA.lng }]);
});
