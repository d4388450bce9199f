import type { Sheet } from './sheet';
import { colors, page, type TextStyle } from './style';

export interface Cell extends TextStyle {
  text: string;
  fill?: string;
}

const PADDING = { x: 6, y: 4 };
/** Text taller than this is set under its row at full width, where it can run over pages. */
const TALLEST_CELL = 150;

/** A width of 0 takes what the other columns leave. */
function filledOut(widths: number[]): number[] {
  const rest = page.width - widths.reduce((sum, width) => sum + width, 0);
  return widths.map((width) => width || rest);
}

async function writeRow(
  sheet: Sheet,
  widths: number[],
  cells: Cell[],
  onNewPage?: () => Promise<void>,
): Promise<void> {
  const columns = filledOut(widths).map((width, index) => {
    const cell = cells[index] ?? { text: '' };
    const textWidth = width - 2 * PADDING.x;
    const height = sheet.heightOf(cell.text, textWidth, cell);
    const moved = height > TALLEST_CELL;
    return { cell, width, textWidth, moved, height: moved ? 14 : height };
  });
  const rowHeight = Math.max(...columns.map(({ height }) => height)) + 2 * PADDING.y;
  if (await sheet.makeRoom(rowHeight)) await onNewPage?.();

  let x = page.left;
  for (const { cell, width, textWidth, moved } of columns) {
    if (cell.fill) sheet.fill(x, sheet.y, width, rowHeight, cell.fill);
    const text = moved ? sheet.words.seeBelow : cell.text;
    sheet.text(text, x + PADDING.x, sheet.y + PADDING.y, textWidth, cell);
    x += width;
  }
  sheet.rule();
  sheet.y += rowHeight;
  for (const { cell } of columns.filter(({ moved }) => moved)) {
    sheet.y += PADDING.y;
    await sheet.paragraph(cell.text, { size: cell.size });
    sheet.y += PADDING.y;
  }
  sheet.rule();
}

const asCell = (cell: string | Cell): Cell => (typeof cell === 'string' ? { text: cell } : cell);
const label = (text: string): Cell => ({ text, color: colors.muted, fill: colors.tint });

export type Column = [title: string, width: number, align?: TextStyle['align']];

/** A table whose head is repeated when a row starts a new page. */
export async function writeTable(
  sheet: Sheet,
  columns: Column[],
  rows: (string | Cell)[][],
  size?: number,
): Promise<void> {
  const widths = columns.map(([, width]) => width);
  const head = columns.map(([title, , align]) => ({ ...label(title), size: 8, align }));
  const writeHead = (): Promise<void> => writeRow(sheet, widths, head);
  await writeHead();
  for (const row of rows) {
    const cells = row.map((cell, at) => ({ size, align: columns[at]?.[2], ...asCell(cell) }));
    await writeRow(sheet, widths, cells, writeHead);
  }
}

export type Fact = [name: string, value: string | Cell | null | false];

const LABEL_WIDTH = 84;

/** Labelled values, one or two to a line. A fact that has no value is left out. */
export async function writeFacts(sheet: Sheet, lines: Fact[][]): Promise<void> {
  for (const facts of lines) {
    const cells = facts.flatMap(([name, value]) => (value ? [label(name), asCell(value)] : []));
    const firstOfTwo = cells.length > 2 ? [LABEL_WIDTH, page.width / 2 - LABEL_WIDTH] : [];
    if (cells.length > 0) await writeRow(sheet, [...firstOfTwo, LABEL_WIDTH, 0], cells);
  }
}
