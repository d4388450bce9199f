import { resourceNames, type Language, type Resource } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { fromJson, toJson } from '../../db/tables/columns';
import { Refusal } from '../../refusal';
import type { Reader, Scope, Write } from '../../scope/scope';
import type { Input } from './files';
import { PastLimit } from './files/sheet';
import type { Kind } from '../kinds/kind';
import { logImport, type Origin } from './log';
import { saveMapping } from './tidy/mapping';
import { Unreadable, type Wording } from '../messages';
import { notifyOfImport } from './apply/notices';
import { planImport, type Plan, type ReadFile } from './plan/plan';
import { readFile } from './read-file';
import { Findings, type Summary } from './summary';

/** Plain data, so that it can be handed to a worker. */
export interface ImportRequest {
  kind: string;
  input: Input;
  origin: Origin;
  language: Language;
  dryRun?: boolean;
  map?: string[];
  /** Keeps `map` for the company's later imports of this kind, if this one succeeds. */
  saveMap?: boolean;
  /** The folder whose photos the file may name. */
  folder?: string;
}

export interface Progress {
  stage: 'reading' | 'comparing' | 'saving';
  done?: number;
  total: number;
}
export type OnProgress = (progress: Progress) => void;

interface Planned {
  plan: Plan;
  findings: Findings;
}

function summarise(findings: Findings, plan?: Plan, ignoredColumns: string[] = []): Summary {
  const { errors, conflicts, warnings, failed } = findings;
  const steps = failed ? [] : (plan?.steps ?? []);
  const updated = steps.filter(({ before }) => before).length;
  return {
    created: steps.length - updated,
    updated,
    unchanged: failed ? 0 : (plan?.unchanged ?? 0),
    errors: errors.toSorted((a, b) => (a.row ?? Infinity) - (b.row ?? Infinity)),
    conflicts,
    ignoredColumns,
    ...(warnings.length > 0 && { warnings }),
  };
}

/** For a fault of the whole file. */
export function refusedSummary(cause: Wording, language: Language): Summary {
  const findings = new Findings(language);
  findings.error({}, cause);
  return summarise(findings);
}

/** Nothing for a kind whose rows are not records. Such a kind publishes what it changes itself. */
function resourceOf(kind: Kind, kindName: string): Resource | undefined {
  return kind.resource ?? resourceNames.find((name) => name === kindName);
}

async function apply(
  write: Write,
  request: ImportRequest,
  { kind, kindName }: ReadFile,
  { plan, prepared, summary }: { plan: Plan; prepared: unknown; summary: Summary },
): Promise<void> {
  const { steps, remembered } = plan;
  if (steps.length > 0) await kind.save(write, steps, prepared);
  await storeRows(
    write,
    'importedCells',
    remembered,
    ({ id, cells }) => ({ id, kind: kindName, cells: toJson(cells) }),
    { key: ['kind', 'id'] },
  );
  if (request.saveMap) await saveMapping(write, kindName, request.map ?? []);

  // Phones hear of this change too, so it leaves out who ran the import.
  const { actor, errors, ...data } = await logImport(write, kindName, request.origin, summary);
  const resource = resourceOf(kind, kindName);
  const records = steps.flatMap(({ before, after }) => (before ? [before, after] : after));
  const many = resource && { kind: resource, records };
  write.publish({ type: 'import.completed', id: data.id, data, many });
  await notifyOfImport(write, kind, steps, data.id);
}

/** Does a kind's slow work, and reports on the row that it fails for. */
function prepare(
  office: Scope,
  { dryRun = false, folder }: ImportRequest,
  file: ReadFile,
  { plan, findings }: Planned,
): Promise<unknown> | undefined {
  return file.kind.prepare?.(office, plan.steps, {
    ...{ dryRun: dryRun || findings.failed, folder },
    error(entryId, field, cause, value) {
      const match = plan.steps.find(({ after }) => after.id === entryId)?.match;
      const row =
        match?.itemRows?.find(({ given }) => String(given[field]).includes(value)) ?? match;
      findings.error({ ...(row && file.spotOf(row, field)), value }, cause);
    },
  });
}

/** Whether anything that a plan may rest on was committed after this position of the feed. */
async function changedSince({ db }: Reader, position: number, file: ReadFile): Promise<boolean> {
  const relevant = new Set([
    resourceOf(file.kind, file.kindName),
    'members',
    'properties',
    'units',
  ]);
  const changes = await db
    .selectFrom('changes')
    .select(['type', 'stale'])
    .where('position', '>', position)
    .execute();
  return changes.some(
    ({ type, stale }) =>
      type === 'import.completed' || fromJson(stale).some((list) => relevant.has(list)),
  );
}

async function attempt(
  office: Scope,
  request: ImportRequest,
  onProgress: OnProgress,
): Promise<Summary> {
  const fileFindings = new Findings(request.language);
  const file = await readFile(office, request, fileFindings, onProgress);
  const { kind, rows, ignoredColumns } = file;
  async function planWith(reader: Reader): Promise<Planned> {
    onProgress({ stage: 'comparing', total: rows.length });
    const findings = fileFindings.copy();
    return { plan: await planImport(reader, file, findings), findings };
  }

  // Phones' writes wait while the lock is held, so the plan is made before it is taken.
  const { last } = await office.db
    .selectFrom('changes')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .executeTakeFirstOrThrow();
  let planned = await planWith(office);
  const prepared = await prepare(office, request, file, planned);
  const outcome = (): Summary => summarise(planned.findings, planned.plan, ignoredColumns);
  if (!request.dryRun && !planned.findings.failed) {
    await office.write(async (write) => {
      // Uploads that a plan claims come and go with no word in the feed.
      if (kind.prepare || (await changedSince(write, last ?? 0, file)))
        planned = await planWith(write);
      if (planned.findings.failed) return;
      onProgress({ stage: 'saving', total: planned.plan.steps.length });
      await apply(write, request, file, { plan: planned.plan, prepared, summary: outcome() });
    });
  }
  if (planned.findings.failed) await kind.discard?.(office, prepared);
  return outcome();
}

/** The one importer. A file with an error changes nothing; one past a limit is a `Refusal`. */
export async function runImport(
  office: Scope,
  request: ImportRequest,
  onProgress: OnProgress = () => {},
): Promise<Summary> {
  let refusal: Refusal | undefined;
  const summary = await attempt(office, request, onProgress).catch((error: unknown) => {
    if (!(error instanceof Unreadable)) throw error;
    if (error instanceof PastLimit)
      refusal = new Refusal('too_large', error.wording[request.language]);
    return refusedSummary(error.wording, request.language);
  });
  if (summary.errors.length > 0 && !request.dryRun) {
    await office.write((write) => logImport(write, request.kind, request.origin, summary));
  }
  if (refusal) throw refusal;
  return summary;
}
