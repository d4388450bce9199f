import { writeFile } from 'node:fs/promises';
import { languages, type Language } from '@genba/contract';
import { Option, type Command } from 'commander';
import {
  blankFile,
  exportFile,
  exportOptions,
  formats,
  type Format,
} from '../back-office/exports/export';
import { exportKinds, importKinds } from '../back-office/kinds';
import { parseInput } from '../validation';
import { companyCommand, withOffice, type CompanyOption } from './context';
import { userLanguage } from './imports';

interface FileOptions {
  format?: Format;
  out?: string;
  language?: Language;
}

function withFileOptions(command: Command): Command {
  return command
    .addOption(
      new Option('--format <format>', 'default: by the name of --out, else csv').choices(formats),
    )
    .addOption(
      new Option(
        '--language <language>',
        'for people: times as Excel reads them; ja words too',
      ).choices(languages),
    )
    .option('--out <file>', 'default: standard output');
}

const formatOf = ({ format, out }: FileOptions): Format =>
  format ?? (/\.xlsx$/i.test(out ?? '') ? 'xlsx' : 'csv');

async function deliver(bytes: Buffer, { out, format }: FileOptions): Promise<void> {
  if (out) await writeFile(out, bytes);
  else if (format === 'xlsx' && process.stdout.isTTY)
    throw new Error('A terminal cannot show a workbook. Add --out FILE.xlsx');
  else process.stdout.write(bytes);
}

export function addExportCommands(program: Command): void {
  withFileOptions(companyCommand(program, 'export <kind>', 'write records as CSV or a workbook'))
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day')
    .addHelpText('after', `\nKinds: ${Object.keys(exportKinds).join(', ')}`)
    .action((kind: string, options: CompanyOption & FileOptions) =>
      withOffice(options, async (office) => {
        const wanted = parseInput(exportOptions, { ...options, format: formatOf(options) });
        await deliver(await exportFile(office, kind, wanted), options);
      }),
    );

  withFileOptions(program.command('template <kind>').description('write a blank file to fill in'))
    .addHelpText('after', `\nKinds: ${Object.keys(importKinds).join(', ')}`)
    .action(async (kind: string, options: FileOptions) =>
      deliver(
        await blankFile(kind, formatOf(options), options.language ?? userLanguage()),
        options,
      ),
    );
}
