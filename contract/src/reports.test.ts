import { describe, expect, it } from 'vitest';
import { markPath } from './photos';
import { itemField, readItemField, visitSortKey, visitStanding } from './reports';
import { sortedBy } from './text';

describe('how overdue a visit is', () => {
  const building = { patrolEveryDays: 14, cleaningEveryDays: null };
  const patrolAfter = (last) => visitStanding(building, 'patrol', last, '2027-03-01');

  it('counts from the last visit, and is late only after the due day', () => {
    expect(patrolAfter('2027-02-16')).toMatchObject({ state: 'upcoming', daysLate: -1 });
    expect(patrolAfter('2027-02-15')).toMatchObject({ state: 'due_today', dueOn: '2027-03-01' });
    expect(patrolAfter('2027-02-14')).toMatchObject({ state: 'overdue', daysLate: 1 });
  });

  it('puts never-visited buildings first and unscheduled ones last', () => {
    const unscheduled = visitStanding(building, 'cleaning', null, '2027-03-01');
    const standings = [unscheduled, ...['2027-02-28', null, '2027-01-01'].map(patrolAfter)];
    const states = sortedBy(standings, visitSortKey).map(({ state }) => state);
    expect(states).toEqual(['never', 'overdue', 'upcoming', 'unscheduled']);
  });
});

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
