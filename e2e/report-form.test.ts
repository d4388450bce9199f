import sharp from 'sharp';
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
  SAKURA,
  setChecklist,
  standingAt,
} from './support/reports';

test('a patrol with nothing wrong takes three taps from Home', async ({ newPhone, company }) => {
  const [aoba] = await company.addProperties([AOBA, SAKURA]);
  const phone = await newPhone(standingAt(AOBA));
  await phone.signIn(company);

  await phone.tap('Start patrol');
  await phone.tap('The rest are OK');
  await phone.tap('Submit');

  await expect(phone.heading('Home')).toBeVisible();
  await expect
    .poll(() => company.sato.list('/reports'))
    .toMatchObject([
      {
        propertyId: aoba.id,
        kind: 'patrol',
        date: daysAgo(company, 0),
        checklist: Array(8).fill({ result: 'ok' }),
      },
    ]);
});

test('a draft keeps its building, day and items through a kill and a new checklist', async ({
  newPhone,
  company,
}) => {
  const [aoba] = await company.addProperties([AOBA, SAKURA]);
  await setChecklist(company, ['玄関', '共用灯', '屋上']);
  const phone = await newPhone(standingAt(AOBA));
  await phone.context.clock.install({ time: Date.now() - 2 * 86_400_000 });
  await phone.signIn(company);
  await phone.open('new-report');
  await resultOf(phone, '共用灯', 'Problem').click();
  await phone.field('Note on 共用灯').fill('2階が点滅');
  await addPhotos(phone, itemOf(phone, '共用灯'), [await testPhoto()]);
  await resultOf(phone, '屋上', 'N/A').click();
  await phone.tap('Submit');
  await expect(itemOf(phone, '玄関')).toContainText('Not answered yet');
  await expect(phone.text('2/3')).toBeVisible();

  await phone.context.clock.setSystemTime(Date.now());
  await setChecklist(company, ['駐輪場']);
  await phone.context.setGeolocation(standingAt(SAKURA).geolocation);
  await phone.restart('new-report');
  await expect(itemOf(phone, '駐輪場')).toBeVisible();
  await expect(itemOf(phone, 'Property')).toContainText('コーポ桜台');
  await expect(phone.text('0/1')).toBeVisible();

  await phone.open('work?list=reports');
  await phone.tap(/メゾン青葉.*2\/3/);
  await expect(phone.text('This report is dated')).toBeVisible();
  await phone.tap('The rest are OK');
  await phone.tap('Submit');
  await expect
    .poll(() => company.sato.list('/reports'))
    .toMatchObject([
      {
        propertyId: aoba.id,
        date: daysAgo(company, 2),
        photoCount: 1,
        checklist: [
          { title: '玄関', result: 'ok' },
          { title: '共用灯', result: 'problem', note: '2階が点滅', photoIds: [expect.any(String)] },
          { title: '屋上', result: 'na' },
        ],
      },
    ]);
  await expect(phone.heading('Unfinished')).toBeHidden();
});

test('between buildings the nearest is offered first, and a draft moves only when asked to', async ({
  newPhone,
  company,
}) => {
  const [, sakura] = await company.addProperties([AOBA, SAKURA]);
  const phone = await newPhone(standingAt({ ...AOBA, lat: 35.74 }));
  await phone.signIn(company);
  await phone.open('new-report?kind=cleaning');
  await expect(itemOf(phone, 'Nearest properties').getByRole('button')).toHaveText([
    /メゾン青葉.*234 m/,
    /コーポ桜台/,
  ]);
  await phone.tap('メゾン青葉');
  await resultOf(phone, '排水溝', 'Problem').click();
  await phone.tap('メゾン青葉');
  await phone.tap('コーポ桜台');
  await phone.tap('Move this draft there');
  await expect(itemOf(phone, 'Property')).toContainText('コーポ桜台');
  await expect(resultOf(phone, '排水溝', 'Problem')).toBeChecked();
  await phone.tap('The rest are done');
  await phone.tap('Submit');
  await expect(phone.heading('No note or photo for: 排水溝')).toBeVisible();
  await phone.tap('Add them');
  await expect(itemOf(phone, '排水溝').getByText('Add a note or a photo')).toBeInViewport();
  await phone.tap('Submit');
  await phone.tap('Submit as is');
  await expect
    .poll(() => company.sato.list('/reports?hasProblems=true'))
    .toMatchObject([{ propertyId: sakura.id, kind: 'cleaning' }]);
  await phone.open('new-report');
  await expect(phone.heading('Nearest properties')).toBeVisible();
  await expect(phone.heading('Unfinished')).toBeHidden();
});

