import { randomUUID } from 'node:crypto';
import { repairChangeInput, repairInput, reportInput } from '@genba/contract';
import { keepPropertyTerms } from '../../src/features/properties/terms';
import { changeRepair } from '../../src/features/repairs/changes';
import { logRepair } from '../../src/features/repairs/intake';
import { getRepair } from '../../src/features/repairs/queries';
import { fileReport } from '../../src/features/reports/service';
import { todayOf } from '../../src/scope/scope';
import { succeeded } from './client';
import { filesOf } from './files';
import { readPdf } from './pdf';
import { publishStored } from './records';

const usualOwners = {
  A1: ['青木 正雄', 'A'],
  A2: ['青木 正雄', 'A'],
  B1: ['株式会社ビー', 'B'],
  C1: [null, null],
};

/**
 * A company that began on 2 March 2026, whose buildings each have one tenant and one vacancy. `on`
 * moves the server's clock, so the test must set it back. The work is a vendor's or the office's,
 * whose key outlasts the months that go by.
 */
export async function companyWithOwners(world, owners = usualOwners) {
  const on = (day) => world.setClock(`${day}T03:00:00Z`);
  on('2026-03-02');
  const company = await world.addCompany();
  const { scope, office } = company;
  const properties = await company.addProperties(
    Object.keys(owners).map((code) => ({
      code,
      name: `メゾン${code}`,
      cleaningPlan: '月2回',
      cleaningVendor: code < 'B' ? '練馬クリーン' : null,
      units: [
        { number: '101', tenantLabel: '山田 太郎' },
        { number: '102', status: 'vacant' },
      ],
    })),
  );
  const building = (code) => properties.find((property) => property.code === code);
  const setOwner = (code, owner, ownerCode = null) =>
    scope.write(async (write) => {
      const { id } = building(code);
      await write.db
        .updateTable('properties')
        .set({ owner, ownerCode })
        .where('id', '=', id)
        .execute();
      await keepPropertyTerms(write, [id]);
      publishStored(write, 'properties', [{ id }]);
    });
  for (const [code, owner] of Object.entries(owners)) await setOwner(code, ...owner);

  async function created(make, schema, code, fields) {
    const input = schema.parse({ id: randomUUID(), propertyId: building(code).id, ...fields });
    return (await scope.write((write) => make(write, input))).record;
  }
  return {
    ...filesOf(company),
    company,
    sato: company.sato,
    on,
    building,
    setOwner,
    visit: (code, fields = {}) =>
      created(fileReport, reportInput, code, {
        kind: 'patrol',
        date: todayOf(scope),
        checklist: [],
        ...fields,
      }),
    repair: (code, fields = {}) =>
      created(logRepair, repairInput, code, {
        category: 'water',
        urgency: 'normal',
        description: '内部の説明',
        ...fields,
      }),
    change: ({ id }, fields) =>
      scope.write(async (write) => {
        const { version } = await getRepair(write, id);
        return changeRepair(write, id, repairChangeInput.parse({ version, ...fields }));
      }),
    addPhoto: async (bytes, parentType, { id: parentId }, fields = {}) =>
      succeeded(
        await office.upload(
          '/back-office/media',
          { id: randomUUID(), parentType, parentId, ...fields },
          bytes,
        ),
      ),
    async textOf(owner, period) {
      const path = `/back-office/owners/pdf?owner=${encodeURIComponent(owner)}&${period}`;
      return (await readPdf(succeeded(await office.get(path)))).text;
    },
  };
}
