import {fireEventAsync, screen} from '@testing-library/react-native';
import {ERROR_TEXT, OFFLINE_TEXT} from 'content/errorText';
import {AccessibilityInfo, Dimensions, Modal, Platform, ScrollView, StyleSheet} from 'react-native';
import {LAX, SFO} from 'test/factories/airports';
import {createFlightDetail} from 'test/factories/flights';
import {createLegOption, searchAirports} from 'test/factories/legSearch';
import {chooseAirport, chooseDate} from 'test/support/flightFormActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {enterText, pressButton, pressControl} from 'test/support/userActions';

const NUMBER_LABEL = 'Your flight number';
const LEG_LABEL = /^UA 523 from San Francisco to New York, departs/;
const DEVICE_TODAY = '2027-07-16';

async function openSearch(routes = {}) {
  const searchLegs = jest.fn(() => ({legs: [createLegOption()]}));
  const context = await startWithStubApi('add', {
    routes: {'GET /airports': searchAirports, 'GET /legs': searchLegs, ...routes},
  });
  return {...context, searchLegs};
}

async function submitNumber(text) {
  await enterText(NUMBER_LABEL, text);
  await fireEventAsync(screen.getByLabelText(NUMBER_LABEL), 'submitEditing');
}

describe('search by number', () => {
  test('starts by itself once the number is valid', async () => {
    const {searchLegs} = await openSearch();
    await enterText(NUMBER_LABEL, 'ua-0523');
    expect(await screen.findByLabelText(LEG_LABEL)).toBeVisible();
    expect(searchLegs.mock.calls.map(([call]) => call.query)).toEqual([
      {flightNumber: 'UA 523', date: DEVICE_TODAY},
    ]);
  });

  test('lists each leg of a number, with its operator', async () => {
    const firstLeg = createLegOption({origin: LAX, destination: SFO, operatedBy: 'SkyWest'});
    await openSearch({'GET /legs': {legs: [firstLeg, createLegOption()]}});
    await submitNumber('UA 523');
    expect(await screen.findAllByLabelText(/^UA 523 from/)).toHaveLength(2);
    expect(screen.getByText('Operated by SkyWest')).toBeVisible();
  });

  test('announces the result count to a screen reader', async () => {
    await openSearch();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await submitNumber('UA 523');
    await screen.findByLabelText(LEG_LABEL);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 flight found');
  });

  test('explains a malformed number without a request', async () => {
    const {searchLegs} = await openSearch();
    await submitNumber('523');
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.invalidFlightNumber);
    expect(searchLegs).not.toHaveBeenCalled();
  });

  test('explains a date out of range without a request', async () => {
    const {searchLegs} = await openSearch();
    await chooseDate('2028-08-19');
    await submitNumber('ZZ1');
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.dateOutOfRange);
    expect(searchLegs).not.toHaveBeenCalled();
  });

  test.each([
    ['flightNotFound', 404],
    ['sourceUnavailable', 503],
  ])('after %s, offers manual entry with the typed input', async (code, status) => {
    await openSearch({'GET /legs': () => createErrorResponse(status, code)});
    await pressControl('radio', 'Tomorrow');
    await submitNumber('ZZ1');
    await screen.findByText(ERROR_TEXT[code]);
    await pressButton('Enter it yourself');
    expect(await screen.findByLabelText('Flight number')).toHaveDisplayValue('ZZ1');
    expect(screen.getByRole('radio', {name: 'Tomorrow'})).toBeChecked();
  });

  test('succeeds on Retry after a failure', async () => {
    const {searchLegs} = await openSearch();
    searchLegs.mockReturnValueOnce(createErrorResponse(503, 'sourceUnavailable'));
    await submitNumber('UA 523');
    await pressButton('Retry');
    expect(await screen.findByLabelText(LEG_LABEL)).toBeVisible();
  });
});

describe('search by route', () => {
  async function chooseRoute() {
    await pressControl('radio', 'Route');
    await chooseAirport('From', 'SFO');
    await chooseAirport('To', 'JFK');
  }

  async function searchOrigin(text) {
    await pressButton('From');
    await enterText('City, airport or code', text);
  }

  test('starts once both airports are chosen', async () => {
    const {searchLegs} = await openSearch();
    await chooseRoute();
    expect(await screen.findByLabelText(LEG_LABEL)).toBeVisible();
    expect(searchLegs.mock.lastCall[0].query).toEqual({
      origin: 'KSFO',
      destination: 'KJFK',
      date: DEVICE_TODAY,
    });
  });

  test('carries the airports over to manual entry', async () => {
    await openSearch();
    await chooseRoute();
    await pressButton('Not listed? Enter it yourself');
    await screen.findByText('Enter your flight');
    expect(screen.getByLabelText('From')).toHaveAccessibilityValue({text: 'SFO, San Francisco'});
    expect(screen.getByLabelText('To')).toHaveAccessibilityValue({text: 'JFK, New York'});
  });

  test('says when no airport matches', async () => {
    await openSearch();
    await pressControl('radio', 'Route');
    await searchOrigin('Atlantis');
    expect(await screen.findByText('No airport found')).toBeVisible();
  });

  test('reserves the height of a keyboard below the airports on Android only', async () => {
    await openSearch();
    await pressControl('radio', 'Route');
    await pressButton('From');
    const {contentContainerStyle} = screen.UNSAFE_getByType(Modal).findByType(ScrollView).props;
    const {paddingBottom} = StyleSheet.flatten(contentContainerStyle);
    expect(paddingBottom > Dimensions.get('window').height / 3).toBe(Platform.OS === 'android');
  });

  test('says when the airport search is offline', async () => {
    const {device} = await openSearch();
    await pressControl('radio', 'Route');
    await device.setOnline(false);
    await searchOrigin('Boston');
    expect(await screen.findByText(OFFLINE_TEXT)).toBeVisible();
  });
});

describe('selecting a leg', () => {
  test('opens a flight that was added before, above the list', async () => {
    await openSearch({'POST /flights': {detail: createFlightDetail(), isNew: false}});
    await submitNumber('UA 523');
    await pressButton(LEG_LABEL);
    await screen.findByRole('tab', {name: 'Turbulence'});
    await pressButton('Back');
    expect(await screen.findByRole('heading', {name: 'Flights'})).toBeVisible();
  });

  test('keeps the results when saving fails', async () => {
    await openSearch({'POST /flights': () => createErrorResponse(500, 'internalError')});
    await submitNumber('UA 523');
    await pressButton(LEG_LABEL);
    expect(await screen.findByText(ERROR_TEXT.internalError)).toBeVisible();
    expect(screen.getByLabelText(LEG_LABEL)).toBeEnabled();
  });
});

test('without a flight source, the screen is the manual form', async () => {
  await openSearch({'GET /capabilities': {hasFlightSearch: false, hasStore: false}});
  expect(await screen.findByLabelText('Departure time')).toBeVisible();
  expect(screen.queryByLabelText(NUMBER_LABEL)).toBeNull();
});

test('offline on the first visit, says that adding needs a connection', async () => {
  const {device} = await startWithStubApi('flights');
  await screen.findByText('Add your first flight');
  await device.setOnline(false);
  await pressButton('Add flight');
  expect(await screen.findByText(/^Adding a flight needs a connection/)).toBeVisible();
});
