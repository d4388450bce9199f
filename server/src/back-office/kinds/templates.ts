import type { Template, TemplateKind } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { fromJson, toJson } from '../../db/tables/columns';
import type { Reader } from '../../scope/scope';
import { choice, text } from '../cells/text';
import { rowMessages } from '../messages';
import { field, MOST_ITEMS, pick, propertyCode } from './common';
import { defineKind, type Draft } from './kind';

type TemplateEntry = Omit<Template, 'items' | 'adds'> & {
  propertyCode: string | null;
  items: { title?: string }[];
};

export async function loadTemplates({ db }: Reader): Promise<TemplateEntry[]> {
  const rows = await db
    .selectFrom('templates')
    .leftJoin('properties', 'properties.id', 'templates.propertyId')
    .select(['templates.id', 'kind', 'propertyId', 'titles', 'properties.code as propertyCode'])
    .orderBy('kind')
    .orderBy((eb) => eb.fn.coalesce('properties.sortKey', eb.val('')))
    .execute();
  return rows.map((row) => {
    const titles = fromJson(row.titles);
    return { ...row, titles, items: titles.map((title) => ({ title })) };
  });
}

function checkTitles({ after, error }: Draft<TemplateEntry>): void {
  const seen = new Set<string>();
  for (const [index, { title }] of after.items.entries()) {
    if (!title) error('title', rowMessages.required, index);
    else if (seen.has(title)) error('title', rowMessages.listedTwice, index);
    else seen.add(title);
  }
  if (seen.size > MOST_ITEMS) error('title', rowMessages.tooManyItems(MOST_ITEMS), MOST_ITEMS);
  after.titles = [...seen];
}

export const visitWords = {
  patrol: '巡回|巡回点検|定期巡回|点検',
  cleaning: '清掃|定期清掃|日常清掃',
};
const kind = choice<TemplateKind>({ ...visitWords, move_in: '入居', move_out: '退去' });

export const templates = defineKind<TemplateEntry>({
  titles: 'チェックリスト|テンプレート|checklists',
  about:
    'A row per item of a checklist or task list. The rows replace each list that they name, in their order.',
  fields: {
    kind: field('key', kind, '種別|種類|区分|type'),
    propertyCode: propertyCode('optionalKey', { note: "Blank for the company's own list." }),
    title: field('required', text, '項目|項目名|点検項目|チェック項目|タスク|item|task', {
      perItem: true,
      vagueHeaders: '内容|タイトル',
    }),
  },
  load: loadTemplates,
  rules: () => checkTitles,
  save: (write, steps) =>
    storeRows(write, 'templates', steps, ({ after }) => ({
      ...pick(after, ['id', 'kind', 'propertyId']),
      titles: toJson(after.titles),
    })),
});
