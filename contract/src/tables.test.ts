import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packTable, tablesSchema, unpackTable } from './tables';

const few = (...values) => fc.constantFrom(...values);
const item = fc.record(
  { id: fc.uuid(), note: few(null, 'a'), photoIds: few([], ['p']), section: few('x', 'y') },
  { requiredKeys: ['note'], noNullPrototype: true },
);
const record = fc.uuid().chain((id) =>
  fc.record(
    {
      id: few(id),
      url: few(`/media/${id}`, `/media/${id}`, null),
      done: few(false, 0, ''),
      checklist: fc.array(item, { maxLength: 3 }),
      points: few([], [[0, 1]]),
      marks: few({ width: 1 }),
    },
    { requiredKeys: ['id', 'url', 'done', 'checklist'], noNullPrototype: true },
  ),
);

it('gives back any records whole, also in slices', () => {
  fc.assert(
    fc.property(fc.array(record, { maxLength: 4 }), fc.nat(4), (records, cut) => {
      const tables = tablesSchema.parse(JSON.parse(JSON.stringify({ posts: packTable(records) })));
      const slices = [unpackTable(tables, 'posts', 0, cut), unpackTable(tables, 'posts', cut)];
      expect(slices.flat()).toStrictEqual(records);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("leaves out names, also those of a case's tasks", () => {
  const one = {
    id: 'a',
    propertyName: '青葉',
    tasks: [{ id: 't', doneBy: 'u', doneByName: '花' }],
  };
  expect(unpackTable({ applications: packTable([one]) }, 'applications')).toEqual([
    { id: 'a', tasks: [{ id: 't', doneBy: 'u' }] },
  ]);
});
