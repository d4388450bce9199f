import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Reader } from '../../../scope/scope';
import type { Wording } from '../wording';
import { Fonts } from './fonts';
import { breakLines, type Line } from './lines';
import {
  BODY_SIZE,
  colors,
  HEADING_HEIGHT,
  LINE,
  lineHeightOf,
  page,
  type TextStyle,
} from './style';

const ALIGNED = { left: 0, center: 0.5, right: 1 };

/** A document being written from top to bottom. All text passes through it, to find its fonts. */
export class Sheet {
  /** Where the next block starts. */
  y = page.top;
  /** The title of the part being written, for the head of each further page. */
  private part: string | null = null;
  private readonly fonts = new Fonts();

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    readonly reader: Reader,
    readonly words: Wording,
  ) {}

  private linesOf(text: string, width: number, style: TextStyle): Line[] {
    const { size = BODY_SIZE, bold = false, lines: most } = style;
    return breakLines(this.fonts, text, { width: width / size, bold, most });
  }

  private drawLine(line: Line, x: number, y: number, width: number, style: TextStyle): void {
    const { size = BODY_SIZE, color = colors.text, align = 'left' } = style;
    const pdf = this.pdf.fontSize(size).fillColor(color);
    // pdfkit takes an opened font too, which its types do not say.
    const inFontOf = ({ font }: Line[number]) => pdf.font(font as unknown as Buffer);
    const widths = line.map((run) => inFontOf(run).widthOfString(run.text));
    let left = x + (width - widths.reduce((sum, own) => sum + own, 0)) * ALIGNED[align];
    for (const [index, run] of line.entries()) {
      if (run.thickened) pdf.lineWidth(size / 28).strokeColor(color);
      inFontOf(run).text(run.text, left, y + size * LINE.baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
        fill: true,
        stroke: run.thickened,
      });
      left += widths[index] ?? 0;
    }
  }

  heightOf(text: string, width: number, style: TextStyle = {}): number {
    return this.linesOf(text, width, style).length * lineHeightOf(style);
  }

  /** Writes on this page, and returns where the text ends. */
  text(text: string, x: number, y: number, width: number, style: TextStyle = {}): number {
    let top = y;
    for (const line of this.linesOf(text, width, style)) {
      this.drawLine(line, x, top, width, style);
      top += lineHeightOf(style);
    }
    return top;
  }

  fill(x: number, y: number, width: number, height: number, color: string): void {
    this.pdf.rect(x, y, width, height).fill(color);
  }

  rule(y = this.y, thickness = 0.5, color = colors.rule): void {
    this.fill(page.left, y - thickness / 2, page.width, thickness, color);
  }

  get roomLeft(): number {
    return page.bottom - this.y;
  }

  /**
   * Turns the page unless the next block fits, and says whether it did. Other requests are served
   * here, between blocks, so a long document holds none of them up.
   */
  async makeRoom(height: number): Promise<boolean> {
    await nextTurn();
    if (height <= this.roomLeft) return false;
    this.pdf.addPage();
    this.y = page.top;
    if (this.part) {
      const style = { size: 7.5, color: colors.muted, lines: 1 };
      this.text(this.words.continued(this.part), page.left, page.top - 20, page.width, style);
    }
    return true;
  }

  /** `keptWith` is the height of what must follow on the same page. */
  async heading(title: string, keptWith = 48): Promise<void> {
    if (!(await this.makeRoom(HEADING_HEIGHT + keptWith))) this.y += 16;
    this.fill(page.left, this.y + 2.5, 3, 11.5, colors.accent);
    this.text(title, page.left + 9, this.y, page.width - 9, { size: 11, bold: true, lines: 1 });
    this.y += 22;
  }

  /** Opens one part of a document that has several. */
  async banner(title: string, aside: string, keptWith: number): Promise<void> {
    const width = page.width - 20;
    const titleStyle = { color: 'white', size: 12.5, bold: true, lines: 2 };
    const asideStyle = { color: 'white', size: 8, lines: 2 };
    const height =
      this.heightOf(title, width, titleStyle) + this.heightOf(aside, width, asideStyle) + 11;
    this.part = null;
    if (!(await this.makeRoom(26 + height + keptWith))) this.y += 26;
    this.part = title;
    this.fill(page.left, this.y, page.width, height, colors.accent);
    const titleEnd = this.text(title, page.left + 10, this.y + 4.5, width, titleStyle);
    this.text(aside, page.left + 10, titleEnd, width, asideStyle);
    this.y += height;
  }

  /** Text at the page's width, which runs on to further pages. */
  async paragraph(text: string, style: TextStyle = {}): Promise<void> {
    for (const line of this.linesOf(text, page.width, style)) {
      await this.makeRoom(lineHeightOf(style));
      this.drawLine(line, page.left, this.y, page.width, style);
      this.y += lineHeightOf(style);
    }
  }

  /** Small print under the block that it qualifies. */
  async footnote(text: string, color = colors.muted): Promise<void> {
    this.y += 4;
    await this.paragraph(text, { size: 8, color });
  }
}
