import {createListedLeg, SAMPLE_LEG} from 'dev/sampleLegs';
import {NEXT_DATE, stubDetail} from 'dev/screenshots/flightTabActions';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import type {FlightDetail, Forecast, ListedLegInput} from 'types/generated/api';
import {convertToPosition, createRouteFrame} from 'utils/geometry/routeFrame';

const ON_ROUTE_LEG = createListedLeg('MH 750', 'KUL', 'SGN', NEXT_DATE);
const ONE_STORM_LEG = createListedLeg('AA 2210', 'DEN', 'DFW');

async function openFlight(
  driver: PreviewDriver,
  leg: ListedLegInput,
  changeForecast?: (forecast: Forecast) => Partial<Forecast>,
): Promise<FlightDetail> {
  await driver.signInUser();
  const detail = await driver.addFlight(leg);
  const {flight, forecast} = detail;
  if (forecast && changeForecast) {
    await stubDetail(driver, {...detail, forecast: {...forecast, ...changeForecast(forecast)}});
  }
  await driver.openPath(`flights/${flight.id}`);
  return detail;
}

async function captureSection(
  driver: PreviewDriver,
  name: string,
  heading = 'Thunderstorms',
): Promise<void> {
  await driver.page
    .getByRole('heading', {name: heading})
    .evaluate(element => element.scrollIntoView());
  await driver.captureScreen(`storms-${name}`);
}

async function captureDetail(
  driver: PreviewDriver,
  name: string,
  button = /^Storm 1,/,
): Promise<void> {
  await driver.pressButton(button);
  await driver.waitForText('cloud tops');
  await driver.captureWholePage(`storms-detail-${name}`);
}

/** Moves each storm to a point 50 km beyond the destination. */
function moveBeyondDestination({
  origin,
  destination,
  storms,
  airborneMinutes,
}: Forecast): Partial<Forecast> {
  const frame = createRouteFrame(origin, destination);
  const {lat, lon} = convertToPosition(frame, {alongKm: frame.lengthKm + 48, crossKm: -14});
  return {
    storms: storms?.map(storm => ({
      ...storm,
      lat,
      lon,
      outline: [[lon, lat]],
      routeSide: 'ahead',
      minDistanceKm: 50,
      alongTrackKm: frame.lengthKm,
      atMin: airborneMinutes,
      topAltitudeFt: null,
    })),
  };
}

function multiplyReports({pilotReports}: Forecast): Partial<Forecast> {
  const bumpierChanges = {
    intensity: 'rough',
    forecastIntensity: 'light',
    agreement: 'stronger',
  } as const;
  const uncoveredChanges = {forecastIntensity: null, agreement: null, aircraftType: null};
  return {
    pilotReports: pilotReports?.flatMap(report => [
      report,
      {...report, id: `${report.id}-bumpier`, ...bumpierChanges},
      {...report, id: `${report.id}-uncovered`, ...uncoveredChanges},
    ]),
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  two: async driver => {
    const {flight} = await openFlight(driver, SAMPLE_LEG);
    await captureSection(driver, 'two');
    await captureSection(driver, 'reports', 'Pilot reports');
    await captureDetail(driver, 'near');
    await captureDetail(driver, 'far', /Next storm/);
    await driver.openPath(`flights/${flight.id}/storms/5`);
    await driver.waitForText('See the forecast');
    await driver.captureScreen('storms-detail-missing');
    await driver.openPath(`flights/${flight.id}/storms/0`, {isOnline: false});
    await driver.captureScreen('storms-detail-offline');
  },
  none: async driver => {
    await openFlight(driver, createListedLeg('B6 318', 'JFK', 'BOS'));
    await captureSection(driver, 'none');
  },
  one: async driver => {
    await openFlight(driver, ONE_STORM_LEG);
    await captureSection(driver, 'one');
  },
  forty: async driver => {
    await openFlight(driver, createListedLeg('SQ 231', 'SIN', 'SYD', NEXT_DATE));
    await captureSection(driver, 'forty');
    await driver.page
      .getByRole('button', {name: /^Zoom in/})
      .first()
      .click();
    await driver.page
      .getByRole('button', {name: /Closest of/})
      .first()
      .click();
    await captureSection(driver, 'forty-close-up');
  },
  onRoute: async driver => {
    await openFlight(driver, ON_ROUTE_LEG);
    await captureSection(driver, 'on-route');
    await captureDetail(driver, 'on-route');
  },
  advisoryOnly: async driver => {
    await openFlight(driver, ON_ROUTE_LEG, () => ({storms: []}));
    await captureSection(driver, 'advisory-only');
  },
  airports: async driver => {
    await openFlight(driver, createListedLeg('DL 1447', 'MIA', 'ATL'));
    await captureSection(driver, 'airports');
    await captureDetail(driver, 'departure');
    await captureDetail(driver, 'arrival', /Next storm/);
  },
  beyondAirport: async driver => {
    await openFlight(driver, ONE_STORM_LEG, moveBeyondDestination);
    await captureSection(driver, 'beyond-airport');
    await captureDetail(driver, 'beyond-airport');
  },
  partlyKnown: async driver => {
    await openFlight(driver, createListedLeg('QF 12', 'LAX', 'SYD'));
    await captureSection(driver, 'partly-known');
  },
  unknown: async driver => {
    await openFlight(driver, createListedLeg('AS 99', 'SEA', 'ANC'));
    await captureSection(driver, 'unknown');
  },
  manyReports: async driver => {
    await openFlight(driver, SAMPLE_LEG, multiplyReports);
    await captureSection(driver, 'reports-collapsed', 'Pilot reports');
    await driver.pressButton(/Show all 6 reports/);
    await captureSection(driver, 'reports-expanded', 'Pilot reports');
  },
};
