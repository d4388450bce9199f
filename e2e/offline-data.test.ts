import { expect, test } from './support/fixtures';
import { readyOffline, storedRows } from './support/offline';

test('after the first download, only what changed is fetched', async ({ phone, company }) => {
  await company.addProperties([{ code: 'P1' }, { code: 'P3' }]);
  await phone.signIn(company);
  await readyOffline(phone);
  expect(Object.keys(await storedRows(phone, 'cache', '"pack"'))).toHaveLength(2);

  const asked = [];
  phone.page.on('request', (request) => asked.push(new URL(request.url())));
  const added = await company.addProperty({ code: 'P2' });
  await readyOffline(phone);

  const idsAskedOf = (path) =>
    asked.filter((url) => url.pathname === path).map((url) => url.searchParams.getAll('ids'));
  expect(idsAskedOf('/properties')).toEqual([[added.id]]);
  expect(idsAskedOf('/property-packs')).toEqual([[added.id]]);
  expect(idsAskedOf('/members')).toEqual([]);
  const [list] = Object.values(await storedRows(phone, 'cache', '"properties"'));
  expect(JSON.parse(list).value.items.map(({ code }) => code)).toEqual(['P1', 'P2', 'P3']);
});
