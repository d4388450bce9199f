import { mentionCandidates, typedMention, withMention } from './mentions';

const suzuki = { displayName: '鈴木 健', nameKana: 'スズキ ケン', loginId: 'suzuki' };
const tanaka = { displayName: '田中 誠', nameKana: null, loginId: 'tanaka' };

test.each([
  ['@', [suzuki, tanaka]],
  ['確認＠鈴', [suzuki]],
  ['＠ＴＡＮ', [tanaka]],
  ['＠すずｋ', [suzuki]],
  ['＠ｽｽﾞｷ', [suzuki]],
  ['＠けん', [suzuki]],
  ['＠たな', [tanaka]],
  ['＠鈴木さんお願いします', []],
  ['info@example.com', []],
  ['@鈴木 健 ', []],
])('%s offers the right teammates', (text, offered) => {
  const typed = typedMention('', text);
  expect(typed ? mentionCandidates([suzuki, tanaka], typed) : []).toEqual(offered);
});

test('a mention in the middle of a text keeps what follows it', () => {
  const text = '至急＠鈴確認を';
  const typed = typedMention('至急＠すず確認を', text);
  expect(withMention(text, typed, suzuki)).toBe('至急@鈴木 健 確認を');
});
