import {SFO} from 'test/factories/airports';
import {createForecast} from 'test/factories/forecasts';
import {createAdvisory} from 'test/factories/storms';
import {describeAdvisory} from 'utils/storms/advisoryText';

test.each([
  [0, 'onRoute', 'The direct route crosses this area.'],
  [3, 'onRoute', 'The direct route skirts this area.'],
  [45.5, 'right', 'The area starts about 45 km to your right.'],
])(
  'an advisory at %d km with no motion or top gives its position and expiry',
  (minDistanceKm, routeSide, expected) => {
    const advisory = createAdvisory({minDistanceKm, routeSide, motion: null, topAltitudeFt: null});
    expect(describeAdvisory(advisory, createForecast(), SFO, 'metric').text).toBe(
      `${expected} In effect until 3:00 PM San Francisco time.`,
    );
  },
);
