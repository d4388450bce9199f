import { shownCell } from '../../cells/cell';
import { UNIT_NUMBER_HEADERS } from '../../kinds/common';
import { wording } from '../../wording';
import { spareColumnsHeaded } from './header-words';
import { cellOf, type TidyStep } from './table';

const repeatsBuilding = wording(
  'only adds a unit to its building, so it is read as units, not as properties',
  '同じ物件の別の部屋の行のため、物件としては数えていません',
);

/** In a list of buildings with their units, each building counts once. */
export const skipRowsOfUnits: TidyStep = (table, { kind, mapping, findings }) => {
  const [rooms] = spareColumnsHeaded(table, mapping, UNIT_NUMBER_HEADERS);
  if (!kind.listsBuildings || !rooms) return table;
  const codeAt = table.columns.findIndex(({ name }) => name === 'code');
  const firstRows = new Map<string, string[]>();
  let code = '';
  const rows = table.rows.filter((row) => {
    const cells = table.columns.map((column) => shownCell(cellOf(row, column)));
    code = cells[codeAt] || code;
    const first = firstRows.get(code);
    if (!first) firstRows.set(code, cells);
    const saysNothingNew = first && cells.every((cell, index) => !cell || cell === first[index]);
    if (saysNothingNew) findings.infer({ row: row.number }, repeatsBuilding);
    return !saysNothingNew;
  });
  return { ...table, rows };
};
