import {createRecentArrivals} from 'test/factories/proDetails';
import {
  createArrivalBar,
  formatArrivalsPeriod,
  formatChartCaption,
  summarizeArrivals,
} from 'utils/arrival/recentArrivals';

test('counts early arrivals and delays up to 15 min as punctual', () => {
  expect(summarizeArrivals(createRecentArrivals([-40, 0, 15, 16]))).toBe(
    '3 of 4 landed early or within 15 minutes',
  );
});

test.each([
  [0, {label: '0', height: 4, isEarly: false}],
  [-9, {label: '−9', height: 13, isEarly: true}],
  [60, {label: '+60', height: 64, isTruncated: false}],
  [185, {label: '+3h', height: 64, isTruncated: true}],
])('creates the bar of a delay of %i min', (delayMinutes, expected) => {
  expect(createArrivalBar({delayMinutes})).toMatchObject(expected);
});

test('gives the exact delay of a truncated bar in the caption', () => {
  expect(formatChartCaption(createRecentArrivals([22, 185]))).toBe(
    'Minutes late (+) or early (−). Jul 6: 3 h 5 min late.',
  );
});

test.each([
  [[0], 'Jul 5'],
  [[0, 0, 0], 'Jul 5 – Jul 7'],
])('formats the period of %j', (delaysMinutes, expected) => {
  expect(formatArrivalsPeriod(createRecentArrivals(delaysMinutes))).toBe(expected);
});
