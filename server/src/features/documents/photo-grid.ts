import { hasCaptureTime, markPath, markStroke, wallTimeAt } from '@genba/contract';
import { inBatches } from '../../db/batches';
import type { StoredPhoto } from '../photos/queries';
import type { PrintImages } from './print-images';
import { colors, HEADING_HEIGHT, page, type Sheet } from './sheet';

export interface Figure {
  photo: StoredPhoto;
  /** What it shows, in parts. Blank ones are left out. */
  subject: (string | null | undefined)[];
}

export interface Grid {
  perRow: number;
  frameHeight: number;
  captionLines: number;
}

const GAP = 10;
const CAPTION = { size: 8.5, lineHeight: 12.5 };
const CREDIT = { size: 7, color: colors.muted, lines: 1 };
const CREDIT_HEIGHT = 13;

const frameWidthOf = (perRow: number): number => (page.width - GAP * (perRow - 1)) / perRow;

/** Frames of a camera's shape, as wide as the row allows. */
export function fullGrid(perRow: number): Grid {
  return { perRow, frameHeight: frameWidthOf(perRow) * 0.75, captionLines: 12 };
}

/** The grid that shows `count` photos largest within `height`. Null if they would be too small. */
export function gridWithin(count: number, height: number): Grid | null {
  const captionLines = 2;
  const underFrame = captionLines * CAPTION.lineHeight + CREDIT_HEIGHT + GAP;
  const grids = [2, 3, 4, 5, 6].map((perRow) => {
    const fitting = height / Math.ceil(count / perRow) - underFrame;
    return { perRow, captionLines, frameHeight: Math.min(fitting, fullGrid(perRow).frameHeight) };
  });
  const best = grids.reduce((one, other) => (other.frameHeight > one.frameHeight ? other : one));
  return best.frameHeight >= 50 ? best : null;
}

function drawPhoto(
  sheet: Sheet,
  { marks, ...photo }: StoredPhoto,
  image: Buffer | null,
  frame: { x: number; width: number; height: number },
): void {
  const { pdf, y } = sheet;
  sheet.fill(frame.x, y, frame.width, frame.height, colors.tint);
  if (!image) {
    const style = { ...CREDIT, align: 'center', lines: 2 } as const;
    sheet.text(sheet.words.photoMissing, frame.x, y + frame.height / 2 - 8, frame.width, style);
    return;
  }
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  const size = { width: photo.width * scale, height: photo.height * scale };
  pdf.save();
  pdf.translate(frame.x + (frame.width - size.width) / 2, y + (frame.height - size.height) / 2);
  pdf.rect(0, 0, size.width, size.height).clip().image(image, 0, 0, size);
  const stroke = markStroke(size);
  pdf.lineWidth(stroke.width).lineCap('round').lineJoin('round');
  for (const mark of marks) pdf.path(markPath(mark, size)).stroke(stroke.color);
  pdf.restore();
}

function creditOf({ reader, words }: Sheet, photo: StoredPhoto): string {
  const { timeZone } = reader.company;
  const wall = wallTimeAt(photo.takenAt, timeZone).replace('T', ' ');
  const taken = wall.slice(0, hasCaptureTime(photo, timeZone) ? 16 : 10);
  return `${taken}　${photo.uploaderName ?? words.vendor}`;
}

/** Up to three photos are set a size smaller when that spares them a page of their own. */
function usualGrid({ roomLeft }: Sheet, count: number, perRow: number): Grid {
  const fits = (across: number): boolean => {
    const row = fullGrid(across).frameHeight + 2 * CAPTION.lineHeight + CREDIT_HEIGHT + GAP;
    return HEADING_HEIGHT + Math.ceil(count / across) * row <= roomLeft + GAP;
  };
  return fullGrid(count <= 3 && !fits(perRow) && fits(3) ? 3 : perRow);
}

/** A heading, then numbered photos with their mark-up, caption, capture time and uploader. */
export async function writePhotos(
  sheet: Sheet,
  title: string,
  figures: Figure[],
  images: PrintImages,
  grid: Grid = usualGrid(sheet, figures.length, images.perRow),
): Promise<void> {
  const width = frameWidthOf(grid.perRow);
  const style = { size: CAPTION.size, lines: grid.captionLines };
  const tallestCaption = grid.captionLines * CAPTION.lineHeight;
  const captioned = figures.map(({ photo, subject }, index) => ({
    photo,
    caption: `${sheet.words.photoNumbers([index + 1])}　${subject.filter(Boolean).join(' — ')}`,
  }));
  for (const [rowIndex, row] of [...inBatches(captioned, grid.perRow)].entries()) {
    const loaded = await Promise.all(row.map(({ photo }) => images.load(photo.fileKey)));
    const captionHeight = Math.max(
      ...row.map(({ caption }) => Math.min(tallestCaption, sheet.heightOf(caption, width, style))),
    );
    const height = grid.frameHeight + captionHeight + CREDIT_HEIGHT;
    await (rowIndex === 0 ? sheet.heading(title, height) : sheet.makeRoom(height));
    for (const [column, { photo, caption }] of row.entries()) {
      const x = page.left + column * (width + GAP);
      drawPhoto(sheet, photo, loaded[column] ?? null, { x, width, height: grid.frameHeight });
      const captionEnd = sheet.text(caption, x, sheet.y + grid.frameHeight + 2, width, style);
      sheet.text(creditOf(sheet, photo), x, captionEnd, width, CREDIT);
    }
    sheet.y += height + GAP;
  }
  if (figures.length > 0) sheet.y -= GAP;
}
