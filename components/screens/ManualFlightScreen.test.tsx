import {screen, waitFor, within} from '@testing-library/react-native';
import {PickerField} from 'components/form/PickerField';
import {ERROR_TEXT, OFFLINE_TEXT} from 'content/errorText';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {searchAirports} from 'test/factories/legSearch';
import {chooseAirport, chooseTime} from 'test/support/flightFormActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {enterText, pressButton} from 'test/support/userActions';

const PREFILLED_PATH = 'add/manual?origin=BOS&destination=LHR&date=2027-07-24';
const ALTITUDE_LABEL = 'Cruising altitude in feet';

function queryFieldError(label) {
  const field = screen.UNSAFE_getAllByType(PickerField).find(({props}) => props.label === label);
  return within(field).queryByRole('alert');
}

describe('entering a flight', () => {
  async function openForm(path, routes = {}) {
    const addFlight = jest.fn(() => ({detail: createFlightDetail(), isNew: false}));
    const context = await startWithStubApi(path, {
      routes: {
        'GET /airports': searchAirports,
        'GET /route-estimate': {blockMinutes: 390, cruiseFl: 370, distanceKm: 5240},
        'POST /flights': addFlight,
        ...routes,
      },
    });
    return {...context, addFlight};
  }

  async function openFilledForm() {
    const context = await openForm(PREFILLED_PATH);
    await chooseTime('Departure time', '19:20');
    await screen.findByText(/gate to gate/);
    return context;
  }

  test('prefills the arrival, with its day and the duration', async () => {
    await openFilledForm();
    expect(screen.getByText('6:50 AM +1')).toBeVisible();
    expect(screen.getByText(/^6 h 30 min gate to gate, arriving Sun, Jul 25/)).toBeVisible();
  });

  test('moves a prefilled arrival with the departure', async () => {
    await openFilledForm();
    await chooseTime('Departure time', '08:00');
    expect(screen.getByText('7:30 PM')).toBeVisible();
  });

  test('keeps an edited arrival when the departure moves', async () => {
    await openFilledForm();
    await chooseTime('Arrival time', '07:00');
    await chooseTime('Departure time', '19:00');
    expect(screen.getByText('7:00 AM +1')).toBeVisible();
    expect(screen.getByText('7 h gate to gate, arriving Sun, Jul 25.')).toBeVisible();
  });

  test('saves what the form shows, without asking to discard it', async () => {
    const {addFlight} = await openFilledForm();
    await enterText('Flight number', 'ba212');
    await enterText(ALTITUDE_LABEL, '39,000');
    await pressButton('Save flight');
    await screen.findByRole('tab', {name: 'Turbulence'});
    expect(addFlight.mock.lastCall[0].body.leg).toEqual({
      kind: 'manual',
      origin: 'KBOS',
      destination: 'EGLL',
      flightNumber: 'BA 212',
      schedule: {
        date: '2027-07-24',
        departureTime: '19:20',
        arrivalDate: '2027-07-25',
        arrivalTime: '06:50',
        cruiseFl: 390,
      },
    });
  });

  test('after saving, going back skips the search that led here', async () => {
    await openForm('add');
    await pressButton('Enter it yourself');
    await chooseAirport('From', 'BOS');
    await chooseAirport('To', 'LHR');
    await chooseTime('Departure time', '19:20');
    await chooseTime('Arrival time', '06:50');
    await pressButton('Save flight');
    await screen.findByRole('tab', {name: 'Turbulence'});
    await pressButton('Back');
    expect(await screen.findByRole('heading', {name: 'Flights'})).toBeVisible();
  });

  test('marks each missing field and saves nothing', async () => {
    const {addFlight} = await openForm('add/manual?date=never');
    await pressButton('Save flight');
    await screen.findByText('Check the marked fields above.');
    expect(queryFieldError('From')).toHaveTextContent('Choose an airport.');
    expect(queryFieldError('To')).toHaveTextContent('Choose an airport.');
    expect(queryFieldError('Departure time')).toHaveTextContent('Set a time.');
    expect(addFlight).not.toHaveBeenCalled();
  });

  test('rejects equal airports', async () => {
    await openForm('add/manual?origin=BOS&destination=BOS');
    await pressButton('Save flight');
    await waitFor(() => expect(queryFieldError('To')).toHaveTextContent(ERROR_TEXT.sameAirport));
  });

  test.each([
    ['Flight number', 'Speedbird', ERROR_TEXT.invalidFlightNumber],
    [ALTITUDE_LABEL, '90000', ERROR_TEXT.cruiseFlOutOfRange],
  ])('rejects the %s "%s"', async (label, text, expectedError) => {
    await openFilledForm();
    await enterText(label, text);
    await pressButton('Save flight');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  test('asks for the arrival when there is no estimate', async () => {
    await openForm(PREFILLED_PATH, {
      'GET /route-estimate': () => createErrorResponse(500, 'internalError'),
    });
    await chooseTime('Departure time', '19:20');
    await pressButton('Save flight');
    await waitFor(() => expect(queryFieldError('Arrival time')).toHaveTextContent('Set a time.'));
  });

  test('shows a server error beside the field that it names', async () => {
    const {addFlight} = await openFilledForm();
    addFlight.mockReturnValue(createErrorResponse(422, 'nonexistentLocalTime', 'departureTime'));
    await pressButton('Save flight');
    await screen.findByRole('alert');
    expect(queryFieldError('Departure time')).toHaveTextContent(ERROR_TEXT.nonexistentLocalTime);
  });

  test('saves the same input on a second attempt after being offline', async () => {
    const {addFlight, device} = await openFilledForm();
    await device.setOnline(false);
    await pressButton('Save flight');
    await screen.findByText(OFFLINE_TEXT);
    await device.setOnline(true);
    await pressButton('Save flight');
    await screen.findByRole('tab', {name: 'Turbulence'});
    expect(addFlight.mock.lastCall[0].body.leg.schedule.departureTime).toBe('19:20');
  });

  test.each([
    ['Cancel', 'Enter your flight'],
    ['Discard', 'Flights'],
  ])('going back asks first, and %s leads to "%s"', async (answer, expectedHeading) => {
    await openFilledForm();
    await pressButton('Back');
    await pressButton(answer);
    expect(await screen.findByRole('heading', {name: expectedHeading})).toBeVisible();
  });

  test('going back from an untouched form does not ask', async () => {
    await openForm('add/manual');
    await pressButton('Back');
    expect(await screen.findByRole('heading', {name: 'Flights'})).toBeVisible();
  });
});

describe('editing a schedule', () => {
  async function openEditor(overrides = {}, time = undefined) {
    const detail = createFlightDetail({flight: createFlight({hasLiveStatus: false, ...overrides})});
    const updateFlight = jest.fn(() => detail);
    const routes = {'PATCH /flights/flight-1': updateFlight};
    await startWithStubApi('flights/flight-1/schedule', {details: [detail], routes, time});
    return updateFlight;
  }

  async function saveChanges(updateFlight) {
    await pressButton('Save changes');
    await screen.findByRole('heading', {name: 'Flights'});
    return updateFlight.mock.lastCall[0].body.schedule;
  }

  test('saving on a phone in another time zone moves nothing', async () => {
    expect(await saveChanges(await openEditor())).toEqual({
      date: '2027-07-15',
      departureTime: '12:40',
      arrivalDate: '2027-07-15',
      arrivalTime: '21:05',
      cruiseFl: 370,
    });
  });

  test('a later departure keeps the duration', async () => {
    const updateFlight = await openEditor();
    await chooseTime('Departure time', '16:40');
    expect(await saveChanges(updateFlight)).toMatchObject({
      arrivalDate: '2027-07-16',
      arrivalTime: '01:05',
    });
  });

  test('an estimated altitude stays an estimate', async () => {
    const updateFlight = await openEditor({isCruiseFlEstimated: true});
    expect(await saveChanges(updateFlight)).toMatchObject({cruiseFl: null});
  });

  test('the saved date is accepted after it has left the range', async () => {
    const updateFlight = await openEditor({}, '2027-07-20T00:00:00Z');
    expect(await saveChanges(updateFlight)).toMatchObject({date: '2027-07-15'});
  });

  test('a flight with live status has no editable times', async () => {
    await openEditor({hasLiveStatus: true});
    expect(await screen.findByText(ERROR_TEXT.scheduleNotEditable)).toBeVisible();
  });
});
