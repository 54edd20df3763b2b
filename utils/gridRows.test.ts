import {splitIntoRows} from 'utils/gridRows';

test.each([
  [[], 2, []],
  [
    [1, 2, 3, 4],
    2,
    [
      [1, 2],
      [3, 4],
    ],
  ],
  [[1, 2, 3], 2, [[1], [2, 3]]],
  [[1, 2], 1, [[1], [2]]],
])('%j in %d columns is %j', (items, columnCount, expectedRows) => {
  expect(splitIntoRows(items, columnCount)).toEqual(expectedRows);
});
