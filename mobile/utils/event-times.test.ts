import { faultOf, firstTimes, spanOf, wallTimesOf, withAllDay, withStart } from './event-times';

const times = {
  allDay: false,
  startDay: '2027-03-13',
  startClock: '09:00',
  endDay: '2027-03-14',
  endClock: '10:00',
};

// New York's clocks change on the second of these days.
test.each(['Asia/Tokyo', 'America/New_York'])('times come back as entered in %s', (timeZone) => {
  for (const entered of [times, { ...times, endClock: '00:00' }, { ...times, allDay: true }]) {
    const event = { ...spanOf(entered, timeZone), allDay: entered.allDay };
    expect(wallTimesOf(event, timeZone)).toEqual(entered);
  }
});

test('an event needs some length, and one whole day is enough', () => {
  const instant = { ...times, endDay: times.startDay, endClock: times.startClock };
  expect(faultOf(instant, 'Asia/Tokyo')).toBe('end_before_start');
  expect(faultOf({ ...instant, allDay: true }, 'Asia/Tokyo')).toBeUndefined();
  expect(faultOf({ ...instant, allDay: true, endDay: '2027-03-12' }, 'Asia/Tokyo')).toBe(
    'last_day_before_first',
  );
});

test('the end follows the start, also while a year is typed digit by digit', () => {
  expect(withStart(times, { startClock: '23:30' })).toMatchObject({
    endDay: '2027-03-15',
    endClock: '00:30',
  });
  const typed = ['0002', '0020', '0202', '2028'].reduce(
    (before, year) => withStart(before, { startDay: `${year}-03-13` }),
    times,
  );
  expect(typed).toMatchObject({ endDay: '2028-03-14', endClock: '10:00' });
});

test.each([
  [
    '14:10',
    { startDay: '2027-03-13', startClock: '15:00', endDay: '2027-03-13', endClock: '16:00' },
  ],
  [
    '22:10',
    { startDay: '2027-03-13', startClock: '23:00', endDay: '2027-03-14', endClock: '00:00' },
  ],
  [
    '23:58',
    { startDay: '2027-03-14', startClock: '09:00', endDay: '2027-03-14', endClock: '10:00' },
  ],
])('a new event at %s starts in the future', (clock, expected) => {
  const now = Date.parse(`2027-03-13T${clock}+09:00`);
  expect(firstTimes('2027-03-13', now, 'Asia/Tokyo')).toMatchObject(expected);
});

test('an evening that ends at midnight becomes one whole day, and an evening again', () => {
  const evening = { ...times, startClock: '22:00', endClock: '00:00' };
  const wholeDay = withAllDay(evening, true);
  expect(wholeDay).toMatchObject({ startDay: '2027-03-13', endDay: '2027-03-13' });
  expect(withAllDay(wholeDay, false)).toEqual(evening);
});
