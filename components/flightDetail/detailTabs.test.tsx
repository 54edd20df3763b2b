import {screen} from '@testing-library/react-native';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {createAccount, createProAccount} from 'test/factories/accounts';
import {BOS} from 'test/factories/airports';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {
  createAircraft,
  createAirportWeather,
  createHourlyWeather,
  createInboundLeg,
  createProDetail,
  createRecentArrivals,
  createTimelineEvent,
} from 'test/factories/proDetails';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createStubApi} from 'test/support/stubApi';
import {createTestDevice} from 'test/support/testDevice';
import {pressButton} from 'test/support/userActions';

const MANUAL_FLIGHT = {hasLiveStatus: false};
const EN_ROUTE_TIME = '2027-07-15T23:05:00Z';
const AFTER_ARRIVAL_TIME = '2027-07-16T01:30:00Z';

/** The account has Pro when `pro` is given, unless `account` says otherwise. */
function openTab(tab, {flight, pro, account = pro && createProAccount(), time, ...overrides} = {}) {
  const detail = createFlightDetail({
    flight: createFlight(flight),
    pro: pro ? createProDetail(pro) : null,
    ...overrides,
  });
  return startWithStubApi(`flights/flight-1?tab=${tab}`, {details: [detail], account, time});
}

describe('StatusTab', () => {
  test('strikes through the scheduled time of a delayed flight', async () => {
    const estDep = '2027-07-15T19:55:00Z';
    await openTab('Status', {flight: {estDep, departureAt: estDep}});
    expect(await screen.findByText('12:55 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Was 12:40 PM')).toHaveStyle({textDecorationLine: 'line-through'});
  });

  test('labels a changed gate and an unknown one', async () => {
    await openTab('Status', {flight: {gateDep: 'B9', isGateDepChanged: true}});
    expect(await screen.findByLabelText('New gate B9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gate not known')).toBeOnTheScreen();
  });

  test('names the operator of a codeshare', async () => {
    await openTab('Status', {flight: {operatedBy: 'SkyWest'}});
    expect(await screen.findByText('Operated by SkyWest')).toBeOnTheScreen();
  });

  test('shows the progress of an airborne flight', async () => {
    await openTab('Status', {flight: {status: 'airborne'}, time: EN_ROUTE_TIME});
    expect(await screen.findByText('Lands in about 2 h')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: 'Step 4 of 5: In the air'})).toBeOnTheScreen();
  });

  test('shows the age of an overdue status', async () => {
    await openTab('Status', {flight: {status: 'airborne'}, time: EN_ROUTE_TIME});
    expect(await screen.findByText(/^Status last updated .* 7 h 2\d min ago$/)).toBeOnTheScreen();
  });

  test('shows the actual airport and its belt after a diversion', async () => {
    await openTab('Status', {
      flight: {status: 'landed', divertedTo: BOS, baggageBelt: '4'},
      time: AFTER_ARRIVAL_TIME,
    });
    expect(await screen.findByRole('heading', {name: 'Diverted to Boston'})).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Arrived Boston'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Belt 4')).toBeOnTheScreen();
  });

  test('shows no progress for a canceled flight', async () => {
    await openTab('Status', {flight: {status: 'cancelled'}});
    expect(await screen.findByText('This flight was canceled')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Step/)).toBeNull();
  });

  test.each([true, false])(
    'offers one "Mark as landed" for an unconfirmed arrival, with hasLiveStatus %s',
    async hasLiveStatus => {
      await openTab('Status', {flight: {hasLiveStatus}, time: AFTER_ARRIVAL_TIME});
      expect(
        await screen.findByRole('heading', {name: 'Arrival not confirmed yet'}),
      ).toBeOnTheScreen();
      expect(screen.getAllByRole('button', {name: 'Mark as landed'})).toHaveLength(1);
    },
  );

  test('offers only "Edit times" before a manual flight departs', async () => {
    await openTab('Status', {flight: MANUAL_FLIGHT, time: '2027-07-15T19:20:00Z'});
    await screen.findByRole('heading', {name: 'No live status'});
    expect(screen.queryByText(/Boarding|On time|Mark as landed|Upgrade/)).toBeNull();
    await pressButton('Edit times');
    expect(await screen.findByRole('heading', {name: 'Edit times'})).toBeOnTheScreen();
  });

  test('offers "Mark as landed" once a manual flight has departed', async () => {
    await openTab('Status', {flight: MANUAL_FLIGHT, time: EN_ROUTE_TIME});
    await pressButton('Mark as landed');
    expect(await screen.findByText('Landed in New York?')).toBeOnTheScreen();
  });

  test('lists the events for Pro', async () => {
    await openTab('Status', {pro: {events: [createTimelineEvent()]}});
    expect(await screen.findByRole('heading', {name: 'Timeline'})).toBeOnTheScreen();
    expect(screen.getByText('Gate changed to B9')).toBeOnTheScreen();
  });

  test('hides cached events when Pro has expired', async () => {
    await openTab('Status', {
      pro: {events: [createTimelineEvent()]},
      account: createAccount({proStatus: 'expired'}),
    });
    expect(await screen.findByRole('button', {name: 'Renew Pro'})).toBeOnTheScreen();
    expect(screen.queryByText('Gate changed to B9')).toBeNull();
  });

  test('shows a skeleton while the Pro data of a new purchase downloads', async () => {
    const {api} = await openTab('Status', {account: createProAccount()});
    await screen.findByText(/haven’t downloaded yet/);
    let resolveDetail;
    const pendingDetail = new Promise(resolve => (resolveDetail = resolve));
    api.routes['GET /flights/flight-1'] = () => pendingDetail;
    await pressButton('Retry');
    expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    resolveDetail(createFlightDetail({pro: createProDetail()}));
    await screen.findByText('No updates yet');
  });

  test('downloads Pro data that the cached flight lacks', async () => {
    const {api} = await openTab('Status', {account: createProAccount()});
    await screen.findByText(/haven’t downloaded yet/);
    api.routes['GET /flights/flight-1'] = createFlightDetail({pro: createProDetail()});
    await pressButton('Retry');
    expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
  });
});

