import type {LegInput} from 'dev/devServer';
import {createListedLeg, SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import type {FlightSummary} from 'types/generated/api';

const TOMORROW = '2027-07-16';

function createManualLeg(
  origin: string,
  destination: string,
  departureTime: string,
  arrivalTime: string,
): LegInput {
  return {
    kind: 'manual',
    origin,
    destination,
    schedule: {date: SAMPLE_DATE, departureTime, arrivalTime},
  };
}

async function openList(driver: PreviewDriver, legs: LegInput[]): Promise<void> {
  await driver.signInUser();
  for (const leg of legs) {
    await driver.addFlight(leg);
  }
  await driver.openPath('flights');
  await driver.waitForText('Saved for offline');
}

export const SCENARIOS: Record<string, Scenario> = {
  list: async driver => {
    await openList(driver, [
      SAMPLE_LEG,
      createListedLeg('B6 318', 'JFK', 'BOS', TOMORROW),
      createListedLeg('BA 212', 'BOS', 'LHR', '2027-07-24'),
    ]);
    await driver.captureScreen('flights-list');
    await driver.setTime('2027-07-15T23:00:00Z');
    await driver.openPath('flights', {isOnline: false});
    await driver.waitForText("You're offline");
    await driver.captureScreen('flights-offline-stale');
  },

  phases: async driver => {
    await driver.setTime('2027-07-15T19:10:00Z');
    await openList(driver, [
      createListedLeg('UA 523', 'SEA', 'SFO'),
      createListedLeg('DL 882', 'ATL', 'LGA'),
      createListedLeg('WN 1492', 'DEN', 'SAN'),
      createListedLeg('LH 9052', 'SFO', 'JFK'),
      createListedLeg('AA 1180', 'DFW', 'ORD'),
    ]);
    await driver.captureWholePage('flights-phases');
  },

  unconfirmed: async driver => {
    await driver.setTime('2027-07-15T18:00:00Z');
    await openList(driver, [
      createListedLeg('AS 61', 'SEA', 'JNU'),
      createManualLeg('SCQ', 'TFN', '22:15', '23:55'),
    ]);
    await driver.captureWholePage('flights-unconfirmed');
    await driver.pressButton('Mark as landed');
    await driver.captureScreen('flights-mark-landed');
  },

  forecasts: async driver => {
    await openList(driver, [
      createListedLeg('SQ 231', 'SIN', 'SYD', TOMORROW),
      createListedLeg('MH 750', 'KUL', 'SGN', TOMORROW),
      createListedLeg('QF 12', 'LAX', 'SYD'),
      createListedLeg('AS 99', 'SEA', 'ANC'),
      createListedLeg('EK 500', 'DXB', 'BOM', TOMORROW),
    ]);
    await driver.captureWholePage('flights-forecasts');
  },

  rebuilds: async driver => {
    await driver.signInUser();
    const first = await driver.addFlight(SAMPLE_LEG);
    const second = await driver.addFlight(createListedLeg('B6 318', 'JFK', 'BOS', TOMORROW));
    const flights: FlightSummary[] = [
      {...first.flight, forecastState: 'outdated', gateDep: 'B9', isGateDepChanged: true},
      {...second.flight, forecastState: 'building', forecastOverview: null},
    ];
    await driver.page.route(`${driver.server.url}/flights/*`, route => route.abort());
    await driver.page.route(`${driver.server.url}/flights`, route =>
      route.fulfill({json: {flights}}),
    );
    await driver.setTime('2027-07-15T18:00:00Z');
    await driver.openPath('flights');
    await driver.waitForText('Building your forecast');
    await driver.captureWholePage('flights-rebuilds');
  },

  empty: async driver => {
    await driver.openPath('flights');
    await driver.waitForText('Add your first flight');
    await driver.captureScreen('flights-empty');
  },

  withoutData: async driver => {
    const listUrl = `${driver.server.url}/flights`;
    await driver.signInUser();
    await driver.openPath('flights', {isOnline: false});
    await driver.waitForText("You're offline");
    await driver.captureScreen('flights-offline-empty');
    await driver.page.route(listUrl, route => route.fulfill({status: 503}));
    await driver.page.evaluate(() => window.fakes.network.setOnline(true));
    await driver.waitForText('That didn’t load');
    await driver.captureScreen('flights-failure');
    await driver.page.route(listUrl, () => undefined);
    await driver.pressButton('Retry');
    await driver.captureScreen('flights-loading');
  },
};
