import {timeoutManager} from '@tanstack/react-query';
import {act, screen, within} from '@testing-library/react-native';
import {IntensityGlyph} from 'components/forecast/IntensityGlyph';
import {Dimensions} from 'react-native';
import {createProAccount} from 'test/factories/accounts';
import {BOS} from 'test/factories/airports';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createBandedForecast} from 'test/factories/forecastBands';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';
import {MINUTE_MS} from 'utils/time';

const DEFAULT_WINDOW = Dimensions.get('window');
const HEADLINE = 'Smooth for most of the way';
const ROW_LABEL = /^(Smooth|Light|Light on and off|Moderate|Rough|No forecast) for \d/;

function openFlight({flight, forecast = createForecast(), ...options} = {}) {
  const details = [createFlightDetail({flight: createFlight(flight), forecast})];
  return startWithStubApi('flights/flight-1', {details, ...options});
}

function openAtMinute(elapsedMinutes, options) {
  const timeMs = Date.parse(createFlight().takeoffAt) + elapsedMinutes * MINUTE_MS;
  return openFlight({...options, time: new Date(timeMs).toISOString()});
}

beforeEach(() => Dimensions.set({window: DEFAULT_WINDOW}));

describe('forecast', () => {
  test('shows the rating with its duration, the summary, the chart and the footer', async () => {
    await openFlight();
    expect(await screen.findByRole('heading', {name: HEADLINE})).toBeOnTheScreen();
    expect(screen.getByText('for 16 min')).toBeOnTheScreen();
    expect(screen.getByText('Expect about 16 minutes of moderate bumps.')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /16 min moderate/})).toBeOnTheScreen();
    expect(screen.getByText(/^Weather model run/)).toBeOnTheScreen();
    expect(screen.getByText(/^Information only/)).toBeOnTheScreen();
  });

  test('lists segments and gaps in order', async () => {
    await openFlight({
      forecast: createBandedForecast([
        ['smooth', 30],
        [null, 40],
        ['rough', 5],
      ]),
    });
    const rows = await screen.findAllByLabelText(ROW_LABEL);
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveAccessibleName(/^Smooth for 30 min/);
    expect(rows[1]).toHaveAccessibleName(/^No forecast for 40 min/);
    expect(rows[2]).toHaveAccessibleName(/^Rough for 5 min/);
  });

  test('expands a run of short light segments', async () => {
    await openFlight({
      forecast: createBandedForecast([
        ['light', 5],
        ['smooth', 9],
        ['light', 5],
        ['light', 4],
      ]),
    });
    expect(await screen.findAllByLabelText(ROW_LABEL)).toHaveLength(1);
    await pressButton(/3 short patches/);
    expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(5);
  });

  test('keeps the glyph of every segment with large text', async () => {
    Dimensions.set({window: {...Dimensions.get('window'), width: 390, fontScale: 2}});
    await openFlight();
    const rows = await screen.findAllByLabelText(ROW_LABEL);
    const glyphs = rows.map(row => within(row).UNSAFE_getByType(IntensityGlyph));
    expect(glyphs.map(glyph => glyph.props.intensity)).toEqual(['smooth', 'moderate', 'smooth']);
  });

  test('opens the explainer of a cause', async () => {
    await openFlight();
    await pressButton(/Why: wind over mountains/);
    expect(
      await screen.findByRole('heading', {name: 'Why do mountains make bumps?'}),
    ).toBeOnTheScreen();
  });

  test.each([
    [{isSampleData: true}, 'Sample data'],
    [{isCruiseFlEstimated: true}, 'Cruising at 37,000 ft (estimate)'],
    [{changeText: 'Calmer than before.'}, 'Calmer than before.'],
  ])('with %j shows "%s"', async (overrides, expectedText) => {
    await openFlight({forecast: createForecast(overrides)});
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('with no covered sample has no rating and no segment list', async () => {
    await openFlight({forecast: createBandedForecast([[null, 305]])});
    expect(await screen.findByText('No forecast')).toBeOnTheScreen();
    expect(screen.queryByLabelText(ROW_LABEL)).toBeNull();
  });

  test.each([
    [{forecastState: 'outdated'}, /this forecast is from the model run of/],
    [{status: 'landed'}, /the last forecast we made/],
    [{forecastState: 'cancelled', status: 'cancelled'}, 'This flight was canceled'],
  ])('of a flight with %j says %s', async (flight, expectedText) => {
    await openFlight({flight});
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('missing forecast', () => {
  test.each([
    [
      {forecastState: 'notOpen', forecastAvailableAt: '2027-07-23T03:00:00Z'},
      'Forecast available from Thu, Jul 22',
    ],
    [{forecastState: 'notOpen'}, 'The forecast isn’t on this phone yet'],
    [{forecastState: 'unavailable', status: 'landed'}, 'No forecast for this past flight'],
  ])('of a flight with %j says "%s"', async (flight, expectedTitle) => {
    await openFlight({flight, forecast: null});
    expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
  });

  test.each([
    ['unavailable', 'Retry'],
    ['building', 'Check now'],
  ])('that is %s loads with %s', async (forecastState, label) => {
    const {api} = await openFlight({flight: {forecastState}, forecast: null});
    await screen.findByRole('button', {name: label, disabled: false});
    api.routes['GET /flights/flight-1'] = createFlightDetail();
    await pressButton(label);
    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  test('that is building is polled every 5 s', async () => {
    const startInterval = jest.spyOn(timeoutManager, 'setInterval');
    const {api} = await openFlight({flight: {forecastState: 'building'}, forecast: null});
    await screen.findByRole('button', {name: 'Check now', disabled: false});
    api.routes['GET /flights/flight-1'] = createFlightDetail();
    const [pollForecast, intervalMs] = startInterval.mock.lastCall;
    await act(async () => pollForecast());
    expect(intervalMs).toBe(5000);
    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });
});

describe('in-flight view', () => {
  test('shows the estimated position and the next patch', async () => {
    await openAtMinute(76);
    expect(await screen.findByText('Estimate · 1 h 16 min in')).toBeOnTheScreen();
    expect(screen.getByText('Bumps expected in about 12 minutes')).toBeOnTheScreen();
  });

  test('shows the next storm', async () => {
    await openAtMinute(76, {forecast: createForecast({storms: [createStorm()]})});
    expect(
      await screen.findByText(/^Next storm in about 2 h, about 18 km to your right/),
    ).toBeOnTheScreen();
  });

  test('gives the expected takeoff time around departure', async () => {
    await openAtMinute(-10);
    expect(await screen.findByText('Takeoff expected around 12:55 PM')).toBeOnTheScreen();
  });

  test('counts from "We’ve just taken off", also after a restart', async () => {
    const {device} = await openAtMinute(30);
    await pressButton('We’ve just taken off');
    await device.restartApp('flights/flight-1');
    expect(await screen.findByText('Timed from takeoff at 1:25 PM')).toBeOnTheScreen();
    expect(screen.getByText('Estimate · first minute')).toBeOnTheScreen();
  });

  test('does not ask for a takeoff that the server reported', async () => {
    await openAtMinute(30, {flight: {status: 'airborne', isTakeoffReported: true}});
    expect(await screen.findByText('Timed from takeoff at 12:55 PM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'We’ve just taken off'})).toBeNull();
  });

  test('moves the timeline by an adjustment', async () => {
    await openAtMinute(76);
    await pressButton('Adjust');
    await pressButton('30 min later');
    await pressButton('Save');
    expect(await screen.findByText('Estimate · 46 min in')).toBeOnTheScreen();
  });

  test('resets an adjustment', async () => {
    await openAtMinute(76);
    await pressButton('We’ve just taken off');
    await pressButton('Adjust');
    await pressButton('Reset to 12:55 PM');
    expect(await screen.findByText('Assumes takeoff at 12:55 PM')).toBeOnTheScreen();
  });

  test('explains bumps that were not forecast, one tap from breathing', async () => {
    await openAtMinute(200);
    await pressButton('It’s bumpy now');
    expect(await screen.findByText('These bumps weren’t in the forecast')).toBeOnTheScreen();
    await pressButton('Breathe through it');
    expect(await screen.findByRole('heading', {name: /breathing/i})).toBeOnTheScreen();
  });

  test('claims no landing past the estimate', async () => {
    await openAtMinute(320);
    expect(await screen.findByText('That’s as far as the forecast goes')).toBeOnTheScreen();
    expect(screen.queryByText(/landed/)).toBeNull();
  });

  test('offers "Mark as landed" past the estimate of a manual flight', async () => {
    await openAtMinute(320, {flight: {hasLiveStatus: false}});
    await pressButton('Mark as landed');
    expect(await screen.findByText('Landed in New York?')).toBeOnTheScreen();
  });

  test('shows no upgrade offer', async () => {
    await openAtMinute(76);
    await screen.findByText('The whole flight');
    expect(screen.queryByText(/Upgrade|Route map/)).toBeNull();
  });

  test('keeps the route map for Pro', async () => {
    await openAtMinute(76, {account: createProAccount()});
    expect(await screen.findByLabelText('Open the route map')).toBeOnTheScreen();
  });

  test('names the airport of a diversion', async () => {
    await openAtMinute(200, {flight: {status: 'diverted', divertedTo: BOS}});
    expect(await screen.findByText(/^This flight is now going to Boston/)).toBeOnTheScreen();
  });

  test('predicts nothing for a diversion to an unknown airport', async () => {
    await openAtMinute(200, {flight: {status: 'diverted'}});
    await screen.findByText(/^This flight is now going to another airport/);
    expect(screen.queryByText(/Looking smooth|No storms are forecast/)).toBeNull();
  });

  test('offers breathing without a forecast', async () => {
    await openAtMinute(30, {flight: {forecastState: 'unavailable'}, forecast: null});
    expect(await screen.findByRole('button', {name: 'Breathe with me'})).toBeOnTheScreen();
  });
});
