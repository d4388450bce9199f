import type { Language } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { toJson } from '../../db/tables/columns';
import { Refusal } from '../../refusal';
import type { Scope, Write } from '../../scope/scope';
import type { Input } from './files';
import { PastLimit } from './files/sheet';
import { logImport, type Origin } from './log';
import { saveMapping } from './mapping';
import { Unreadable, type Wording } from './messages';
import { notifyOfImport } from './notices';
import { planImport, type Plan, type ReadFile } from './plan';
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
    ['kind', 'id'],
  );
  if (request.saveMap) await saveMapping(write, kindName, request.map ?? []);

  // Phones hear of this change too, so it leaves out who ran the import.
  const { actor, errors, ...data } = await logImport(write, kindName, request.origin, summary);
  const propertyIds = new Set<string | null>();
  for (const { before, after } of steps)
    propertyIds.add(before?.propertyId ?? null).add(after.propertyId ?? null);
  const stale = steps.length > 0 ? kind.stale : [];
  write.publish({
    type: 'import.completed',
    id: data.id,
    data,
    stale,
    propertyIds: [...propertyIds],
  });
  await notifyOfImport(write, kind, steps, data.id);
}

/** Checks the file on a reading connection, and does its kind's slow work if it is sound. */
async function rehearse(
  office: Scope,
  { dryRun = false, folder }: ImportRequest,
  file: ReadFile,
  findings: Findings,
): Promise<{ plan: Plan; prepared: unknown }> {
  const plan = await planImport(office, file, findings);
  const prepared = await file.kind.prepare?.(office, plan.steps, {
    ...{ dryRun: dryRun || findings.failed, folder },
    error(entryId, field, cause, value) {
      const match = plan.steps.find(({ after }) => after.id === entryId)?.match;
      const row =
        match?.itemRows?.find(({ given }) => String(given[field]).includes(value)) ?? match;
      findings.error({ ...(row && file.spotOf(row, field)), value }, cause);
    },
  });
  return { plan, prepared };
}

async function attempt(
  office: Scope,
  request: ImportRequest,
  onProgress: OnProgress,
): Promise<Summary> {
  const findings = new Findings(request.language);
  const file = await readFile(office, request, findings, onProgress);
  const { kind, rows, ignoredColumns } = file;
  onProgress({ stage: 'comparing', total: rows.length });

  let prepared: unknown;
  let summary: Summary | undefined;
  if (request.dryRun || findings.failed || kind.prepare) {
    const rehearsed = findings.copy();
    const rehearsal = await rehearse(office, request, file, rehearsed);
    prepared = rehearsal.prepared;
    if (request.dryRun || rehearsed.failed)
      summary = summarise(rehearsed, rehearsal.plan, ignoredColumns);
  }
  // The plan that counts is made under the lock, so that nothing saved meanwhile is overwritten.
  summary ??= await office.write(async (write) => {
    const plan = await planImport(write, file, findings);
    const outcome = summarise(findings, plan, ignoredColumns);
    if (findings.failed) return outcome;
    onProgress({ stage: 'saving', total: plan.steps.length });
    await apply(write, request, file, { plan, prepared, summary: outcome });
    return outcome;
  });
  if (summary.errors.length > 0) await kind.discard?.(office, prepared);
  return summary;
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
