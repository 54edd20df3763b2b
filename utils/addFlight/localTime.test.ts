import {getLocalTime, resolveLocalTime} from 'utils/addFlight/localTime';

// The tests' device zone, Pacific/Auckland, skips 02:30 on this date.
test.each(['00:05', '02:30', '12:00', '23:59'])(
  '%s survives a round trip through an instant',
  time => {
    const instantMs = resolveLocalTime('2027-09-26', time, 'Asia/Tokyo');
    expect(getLocalTime(instantMs, 'Asia/Tokyo')).toBe(time);
  },
);

test.each([
  ['America/New_York', '2027-11-07', '2027-11-07T05:30:00Z'],
  ['Europe/London', '2027-10-31', '2027-10-31T00:30:00Z'],
])('a repeated time in %s is the earlier one', (timeZone, date, expectedInstant) => {
  expect(resolveLocalTime(date, '01:30', timeZone)).toBe(Date.parse(expectedInstant));
});
