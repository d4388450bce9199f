import { placeName, SHORT_TEXT, widthOf } from './formats';

it.each([
  ['メゾン青葉', 'メゾン青葉 1203'],
  ['Riverside Court Nakamurabashi East', 'Riverside Court Nakamurabashi East 1203'],
  [
    'グランドパレスステーションフロント練馬桜台サウスタワー第二',
    'グランドパレスステー…桜台サウスタワー第二 1203',
  ],
])('names a place briefly, with its end and its unit: %s', (propertyName, expected) => {
  const name = placeName({ propertyName, unitNumber: '1203' });
  expect(name).toBe(expected);
  expect(widthOf(name)).toBeLessThanOrEqual(SHORT_TEXT);
});
