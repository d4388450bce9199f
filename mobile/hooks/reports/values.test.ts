import { plainItem } from '@genba/contract';
import { blankReport, carriedOver } from './report-values';

jest.mock('@/services/device/ids', () => ({ newId: () => String(Math.random()) }));

describe('a draft that moves to another building', () => {
  const visit = { propertyId: 'p', kind: 'patrol', date: '2027-01-06' };

  it('takes that building’s items, and loses nothing that was entered', () => {
    const { checklist } = blankReport(visit, ['玄関', '屋上', '池', '廊下', '廊下'].map(plainItem));
    checklist[0].result = 'ok';
    checklist[1].note = 'ひび';
    checklist[3].result = 'problem';
    const moved = carriedOver(checklist, ['廊下', '廊下', '駐輪場', '玄関'].map(plainItem));
    expect(moved.map(({ title, result, note }) => [title, result, note])).toEqual([
      ['廊下', 'problem', ''],
      ['廊下', null, ''],
      ['駐輪場', null, ''],
      ['玄関', 'ok', ''],
      ['屋上', null, 'ひび'],
    ]);
  });
});
