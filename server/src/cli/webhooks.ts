import type { Command } from 'commander';
import { addWebhook, listWebhooks, removeWebhook } from '../back-office/webhooks/service';
import { companyCommand, print, withOffice, type CompanyOption } from './context';

export function addWebhookCommands(program: Command): void {
  const webhook = program.command('webhook').description('send changes to the back office');

  companyCommand(webhook, 'add <url>', 'add a webhook and print its signing secret, once').action(
    (url: string, options: CompanyOption) =>
      withOffice(options, async (office) => {
        print(await office.write((write) => addWebhook(write, url)));
      }),
  );

  companyCommand(webhook, 'list', 'list the webhooks and how they are doing').action(
    (options: CompanyOption) =>
      withOffice(options, async (office) => {
        for (const { id, url, waiting, failures, lastError } of await listWebhooks(office)) {
          const state = lastError ? `failing: ${lastError} (tries: ${failures})` : 'ok';
          print([id, url, `${waiting} waiting`, state].join('\t'));
        }
      }),
  );

  companyCommand(webhook, 'remove <url>', 'remove a webhook, by its URL or id').action(
    (url: string, options: CompanyOption) =>
      withOffice(options, async (office) => {
        await office.write((write) => removeWebhook(write, url));
        print('Removed the webhook');
      }),
  );
}
