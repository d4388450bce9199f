import { addDays } from '@genba/contract';
import { todayOf, type Reader } from '../../../scope/scope';
import { exportFile, fileOfEntries } from '../../exports/export';
import { officePhotosInParts, type OfficePhoto } from '../../exports/photo-files';
import { exportKinds, kindNamed } from '../../kinds';
import { firstOf } from '../../kinds/kind';
import { currentPhotos } from './buildings';
import { stampOf, type OutFile, type Turn } from './turn';

export const workbookKinds = [
  'repairs',
  'reports',
  'comments',
  'photos',
  'meter-readings',
  'applications',
  'move-outs',
  'tasks',
  'requests',
];

/** Only the ledger of repairs holds every year. The others would soon be too long to open. */
const WORKBOOK_DAYS = 366;

export function workbookName({ company }: Reader, kind: string): string {
  return `${company.language === 'ja' ? firstOf(kindNamed(exportKinds, kind).titles) : kind}.xlsx`;
}

async function photoList(reader: Reader): Promise<Omit<OutFile, 'path'>> {
  const parts = (): AsyncIterable<OfficePhoto[]> =>
    officePhotosInParts(reader, currentPhotos(reader));
  let stamp = '';
  for await (const photos of parts()) {
    stamp = stampOf(
      stamp,
      photos.map(({ file, itemTitle, caption }) => [file, itemTitle, caption]),
    );
  }
  const { language } = reader.company;
  return {
    stamp,
    content: () => fileOfEntries(reader, 'photos', parts(), { format: 'xlsx', language }),
  };
}

async function recordList(reader: Reader, kind: string): Promise<Omit<OutFile, 'path'>> {
  const { language, epoch } = reader.company;
  const from = kind === 'repairs' ? undefined : addDays(todayOf(reader), -WORKBOOK_DAYS);
  const last = await reader.db
    .selectFrom('changes')
    .select('position')
    .where('stale', 'like', `%"${kind}"%` as never)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    stamp: stampOf(epoch, last?.position),
    content: () => exportFile(reader, kind, { format: 'xlsx', from, language }),
  };
}

export async function refreshWorkbook(turn: Turn, kind: string): Promise<boolean> {
  if (!workbookKinds.includes(kind)) return true;
  const { reader } = turn;
  const file = await (kind === 'photos' ? photoList(reader) : recordList(reader, kind));
  const path = workbookName(reader, kind);
  return turn.write(await turn.list('workbooks.json'), `workbook ${kind}`, [{ ...file, path }]);
}
