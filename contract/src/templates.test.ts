import { expect, it } from 'vitest';
import { titlesFor } from './templates';

const item = (title, section = null) => ({ title, section, photoRequired: false });
const company = {
  kind: 'patrol',
  propertyId: null,
  items: [item('ポスト', '共用部'), item('外壁', '屋外')],
};
const titlesWith = (own, ...others) =>
  titlesFor([{ kind: 'patrol', propertyId: 'p', ...own }, ...others], {
    kind: 'patrol',
    propertyId: 'p',
    language: 'ja',
  });

it("adds a building's items to their sections of the company's list, or replaces that", () => {
  const items = [item('池'), item('エレベーター', '共用部'), item('外壁', '屋外')];
  expect(titlesWith({ items, adds: true }, company)).toEqual([
    'ポスト',
    'エレベーター',
    '外壁',
    '池',
  ]);
  expect(titlesWith({ items, adds: false }, company)).toEqual(['池', 'エレベーター', '外壁']);
  expect(titlesWith({ items: [item('池')], adds: true })).toHaveLength(9);
});
