import {listViolations} from 'scripts/releaseRules';

function createBundle(sourcePath, sizeBytes = 6_999_999) {
  return {sizeBytes, sourcePaths: ['/index.ts', sourcePath]};
}

test.each(['/App.tsx', '/node_modules/expo/src/dev/menu.ts', '/node_modules/react-dom-like/a.js'])(
  'accepts a bundle under 7 MB with %s',
  sourcePath => {
    expect(listViolations(createBundle(sourcePath))).toEqual([]);
  },
);

test.each([
  '/dev/fakes/fakeBilling.ts',
  '/test/factories/flights.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/expo/node_modules/react-dom/index.js',
])('rejects a bundle with %s', sourcePath => {
  expect(listViolations(createBundle(sourcePath))).toEqual([expect.stringContaining(sourcePath)]);
});

test('rejects 7 MB of bytecode', () => {
  expect(listViolations(createBundle('/App.tsx', 7_000_000))).toEqual([
    'the bytecode must be under 7 MB, got 7.00 MB',
  ]);
});

test('rejects a source map whose paths do not start at the project root', () => {
  const bundle = {sizeBytes: 1, sourcePaths: ['/project/index.ts', '/project/dev/index.ts']};

  expect(listViolations(bundle)).toEqual([expect.stringContaining('path format')]);
});
