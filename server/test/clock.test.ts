import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@genba/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Inbox } from '../src/back-office/drop-folder/inbox';
import { addWebhook, listWebhooks } from '../src/back-office/webhooks/service';
import { logLeak } from './support/feed';
import { companyWithRooms, folderOf } from './support/files';
import { startReceiver } from './support/receiver';
import { eventually } from './support/socket';
import { worldForFile } from './support/suite';
import { PASSWORD } from './support/world';

const world = await worldForFile();

/** Runs the system's clock nine hours fast for as long as `work` takes. */
async function whileFast(work) {
  const realNow = Date.now;
  const fast = vi.spyOn(Date, 'now').mockImplementation(() => realNow() + 9 * HOUR_MS);
  onTestFinished(() => fast.mockRestore());
  await work();
  fast.mockRestore();
}

describe('after a clock that ran fast is corrected', () => {
  it('webhooks go on', async () => {
    const { scope, sato, property } = await companyWithRooms(world);
    const receiver = await startReceiver();
    await scope.write((write) => addWebhook(write, receiver.url));
    await whileFast(async () => {
      await logLeak(sato, property);
      await eventually(async () => expect((await listWebhooks(scope))[0].waiting).toBe(0));
    });
    await logLeak(sato, property);
    await eventually(() => expect(receiver.calls).toHaveLength(2));
  });

  it('a dropped file is taken, and counts as newer than those before it', async () => {
    const { scope, rows, put } = await companyWithRooms(world);
    const folder = folderOf();
    const inbox = new Inbox(world.runtime, folder, 0);
    const serve = () => inbox.check(scope.company, new AbortController().signal);
    const roll = (tenant) => `物件コード,号室,契約者\nP1,102,${tenant}\n`;
    const tenant = async () => (await rows('units'))[1].tenantLabel;
    async function drop(name, content) {
      writeFileSync(join(folder, name), content);
      await serve();
      expect(existsSync(join(folder, `${name}.result.txt`))).toBe(true);
    }

    await whileFast(async () => {
      await drop('units-1.csv', `${roll('一田')}P2,101,二田\n`);
      await drop('units-2.csv', roll('上田'));
    });
    await drop('units-3.csv', roll('下田'));
    expect(await tenant()).toBe('下田');
    await put('units', roll('中田'));
    expect(await tenant()).toBe('中田');
    // The first file was refused for lack of this building, and is now tried again.
    await drop('properties.csv', 'code,name,address\nP2,桜荘,練馬区\n');
    expect((await rows('units')).map((unit) => unit.tenantLabel)).toEqual(['', '中田', '二田']);
  });

  it('wrong passwords keep nobody out for nine hours', async () => {
    const { code: companyCode } = await world.addCompany();
    const signIn = (password) =>
      world.anonymous.post('/auth/sign-in', { companyCode, loginId: 'sato', password });
    await whileFast(() => Promise.all(Array.from({ length: 10 }, () => signIn('wrong'))));
    expect((await signIn(PASSWORD)).status).toBe(200);
  });
});
