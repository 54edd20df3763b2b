import type {LegInput} from 'dev/devServer';
import {createListedLeg, SAMPLE_LEG} from 'dev/sampleLegs';
import {MANUAL_LEG, runTasksAt} from 'dev/screenshots/flightTabActions';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import {MINUTE_MS} from 'utils/time';

const CACHE_WRITE_DELAY_MS = 1000;

/** Caches the flight, and returns a function that opens it offline at a minute after takeoff. */
async function cacheFlight(
  driver: PreviewDriver,
  leg: LegInput,
): Promise<(elapsedMinutes: number) => Promise<void>> {
  await driver.signInUser();
  const {flight} = await driver.addFlight(leg);
  await driver.openPath(`flights/${flight.id}`);
  await driver.waitForText('Information only');
  await driver.page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  return async elapsedMinutes => {
    const timeMs = Date.parse(flight.takeoffAt) + elapsedMinutes * MINUTE_MS;
    await driver.setTime(new Date(timeMs).toISOString());
    await driver.openPath(`flights/${flight.id}`, {isOnline: false});
    await driver.waitForText('Breathe with me');
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  timeline: async driver => {
    const openAtMinute = await cacheFlight(driver, SAMPLE_LEG);
    await openAtMinute(-10);
    await driver.captureScreen('inFlight-before-takeoff');
    await openAtMinute(3);
    await driver.captureScreen('inFlight-assumed-takeoff');
    await driver.pressButton('We’ve just taken off');
    await driver.captureScreen('inFlight-first-minute');
    await openAtMinute(80);
    await driver.captureWholePage('inFlight-bumps-ahead');
    await driver.pressButton('Adjust');
    await driver.captureScreen('inFlight-adjust');
    await openAtMinute(98);
    await driver.captureScreen('inFlight-in-bumps');
    await driver.pressButton('It’s bumpy now');
    await driver.captureScreen('inFlight-bumps-explained');
    await openAtMinute(320);
    await driver.captureScreen('inFlight-past-estimate');
  },
  reported: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(SAMPLE_LEG);
    await runTasksAt(driver, '2027-07-15T22:20:00Z');
    await driver.openPath(`flights/${flight.id}`);
    await driver.waitForText('Timed from takeoff');
    await driver.captureScreen('inFlight-reported-takeoff');
    await driver.pressButton('It’s bumpy now');
    await driver.captureScreen('inFlight-bumps-not-forecast');
  },
  gap: async driver => {
    const openAtMinute = await cacheFlight(driver, createListedLeg('QF 12', 'LAX', 'SYD'));
    await openAtMinute(780);
    await driver.captureScreen('inFlight-gap');
  },
  manual: async driver => {
    const openAtMinute = await cacheFlight(driver, MANUAL_LEG);
    await openAtMinute(380);
    await driver.captureScreen('inFlight-manual-past-estimate');
  },
  diverted: async driver => {
    await driver.signInUser();
    const {flight} = await driver.addFlight(createListedLeg('DL 882', 'ATL', 'LGA'));
    await runTasksAt(driver, '2027-07-15T19:00:00Z');
    await driver.openPath(`flights/${flight.id}`);
    await driver.waitForText('Breathe with me');
    await driver.captureScreen('inFlight-diverted');
  },
  noForecast: async driver => {
    const openAtMinute = await cacheFlight(driver, createListedLeg('EK 500', 'DXB', 'BOM'));
    await openAtMinute(30);
    await driver.captureScreen('inFlight-no-forecast');
  },
};
