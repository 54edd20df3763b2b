import {SAMPLE_LEG} from 'dev/sampleLegs';
import type {Scenario} from 'dev/screenshots/previewDriver';

export const SCENARIOS: Record<string, Scenario> = {
  list: async driver => {
    await driver.signInUser();
    await driver.addFlight(SAMPLE_LEG);
    await driver.openPath('flights');
    await driver.waitForText('JFK');
    await driver.captureScreen('flights-list');
  },
};
