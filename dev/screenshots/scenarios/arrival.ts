import {createListedLeg, SAMPLE_LEG} from 'dev/sampleLegs';
import {
  captureTab,
  createTabScenario,
  MANUAL_LEG,
  runTasksAt,
  stubDetail,
} from 'dev/screenshots/flightTabActions';
import type {Scenario} from 'dev/screenshots/previewDriver';
import type {SkyCondition} from 'types/generated/api';

/** Hours beyond `conditions` have no forecast. */
function createIconScenario(
  stateName: string,
  conditions: SkyCondition[],
  isDaytime: boolean,
  delaysMinutes: number[] | null,
): Scenario {
  return async driver => {
    await driver.signInUser('lifetime');
    const detail = await driver.addFlight(SAMPLE_LEG);
    const pro = detail.pro && {
      ...detail.pro,
      hourlyWeather: detail.pro.hourlyWeather.flatMap((weather, index) =>
        conditions[index] ? [{...weather, condition: conditions[index], isDaytime}] : [],
      ),
      recentArrivals:
        delaysMinutes?.map((delayMinutes, index) => ({
          delayMinutes,
          departureDate: `2027-07-1${index}`,
        })) ?? null,
    };
    await stubDetail(driver, {...detail, pro});
    await captureTab(driver, detail, 'Arrival', stateName);
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  report: createTabScenario('Arrival', 'report', SAMPLE_LEG, 'lifetime'),
  outlier: createIconScenario(
    'outlier',
    ['clear', 'partlyCloudy', 'cloudy', 'thunderstorm'],
    true,
    [-9, 0, 185, 22],
  ),
  night: createIconScenario('night', ['clear', 'fog', 'rain', 'snow', 'thunderstorm'], false, null),
  manual: createTabScenario('Arrival', 'manual', MANUAL_LEG),
  notOpen: createTabScenario(
    'Arrival',
    'not-open',
    createListedLeg('BA 212', 'BOS', 'LHR', '2027-07-24'),
  ),
  unavailable: async driver => {
    await driver.server.sendControl('weather', {mode: 'failing'});
    await createTabScenario('Arrival', 'unavailable', MANUAL_LEG, 'lifetime')(driver);
  },
  cancelled: createTabScenario('Arrival', 'cancelled', createListedLeg('AA 1180', 'DFW', 'ORD')),
  diverted: async driver => {
    await driver.signInUser();
    const detail = await driver.addFlight(createListedLeg('DL 882', 'ATL', 'LGA'));
    await runTasksAt(driver, '2027-07-15T19:00:00Z');
    await captureTab(driver, detail, 'Arrival', 'diverted');
  },
};
