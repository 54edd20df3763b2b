import {SAMPLE_LEG} from 'dev/sampleLegs';
import type {Scenario} from 'dev/screenshots/previewDriver';

export const SCENARIOS: Record<string, Scenario> = {
  account: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    await driver.openPath(`flights/${flight.id}/share`);
    await driver.waitForText('Not shared');
    await driver.captureWholePage('sharing-new');
    await driver.pressButton('Share link');
    await driver.waitForText('Your link is active');
    await driver.captureScreen('sharing-active');
    await driver.page.evaluate(() => window.fakes.network.setOnline(false));
    await driver.captureScreen('sharing-offline');
    await driver.pressButton('Stop sharing');
    await driver.pressButton('Turn off the link');
    await driver.captureScreen('sharing-stop-failed');
  },
  guest: async driver => {
    await driver.openPath('add');
    await driver.page.getByLabel('Your flight number').fill('UA 523');
    await driver.pressButton(/^UA 523 from San Francisco/);
    await driver.pressButton('Not now');
    await driver.pressButton(/^Share$/);
    await driver.captureScreen('sharing-guest');
  },
  expired: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    await driver.setTime('2027-07-18T00:00:00Z');
    await driver.openPath(`flights/${flight.id}/share`);
    await driver.waitForText('Sharing has ended');
    await driver.captureScreen('sharing-expired');
  },
};
