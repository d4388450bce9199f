import type { Command } from 'commander';
import { openOffice } from '../features/accounts/companies';
import { openRuntime, type Runtime } from '../runtime';
import type { Scope } from '../scope/scope';
import { readSettings } from '../settings';

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

export async function withRuntime(work: (runtime: Runtime) => Promise<void>): Promise<void> {
  const runtime = await openRuntime(readSettings().storage);
  try {
    await work(runtime);
  } finally {
    await runtime.close();
  }
}

export interface CompanyOption {
  company: string;
}

/** A subcommand that acts on one company. */
export function companyCommand(
  parent: Command,
  nameAndArguments: string,
  summary: string,
): Command {
  return parent
    .command(nameAndArguments)
    .description(summary)
    .requiredOption('--company <code>', 'the company code');
}

export function withOffice(
  { company }: CompanyOption,
  work: (office: Scope<null>, runtime: Runtime) => Promise<void>,
): Promise<void> {
  return withRuntime(async (runtime) => work(await openOffice(runtime, company), runtime));
}
