import {insertNoBreakSpaces} from 'utils/noBreakText';

test.each([
  ['Smooth for about 1 h 15 min.', 'Smooth for about_1_h_15_min.'],
  ['Cloud tops reach 50,000 ft.', 'Cloud tops reach_50,000_ft.'],
  ['Expected at 9:05 PM', 'Expected at_9:05_PM'],
])('"%s" has no-break spaces at the underscores of "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected.replaceAll('_', '\u00A0'));
});
