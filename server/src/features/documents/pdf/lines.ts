import { LineBreaker } from 'linebreak';
import type { Fonts, Run } from './fonts';

export type Line = Run[];

export interface Measure {
  /** In ems. */
  width: number;
  bold: boolean;
  /** Text past this many lines is cut off with an ellipsis. */
  most?: number;
}

const advances = new WeakMap<Run['font'], Map<string, number>>();

function advanceOf(font: Run['font'], character: string): number {
  const known = advances.get(font) ?? new Map<string, number>();
  let advance = known.get(character);
  if (advance === undefined) {
    const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    advance = glyph.id === 0 ? 0 : glyph.advanceWidth / font.unitsPerEm;
    advances.set(font, known.set(character, advance));
  }
  return advance;
}

/** In ems, without kerning. That moves a line's end by a hair, and measuring it is far slower. */
function widthOf(runs: Run[]): number {
  let width = 0;
  for (const { text, font } of runs) {
    for (const character of text) width += advanceOf(font, character);
  }
  return width;
}

const isSpace = (run: Run | undefined): boolean => run?.text.trim() === '';

function withoutEndSpaces(runs: Run[]): Run[] {
  return runs.slice(0, runs.findLastIndex((run) => !isSpace(run)) + 1);
}

function lettersOf(run: Run): Run[] {
  return (run.text.match(/.\p{M}*/gsu) ?? []).map((text) => ({ ...run, text }));
}

/** What must stay together on a line. A word that is wider than the line breaks anywhere. */
function* wordsOf(fonts: Fonts, paragraph: string, { width, bold }: Measure): Generator<Run[]> {
  for (const { substring } of new LineBreaker(paragraph)) {
    const word = fonts.runsOf(substring, bold);
    if (widthOf(withoutEndSpaces(word)) <= width) yield word;
    else yield* word.flatMap(lettersOf).map((letter) => [letter]);
  }
}

function* linesOf(fonts: Fonts, text: string, measure: Measure): Generator<Line> {
  for (const paragraph of text.replaceAll('\t', ' ').split(/\r\n|[\r\n\u2028\u2029]/)) {
    let line: Line = [];
    let taken = 0;
    for (const word of wordsOf(fonts, paragraph, measure)) {
      if (line.length > 0 && taken + widthOf(withoutEndSpaces(word)) > measure.width) {
        yield line;
        line = [];
        taken = 0;
      }
      line.push(...word);
      taken += widthOf(word);
    }
    yield line;
  }
}

function withEllipsis(fonts: Fonts, line: Line, { width, bold }: Measure): Line {
  const ellipsis = fonts.runsOf('…', bold);
  const kept = withoutEndSpaces(line).flatMap(lettersOf);
  while (kept.length > 0 && widthOf(kept) + widthOf(ellipsis) > width) kept.pop();
  return [...kept, ...ellipsis];
}

function joinedByFont(line: Line): Line {
  const joined: Line = [];
  for (const run of withoutEndSpaces(line)) {
    const last = joined.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else joined.push({ ...run });
  }
  return joined;
}

/** Breaks text into lines by Unicode's rules. pdfkit's own wrapping knows only one font at a time. */
export function breakLines(fonts: Fonts, text: string, measure: Measure): Line[] {
  const lines: Line[] = [];
  for (const line of linesOf(fonts, text, measure)) {
    if (lines.length === measure.most) {
      lines.push(withEllipsis(fonts, lines.pop() ?? [], measure));
      break;
    }
    lines.push(line);
  }
  return lines.map(joinedByFont);
}
