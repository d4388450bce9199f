import { afterAll, expect, it, onTestFinished } from 'vitest';
import { packSource } from '@/services/cache/sources';
import { openWorkspace } from '@/services/session/workspace';
import { generateCompany } from '../../../bench/company';
import { apiClient } from '../../../server/test/support/client';
import { addOfficeEvent } from '../../../server/test/support/records';
import { startWorld } from '../../../server/test/support/world';
import { Hardware } from './hardware';

const MEGABYTE = 1024 * 1024;
const sized = Number(process.env.GENBA_PROPERTIES ?? 50);

const world = await startWorld({ checkAnswers: false });
afterAll(() => world.stop());

async function startApp({ token }, hardware = new Hardware()) {
  const account = (await apiClient(world.url, token).get('/me')).body;
  const session = { ...account, token, serverUrl: world.url };
  const workspace = await openWorkspace(session, hardware.boot(), () => {});
  onTestFinished(() => void workspace.close());
  return {
    ...workspace,
    hardware,
    keptPacks: () =>
      [...hardware.cache.keys()].flatMap((key) => /"pack","(.*)"/.exec(key)?.[1] ?? []),
    async download() {
      await workspace.refresher.now();
      await workspace.downloader.now();
      return workspace.downloader.readiness.getState().phase;
    },
  };
}

it(`keeps ${sized} properties of 20 units at a size that lets 1,000 fit on Android`, async ({
  annotate,
}) => {
  const app = await startApp((await generateCompany(world.runtime, sized)).sato);
  expect(await app.download()).toBe('ready');
  expect(app.keptPacks()).toHaveLength(sized);

  const rows = [...app.hardware.cache.values()].map((row) => Buffer.byteLength(row) / MEGABYTE);
  const [total, largest] = [rows.reduce((sum, size) => sum + size), Math.max(...rows)];
  await annotate(`${rows.length} rows, ${total.toFixed(1)} MB, largest ${largest.toFixed(2)} MB`);
  expect(largest).toBeLessThan(2);
  expect((total * 1000) / sized).toBeLessThan(80);
}, 600_000);

it('keeps only own, scheduled and opened properties when there are more than 1,000', async () => {
  const company = await world.addCompany();
  const assigneeOf = (index) => (index === 0 ? company.sato.id : null);
  const [own, scheduled, opened] = await company.addProperties(
    // Long enough that the list needs several rows.
    Array.from({ length: 1001 }, (_, index) => ({
      assigneeId: assigneeOf(index),
      accessNotes: '𠮷鍵'.repeat(300),
    })),
  );
  const [start, end] = [0, 60_000].map((ms) => new Date(Date.now() + ms).toISOString());
  await addOfficeEvent(company, {
    propertyId: scheduled.id,
    assigneeId: company.sato.id,
    start,
    end,
  });
  const first = await startApp(company.sato);
  const source = packSource(opened.id);
  await first.cache.queries.fetchQuery(first.cache.queryOptions(source));
  await first.cache.entries.touch(source.key, 'opened');
  expect(await first.download()).toBe('ready');

  const fields = { category: 'water', urgency: 'low', description: '水漏れ' };
  await company.suzuki.create('/repairs', { propertyId: opened.id, ...fields });
  const second = await startApp(company.sato, first.hardware);
  expect(await second.download()).toBe('ready');
  expect(second.keptPacks().sort()).toEqual([own.id, scheduled.id, opened.id].sort());
  expect((await second.cache.peek(source)).value.openRepairs).toHaveLength(1);
  const sizes = [...second.hardware.cache.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...sizes)).toBeLessThan(2 * MEGABYTE);
});

it('gives up fetched data so that a full disk still takes the user’s work', async () => {
  const company = await world.addCompany();
  await company.addProperty();
  const app = await startApp(company.sato);
  await app.download();
  Object.defineProperty(app.hardware, 'isFull', { get: () => app.keptPacks().length > 0 });

  const payload = { id: 'note', parentType: 'post', parentId: 'post', body: '了解です' };
  await app.ledger.add([{ kind: 'comment', payload }], null);
  expect([...app.hardware.work.values()].join()).toContain('了解です');
  expect(app.downloader.readiness.getState().phase).toBe('full');
});

it('says when storage is full, and finishes once there is room', async () => {
  const company = await world.addCompany();
  const property = await company.addProperty();
  const app = await startApp(company.sato);
  app.hardware.isFull = true;
  expect(await app.download()).toBe('full');
  app.hardware.isFull = false;
  expect(await app.download()).toBe('ready');
  expect(app.keptPacks()).toEqual([property.id]);
});
