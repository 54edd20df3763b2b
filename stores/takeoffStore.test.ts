import {saveLocalTakeoff, useTakeoffStore} from 'stores/takeoffStore';
import {HOUR_MS} from 'utils/time';

test('saving a takeoff removes those more than 48 h before it', () => {
  saveLocalTakeoff('expired', {atMs: 0, overridesReport: false});
  saveLocalTakeoff('retained', {atMs: HOUR_MS, overridesReport: false});
  saveLocalTakeoff('latest', {atMs: 49 * HOUR_MS, overridesReport: false});

  const flightIds = useTakeoffStore.getState().takeoffs.map(takeoff => takeoff.flightId);
  expect(flightIds).toEqual(['retained', 'latest']);
});