describe('AircraftTab', () => {
  test('shows the aircraft and links its age to the explainer', async () => {
    await openTab('Aircraft', {aircraft: createAircraft(), aircraftAgeYears: 30});
    expect(await screen.findByRole('heading', {name: 'Boeing 757-200'})).toBeOnTheScreen();
    expect(screen.getByLabelText('N14118 registration')).toBeOnTheScreen();
    expect(screen.getByLabelText('30 years old')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Is my plane too old/})).toBeOnTheScreen();
  });

  test('labels an estimated inbound position', async () => {
    await openTab('Aircraft', {aircraft: createAircraft(), pro: {inboundLeg: createInboundLeg()}});
    expect(await screen.findByText('On its way from Los Angeles')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /to San Francisco, 4\d% flown/})).toBeOnTheScreen();
    expect(screen.getByText(/^Estimated position/)).toBeOnTheScreen();
  });

  test('says when neither the aircraft nor its inbound leg is known', async () => {
    await openTab('Aircraft', {pro: {}});
    expect(await screen.findByText('Aircraft not assigned yet')).toBeOnTheScreen();
    expect(screen.getByText('No inbound flight known yet')).toBeOnTheScreen();
  });

  test.each([MANUAL_FLIGHT, {status: 'airborne'}])('offers no upgrade for %j', async flight => {
    await openTab('Aircraft', {flight});
    expect(await screen.findByLabelText('4,152 km direct route')).toBeOnTheScreen();
    expect(screen.queryByText('Upgrade to Pro')).toBeNull();
  });
});

