import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { editBetween, keepBothTexts, mergeFields, sameValue, settleEdit } from './merge';

const seeded = { seed: 14, numRuns: 500 };
const value = fc.constantFrom<unknown>(null, 'a', 'b', 'c', 0, false, ['a'], { at: 1 });
const record = fc.record({ one: value, two: value, three: value });
const fields = ['one', 'two', 'three'] as const;

describe('merging a change', () => {
  it('keeps every changed value, in the record or in a conflict', () => {
    const keepsAll = fc.property(record, record, record, (base, mine, theirs) => {
      const { merged, conflicts } = mergeFields(base, mine, theirs);
      for (const field of fields) {
        const iChanged = mine[field] !== base[field];
        const theyChanged = theirs[field] !== base[field];
        const clash = iChanged && theyChanged && mine[field] !== theirs[field];
        expect(merged[field]).toEqual(iChanged && !clash ? mine[field] : theirs[field]);
        expect(conflicts.filter((conflict) => conflict.field === field)).toEqual(
          clash ? [{ field, base: base[field], mine: mine[field], theirs: theirs[field] }] : [],
        );
      }
    });
    fc.assert(keepsAll, seeded);
  });

  it('needs only the changed fields, and does nothing a second time', () => {
    const repeatable = fc.property(record, record, record, (seen, mine, theirs) => {
      const { base, changes } = editBetween(seen, mine);
      const first = mergeFields(base, changes, theirs);
      expect(first).toEqual(mergeFields(seen, mine, theirs));
      expect(mergeFields(base, changes, first.merged)).toEqual({ ...first, applied: {} });
    });
    fc.assert(repeatable, seeded);
  });

  it('applies the chosen side once a conflict is settled', () => {
    const side = fc.constantFrom('mine', 'theirs');
    const settles = fc.property(record, record, record, side, (seen, mine, theirs, choice) => {
      const { conflicts } = mergeFields(seen, mine, theirs);
      const choices = { one: choice, two: choice, three: choice };
      const { base, changes } = settleEdit(editBetween(seen, mine), conflicts, choices);
      const second = mergeFields(base, changes, theirs);
      expect(second.conflicts).toEqual([]);
      for (const conflict of conflicts) {
        expect(second.merged[conflict.field]).toEqual(conflict[choice]);
      }
    });
    fc.assert(settles, seeded);
  });

  it('takes an unknown base as blank, so that it neither replaces nor clears what is there', () => {
    const theirs = { description: 'Leak', contractor: 'Sato', place: '' };
    const mine = { description: 'Aircon', contractor: '', place: 'Roof' };
    expect(mergeFields({}, mine, theirs)).toEqual({
      merged: { ...theirs, place: 'Roof' },
      applied: { place: 'Roof' },
      conflicts: [{ field: 'description', base: null, mine: 'Aircon', theirs: 'Leak' }],
    });
  });

  it('lets a rule settle a field that both changed', () => {
    const mineWins = ({ mine, theirs }) => mine > theirs;
    expect(mergeFields({ step: 1 }, { step: 3 }, { step: 2 }, { mineWins }).merged.step).toBe(3);
    expect(mergeFields({ step: 1 }, { step: 2 }, { step: 3 }, { mineWins }).conflicts).toHaveLength(
      1,
    );
  });

  it('compares by content, and tells zero and no from blank', () => {
    expect(sameValue({ ids: ['a'], note: '' }, { note: null, ids: ['a'] })).toBe(true);
    expect(sameValue(['a'], ['a', 'b'])).toBe(false);
    expect(sameValue(0, null)).toBe(false);
    expect(sameValue(false, '')).toBe(false);
  });
});

describe('keeping both texts', () => {
  it.each([
    ['Leak', 'Leak\nCalled', 'Leak\nKey at desk', 'Leak\nKey at desk\nCalled'],
    ['Leak', 'Leak\nCalled', 'Leak\nCalled\nKey', 'Leak\nCalled\nKey'],
    ['Leak', 'Big leak', 'Small leak', 'Small leak\nBig leak'],
    ['Leak', 'Leak\nCalled', '', 'Called'],
    ['A\nDone', 'A\nDone\nDone', 'A\nDone\nB', 'A\nDone\nB\nDone'],
  ])('of %j, changed to %j and %j', (base, mine, theirs, both) => {
    expect(keepBothTexts(base, mine, theirs)).toBe(both);
  });

  it('holds their whole text and every line that I wrote', () => {
    const lines = fc.array(fc.constantFrom('a', 'b', 'ab', '水漏れ', ''), { maxLength: 5 });
    const holdsBoth = fc.property(lines, lines, lines, (base, mine, theirs) => {
      const both = keepBothTexts(base.join('\n'), mine.join('\n'), theirs.join('\n'));
      expect(both.startsWith(theirs.join('\n'))).toBe(true);
      const written = mine.filter((line) => line && !base.includes(line));
      expect(both.split('\n')).toEqual(expect.arrayContaining(written));
    });
    fc.assert(holdsBoth, seeded);
  });
});
