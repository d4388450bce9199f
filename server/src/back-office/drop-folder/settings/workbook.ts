import type { Language } from '@genba/contract';
import { getLetterhead } from '../../../features/accounts/letterhead';
import type { Reader } from '../../../scope/scope';
import { readEntry, savedMappings } from '../../imports/mapping';
import { settingsNames, settingsRow } from '../../imports/mapping-advice';
import { importKinds, kindNamed } from '../../kinds';
import { wording } from '../../wording';

export const mappingHeaders = [
  wording('Kind', '種類'),
  wording("The file's header or word", 'ファイルの見出し・語'),
  wording('Field', '項目'),
  wording('Value, for a word', '値（語の場合）'),
];

export const letterheadSheet = wording('Letterhead', '会社情報');
export const letterheadLabels = {
  phone: wording('Phone', '電話番号'),
  address: wording('Address', '住所'),
  logo: wording('Logo file', 'ロゴのファイル名'),
};

const letterheadHeaders = [
  wording('Part', '項目'),
  wording('Value', '内容'),
  wording('Note', '説明'),
];
const onDocuments = wording('Printed at the top of PDFs', '報告書・作業依頼書の PDF に印字します');
const logoNote = wording(
  'A PNG or JPEG image in this folder, such as logo.png',
  'このフォルダーに置いた PNG か JPEG の名前（例: logo.png）',
);
const fieldsSheet = wording('Fields', '項目一覧');
const fieldsHeaders = [
  wording('Kind', '種類'),
  wording('Field', '項目'),
  wording('Values', '使える値'),
];
/** Rows that are formatted ahead, so that a typed 01 keeps its zero. */
const ROWS_TO_FILL = 200;

function fieldRows(language: Language): string[][] {
  return Object.entries(importKinds).flatMap(([kindName, { fields }]) =>
    Object.entries(fields).flatMap(([field, { use, type }]) => {
      if (use === 'exported') return [];
      const [kind = '', , label = ''] = settingsRow(kindName, { theirs: '', field }, language);
      const values = type.choices?.map(
        (value) => settingsRow(kindName, { theirs: '', field, value }, language)[3],
      );
      return [[kind, label, values?.join(', ') ?? '']];
    }),
  );
}

/** The company's present mappings and letterhead, as the workbook that the office edits. */
export async function settingsWorkbook(reader: Reader): Promise<Buffer> {
  const { language } = reader.company;
  const entries = [...(await savedMappings(reader))].flatMap(([kindName, texts]) =>
    texts
      .flatMap((text) => readEntry(kindNamed(importKinds, kindName), text))
      .map((entry) => settingsRow(kindName, entry, language)),
  );
  const blanks = Array.from({ length: ROWS_TO_FILL }, () => mappingHeaders.map(() => ''));
  const { phone, address } = await getLetterhead(reader);
  const { workbookOfGrids } = await import('../../exports/plain-workbook');
  return workbookOfGrids([
    {
      name: settingsNames.mappingSheet[language],
      rows: [mappingHeaders.map((header) => header[language]), ...entries, ...blanks],
    },
    {
      name: letterheadSheet[language],
      rows: [
        letterheadHeaders.map((header) => header[language]),
        [letterheadLabels.phone[language], phone ?? '', onDocuments[language]],
        [letterheadLabels.address[language], address ?? '', onDocuments[language]],
        [letterheadLabels.logo[language], '', logoNote[language]],
      ],
    },
    {
      name: fieldsSheet[language],
      rows: [fieldsHeaders.map((header) => header[language]), ...fieldRows(language)],
    },
  ]);
}
