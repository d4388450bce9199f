import { limits } from '@genba/contract';
import { wording, type Cause, type Wording } from './wording';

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
      `The file is cut off, or is not ${encoding} text. Save it as UTF-8 or .xlsx, or name its --encoding`,
      `ファイルが途中で切れているか、文字コードが ${encoding} ではありません。UTF-8 か .xlsx で保存してください（コマンドでは --encoding も使えます）`,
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
      `Several sheets could be meant: ${list(sheets)}. Choose one with --sheet, or save a copy with only that sheet`,
      `該当するシートが複数あります: ${list(sheets)}。取り込むシートだけを残して保存してください（コマンドでは --sheet でも選べます）`,
    ),
  missingColumn: (field: string, label: string, found: string[], guess?: string): Cause => ({
    ...wording(
      `no such column. Headers found: ${list(found) || 'none'}`,
      `「${label}」の列がありません。見つかった見出し: ${list(found) || 'なし'}`,
    ),
    advice: guess
      ? [
          {
            when: wording(`If "${guess}" holds it`, `「${guess}」の列がそうなら`),
            entry: { theirs: guess, field },
          },
        ]
      : [],
  }),
  twoColumns: (field: string, label: string, first: string, second: string): Cause => ({
    ...wording(
      `"${first}" and "${second}" both mean ${field}`,
      `「${first}」と「${second}」がどちらも「${label}」に当たります`,
    ),
    advice: [
      { when: wording('To read the first', '前者を使うなら'), entry: { theirs: first, field } },
    ],
  }),
  rowNumbers: wording(
    'counts 1, 2, 3, so it may only number the rows',
    '1, 2, 3 の連番のため、行番号の可能性があります',
  ),
  unsure: (doubt: Wording, header: string, field: string): Cause => ({
    ...doubt,
    advice: [
      { when: wording('To ignore it', '使わないなら'), entry: { theirs: header, field: null } },
      { when: wording('To confirm it', '使うなら'), entry: { theirs: header, field } },
    ],
  }),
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
  uncalculated: (cell: string) =>
    wording(
      `cell ${cell} holds a formula without a saved result. Open the workbook in Excel and save it again`,
      `セル ${cell} の数式に計算結果が保存されていません。Excel で開いて保存し直してください`,
    ),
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
    'no property has this code or name. Import properties first',
    'この物件は登録されていません。先に物件を取り込むか、コード・名前を確かめてください',
  ),
  sharedPropertyName: (codes: string[]) =>
    wording(
      `several properties have this name: ${list(codes)}. Give the code`,
      `同じ名前の物件が複数あります（${list(codes)}）。物件コードで指定してください`,
    ),
  sameBuilding: (code: string) =>
    wording(
      `is new, but property ${code} has the same name and address. If its code changed, first import a properties file with the columns code and formerCode. If this is another building, list both or give it another name`,
      `新しいコードですが、物件 ${code} と名前・住所が同じです。コードを変えたのなら、先に「物件コード」と「旧物件コード」の2列の物件ファイルを取り込んでください。別の建物なら、両方の行を入れるか名前を変えてください`,
    ),
  unknownUnit: wording(
    'the property has no such unit. Import units first',
    'この物件にその部屋はありません。先に部屋を取り込んでください',
  ),
  unknownUser: wording(
    'no account has this login ID, name or surname. Check its spelling, or add the account',
    'このログインID・氏名・姓の社員はいません。表記を確かめるか、社員を登録してください',
  ),
  sharedName: (people: string[]) =>
    wording(
      `several people have this name: ${list(people)}. Give the full name or the login ID`,
      `該当する社員が複数います: ${list(people)}。フルネームかログインIDで指定してください`,
    ),
  severalRecords: (count: number) =>
    wording(
      `${count} records fit this row. Add a column with the code that an export shows`,
      `この行に当てはまる記録が ${count} 件あります。出力ファイルにあるコードの列を付けてください`,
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
    'staff recorded this, and an import never undoes their work. Correct it in the app',
    '現場で記録された内容は取り込みでは変更できません。アプリで訂正してください',
  ),
  bothChanged: (field: string, label: string, stored: string, overrule: Wording) =>
    wording(
      `${field} was changed in Genba too, and stays ${stored ? `"${stored}"` : 'blank'}. ${overrule.en}`,
      `「${label}」は Genba でも変更されているため、${stored ? `「${stored}」` : '空欄'}のままです。${overrule.ja}`,
    ),
  overruleInTwoSteps: wording(
    "To overrule that, import the row once with Genba's value, then with yours",
    '上書きするには、いったん Genba の値に合わせて取り込んでから、直した値で取り込んでください',
  ),
  newerFile: wording(
    'is left as a newer file set it',
    'より新しいファイルで取り込んだ値をそのままにしました',
  ),
  stopped: (count: number) =>
    wording(`stopped after ${count} errors`, `エラーが ${count} 件に達したため中断しました`),
};
