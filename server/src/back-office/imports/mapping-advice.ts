import type { Language } from '@genba/contract';
import { importKinds, kindNamed } from '../kinds';
import { firstOf, labelOf } from '../kinds/kind';
import { wording, type MappingEntry } from '../wording';
import type { Audience } from './findings';
import { entryText } from './mapping';
import type { ImportRequest } from './request';

export const settingsNames = {
  file: wording('settings.xlsx', '設定.xlsx'),
  mappingSheet: wording('Mappings', '列の対応'),
  ignore: wording('ignore', '使わない'),
};

/** An entry as a row of the settings workbook: the kind, their header or word, the field, the value. */
export function settingsRow(kindName: string, entry: MappingEntry, language: Language): string[] {
  const kind = kindNamed(importKinds, kindName);
  const field = kind.fields[entry.field ?? ''];
  const isJapanese = language === 'ja';
  const fieldName = isJapanese && field ? labelOf(field) : entry.field;
  const row = [
    isJapanese ? firstOf(kind.titles) : kindName,
    entry.theirs,
    fieldName ?? settingsNames.ignore[language],
  ];
  if (entry.value === undefined) return row;
  const isChoice = field?.type.choices?.includes(entry.value);
  const isFlag = entry.value === 'true' || entry.value === 'false';
  const word =
    isChoice &&
    field?.type.write?.(isFlag ? Number(entry.value === 'true') : entry.value, {
      language,
      timeZone: 'UTC',
    });
  return [...row, String(word || entry.value)];
}

/** A dropped file takes no options, so its mappings go into the settings workbook. */
export function audienceOf({ kind, language, origin }: ImportRequest): Audience {
  function howToMap(entry: MappingEntry): string {
    const option = `--map '${entryText(entry)}'`;
    if (origin.source !== 'folder')
      return wording(`add ${option}`, `${option} を付けてください`)[language];
    const row = settingsRow(kind, entry, language).join(' | ');
    const { file, mappingSheet } = settingsNames;
    return wording(
      `add the row [ ${row} ] to the sheet ${mappingSheet.en} of ${file.en}`,
      `${file.ja} の「${mappingSheet.ja}」に［ ${row} ］の行を追加してください`,
    )[language];
  }
  return { language, howToMap };
}
