import {createListedLeg, SAMPLE_LEG} from 'dev/sampleLegs';
import {
  captureTab,
  createTabScenario,
  MANUAL_LEG,
  NEXT_DATE,
  stubDetail,
} from 'dev/screenshots/flightTabActions';
import type {Scenario} from 'dev/screenshots/previewDriver';

export const SCENARIOS: Record<string, Scenario> = {
  inbound: async driver => {
    await driver.setTime('2027-07-15T17:10:00Z');
    await createTabScenario('Aircraft', 'inbound', SAMPLE_LEG, 'lifetime')(driver);
  },
  lateInbound: async driver => {
    await driver.setTime('2027-07-15T19:30:00Z');
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(createListedLeg('BA 212', 'BOS', 'LHR'));
    Object.assign(detail.pro?.inboundLeg ?? {}, {
      position: null,
      arrivalAt: '2027-07-15T22:40:00Z',
    });
    await stubDetail(driver, detail);
    await captureTab(driver, detail, 'Aircraft', 'late-inbound');
  },
  locked: createTabScenario(
    'Aircraft',
    'locked',
    createListedLeg('MH 750', 'KUL', 'SGN', NEXT_DATE),
  ),
  unassigned: createTabScenario(
    'Aircraft',
    'unassigned',
    createListedLeg('U2 1234', 'LGW', 'AMS', NEXT_DATE),
    'lifetime',
  ),
  manual: createTabScenario('Aircraft', 'manual', MANUAL_LEG),
};
