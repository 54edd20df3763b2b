import {SAMPLE_DATE} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';

const AIRPORT_INPUT_LABEL = 'City, airport or code';

async function enterText(driver: PreviewDriver, name: string, text: string): Promise<void> {
  await driver.page.getByRole('textbox', {name}).last().fill(text);
}

async function confirmPicker(driver: PreviewDriver, value: string): Promise<void> {
  await driver.page.locator('input[type=date], input[type=time]').fill(value);
  await driver.pressButton('Done');
}

async function chooseAirport(driver: PreviewDriver, field: RegExp, code: string): Promise<void> {
  await driver.pressButton(field);
  await enterText(driver, AIRPORT_INPUT_LABEL, code);
  await driver.pressButton(new RegExp(code));
}

export const SCENARIOS: Record<string, Scenario> = {
  number: async driver => {
    await driver.openPath('add', {isOnline: false});
    await driver.waitForText('needs a connection');
    await driver.captureScreen('addFlight-offline');
    await driver.openPath('add');
    await driver.waitForText('Find flight');
    await driver.captureScreen('addFlight-blank');
    await enterText(driver, 'Your flight number', 'UA 523');
    await driver.waitForText('2 found');
    await driver.captureWholePage('addFlight-results');
    await enterText(driver, 'Your flight number', 'ZZ1');
    await driver.waitForText("We couldn't find that flight");
    await driver.captureWholePage('addFlight-not-found');
    await driver.server.sendControl('flight-source', {mode: 'failing'});
    await enterText(driver, 'Your flight number', 'BA 212');
    await driver.waitForText('isn’t available');
    await driver.captureWholePage('addFlight-unavailable');
    await driver.page.getByRole('radio', {name: 'Other day'}).click();
    await confirmPicker(driver, '2028-08-18');
    await driver.captureScreen('addFlight-date-error');
  },

  route: async driver => {
    await driver.openPath('add');
    await driver.page.getByRole('radio', {name: 'Route'}).click();
    await driver.captureScreen('addFlight-route-blank');
    await driver.pressButton(/^From$/);
    await driver.captureScreen('addFlight-airports-blank');
    await enterText(driver, AIRPORT_INPUT_LABEL, 'san');
    await driver.waitForText('SFO');
    await driver.captureScreen('addFlight-airports');
    await driver.pressButton(/SFO/);
    await chooseAirport(driver, /^To$/, 'JFK');
    await driver.waitForText('Operated by');
    await driver.captureWholePage('addFlight-route-results');
  },

  manual: async driver => {
    await driver.openPath('add/manual');
    await driver.captureWholePage('addFlight-manual-blank');
    await enterText(driver, 'Cruising altitude', '90000');
    await driver.pressButton('Save flight');
    await driver.captureWholePage('addFlight-manual-errors');
    await enterText(driver, 'Cruising altitude', '');
    await enterText(driver, 'Flight number', 'BA 212');
    await chooseAirport(driver, /^From$/, 'BOS');
    await chooseAirport(driver, /^To$/, 'LHR');
    await driver.pressButton('Departure time');
    await confirmPicker(driver, '22:50');
    await driver.waitForText('gate to gate');
    await driver.captureWholePage('addFlight-manual-filled');
    await driver.pressButton('Back');
    await driver.captureScreen('addFlight-manual-discard');
  },

  edit: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight({
      kind: 'manual',
      origin: 'SFO',
      destination: 'JFK',
      schedule: {date: SAMPLE_DATE, departureTime: '12:40', arrivalTime: '21:05'},
    });
    await driver.openPath(`flights/${flight.id}/schedule`);
    await driver.waitForText('gate to gate');
    await driver.captureWholePage('addFlight-edit');
  },
};
