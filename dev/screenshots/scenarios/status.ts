import {createListedLeg, SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import {
  captureTab,
  createTabScenario,
  MANUAL_LEG,
  runTasksAt,
} from 'dev/screenshots/flightTabActions';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';

async function changeSampleLeg(driver: PreviewDriver, changes: object): Promise<void> {
  const {flightNumber, origin} = SAMPLE_LEG;
  await driver.server.sendControl('flights/changes', {
    flightNumber,
    origin,
    date: SAMPLE_DATE,
    ...changes,
  });
}

export const SCENARIOS: Record<string, Scenario> = {
  journey: async driver => {
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(SAMPLE_LEG);
    await changeSampleLeg(driver, {delayMinutes: 15});
    await runTasksAt(driver, '2027-07-15T17:48:00Z');
    await changeSampleLeg(driver, {gateDep: 'B9'});
    await runTasksAt(driver, '2027-07-15T18:32:00Z');
    await runTasksAt(driver, '2027-07-15T19:15:00Z');
    await captureTab(driver, detail, 'Status', 'boarding');
    await runTasksAt(driver, '2027-07-15T19:56:00Z');
    await runTasksAt(driver, '2027-07-15T20:11:00Z');
    await runTasksAt(driver, '2027-07-16T01:22:00Z');
    await captureTab(driver, detail, 'Status', 'landed');
  },
  locked: createTabScenario('Status', 'locked', createListedLeg('LH 9052', 'SFO', 'JFK')),
  distant: createTabScenario(
    'Status',
    'distant',
    createListedLeg('BA 212', 'BOS', 'LHR', '2027-07-24'),
    'lifetime',
  ),
  cancelled: createTabScenario(
    'Status',
    'cancelled',
    createListedLeg('AA 1180', 'DFW', 'ORD'),
    'lifetime',
  ),
  diverted: async driver => {
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(createListedLeg('DL 882', 'ATL', 'LGA'));
    await runTasksAt(driver, '2027-07-15T19:00:00Z');
    await captureTab(driver, detail, 'Status', 'diverted');
  },
  failingSource: async driver => {
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(SAMPLE_LEG);
    await runTasksAt(driver, '2027-07-15T21:00:00Z');
    await driver.server.sendControl('flight-source', {mode: 'failing'});
    await runTasksAt(driver, '2027-07-15T21:40:00Z');
    await captureTab(driver, detail, 'Status', 'airborne-overdue');
    await runTasksAt(driver, '2027-07-16T01:30:00Z');
    await captureTab(driver, detail, 'Status', 'unconfirmed');
  },
  manual: createTabScenario('Status', 'manual', MANUAL_LEG),
  manualEnRoute: async driver => {
    await driver.signInUser();
    const detail = await driver.addFlight(MANUAL_LEG);
    await runTasksAt(driver, '2027-07-16T03:40:00Z');
    await captureTab(driver, detail, 'Status', 'manual-en-route');
  },
};
