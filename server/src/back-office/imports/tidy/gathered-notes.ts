import { isFilled, plainCell, saysNothing, shownCell } from '../../cells/cell';
import { SHEET_ERROR } from '../../cells/text';
import { labelOf } from '../../kinds/kind';
import { wording, type Wording } from '../../wording';
import { spareColumns } from './header-words';
import { cellOf, columnOf, withColumn, withFacts, type TidyStep } from './table';

const gathered = (name: string, label: string): Wording =>
  wording(`was added to ${name}, under its header`, `見出しを付けて「${label}」に加えました`);

/** Columns such as キーボックス join the access notes, each as a line under its header. */
export const gatherNotes: TidyStep = (table, { kind, mapping, findings }) => {
  const [name, field] = Object.entries(kind.fields).find(([, own]) => own.gathers) ?? [];
  if (!name || !field || table.sheet.format === 'json') return table;
  const sources = spareColumns(table, mapping).filter(({ header }) =>
    field.gathers?.test(header.normalize('NFKC')),
  );
  const [first] = sources;
  if (!first) return table;

  for (const { header } of sources)
    findings.infer({ column: header }, gathered(name, labelOf(field)));
  const own = columnOf(table, name);
  const rows = table.rows.map((row) => {
    const lines = sources.flatMap(({ index, header }) => {
      const cell = row.cells[index];
      return isFilled(cell) && !saysNothing(plainCell(cell))
        ? { header, text: shownCell(cell) }
        : [];
    });
    const fault = lines.find(({ text }) => SHEET_ERROR.test(text))?.text;
    const notes = [
      shownCell(cellOf(row, own)),
      ...lines.map(({ header, text }) => `${header}: ${text}`),
    ];
    return withFacts(row, { [name]: fault ?? notes.filter(Boolean).join('\n') });
  });
  const consumed = [...table.consumed, ...sources.map(({ index }) => index)];
  return { ...withColumn(table, kind, name, first.header), consumed, rows };
};
