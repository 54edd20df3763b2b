import fc from 'fast-check';
import {ANY_POSITION} from 'test/support/globe';
import {decodePolyline, encodePolyline} from 'utils/geometry/polyline';

test('decoding restores every position at a precision of 0.01°', () => {
  fc.assert(
    fc.property(fc.array(ANY_POSITION), positions => {
      expect(decodePolyline(encodePolyline(positions))).toEqual(positions);
    }),
    {seed: 1},
  );
});
