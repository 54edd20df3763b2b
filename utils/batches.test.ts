import fc from 'fast-check';
import {splitIntoBatches} from 'utils/batches';

const limitsArbitrary = fc.record({
  maxItemCount: fc.integer({min: 1, max: 5}),
  maxJsonLength: fc.integer({min: 1, max: 40}),
});

function assertBatchProperty(check) {
  fc.assert(
    fc.property(fc.array(fc.string()), limitsArbitrary, (items, limits) => {
      check(splitIntoBatches(items, limits), items, limits);
    }),
    {seed: 4},
  );
}

test('keeps every item once and in order', () => {
  assertBatchProperty((batches, items) => expect(batches.flat()).toEqual(items));
});

test('exceeds no limit, except with a single oversized item', () => {
  assertBatchProperty((batches, _, limits) => {
    for (const batch of batches.filter(({length}) => length > 1)) {
      const jsonLength = batch.map(item => JSON.stringify(item)).join('').length;
      expect(batch.length).toBeLessThanOrEqual(limits.maxItemCount);
      expect(jsonLength).toBeLessThanOrEqual(limits.maxJsonLength);
    }
  });
});

test('fills a batch up to its limits', () => {
  const batches = splitIntoBatches([1, 2, 3, 44, 55, 6], {maxItemCount: 3, maxJsonLength: 4});
  expect(batches).toEqual([[1, 2, 3], [44, 55], [6]]);
});
