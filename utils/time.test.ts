import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  countMinutesBetween,
  formatAirportTime,
  formatDeviceTime,
  formatDuration,
  formatRelativeDate,
  getAirportDate,
} from 'utils/time';

test('formats a time in the zone of the airport', () => {
  expect(formatAirportTime('2027-07-24T23:20:00Z', 'America/New_York')).toBe('7:20 PM');
});

test('formats an airport time that the device zone skips for daylight saving', () => {
  // The tests run in Pacific/Auckland, where 02:30 does not exist on 26 September 2027.
  expect(formatAirportTime('2027-09-26T02:30:00+09:00', 'Asia/Tokyo')).toBe('2:30 AM');
});

test('takes the calendar date from the zone of the airport', () => {
  expect(getAirportDate('2027-01-14T15:30:00Z', 'Asia/Tokyo')).toBe('2027-01-15');
});

test('counts elapsed minutes across a daylight saving change', () => {
  expect(countMinutesBetween('2027-03-14T01:00:00-05:00', '2027-03-14T04:00:00-04:00')).toBe(120);
});

test('counting days reverses adding days', () => {
  fc.assert(
    fc.property(fc.integer({min: -800, max: 800}), dayCount => {
      const shiftedDate = addCalendarDays('2027-07-15', dayCount);

      expect(countDaysBetween('2027-07-15', shiftedDate)).toBe(dayCount);
    }),
    {seed: 1},
  );
});

test.each([
  ['2027-07-14', 'Yesterday'],
  ['2027-07-15', 'Today'],
  ['2027-07-16', 'Tomorrow'],
  ['2027-07-24', 'Sat, Jul 24'],
])('names %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-07-15')).toBe(expected);
});

test.each([
  ['2027-07-15T08:20:00+12:00', '8:20 AM'],
  ['2027-07-14T08:20:00+12:00', 'Jul 14, 8:20 AM'],
])('formats a refresh at %s as %s', (instant, expected) => {
  expect(formatDeviceTime(instant, Date.parse('2027-07-15T18:00:00+12:00'))).toBe(expected);
});

test.each([
  [45, '45 min'],
  [119.7, '2 h'],
  [325, '5 h 25 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
