import type { Stats } from 'node:fs';
import { lstat, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { nullIfAbsent } from '../../media/disk';
import { Refusal } from '../../refusal';
import type { Runtime } from '../../runtime';
import type { CompanyRecord } from '../../scope/scope';
import { foldWord } from '../cells/text';
import { readImportFile } from '../imports/files';
import { importKinds } from '../kinds';
import { firstOf } from '../kinds/kind';
import { wording, type Wording } from '../wording';
import { refusedSummary } from '../imports/run';
import { describeSummary, type Summary } from '../imports/summary';
import { runJob } from '../jobs';
import { replaceFile } from './folders';

/** A folder in which nothing has changed for this long is taken to be fully written. */
const QUIET_MS = 3000;
/** Something that never stops writing to the folder holds a finished file back only this long. */
const PATIENCE_MS = 60_000;

const kindNames = Object.keys(importKinds);
const isTable = (name: string): boolean => /\.(csv|tsv|txt|xlsx?)$/i.test(name);
/** Results, hidden files and Excel's locks. */
const isOurs = (name: string): boolean => /^(\.|~\$)|\.result\.(txt|json)$/.test(name);

/** The kind whose name the file's name starts with. The longest wins: 入居申込 over 入居. */
function kindOfFile(fileName: string): string | undefined {
  const folded = foldWord(fileName).replace(/^\d+/, '');
  return Object.entries(importKinds)
    .flatMap(([kind, { titles }]) =>
      [kind, ...titles.split('|')].map((title) => ({ kind, title: foldWord(title) })),
    )
    .filter(({ title }) => folded.startsWith(title))
    .sort((a, b) => b.title.length - a.title.length)[0]?.kind;
}

const unknownKind = wording(
  `The file's name must start with its kind: ${kindNames.join(', ')}`,
  `ファイル名を種類で始めてください: ${Object.values(importKinds)
    .map(({ titles }) => firstOf(titles))
    .join(', ')}`,
);
const notReadable = wording(
  'The server may not read this file',
  'サーバーにこのファイルの読み取り権限がありません',
);
const optionsHint = wording(
  'Options belong to "genba import". Run it once with --map and --save-map, and this folder uses that too.',
  'オプションは genba import のものです。--map と --save-map を付けて一度実行すると、このフォルダーにも適用されます。',
);
const verdicts = {
  imported: wording('Imported.', '取り込みました。'),
  refused: wording('Nothing was imported.', '何も取り込んでいません。'),
};

const stampOf = ({ size, mtimeMs }: Stats): string => `${size}@${mtimeMs}`;
const resultSchema = z.object({ stamp: z.string(), ok: z.boolean() });

interface Seen {
  stamp: string;
  since: number;
  modified: number;
  /** Unset until this state of the file has been tried. */
  ok?: boolean;
}

/** Imports the files of a company's `in` folder. A file stays where it is, with its result beside it. */
export class Inbox {
  private seen = new Map<string, Seen>();
  private hasNews = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly folder: string,
    private readonly quietMs = QUIET_MS,
  ) {}

  async check(company: CompanyRecord, stopping: AbortSignal): Promise<void> {
    await this.look();
    const now = Date.now();
    const isQuiet = [...this.seen.values()].every(({ since }) => now - since >= this.quietMs);
    const tables = [...this.seen]
      .filter(([name, { since }]) => isTable(name) && (isQuiet || now - since >= PATIENCE_MS))
      .map(([name, seen]) => ({ name, seen, kind: kindOfFile(name) }))
      .sort(
        (a, b) =>
          kindNames.indexOf(a.kind ?? '') - kindNames.indexOf(b.kind ?? '') ||
          a.seen.modified - b.seen.modified,
      );

    // What a refused file lacked, its properties or its photos, may have come since.
    const retries = isQuiet && this.hasNews;
    for (const [index, { name, seen, kind }] of tables.entries()) {
      const isSuperseded = tables
        .slice(index + 1)
        .some((later) => later.kind === kind && later.seen.ok);
      const isDue = seen.ok === undefined || (retries && !seen.ok && kind && !isSuperseded);
      if (isDue && !stopping.aborted) await this.take(company, name, seen, kind);
    }
    if (retries) this.hasNews = false;
  }

  private async look(): Promise<void> {
    const seen = new Map<string, Seen>();
    for (const name of await readdir(this.folder)) {
      const file = isOurs(name) ? null : await lstat(join(this.folder, name)).catch(nullIfAbsent);
      if (!file || (isTable(name) && !file.isFile())) continue;
      const stamp = stampOf(file);
      let known = this.seen.get(name);
      if (known?.stamp !== stamp) {
        const ok = isTable(name) ? await this.earlierOutcome(name, stamp) : undefined;
        known = { stamp, since: Date.now(), modified: file.mtimeMs, ok };
        this.hasNews = true;
      }
      seen.set(name, known);
    }
    this.seen = seen;
  }

  /** The result file is what keeps a restarted server from importing a file again. */
  private async earlierOutcome(name: string, stamp: string): Promise<boolean | undefined> {
    const result = await readFile(join(this.folder, `${name}.result.json`), 'utf8')
      .then((json) => resultSchema.parse(JSON.parse(json)))
      .catch(() => undefined);
    return result?.stamp === stamp ? result.ok : undefined;
  }

  private async take(
    company: CompanyRecord,
    name: string,
    seen: Seen,
    kind?: string,
  ): Promise<void> {
    const { language } = company;
    const path = join(this.folder, name);
    const refused = (cause: Wording): Summary => refusedSummary(cause, language);
    let summary = refused(unknownKind);
    if (kind) {
      const bytes = await readImportFile(path).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EACCES') throw error;
      });
      if (stampOf(await lstat(path)) !== seen.stamp) return;
      const origin = { source: 'folder', actor: this.folder, fileName: name } as const;
      summary = !bytes
        ? refused(notReadable)
        : await runJob(this.runtime, company, 'import', {
            kind,
            language,
            origin,
            input: { bytes },
            folder: this.folder,
          }).catch((error: unknown) => {
            if (!(error instanceof Refusal) || error.code !== 'too_large') throw error;
            return refused(wording(error.message, error.message));
          });
    }

    seen.ok = summary.errors.length === 0;
    const lines = [
      verdicts[seen.ok ? 'imported' : 'refused'][language],
      ...describeSummary(summary, language),
      ...(summary.errors.some(({ message }) => message.includes('--map'))
        ? [optionsHint[language]]
        : []),
    ];
    await replaceFile(`${path}.result.txt`, `\ufeff${lines.join('\r\n')}\r\n`);
    const result = { ok: seen.ok, kind, at: this.runtime.now(), stamp: seen.stamp, ...summary };
    await replaceFile(`${path}.result.json`, JSON.stringify(result, null, 2));
  }
}
