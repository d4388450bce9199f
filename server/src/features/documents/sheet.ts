import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Language } from '@genba/contract';
import type { StoredFile } from '../../http/send-file';
import { todayOf, type Reader } from '../../scope/scope';
import { breakable, printable, readFonts } from './fonts';
import { wordings, type Wording } from './wording';

export const colors = {
  text: '#1A1A2E',
  muted: '#5A5A70',
  accent: '#0B4A8F',
  good: '#207A37',
  bad: '#C20A00',
  rule: '#D3D6DE',
  tint: '#F1F3F7',
  badTint: '#FDF1F0',
};

/** A4, in points. */
export const page = { left: 48, top: 48, width: 499.28, bottom: 785 };

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Cuts the text off with an ellipsis after this many lines. */
  lines?: number;
}

export interface Pdf extends StoredFile {
  fileName: string;
}

const BODY_SIZE = 9.5;
export const HEADING_HEIGHT = 38;

/** A document being written from top to bottom. All text passes through it, to be made printable. */
export class Sheet {
  /** Where the next block starts. */
  y = page.top;
  private readonly hasGlyph: (codePoint: number) => boolean;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    readonly reader: Reader,
    readonly words: Wording,
  ) {
    // pdfkit has no public way to ask which characters a font holds.
    const opened = pdf.font('regular') as unknown as {
      _font: { font: { hasGlyphForCodePoint(codePoint: number): boolean } };
    };
    const { font } = opened._font;
    this.hasGlyph = (codePoint) => font.hasGlyphForCodePoint(codePoint);
  }

  private typeset(text: string): string {
    return breakable(printable(text, this.hasGlyph));
  }

  private prepare(width: number, style: TextStyle): PDFKit.Mixins.TextOptions {
    this.pdf.font(style.bold ? 'bold' : 'regular').fontSize(style.size ?? BODY_SIZE);
    const cut = style.lines && {
      height: this.pdf.currentLineHeight(true) * style.lines + 1,
      ellipsis: true,
    };
    return { width, align: style.align, ...cut };
  }

  heightOf(text: string, width: number, style: TextStyle = {}): number {
    return this.pdf.heightOfString(this.typeset(text), this.prepare(width, style));
  }

  /** Returns where the text ends, which for long text is on a later page. */
  text(text: string, x: number, y: number, width: number, style: TextStyle = {}): number {
    this.pdf.fillColor(style.color ?? colors.text);
    return this.pdf.text(this.typeset(text), x, y, this.prepare(width, style)).y;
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
    if (!(await this.makeRoom(48 + keptWith))) this.y += 24;
    this.fill(page.left, this.y, page.width, 24, colors.accent);
    const style = { color: 'white', lines: 1 };
    const half = page.width / 2 - 8;
    this.text(title, page.left + 8, this.y + 3.5, half, { ...style, size: 11, bold: true });
    this.text(aside, page.left + 8 + half, this.y + 5, half, { ...style, align: 'right' });
    this.y += 24;
  }

  async paragraph(text: string, style: TextStyle = {}): Promise<void> {
    await this.makeRoom(28);
    this.y = this.text(text, page.left, this.y, page.width, style);
  }
}

interface Cover {
  language: Language;
  title: string;
  /** What the document is about, for each page's foot. */
  subject: string;
  fileName: string;
}

function writeLetterhead(sheet: Sheet, title: string): void {
  const { reader, words } = sheet;
  const half = page.width / 2;
  sheet.text(title, page.left, page.top, half, { size: 21, bold: true, color: colors.accent });
  const issued = `${words.issued} ${words.longDay(todayOf(reader))}`;
  const right = { align: 'right', size: 8.5, color: colors.muted } as const;
  sheet.text(issued, page.left + half, page.top, half, right);
  const company = { align: 'right', size: 10.5, bold: true, lines: 2 } as const;
  sheet.y = sheet.text(reader.company.name, page.left + half, page.top + 14, half, company) + 8;
  sheet.rule(sheet.y, 1.5, colors.accent);
  sheet.y += 14;
}

async function writeFeet(sheet: Sheet, label: string): Promise<void> {
  const { count } = sheet.pdf.bufferedPageRange();
  const style = { size: 7.5, color: colors.muted, lines: 1 };
  const y = page.bottom + 18;
  for (let index = 0; index < count; index++) {
    sheet.pdf.switchToPage(index);
    sheet.rule(y - 4);
    sheet.text(label, page.left, y, page.width - 60, style);
    sheet.text(`${index + 1} / ${count}`, page.left, y, page.width, { ...style, align: 'right' });
    await nextTurn();
  }
}

/** The frame that every document shares: A4, a letterhead, and numbered pages. */
export async function writePdf(
  reader: Reader,
  { language, title, subject, fileName }: Cover,
  writeBody: (sheet: Sheet) => Promise<void>,
): Promise<Pdf> {
  // Loaded on first use, so that the server and other commands start sooner.
  const [{ default: PdfKit }, fonts] = await Promise.all([import('pdfkit'), readFonts()]);
  const pdf = new PdfKit({
    size: 'A4',
    margins: { top: page.top, left: page.left, right: page.left, bottom: 841 - page.bottom },
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: {
      Title: `${title} ${subject}`,
      Author: reader.company.name,
      Creator: 'Genba',
      CreationDate: new Date(reader.now()),
    },
  });
  pdf.registerFont('regular', fonts.regular).registerFont('bold', fonts.bold);
  const sheet = new Sheet(pdf, reader, wordings[language]);
  writeLetterhead(sheet, title);
  await writeBody(sheet);
  await writeFeet(sheet, `${title}　${subject}`);
  pdf.end();
  return { bytes: await buffer(pdf), mime: 'application/pdf', fileName };
}