test('an item shows last time’s problem and photo offline, and a refused report can be corrected', async ({
  newPhone,
  company,
}) => {
  const [aoba, sakura] = await company.addProperties([AOBA, SAKURA]);
  // The built-in list, which is in the company's language on an English phone too.
  const photo = (await company.suzuki.uploadPhoto(await testPhoto())).body;
  const light = {
    id: 'a',
    title: '共用灯',
    result: 'problem',
    note: '球切れ',
    photoIds: [photo.id],
  };
  const lastWeek = {
    date: daysAgo(company, 7),
    checklist: [light, { id: 'b', title: '浄化槽', result: 'problem' }],
  };
  await company.suzuki.create('/reports', patrolOf(company, aoba, lastWeek));
  const phone = await newPhone(standingAt(AOBA));
  await phone.signIn(company);
  await readyOffline(phone);
  await phone.goOffline();
  await phone.openTab('Work');
  await phone.choose(/^Patrol\/.?Cleaning$/);
  await phone.tap('Start patrol');
  await expect(itemOf(phone, '共用灯')).toContainText(/Problem last time.*球切れ/);
  await expect(itemOf(phone, '共用灯').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect(itemOf(phone, 'エントランス')).not.toContainText('Problem last time');
  await expect(itemOf(phone, '浄化槽')).toContainText('Problem last time');
  await resultOf(phone, '共用灯', 'Problem').click();
  await expect(phone.field('Note on 共用灯')).toHaveValue('球切れ');
  await resultOf(phone, '共用灯', 'OK').click();
  await expect(phone.field('Note on 共用灯')).toHaveValue('');
  await phone.goOnline();

  await itemOf(phone, 'エントランス').getByRole('button', { name: 'Add a note or photo' }).click();
  await addPhotos(phone, itemOf(phone, 'エントランス'), [await testPhoto()]);
  await phone.tap('The rest are OK');
  await company.scope.write(({ db }) =>
    db.updateTable('properties').set({ archived: 1 }).where('id', '=', aoba.id).execute(),
  );
  await phone.tap('Submit');
  await phone.tap(/メゾン青葉.*Not sent/);
  await expect(
    phone.text(/no longer managed. If that is a mistake, ask the office/).first(),
  ).toBeVisible();
  await phone.tap('Correct');
  await phone.tap('メゾン青葉');
  await phone.tap('コーポ桜台');
  await phone.tap('Submit');
  await expect
    .poll(() => company.sato.list(`/reports?propertyId=${sakura.id}`))
    .toMatchObject([
      { photoCount: 1, checklist: [{ photoIds: [expect.any(String)] }, ...Array(7).fill({})] },
    ]);
});

test('a report takes 30 photos in all, on whichever items', async ({ newPhone, company }) => {
  await company.addProperty(AOBA);
  const small = await testPhoto({ width: 40, height: 30 });
  const phone = await newPhone(standingAt(AOBA));
  await phone.signIn(company);
  await phone.tap('Start patrol');
  await addPhotos(phone, phone.page, Array(28).fill(small));
  await resultOf(phone, 'エントランス', 'Problem').click();
  await addPhotos(phone, itemOf(phone, 'エントランス'), [small, small, small], 2);
  await expect(itemOf(phone, 'エントランス')).toContainText('1 not added');
  await expect(phone.button('Choose photos')).toHaveCount(0);
});

test('a day of offline patrols arrives whole and once after a kill, with capture times', async ({
  newPhone,
  company,
}) => {
  await company.addProperty(AOBA);
  await setChecklist(company, ['玄関']);
  test.slow();
  const small = await testPhoto({ width: 40, height: 30 });
  const minutes = [10, 11, 12, 13, 14, 15, 16, 17];
  const shots = await Promise.all(
    minutes.map((minute) =>
      sharp(small)
        .withExif({
          IFD2: { DateTimeOriginal: `2026:04:10 09:${minute}:00`, OffsetTimeOriginal: '+09:00' },
        })
        .toBuffer(),
    ),
  );
  const phone = await newPhone({ ...standingAt(AOBA), serviceWorkers: 'allow' });
  await phone.signIn(company);
  await Promise.all([readyOffline(phone), phone.installed()]);
  await phone.goOffline();
  for (let visit = 0; visit < 12; visit++) {
    await phone.tap('Start patrol');
    await addPhotos(phone, phone.page, shots);
    await phone.tap('The rest are OK');
    await phone.tap('Submit');
  }
  await expect(phone.heading('Home')).toBeVisible();

  await phone.restart('work?list=reports');
  await expect(phone.button(/Pending.*Photos 8/).first()).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(async () => (await company.sato.list('/reports')).map(({ photoCount }) => photoCount), {
      timeout: 60_000,
    })
    .toEqual(Array(12).fill(8));
  const photos = await company.scope.db.selectFrom('photos').select('takenAt').execute();
  expect(photos.map(({ takenAt }) => takenAt).sort()).toEqual(
    minutes.flatMap((minute) => Array(12).fill(`2026-04-10T00:${minute}:00.000Z`)),
  );
});
