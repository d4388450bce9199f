import { format } from 'prettier';
import { expect, it } from 'vitest';
import { OFFICE_GUIDE } from './office-guide';

it('publishes the guide that the folder holds', async () => {
  const page = await format(OFFICE_GUIDE, { parser: 'markdown' });
  await expect(page).toMatchFileSnapshot('../../../../docs/office-guide.ja.md');
});