describe('ArrivalTab', () => {
  const arrivalWeather = createAirportWeather({isSampleData: true});

  test('shows the weather in the user’s units, with its source and the time difference', async () => {
    await openTab('Arrival', {arrivalWeather, account: createAccount({units: 'imperial'})});
    expect(await screen.findByRole('heading', {name: 'New York · 9:05 PM'})).toBeOnTheScreen();
    expect(screen.getByText('75°')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 mph wind')).toBeOnTheScreen();
    expect(screen.getByText('Sample data')).toBeOnTheScreen();
    expect(screen.getByText('3 h ahead of San Francisco')).toBeOnTheScreen();
    expect(screen.getByText(/^Weather model run/)).toBeOnTheScreen();
    expect(screen.getByText(/^Information only/)).toBeOnTheScreen();
  });

  test('shows the full report for Pro, with a gap for an uncovered hour', async () => {
    const pro = {
      hourlyWeather: createHourlyWeather(['clear', 'snow', 'partlyCloudy', 'thunderstorm']),
      airportConditionNotes: ['Visibility at the airport should be good.'],
      recentArrivals: createRecentArrivals([-9, 0, 185]),
    };
    await openTab('Arrival', {arrivalWeather, pro});
    expect(await screen.findByLabelText('Landing: Partly cloudy, 24°')).toBeOnTheScreen();
    expect(screen.getByLabelText('11 PM: no forecast')).toBeOnTheScreen();
    expect(screen.getByText(pro.airportConditionNotes[0])).toBeOnTheScreen();
    expect(screen.getByLabelText('21 km/h strongest gusts')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Last 3 arrivals'})).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /Jul 5: 9 min early. Jul 6: on time/})).toBeOnTheScreen();
  });

  test('omits the airport report of a flight that has no hourly weather', async () => {
    await openTab('Arrival', {arrivalWeather, pro: {hourlyWeather: [], recentArrivals: []}});
    await screen.findByText('None on record');
    expect(screen.queryByText('Around landing')).toBeNull();
  });

  test.each([
    [null, 'Not available right now'],
    [[], 'None on record'],
  ])('words recent arrivals of %j', async (recentArrivals, expected) => {
    await openTab('Arrival', {pro: {recentArrivals}});
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('does not offer recent arrivals for a manual flight', async () => {
    await openTab('Arrival', {arrivalWeather, flight: MANUAL_FLIGHT});
    expect(await screen.findByText('Full arrival report')).toBeOnTheScreen();
    expect(screen.queryByText(/arrivals/)).toBeNull();
  });

  test.each([
    [
      {forecastState: 'notOpen', forecastAvailableAt: '2027-07-23T11:20:00Z'},
      null,
      /^Weather available from Fri,\sJul\s23$/,
    ],
    [{status: 'cancelled'}, arrivalWeather, 'No arrival to forecast'],
    [{status: 'diverted'}, arrivalWeather, 'Waiting for the new airport'],
  ])('says why %j has no weather', async (flight, weather, expected) => {
    await openTab('Arrival', {flight, arrivalWeather: weather});
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('retries unavailable weather', async () => {
    const {api} = await openTab('Arrival');
    await screen.findByText('Arrival weather isn’t available');
    api.routes['GET /flights/flight-1'] = createFlightDetail({arrivalWeather});
    await pressButton('Retry');
    expect(await screen.findByText('24°')).toBeOnTheScreen();
  });
});

describe.each(['Status', 'Aircraft', 'Arrival'])('the Pro area of the %s tab', tab => {
  const arrivalWeather = createAirportWeather();

  test('is locked for a guest', async () => {
    const detail = createFlightDetail({arrivalWeather});
    const device = createTestDevice(
      createStubApi({
        'GET /capabilities': {hasFlightSearch: true, hasStore: true},
        'POST /guest/flights/refresh': detail,
      }),
    );
    await device.storeGuestSession();
    await writeGuestFlight(detail, Date.parse(SAMPLE_TIME));
    await device.startApp(`flights/flight-1?tab=${tab}`);
    expect(await screen.findByRole('button', {name: 'Upgrade to Pro'})).toBeOnTheScreen();
  });

  test('shows no upgrade offer in the air', async () => {
    await openTab(tab, {arrivalWeather, time: EN_ROUTE_TIME});
    await screen.findByText(/^(Status last updated|On this flight|Information only)/);
    expect(screen.queryByText('Upgrade to Pro')).toBeNull();
  });
});
