import { limits, type Language } from '@genba/contract';

export type Wording = Record<Language, string>;

export const wording = (en: string, ja: string): Wording => ({ en, ja });

/** Reads a POSIX locale or an Accept-Language header. Clients list their first choice first. */
export function languageOf(locale = ''): Language {
  return /(?:^|,)\s*(ja|en)(?![a-z])/i.exec(locale)?.[1]?.toLowerCase() === 'ja' ? 'ja' : 'en';
}

/** Thrown for a cell or a file that cannot be read. */
export class Unreadable extends Error {
  constructor(readonly wording: Wording) {
    super(wording.en);
  }
}

export function refuse(cause: Wording): never {
  throw new Unreadable(cause);
}

const list = (names: readonly string[]): string => names.join(', ');

export const fileMessages = {
  empty: wording('The file is empty', 'ファイルが空です'),
  tooLarge: wording(
    `The file is larger than ${limits.importBytes >> 20} MB`,
    `ファイルが ${limits.importBytes >> 20} MB を超えています`,
  ),
  tooManyRows: wording(
    `The file has more than ${limits.importRows.toLocaleString('en')} rows`,
    `${limits.importRows.toLocaleString('en')} 行を超えています`,
  ),
  unpacksTooLarge: (megabytes: number) =>
    wording(
      `The workbook unpacks to more than ${megabytes} MB. Save the sheet as CSV`,
      `ブックの展開後のサイズが ${megabytes} MB を超えています。CSV で保存してください`,
    ),
  tooManyCells: (most: number) =>
    wording(
      `The workbook spans more than ${most.toLocaleString('en')} cells. Delete stray cells, or save the sheet as CSV`,
      `ブックの範囲が ${most.toLocaleString('en')} セルを超えています。不要なセルを消すか、CSV で保存してください`,
    ),
  tooManyKeys: (most: number) =>
    wording(`The rows have more than ${most} different keys`, `キーが ${most} 種類を超えています`),
  oldWorkbook: wording(
    'This is an old (.xls) or password-protected workbook. Save it as plain .xlsx or CSV',
    '古い形式（.xls）かパスワード付きのブックです。パスワードなしの .xlsx か CSV で保存してください',
  ),
  brokenWorkbook: wording(
    'This is not a whole .xlsx workbook. Save it again as .xlsx or CSV',
    '.xlsx のブックとして読めません。.xlsx か CSV で保存し直してください',
  ),
  notText: (encoding: string) =>
    wording(
      `The file is cut off, or is not ${encoding} text. Save it as UTF-8, or name its --encoding`,
      `ファイルが途中で切れているか、文字コードが ${encoding} ではありません。UTF-8 で保存するか --encoding を指定してください`,
    ),
  unknownEncoding: (name: string) =>
    wording(
      `--encoding ${name} is unknown. Try utf-8, utf-16le, cp932 or euc-jp`,
      `--encoding ${name} は使えません。utf-8, utf-16le, cp932, euc-jp などを指定してください`,
    ),
  noSuchSheet: (name: string, sheets: string[]) =>
    wording(
      `There is no sheet "${name}". The sheets are: ${list(sheets)}`,
      `シート「${name}」がありません。シート: ${list(sheets)}`,
    ),
  severalSheets: (sheets: string[]) =>
    wording(
      `Several sheets could be meant: ${list(sheets)}. Choose one with --sheet`,
      `該当するシートが複数あります: ${list(sheets)}。--sheet で選んでください`,
    ),
  missingColumn: (field: string, label: string, found: string[]) =>
    wording(
      `no such column. Headers found: ${list(found) || 'none'}. If one of them holds it, add --map 'THAT HEADER=${field}'`,
      `「${label}」の列がありません。見つかった見出し: ${list(found) || 'なし'}。該当する列があれば --map '見出し=${field}' を付けてください`,
    ),
  twoColumns: (field: string, first: string, second: string) =>
    wording(
      `"${first}" and "${second}" both mean ${field}. Remove one, or choose with --map '${first}=${field}'`,
      `「${first}」と「${second}」がどちらも ${field} に当たります。片方を消すか --map '${first}=${field}' で選んでください`,
    ),
  rowNumbers: wording(
    'counts 1, 2, 3, so it may only number the rows',
    '1, 2, 3 の連番のため、行番号の可能性があります',
  ),
  unsure: (doubt: Wording, header: string, field: string) =>
    wording(
      `${doubt.en}. Ignore it with --map '${header}=', or confirm it with --map '${header}=${field}'`,
      `${doubt.ja}。使わないなら --map '${header}='、使うなら --map '${header}=${field}' を付けてください`,
    ),
  mappedHeaderMissing: (found: string[]) =>
    wording(
      `--map names a header that the file lacks. Headers found: ${list(found) || 'none'}`,
      `--map で指定した見出しがありません。見つかった見出し: ${list(found) || 'なし'}`,
    ),
  badMapping: (entry: string, fields: string[]) =>
    wording(
      `--map '${entry}' must read 'HEADER=field' or 'field:WORD=value'. The fields are: ${list(fields)}`,
      `--map '${entry}' は '見出し=項目' か '項目:語=値' の形で指定してください。項目: ${list(fields)}`,
    ),
};

