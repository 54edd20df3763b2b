import {formatCompletionTime, formatPatternCounts, formatTimeLeft} from 'content/breathingText';

test.each([
  [608, '10:08 left'],
  [84, '1:24 left'],
  [60, '1:00 left'],
  [1, '0:01 left'],
])('%d seconds read "%s"', (seconds, expectedText) => {
  expect(formatTimeLeft(seconds)).toBe(expectedText);
});

test('pattern counts list each phase in order', () => {
  expect(formatPatternCounts('fourSevenEight')).toMatch(/^In\s4, hold\s7, out\s8$/);
});

test('a completion time uses the calendar day of the device', () => {
  const nowMs = Date.parse('2027-07-16T00:30:00+12:00');

  expect(formatCompletionTime('2027-07-15T11:50:00Z', nowMs)).toBe('Yesterday, 11:50 PM');
});
