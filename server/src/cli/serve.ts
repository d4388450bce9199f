import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Command } from 'commander';
import { findWebRoot } from '../paths';
import { openRuntime } from '../runtime';
import { readSettings, storageInFolder } from '../settings';
import { print } from './context';

async function serve({ demo }: { demo?: boolean }): Promise<void> {
  const settings = readSettings();
  const storage = demo ? storageInFolder(join(settings.storage.dataDir, 'demo')) : settings.storage;
  // The demo is dated from today, so it is made anew at each start.
  if (demo) await rm(storage.dataDir, { recursive: true, force: true });

  const { pino } = await import('pino');
  const { startServer } = await import('../server');
  const runtime = await openRuntime(storage);
  try {
    const signIn = demo && (await (await import('../demo')).seedDemo(runtime));
    const log = pino({ level: settings.logLevel }, process.stderr);
    const server = await startServer(runtime, { ...settings, log, webRoot: findWebRoot() });
    print(`Genba is running at ${server.url}/app/`);
    if (signIn) {
      print(`Company code: ${signIn.companyCode}`);
      print(`Login ID: ${signIn.staffLogin} (staff) or ${signIn.approverLogin} (approver)`);
      print(`Password: ${signIn.password}`);
    }
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await server.stop();
  } finally {
    await runtime.close();
  }
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .option('--demo', 'serve a made-up company, kept apart from real data')
    .action(serve);
}
