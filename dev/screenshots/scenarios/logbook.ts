import {SAMPLE_LEG} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import type {Airport, AirportList, FlightSummary, Intensity} from 'types/generated/api';
import {computeAngleDeg, getAirportPosition} from 'utils/geometry/sphere';

const KM_PER_DEGREE = 111.19;
const KM_PER_MINUTE = 14.5;
const GROUND_MINUTES = 30;

/** `route` is the origin, the destination and, for a diverted flight, the actual arrival. */
type PastFlight = [flightNumber: string, route: string, date: string, rating: Intensity | null];

const HISTORY: PastFlight[] = [
  ['BA 178', 'JFK-LHR', '2027-06-02', 'light'],
  ['TP 217', 'LIS-BOS', '2027-04-18', 'smooth'],
  ['AA 1247', 'JFK-MIA', '2027-03-26', 'moderate'],
  ['UA 523', 'SFO-JFK-ORD', '2026-12-20', 'rough'],
  ['FI 852', 'ORD-KEF', '2026-09-11', null],
  ['DL 2210', 'MSP-SLC', '2026-05-30', 'moderate'],
];

const REPLAYS: Record<string, PastFlight> = {
  hop: ['AS 2041', 'SEA-PDX', '2027-06-02', 'smooth'],
  inland: ['WN 312', 'ICT-MCI', '2027-06-02', 'smooth'],
  europe: ['KL 1008', 'LHR-AMS', '2027-06-02', 'smooth'],
  medium: ['U2 8057', 'LGW-BCN', '2027-06-02', 'smooth'],
  antimeridian: ['QF 12', 'LAX-SYD', '2027-06-02', 'light'],
  polar: ['EK 225', 'DXB-SFO', '2027-06-02', 'light'],
  antipodal: ['ZZ 1', 'MAD-WLG', '2027-06-02', 'light'],
  returned: ['UA 523', 'SFO-JFK-SFO', '2027-06-02', 'light'],
};

async function findAirport(driver: PreviewDriver, code: string): Promise<Airport | undefined> {
  const {airports} = await driver.server.sendRequest<AirportList>('GET', `/airports?text=${code}`);
  return airports[0];
}

async function createPastFlight(
  driver: PreviewDriver,
  template: FlightSummary,
  [flightNumber, route, date, overall]: PastFlight,
): Promise<FlightSummary> {
  const [airlineCode = null, number = null] = flightNumber.split(' ');
  const [origin = template.origin, destination = template.destination, divertedTo = null] =
    await Promise.all(route.split('-').map(code => findAirport(driver, code)));
  const arrival = getAirportPosition(divertedTo ?? destination);
  const distanceKm = Math.round(
    computeAngleDeg(getAirportPosition(origin), arrival) * KM_PER_DEGREE,
  );
  const departureAt = `${date}T12:00:00Z`;
  return {
    ...template,
    id: route,
    airlineCode,
    airlineName: null,
    number,
    date,
    origin,
    destination,
    divertedTo,
    distanceKm,
    blockMinutes: Math.round(GROUND_MINUTES + distanceKm / KM_PER_MINUTE),
    departureAt,
    listedUntil: departureAt,
    logbookFrom: departureAt,
    forecastOverview: template.forecastOverview && {...template.forecastOverview, overall},
  };
}

/** The API accepts no flight older than a day, so the browser answers the list request. */
async function serveHistory(driver: PreviewDriver, history: PastFlight[]): Promise<void> {
  const {flight: template} = await driver.addFlight(SAMPLE_LEG);
  const flights = await Promise.all(history.map(row => createPastFlight(driver, template, row)));
  await driver.page.route(`${driver.server.url}/flights`, route =>
    route.fulfill({json: {flights}}),
  );
}

async function captureReplay(driver: PreviewDriver, flightId: string, name: string): Promise<void> {
  await driver.openPath(`flights/${flightId}/replay`);
  await driver.pressButton('Pause');
  await driver.page.getByRole('slider').click();
  await driver.captureScreen(`logbook-replay-${name}`);
}

export const SCENARIOS: Record<string, Scenario> = {
  list: async driver => {
    await driver.signInUser();
    await serveHistory(driver, HISTORY);
    await driver.openPath('logbook');
    await driver.waitForText('New York to London');
    await driver.captureScreen('logbook-list');
    await driver.pressButton(/^More for San Francisco/);
    await driver.page.getByRole('button', {name: 'Delete'}).scrollIntoViewIfNeeded();
    await driver.captureScreen('logbook-list-expanded');
    await driver.pressButton('Delete');
    await driver.captureScreen('logbook-list-delete');
    await driver.setTime('2027-07-16T03:00:00Z');
    await driver.openPath('logbook', {isOnline: false});
    await driver.waitForText(/You're offline/);
    await driver.captureScreen('logbook-list-offline');
  },
  empty: async driver => {
    await driver.openPath('logbook');
    await driver.waitForText('Every flight counts');
    await driver.captureScreen('logbook-empty');
  },
  fallbacks: async driver => {
    const listUrl = `${driver.server.url}/flights`;
    await driver.signInUser();
    await driver.openPath('logbook', {isOnline: false});
    await driver.captureScreen('logbook-fallback-offline');
    await driver.page.route(listUrl, () => undefined);
    await driver.openPath('logbook');
    await driver.captureScreen('logbook-fallback-loading');
    await driver.page.route(listUrl, route =>
      route.fulfill({status: 503, json: {code: 'serviceUnavailable', message: '', field: null}}),
    );
    await driver.openPath('logbook');
    await driver.waitForText('That didn’t load');
    await driver.captureScreen('logbook-fallback-failure');
  },
  replay: async driver => {
    await driver.signInUser();
    await serveHistory(driver, HISTORY);
    await captureReplay(driver, 'JFK-LHR', 'free');
    await driver.page.emulateMedia({reducedMotion: 'reduce'});
    await driver.openPath('flights/SFO-JFK-ORD/replay');
    await driver.waitForText('ORD');
    await driver.captureScreen('logbook-replay-reduced-motion');
    await driver.openPath('flights/deleted/replay');
    await driver.captureScreen('logbook-replay-missing');
  },
  routes: async driver => {
    await driver.signInUser('lifetime');
    await serveHistory(driver, Object.values(REPLAYS));
    for (const [name, [, route]] of Object.entries(REPLAYS)) {
      await captureReplay(driver, route, `pro-${name}`);
    }
  },
};
