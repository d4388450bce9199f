import { fromJson } from '../../../db/tables/columns';
import type { Reader } from '../../../scope/scope';
import { openDirectory } from './directory';
import { reportMissingColumn, type Table } from '../tidy/headers';
import {
  fieldNames,
  isKey,
  type AnyEntry,
  type Cells,
  type Draft,
  type Kind,
  type Step,
} from '../../kinds/kind';
import { matchRows, type Match } from './matching';
import { merger } from './merge';
import { rowMessages } from '../../messages';
import type { Row } from '../rows/rows';
import type { Findings, Spot } from '../summary';

/** A file, read but not yet compared with anything. */
export interface ReadFile {
  kindName: string;
  kind: Kind;
  table: Table;
  rows: Row[];
  spotOf(row: Row, field: string): Spot;
}

export interface Plan {
  steps: (Step<AnyEntry> & { match: Match })[];
  unchanged: number;
  /** The shared cells to keep for the next import, where they differ from the last one's. */
  remembered: { id: string; cells: Cells }[];
}

async function lastImportedCells({ db }: Reader, kindName: string): Promise<Map<string, Cells>> {
  const rows = await db
    .selectFrom('importedCells')
    .select(['id', 'cells'])
    .where('kind', '=', kindName)
    .execute();
  return new Map(rows.map(({ id, cells }) => [id, fromJson(cells)]));
}

/** Works out what a file would change, and adds to `findings` what stands in its way. */
export async function planImport(
  reader: Reader,
  file: ReadFile,
  findings: Findings,
): Promise<Plan> {
  const { kind, table, spotOf } = file;
  const directory = await openDirectory(reader, kind, file.rows);
  const stored = await kind.load(reader, directory.selection);
  const rule = await kind.rules?.(reader, directory.selection);
  const columnNames = table.columns.map(({ name }) => name);
  const sharedNames = fieldNames(kind, ({ shared }) => shared).filter((name) =>
    columnNames.includes(name),
  );
  const lastCells =
    sharedNames.length > 0 ? await lastImportedCells(reader, file.kindName) : undefined;
  const requiredNames = fieldNames(kind, ({ use, perItem }) => use === 'required' && !perItem);
  const keyNames = fieldNames(kind, isKey);
  const missingColumns = new Set<string>();
  const { merge, changedFields } = merger(kind);
  const plan: Plan = { steps: [], unchanged: 0, remembered: [] };

  const matches = matchRows(kind, file.rows, stored, (row, field, cause) =>
    findings.error(spotOf(row, field), cause),
  );
  for (const match of matches) {
    if (findings.full) break;
    const { before, given } = match;
    const memoryKey = kind.deletable ? match.key : before?.id;
    const last = memoryKey === undefined ? undefined : lastCells?.get(memoryKey);
    const previous = last ?? {};
    const freshCells = sharedNames.filter(
      (name) => name in given && given[name] !== previous[name],
    );
    if (!before && last && freshCells.length === 0) {
      plan.unchanged += 1;
      continue;
    }

    for (const name of match.itemRows && table.sheet.format !== 'json' ? requiredNames : []) {
      // No row of the record has it, though each by itself may leave it blank.
      const isBlank = before && columnNames.includes(name) && !(name in given);
      if (isBlank) findings.error(spotOf(match, name), rowMessages.required);
    }

    const after = merge(match, previous);
    const errors: Parameters<Findings['error']>[] = [];
    let isKeyWrong = false;
    let conflict: Parameters<Findings['conflict']> | undefined;
    const draft: Draft<AnyEntry> = {
      before,
      after,
      given,
      previous,
      error(field, cause, item) {
        errors.push([spotOf(match.itemRows?.[item ?? 0] ?? match, field), cause]);
        isKeyWrong ||= keyNames.includes(field);
      },
      warn: (field, cause) => findings.warn(spotOf(match, field), cause),
      conflict: (field, cause) => (conflict ??= [spotOf(match, field), cause]),
    };
    const missing = before ? [] : requiredNames.filter((name) => after[name] === null);
    directory.resolve(draft);
    rule?.(draft);

    const changed = before ? changedFields(before, after) : [];
    if (before && changed.length === 0) plan.unchanged += 1;
    else {
      if (before?.version && given.version && given.version !== before.version) {
        draft.conflict('version', rowMessages.staleVersion(before.version));
      }
      if (before && kind.isFieldWork?.(before))
        draft.conflict(changed[0] ?? '', rowMessages.fieldWork);
      if (conflict) {
        findings.conflict(...conflict);
        continue;
      }
      for (const name of changed) {
        if (kind.fields[name]?.fixed && before?.[name] !== null)
          draft.error(name, rowMessages.fixed);
      }
      // A row that names no record may be a slip in its key, which its own error then says best.
      for (const name of isKeyWrong ? [] : missing) {
        if (columnNames.includes(name) || table.sheet.format === 'json')
          draft.error(name, rowMessages.required);
        else missingColumns.add(name);
      }
      for (const error of errors) findings.error(...error);
      if (errors.length === 0 && missing.length === 0) plan.steps.push({ before, after, match });
    }
    if (freshCells.length > 0) {
      const cells = Object.fromEntries(freshCells.map((name) => [name, given[name] ?? null]));
      plan.remembered.push({ id: memoryKey ?? after.id, cells: { ...previous, ...cells } });
    }
  }
  for (const name of missingColumns) reportMissingColumn(kind, table, name, findings);
  return plan;
}
