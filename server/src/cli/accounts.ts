import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { languages, limits, roles, type Language, type Role, type User } from '@genba/contract';
import { Option, type Command } from 'commander';
import { read } from 'read';
import { runImport } from '../back-office/imports/run';
import { stillHeld } from '../back-office/kinds/handovers';
import { workHeldBy } from '../features/accounts/held-work';
import { addCompany, listCompanies } from '../features/accounts/companies';
import { addKey, listKeys, revokeKey } from '../features/accounts/keys';
import { getLetterhead, prepareLogo, setLetterhead } from '../features/accounts/letterhead';
import { forgetAttempts } from '../features/accounts/throttle';
import {
  addUser,
  endSessions,
  getByLogin,
  setEnabled,
  setPassword,
} from '../features/accounts/users';
import type { Write } from '../scope/scope';
import { companyCommand, print, withOffice, withRuntime, type CompanyOption } from './context';
import { commandOrigin } from './imports';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    const prompt = `Password (${limits.passwordLength} characters or more):`;
    return read({ prompt, silent: true, replace: '*', output: process.stderr });
  }
  for await (const line of createInterface({ input: process.stdin })) {
    process.stdin.destroy();
    return line;
  }
  throw new Error('password: give it as a line of standard input');
}

function addCompanyCommands(company: Command): void {
  company
    .command('add <code>')
    .description('add a company; staff type its code to sign in')
    .requiredOption('--name <name>', "the company's name")
    .option('--timezone <zone>', 'an IANA time zone (default: Asia/Tokyo)')
    .addOption(
      new Option('--language <language>', 'of built-in lists and files').choices(languages),
    )
    .action((code: string, options: { name: string; timezone?: string; language?: Language }) =>
      withRuntime(async (runtime) => {
        const added = await addCompany(runtime, { ...options, code, timeZone: options.timezone });
        print(`Added company ${added.code} (${added.name}, ${added.timeZone})`);
      }),
    );

  company
    .command('set <code>')
    .description("set the letterhead of a company's documents, and print it; '' clears a part")
    .option('--phone <number>', "the office's phone number")
    .option('--address <address>', "the office's address")
    .option('--logo <file>', 'a PNG, JPEG or WebP image')
    .action((code: string, options: { phone?: string; address?: string; logo?: string }) =>
      withOffice({ company: code }, async (office) => {
        const logoFile = options.logo;
        const logo = logoFile ? await prepareLogo(await readFile(logoFile)) : logoFile;
        const change = { ...options, logo: logo === '' ? null : logo };
        await office.write((write) => setLetterhead(write, change));
        const stored = await getLetterhead(office);
        print(`Phone: ${stored.phone ?? 'none'}`);
        print(`Address: ${stored.address ?? 'none'}`);
        print(`Logo: ${stored.logo ? 'set' : 'none'}`);
      }),
    );

  company
    .command('list')
    .description('list the companies')
    .action(() =>
      withRuntime(async (runtime) => {
        for (const { code, name, timeZone } of await listCompanies(runtime)) {
          print([code, name, timeZone].join('\t'));
        }
      }),
    );
}

interface UserOptions extends CompanyOption {
  login: string;
}

function addUserCommands(user: Command): void {
  const userCommand = (name: string, summary: string): Command =>
    companyCommand(user, name, summary).requiredOption('--login <id>', 'the login ID');

  userCommand('add', 'add an account; the password is read from standard input')
    .option('--name <name>', 'the name that colleagues see (default: the login ID)')
    .addOption(new Option('--role <role>').choices(roles).default('staff'))
    .action((options: UserOptions & { name?: string; role: Role }) =>
      withOffice(options, async (office) => {
        const { login: loginId, name: displayName = loginId, role } = options;
        await addUser(office, { loginId, displayName, role, password: await readPassword() });
        print(`Added ${role} ${loginId}`);
      }),
    );

  userCommand('password', "set a new password and end the user's sessions").action(
    (options: UserOptions) =>
      withOffice(options, async (office, runtime) => {
        const { id } = await getByLogin(office, options.login);
        await setPassword(office, id, await readPassword());
        await forgetAttempts(runtime, options.company, options.login);
        print(`Set the password of ${options.login}`);
      }),
  );

  const addSwitch = (
    name: string,
    [summary, done]: [string, string],
    act: (write: Write, user: User) => Promise<void>,
  ): void => {
    userCommand(name, summary).action((options: UserOptions) =>
      withOffice(options, async (office) => {
        await office.write(async (write) => act(write, await getByLogin(write, options.login)));
        print(`${done} ${options.login}`);
      }),
    );
  };
  userCommand('disable', 'stop an account at once, and list the work that it holds').action(
    (options: UserOptions) =>
      withOffice(options, async (office) => {
        const account = await getByLogin(office, options.login);
        await office.write((write) => setEnabled(write, account, false));
        print(`Disabled ${options.login}`);
        const work = (await workHeldBy(office, [account.id])).get(account.id);
        if (work) print(`${options.login} ${stillHeld(work).en}: genba user hand-over`);
      }),
  );
  userCommand(
    'hand-over',
    "give a user's buildings, open repairs and cases, and future events to another",
  )
    .requiredOption('--to <id>', 'the login ID of who takes them')
    .action((options: UserOptions & { to: string }) =>
      withOffice(options, async (office) => {
        const from = await getByLogin(office, options.login);
        const to = await getByLogin(office, options.to);
        const input = { rows: [{ from: from.loginId, to: to.loginId }] };
        const request = { kind: 'handovers', input, origin: commandOrigin(null) };
        const { errors, warnings = [] } = await runImport(office, { ...request, language: 'en' });
        if (errors[0]) throw new Error(`${options.to}: ${errors[0].message}`);
        for (const { message } of warnings) print(`${options.login} ${message}`);
      }),
    );
  addSwitch('enable', ['let a disabled account sign in again', 'Enabled'], (write, account) =>
    setEnabled(write, account, true),
  );
  addSwitch('revoke', ['sign a user out of every phone', 'Signed out'], (write, account) =>
    endSessions(write, account.id),
  );
}

function addKeyCommands(key: Command): void {
  companyCommand(key, 'add', 'make a back-office key and print it, once')
    .option('--name <name>', 'what the key is for')
    .option('--vendor <name>', "a key that only files this vendor's reports, and reads nothing")
    .action((options: CompanyOption & { name?: string; vendor?: string }) =>
      withOffice(options, async (office) => {
        print(await office.write((write) => addKey(write, options)));
      }),
    );

  companyCommand(key, 'list', "list the keys' ids").action((options: CompanyOption) =>
    withOffice(options, async (office) => {
      for (const { id, createdAt, name, vendor } of await listKeys(office)) {
        print([id, createdAt, name ?? '', ...(vendor ? [`vendor: ${vendor}`] : [])].join('\t'));
      }
    }),
  );

  companyCommand(key, 'revoke <id>', 'revoke a key, by its id or in full').action(
    (id: string, options: CompanyOption) =>
      withOffice(options, async (office) => {
        await office.write((write) => revokeKey(write, id));
        print('Revoked the key');
      }),
  );
}

export function addAccountCommands(program: Command): void {
  addCompanyCommands(program.command('company').description('add, list and set up companies'));
  addUserCommands(program.command('user').description("manage a company's accounts"));
  addKeyCommands(program.command('key').description('manage back-office keys'));
}
