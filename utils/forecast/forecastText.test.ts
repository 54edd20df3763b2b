import {createBandedForecast} from 'test/factories/forecastBands';
import {createStorm} from 'test/factories/forecasts';
import {describeProfile, formatMinuteRange} from 'utils/forecast/forecastText';

test.each([
  [0, 9, 'First 9 min'],
  [12, 40, '12–40 min'],
  [48, 64, '48 min–1 h 04'],
  [88, 120, '1 h 28–2 h'],
])('minutes %i to %i are formatted as "%s"', (startMin, endMin, expectedText) => {
  expect(formatMinuteRange({startMin, endMin})).toBe(expectedText);
});

test('the spoken chart summary has the totals, the gaps and the storm count', () => {
  const forecast = createBandedForecast(
    [
      ['smooth', 70],
      ['rough', 4],
      [null, 20],
    ],
    {storms: [createStorm()]},
  );
  expect(describeProfile(forecast)).toBe(
    'Chart of the flight from takeoff to landing: 1 h 10 min smooth, 4 min rough, 20 min with no forecast. 1 storm near the route.',
  );
});
