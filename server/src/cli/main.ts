import { Command } from 'commander';
import manifest from '../../package.json';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backup';
import { addDocumentCommands } from './documents';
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
]) {
  addCommands(program);
}

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  process.stderr.write(`error: ${(message || code || 'failed').replace(/\s*\n\s*/g, ' ')}\n`);
  process.exitCode = 1;
}
