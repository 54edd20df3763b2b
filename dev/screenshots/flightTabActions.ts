import type {LegInput, Plan} from 'dev/devServer';
import {SAMPLE_DATE} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import type {FlightDetail} from 'types/generated/api';

const LOADED_TEXT_BY_TAB = {
  Status: /Status last updated|No live status/,
  Aircraft: 'On this flight',
  Arrival: 'Information only',
};

type TabName = keyof typeof LOADED_TEXT_BY_TAB;

export const NEXT_DATE = '2027-07-16';

export const MANUAL_LEG: LegInput = {
  kind: 'manual',
  origin: 'BOS',
  destination: 'LHR',
  schedule: {date: SAMPLE_DATE, departureTime: '19:20', arrivalTime: '06:50'},
};

export async function captureTab(
  driver: PreviewDriver,
  {flight}: FlightDetail,
  tab: TabName,
  stateName: string,
): Promise<void> {
  await driver.openPath(`flights/${flight.id}?tab=${tab}`);
  await driver.waitForText(LOADED_TEXT_BY_TAB[tab]);
  await driver.page.waitForLoadState('networkidle');
  await driver.page.getByText('Saved more than').waitFor({state: 'hidden'});
  await driver.captureWholePage(`${tab.toLowerCase()}-${stateName}`);
}

export function createTabScenario(
  tab: TabName,
  stateName: string,
  leg: LegInput,
  plan?: Plan,
): Scenario {
  return async driver => {
    await driver.signInUser(plan);
    await captureTab(driver, await driver.addFlight(leg), tab, stateName);
  };
}

export async function runTasksAt(driver: PreviewDriver, time: string): Promise<void> {
  // An open app would record the new status at the time of its old clock.
  await driver.page.goto('about:blank');
  await driver.setTime(time);
  await driver.server.sendControl('periodic-tasks');
}

/** Answers requests for the flight with `detail`, for a state that the fakes cannot produce. */
export async function stubDetail(driver: PreviewDriver, detail: FlightDetail): Promise<void> {
  await driver.page.route(`${driver.server.url}/flights/${detail.flight.id}`, route =>
    route.fulfill({json: detail}),
  );
}
