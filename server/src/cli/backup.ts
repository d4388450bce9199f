import { resolve } from 'node:path';
import type { Command } from 'commander';
import { readSettings } from '../settings';
import { print } from './context';

async function runBackup(file: string): Promise<void> {
  const { backUp } = await import('../operations/backup/backup');
  const { path, rows, files, missing } = await backUp(readSettings().storage, resolve(file));
  if (missing.length > 0) {
    const lack = `${missing.length} of ${missing.length + files} files, such as ${missing[0]}`;
    throw new Error(`The media store lacks ${lack}. Everything else is in ${path}`);
  }
  print(`Saved ${rows} rows and ${files} files to ${path}`);
}

async function runRestore(file: string, options: { discard?: boolean }): Promise<void> {
  const { restore } = await import('../operations/backup/restore');
  const { createdAt, earlierData } = await restore(readSettings().storage, resolve(file), options);
  print(`Restored the backup of ${createdAt}. Everyone must sign in again.`);
  if (earlierData) print(`The data that it replaced is saved in ${earlierData}`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('save the database and media to one file, while the server runs')
    .action(runBackup);
  program
    .command('restore <file>')
    .description('replace the database and media with a backup, with every server stopped')
    .option('--discard', 'do not first save the data that is replaced')
    .action(runRestore);
}
