import type {LegInput} from 'dev/devServer';
import {createListedLeg, SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import {captureTab, NEXT_DATE, runTasksAt, stubDetail} from 'dev/screenshots/flightTabActions';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';

const SHORT_HOP: LegInput = {
  kind: 'manual',
  origin: 'SFO',
  destination: 'SMF',
  schedule: {date: SAMPLE_DATE, departureTime: '14:00', arrivalTime: '14:45'},
};

async function openFlight(driver: PreviewDriver, flightId: string): Promise<void> {
  await driver.openPath(`flights/${flightId}`);
  await driver.waitForText('Information only');
}

async function addFlight(driver: PreviewDriver, leg: LegInput = SAMPLE_LEG): Promise<string> {
  await driver.signInUser();
  return (await driver.addFlight(leg)).flight.id;
}

function createPageScenario(name: string, leg: LegInput): Scenario {
  return async driver => {
    await openFlight(driver, await addFlight(driver, leg));
    await driver.captureWholePage(`forecast-${name}`);
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  bumpy: async driver => {
    await openFlight(driver, await addFlight(driver));
    await driver.captureWholePage('forecast-bumpy');
    await driver.pressButton(/storms near your route/);
    await driver.waitForText('SFO to JFK');
    await driver.captureScreen('forecast-scrolled');
  },
  menu: async driver => {
    await openFlight(driver, await addFlight(driver, SHORT_HOP));
    await driver.captureWholePage('forecast-short-hop');
    await driver.page.getByRole('tab', {name: 'Status'}).click();
    await driver.pressButton('More');
    await driver.captureScreen('forecast-menu');
    await driver.pressButton('Delete');
    await driver.waitForText('Delete this flight?');
    await driver.captureScreen('forecast-delete');
  },
  manySegments: async driver => {
    const leg = createListedLeg('SQ 231', 'SIN', 'SYD', NEXT_DATE);
    await openFlight(driver, await addFlight(driver, leg));
    await driver.captureWholePage('forecast-many-segments');
    await driver.pressButton(/short patches/);
    await driver.captureScreen('forecast-group-expanded');
  },
  smooth: createPageScenario('smooth', createListedLeg('B6 318', 'JFK', 'BOS')),
  rough: createPageScenario('rough', createListedLeg('MH 750', 'KUL', 'SGN', NEXT_DATE)),
  partlyCovered: createPageScenario('partly-covered', createListedLeg('QF 12', 'LAX', 'SYD')),
  uncovered: createPageScenario('uncovered', createListedLeg('TP 217', 'LIS', 'BOS', NEXT_DATE)),
  unavailable: createPageScenario('unavailable', createListedLeg('EK 500', 'DXB', 'BOM')),
  notOpen: createPageScenario('not-open', createListedLeg('BA 212', 'BOS', 'LHR', '2027-07-24')),
  cancelled: createPageScenario('cancelled', createListedLeg('AA 1180', 'DFW', 'ORD')),
  changed: async driver => {
    const flightId = await addFlight(driver);
    await driver.server.sendControl('weather/model-runs');
    await runTasksAt(driver, '2027-07-15T16:45:00Z');
    await openFlight(driver, flightId);
    await driver.captureWholePage('forecast-changed');
  },
  outdated: async driver => {
    const flightId = await addFlight(driver);
    await driver.server.sendControl('weather', {mode: 'failing'});
    await runTasksAt(driver, '2027-07-15T16:45:00Z');
    await openFlight(driver, flightId);
    await driver.captureScreen('forecast-outdated');
  },
  past: async driver => {
    const flightId = await addFlight(driver);
    await runTasksAt(driver, '2027-07-16T03:00:00Z');
    await openFlight(driver, flightId);
    await driver.captureScreen('forecast-past');
  },
  building: async driver => {
    await driver.signInUser();
    const detail = await driver.addFlight(SAMPLE_LEG);
    const flight = {...detail.flight, forecastState: 'building', forecastOverview: null} as const;
    await stubDetail(driver, {...detail, flight, forecast: null});
    await openFlight(driver, flight.id);
    await driver.captureScreen('forecast-building');
  },
  longNames: async driver => {
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(createListedLeg('LH 9052', 'SFO', 'JFK'));
    detail.flight.origin.city = 'Petropavlovsk-Kamchatsky';
    detail.flight.destination.city = 'San Fernando del Valle de Catamarca';
    await stubDetail(driver, detail);
    await openFlight(driver, detail.flight.id);
    await driver.captureScreen('forecast-long-names');
    await driver.pressButton(/^Storm 1,/);
    await driver.waitForText('cloud tops');
    await driver.captureWholePage('storms-detail-long-names');
    for (const tab of ['Status', 'Aircraft', 'Arrival'] as const) {
      await captureTab(driver, detail, tab, 'long-names');
    }
  },
  requestStates: async driver => {
    const flightId = await addFlight(driver);
    await driver.page.route(`${driver.server.url}/flights/${flightId}`, () => undefined);
    await driver.openPath(`flights/${flightId}`);
    await driver.waitForText('San Francisco');
    await driver.captureScreen('forecast-loading');
    await driver.openPath(`flights/${flightId}`, {isOnline: false});
    await driver.waitForText('Retry');
    await driver.captureScreen('forecast-offline');
    await driver.openPath(`flights/${crypto.randomUUID()}`);
    await driver.waitForText('See your flights');
    await driver.captureScreen('forecast-not-found');
  },
};
