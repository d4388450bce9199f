import { resolve } from 'node:path';
import { Command } from 'commander';
import manifest from '../../package.json';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backup';
import { addDocumentCommands } from './documents';
import { addEraseCommand } from './erase';
import { addExportCommands } from './exports';
import { addImportCommands } from './imports';
import { addServeCommand } from './serve';
import { addWebhookCommands } from './webhooks';

const program = new Command('genba')
  .description(manifest.description)
  .version(manifest.version)
  .showSuggestionAfterError(false);

for (const addCommands of [
  addServeCommand,
  addAccountCommands,
  addImportCommands,
  addExportCommands,
  addDocumentCommands,
  addWebhookCommands,
  addBackupCommands,
  addEraseCommand,
]) {
  addCommands(program);
}

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const fileFaults: Record<string, string> = {
  ENOENT: 'There is no such file or folder',
  ENOTDIR: 'There is no such file or folder',
  EISDIR: 'This is a folder, not a file',
  EACCES: 'Permission is denied',
  EBUSY: 'Another program, such as Excel, has this file open',
};

function causeOf({ message, code = '', path }: NodeJS.ErrnoException): string {
  const fault = fileFaults[code];
  if (fault && path) return `${fault}: ${resolve(path)}`;
  return (message || code || 'failed').replace(/\s*\n\s*/g, ' ');
}

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`error: ${causeOf(error as NodeJS.ErrnoException)}\n`);
  process.exitCode = 1;
}
