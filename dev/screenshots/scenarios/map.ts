import type {LegInput} from 'dev/devServer';
import {createListedLeg, SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';

const NEXT_DATE = '2027-07-16';
const HOP_LEG: LegInput = {
  kind: 'manual',
  origin: 'SEA',
  destination: 'PDX',
  schedule: {date: SAMPLE_DATE, departureTime: '14:00', arrivalTime: '14:55'},
};

async function addProFlight(driver: PreviewDriver, leg: LegInput = SAMPLE_LEG): Promise<string> {
  await driver.signInUser('monthly');
  return `flights/${(await driver.addFlight(leg)).flight.id}`;
}

async function captureCard(driver: PreviewDriver, path: string, name: string): Promise<void> {
  await driver.openPath(path);
  await driver.page
    .getByText('Route map')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await driver.captureScreen(`map-card-${name}`);
}

/** Captures the map with the scrubber at `share` of the screen's width. */
async function captureAt(driver: PreviewDriver, share: number, name: string): Promise<void> {
  const scrubber = driver.page.getByLabel('Time in the flight');
  const width = await scrubber.evaluate(element => element.clientWidth);
  await scrubber.click({position: {x: share * width, y: 22}});
  await driver.captureScreen(`map-${name}`);
}

function createRouteScenario(name: string, leg: LegInput, shares: number[]): Scenario {
  return async driver => {
    await captureCard(driver, await addProFlight(driver, leg), name);
    await driver.pressButton('Open the route map');
    for (const [index, share] of shares.entries()) {
      await captureAt(driver, share, `${name}-${index + 1}`);
    }
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  sample: createRouteScenario('sample', SAMPLE_LEG, [0.02, 0.36, 0.57, 0.92]),
  hop: createRouteScenario('hop', HOP_LEG, [0.55]),
  tropical: createRouteScenario(
    'tropical',
    createListedLeg('SQ 231', 'SIN', 'SYD', NEXT_DATE),
    [0.3],
  ),
  rough: createRouteScenario('rough', createListedLeg('MH 750', 'KUL', 'SGN', NEXT_DATE), [0.4]),
  pacific: createRouteScenario('pacific', createListedLeg('QF 12', 'LAX', 'SYD'), [0.38, 0.75]),
  polar: createRouteScenario('polar', createListedLeg('CX 831', 'JFK', 'HKG'), [0.1, 0.36]),
  unknownStorms: createRouteScenario(
    'unknown-storms',
    createListedLeg('AS 99', 'SEA', 'ANC'),
    [0.5],
  ),
  inFlight: async driver => {
    const path = await addProFlight(driver);
    await driver.setTime('2027-07-15T22:43:00Z');
    await driver.openPath(`${path}/map`);
    await driver.waitForText('next storm');
    await driver.captureScreen('map-in-flight');
    await driver.openPath(`${path}/map`, {isOnline: false});
    await driver.page.getByRole('checkbox', {name: 'Clouds'}).click();
    await driver.page.getByRole('checkbox', {name: 'Winds'}).click();
    await captureAt(driver, 0.7, 'in-flight-offline');
  },
  locked: async driver => {
    await driver.signInUser();
    const path = `flights/${(await driver.addFlight(SAMPLE_LEG)).flight.id}`;
    await captureCard(driver, path, 'locked');
  },
  expired: async driver => {
    const path = await addProFlight(driver);
    await driver.server.sendControl('subscriptions', {email: 'ada@example.com', state: 'expired'});
    await driver.openPath(`${path}/map`);
    await driver.waitForText('Renew Pro');
    await driver.captureScreen('map-state-expired');
  },
  notOpen: async driver => {
    const path = await addProFlight(driver, createListedLeg('UA 523', 'SFO', 'JFK', '2027-07-24'));
    await driver.openPath(`${path}/map`);
    await driver.waitForText('See the flight');
    await driver.captureScreen('map-state-not-open');
  },
  failures: async driver => {
    const path = `${await addProFlight(driver)}/map`;
    const url = `${driver.server.url}/${path}`;
    await driver.server.sendControl('weather', {mode: 'failing'});
    await driver.openPath(path);
    await driver.waitForText('No weather to map');
    await driver.captureScreen('map-state-no-data');
    await driver.openPath(path, {isOnline: false});
    await driver.waitForText('Retry');
    await driver.captureScreen('map-state-offline');
    await driver.page.route(url, route => route.fulfill({status: 502, body: ''}));
    await driver.openPath(path);
    await driver.waitForText('Retry');
    await driver.captureScreen('map-state-failure');
    await driver.page.route(url, () => undefined);
    await driver.openPath(path);
    await driver.captureScreen('map-state-loading');
  },
};
