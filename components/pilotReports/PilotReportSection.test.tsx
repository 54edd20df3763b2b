import {screen} from '@testing-library/react-native';
import {createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {createPilotReport} from 'test/factories/storms';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';

async function openReports(pilotReports) {
  const details = [createFlightDetail({forecast: createForecast({pilotReports})})];
  await startWithStubApi('flights/flight-1', {details});
  await screen.findByText('Pilot reports');
}

test.each([
  ['agrees', 'light', 'Agrees'],
  ['stronger', 'smooth', 'Differs: bumpier'],
])(
  'a report that is marked %s shows both intensities',
  async (agreement, forecastIntensity, expected) => {
    await openReports([createPilotReport({agreement, forecastIntensity})]);
    expect(screen.getByText('Moderate at 36,000 ft')).toBeOnTheScreen();
    expect(screen.getByText(`Forecast there: ${forecastIntensity}`)).toBeOnTheScreen();
    expect(screen.getByText('Boeing 737 · 40 min ago · over Colorado')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a report in a coverage gap has no agreement', async () => {
  await openReports([createPilotReport({agreement: null, forecastIntensity: null})]);
  expect(screen.getByText('No forecast there')).toBeOnTheScreen();
  expect(screen.queryByText(/Agrees|Differs/)).toBeNull();
});

test('a long list is collapsed until it is opened', async () => {
  const calmerReport = createPilotReport({intensity: 'smooth', agreement: 'weaker'});
  await openReports(Array.from({length: 6}, (_, index) => ({...calmerReport, id: `${index}`})));
  expect(screen.getAllByText('Differs: calmer')).toHaveLength(3);
  expect(screen.getByText('6 calmer')).toBeOnTheScreen();
  await pressButton('Show all 6 reports');
  expect(screen.getAllByText('Differs: calmer')).toHaveLength(6);
});

test.each([
  [[], /doesn’t tell us whether the air is smooth/],
  [null, 'Pilot reports not available'],
])('reports of %j do not read as smooth', async (pilotReports, expected) => {
  await openReports(pilotReports);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
