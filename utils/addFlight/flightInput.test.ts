import {isDateInRange, parseCruiseFl, parseFlightNumber} from 'utils/addFlight/flightInput';
import {addCalendarDays} from 'utils/time';

describe('parseFlightNumber', () => {
  test.each([
    ['B6123', 'B6 123'],
    ['u2 1234', 'U2 1234'],
    ['BAW117', 'BAW 117'],
    ['tk 0002', 'TK 2'],
    ['TK20', 'TK 20'],
    [' 9w-7 ', '9W 7'],
    ['UA – 5 23', 'UA 523'],
    ['ZZ1', 'ZZ 1'],
  ])('reads "%s" as %s', (text, expectedNumber) => {
    expect(parseFlightNumber(text)).toBe(expectedNumber);
  });

  test.each(['', 'UA', '523', 'UA 0', 'UA 12345', 'United 523'])('rejects "%s"', text => {
    expect(parseFlightNumber(text)).toBeNull();
  });
});

describe('parseCruiseFl', () => {
  test.each(['37000', '37,000', '37.000', '37 000 ft', '37k', 'FL370', 'fl 370', '370', '36990'])(
    'reads "%s" as FL370',
    text => {
      expect(parseCruiseFl(text)).toBe(370);
    },
  );

  test.each([
    ['099', null],
    ['10000', 100],
    ['45000', 450],
    ['45100', null],
  ])('at the limits, reads "%s" as %s', (text, expectedFl) => {
    expect(parseCruiseFl(text)).toBe(expectedFl);
  });

  test.each(['', 'high', '350 ft', '11000 m', '-37000', '1e99'])('rejects "%s"', text => {
    expect(parseCruiseFl(text)).toBeNull();
  });
});

test.each([
  [-2, false],
  [-1, true],
  [330, true],
  [331, false],
])('a date %i days ahead is in range: %s', (dayCount, isExpectedInRange) => {
  const today = '2027-07-15';
  expect(isDateInRange(addCalendarDays(today, dayCount), today)).toBe(isExpectedInRange);
});
