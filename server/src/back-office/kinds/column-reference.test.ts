import { format } from 'prettier';
import { expect, it } from 'vitest';
import { foldWord } from '../cells/text';
import { columnReference } from './column-reference';
import { exportKinds } from '.';

it('documents the columns as they are declared', async () => {
  const page = await format(columnReference(), { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot('../../../../docs/import-columns.md');
});

it.each(Object.entries(exportKinds))('gives no header of %s to two fields', (_name, { fields }) => {
  const headers = Object.entries(fields).flatMap(([name, { headers, vagueHeaders }]) => [
    ...new Set([name, headers, vagueHeaders ?? name].join('|').split('|').map(foldWord)),
  ]);
  expect(headers.filter((header, index) => headers.indexOf(header) !== index)).toEqual([]);
});
