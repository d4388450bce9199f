import { writeTemporaryFile } from './temporary-files';

test.each([
  ['請求書[1] ^a|b.pdf', '請求書_1___a_b.pdf'],
  ['../50%#1.pdf', '_._50__1.pdf'],
  [`${'領'.repeat(100)}.pdf`, `${'領'.repeat(60)}.pdf`],
])('%s gets a name that every phone takes', (name, written) => {
  const uri = writeTemporaryFile({ name, mime: 'application/pdf', bytes: new Uint8Array(1) });
  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(written);
});
