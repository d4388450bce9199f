import { expect, it } from 'vitest';
import { erasureTraceOf, withoutErased, withoutErasedFields } from './erasure';

const tracesOf = (...texts) =>
  texts.map((text) => erasureTraceOf(text, { salt: 'salt', property: null }));
const stars = (count) => '＊'.repeat(count);

it.each([
  ['山田太郎', '山田　太郎様と山田様', `${stars(5)}様と山田様`],
  ['090-1234-5678', '電話０９０ー１２３４−５６７８まで', `電話${stars(13)}まで`],
  ['0312345678', '03(1234)5678 / 03-1234-5679', `${stars(12)} / 03-1234-5679`],
  ['ヤマダ', 'ﾔﾏﾀﾞ様、ヤマタ様', `${stars(4)}様、ヤマタ様`],
  ['john smith', 'Mr ＪＯＨＮ\nSmith.', `Mr ${stars(4)}\n${stars(5)}.`],
  ['𠮷田葛', '😀𠮷田葛\u{e0100}!', `😀${stars(4)}!`],
  ['김민수', `${'김민수'.normalize('NFD')}!`, `${stars(8)}!`],
  ['aba', 'xababax', `x${stars(5)}x`],
])('erases %s however it is typed', (erased, text, expected) => {
  expect(withoutErased(text, tracesOf(erased))).toBe(expected);
});

it('erases texts that overlap, and finds one far into a long text', () => {
  const filler = 'あいうえお0123'.repeat(1000);
  const traces = tracesOf('田太郎', '山田太郎様', '様の電話');
  expect(withoutErased(`${filler}山田太郎様の電話は`, traces)).toBe(`${filler}${stars(8)}は`);
});

it('changes free text at any depth, and no code or name', () => {
  const record = (text) => ({
    code: 'abc',
    propertyName: 'abc',
    checklist: [{ id: 'abc', note: text }],
    edits: [
      { field: `item.note:${text}`, from: text, to: null },
      { field: 'assigneeId', from: 'abc', to: null },
    ],
  });
  expect(withoutErasedFields(record('abc'), tracesOf('abc'))).toEqual(record(stars(3)));
});
