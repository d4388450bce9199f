import { describe, expect, it } from 'vitest';
import { markPath } from './photos';
import { itemField, readItemField } from './reports';

it("reads an item's field in a history back, whatever its title holds", () => {
  expect(readItemField(itemField('note', 'a:b.c'))).toEqual({ part: 'note', title: 'a:b.c' });
  expect(readItemField('note')).toBeNull();
});

describe('a mark', () => {
  const size = { width: 220, height: 100 };
  const pathOf = (tool, ...points) => markPath({ tool, points }, size);

  it('scales to the photo', () => {
    expect(pathOf('pen', [0, 0], [0.5, 1], [1, 0.5])).toBe('M0 0 L110 100 L220 50');
    expect(pathOf('circle', [0, 0], [1, 1])).toMatch(/^M220 50 C.* 110 100 C.* 0 50 C.* 110 0 C/);
    expect(pathOf('arrow', [0, 0.5], [1, 0.5])).toBe('M0 50 L220 50 M209.61 44 L220 50 L209.61 56');
  });

  it.each(['circle', 'arrow', 'pen'])('is still a path when a %s was only tapped', (tool) => {
    expect(pathOf(tool, [0.5, 0.5], [0.5, 0.5])).toMatch(/^M110 50[ MLCZ\d]+$/);
  });
});