export const rowMessages = {
  openQuote: wording(
    'a quotation mark is not closed: the file may be cut off',
    '引用符（"）が閉じていません。ファイルが途中で切れている可能性があります',
  ),
  cutOff: wording(
    'the last row ends before this column: the file seems cut off',
    '最終行がこの列の前で終わっています。ファイルが途中で切れているようです',
  ),
  tooManyCells: wording(
    'the row has more cells than the header. Put quotation marks round a value that holds a comma',
    '見出しより列が多い行です。カンマを含む値は " で囲んでください',
  ),
  totalSkipped: wording('a row of totals was skipped', '合計の行を読み飛ばしました'),
  noteSkipped: wording('a note was skipped', '注記の行を読み飛ばしました'),
  required: wording('is required', '必須です'),
  duplicate: (row: number) =>
    wording(`names the same record as row ${row}`, `${row} 行目と重複しています`),
  listedTwice: wording('is in this list twice', '同じリストに2回あります'),
  tooManyItems: (most: number) =>
    wording(`a list takes at most ${most} items`, `項目は1つのリストにつき ${most} 個までです`),
  otherRecord: wording('belongs to another record', '別の記録で使われています'),
  disagrees: (row: number) =>
    wording(
      `differs from row ${row}, which is the same record`,
      `同じ記録の ${row} 行目と値が違います`,
    ),
  unknownProperty: wording(
    'no property has this code. Import properties first',
    'この物件コードは登録されていません。先に物件を取り込んでください',
  ),
  unknownUnit: wording(
    'the property has no such unit. Import units first',
    'この物件にその部屋はありません。先に部屋を取り込んでください',
  ),
  unknownUser: wording(
    'no account has this login ID or name. Import users first',
    'このログインID・氏名のユーザーはいません。先にユーザーを取り込んでください',
  ),
  sharedName: wording(
    'several people have this name. Give the login ID',
    '同じ氏名のユーザーが複数います。ログインIDで指定してください',
  ),
  disabledAssignee: wording('this account is disabled', 'このユーザーは無効になっています'),
  lostZeros: (stored: string) =>
    wording(
      `differs from the existing "${stored}" only in leading zeros, which Excel drops. Format the column as text. If both exist, list both`,
      `登録済みの「${stored}」と先頭の 0 だけが違います（Excel は 0 を落とします）。列を文字列にしてください。別のものなら両方の行を入れてください`,
    ),
  fixed: wording('cannot be changed once it is set', '登録後は変更できません'),
  staleVersion: (current: number) =>
    wording(
      `the record changed since this file was made, and is at version ${current}. Export it again`,
      `このファイルの出力後に変更されています（現在の版: ${current}）。出力し直してください`,
    ),
  fieldWork: wording(
    'staff recorded this, and an import never undoes their work',
    '現場で記録された内容は取り込みでは変更できません',
  ),
  stopped: (count: number) =>
    wording(`stopped after ${count} errors`, `エラーが ${count} 件に達したため中断しました`),
};
