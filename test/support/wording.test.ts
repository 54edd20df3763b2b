import {findWordingViolations} from 'test/support/wording';

test.each([
  ['Nothing severe is expected.', 'alarm word: severe'],
  ['You are safe.', 'promise: safe'],
  ['Fasten your seat belt.', 'instruction: Fasten'],
  ['A SIGMET covers the route.', 'jargon: SIGMET'],
  ['Smooth all the way!', 'exclamation mark: !'],
  ['Light for 0 min', 'zero quantity: 0 min'],
  ['Bumps from undefined.', 'unfilled value: undefined'],
])('"%s" is reported as %s', (text, expectedViolation) => {
  expect(findWordingViolations(text)).toEqual([expectedViolation]);
});

test('a calm sentence has no violation', () => {
  expect(findWordingViolations('White clouds for 10 min, about 100 km away.')).toEqual([]);
});
