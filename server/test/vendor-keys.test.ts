import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addKey } from '../src/features/accounts/keys';
import { apiClient, succeeded } from './support/client';
import { runGenba } from './support/command';
import { companyWithRooms } from './support/files';
import { furnishedCompany } from './support/furnished';
import { testPhoto } from './support/images';
import { sendCall, validCall, worldWithRoutes } from './support/route-table';

const { world, routes } = await worldWithRoutes();
const photo = await testPhoto();

describe("a vendor's key", () => {
  it('is refused on every route but the upload of a photo and the import of reports', async () => {
    const company = await furnishedCompany(world, 'ours');
    const key = await company.scope.write((write) => addKey(write, { vendor: '練馬クリーン' }));
    const open = [];
    for (const route of routes.filter(({ forOffice }) => forOffice)) {
      const call = await validCall(route, company, undefined, { kind: 'units' });
      if ((await sendCall(world, key, route, call)).status !== 409) open.push(route.name);
    }
    expect(open).toEqual(['POST /back-office/media']);
  });

  it("files that vendor's reports, and reaches nobody else's", async () => {
    const { code, sato, property, load } = await companyWithRooms(world);
    const made = await runGenba(world.env, [
      'key',
      'add',
      '--company',
      code,
      '--vendor',
      '練馬クリーン',
    ]);
    const vendor = apiClient(world.url, made.stdout.trim());
    const row = { propertyCode: 'P1', kind: 'cleaning', date: '2026-04-01', note: '業者の報告' };
    const file = (fields, query = '') =>
      vendor.post(`/back-office/imports/reports${query}`, { rows: [{ ...row, ...fields }] });
    await load('reports', [
      { ...row, code: 'CL-1', vendor: '他社', note: '他社の秘密' },
      { ...row, code: 'CL-2', note: '事務所の秘密' },
    ]);
    const staffs = await sato.create('/reports', {
      ...row,
      propertyId: property.id,
      checklist: [],
      note: '社員の秘密',
    });

    const id = randomUUID();
    succeeded(await vendor.upload('/back-office/media', { id }, photo));
    const answers = [
      await file({ code: 'CL-1', photoFiles: id }),
      await file({ code: 'CL-2' }),
      await file({ code: 'CL-1', vendor: '他社' }),
      await file({ code: 'CL-3' }, '?saveMap=true'),
      await vendor.upload(
        '/back-office/media',
        { id: randomUUID(), parentType: 'report', parentId: staffs.id },
        photo,
      ),
    ];
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 422, 409, 422]);
    answers.push(await file({ code: staffs.id }, '?dryRun=true'));
    expect(JSON.stringify(answers.map(({ body }) => body))).not.toContain('秘密');
    const reports = await sato.list('/reports');
    expect(
      reports.map((report) => `${report.vendor} ${report.note} ${report.photoCount}`).sort(),
    ).toEqual([
      'null 事務所の秘密 0',
      'null 社員の秘密 0',
      '他社 他社の秘密 0',
      '練馬クリーン 業者の報告 0',
      '練馬クリーン 業者の報告 1',
    ]);
  });
});
