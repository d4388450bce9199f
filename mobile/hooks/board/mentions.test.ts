import {
  mentionCandidates,
  mentionsAfterTyping,
  namedIn,
  typedMention,
  withMention,
} from './mentions';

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

const members = [
  ['ichiro', '鈴木 一郎'],
  ['ichi', '鈴木 一'],
  ['tanaka', '田中 誠'],
].map(([id, displayName]) => ({ id, loginId: id, displayName }));

test.each([
  ['@鈴木 一郎 確認を', ['ichiro']],
  ['至急＠鈴木一郎さん、＠田中　誠', ['ichiro', 'tanaka']],
  ['@田中さんお願いします', ['tanaka']],
  ['@Tanaka.', ['tanaka']],
  ['@鈴木さん', []],
  ['@田中ビルの件', []],
  ['info@tanaka', []],
])('%s, typed with no suggestion tapped, names %j', (text, ids) => {
  expect(namedIn(text, members)).toEqual(ids);
});

test('typing on changes whom a name means, and leaves those who were picked apart', () => {
  const message = { body: '@鈴木 一', mentions: ['tanaka', 'ichi'] };
  expect(mentionsAfterTyping(message, '@鈴木 一郎', members)).toEqual(['tanaka', 'ichiro']);
});
