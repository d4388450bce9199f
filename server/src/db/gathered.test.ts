import { expect, it } from 'vitest';
import { gathered } from './gathered';

it('gathers look-ups asked together, and never joins one that has begun', async () => {
  const batches = [];
  let late;
  const find = gathered(async (keys) => {
    batches.push([...keys]);
    late ??= find('a');
    return new Map([['a', batches.length]]);
  });
  expect(await Promise.all([find('a'), find('b')])).toEqual([1, undefined]);
  expect(await late).toBe(2);
  expect(batches).toEqual([['a', 'b'], ['a']]);
});
