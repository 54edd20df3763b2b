import {createStormAt, SAMPLE_FRAME} from 'test/factories/storms';
import {layOutStormPins} from 'utils/map/stormPins';

test('of two adjacent storms, the one that passes closer gets the pin', () => {
  const storms = [createStormAt(1000, 60), createStormAt(1030, 20), createStormAt(2000, 90)];

  expect(layOutStormPins(SAMPLE_FRAME, storms, 0.2, 'metric').map(pin => pin.label)).toEqual([
    'Storm 2, about 20 km to your right',
    'Storm 3, about 90 km to your right',
  ]);
});
