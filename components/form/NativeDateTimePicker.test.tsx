import {act, fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {NativeDateTimePicker} from 'components/form/NativeDateTimePicker';
import {Platform} from 'react-native';
import {pressButton} from 'test/support/userActions';

const mockOpenDialog = jest.fn();

function mockDialogModule() {
  return {open: options => mockOpenDialog(options), dismiss: async () => true};
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

let closeDialog;

// Each driver acts as the native side of its platform.
const ANDROID_DRIVER = {
  getShownValue() {
    const {value, timeZoneName} = mockOpenDialog.mock.lastCall[0];
    return {timestamp: value, timeZoneName};
  },
  confirmValue: timestamp => act(async () => closeDialog({action: 'dateSetAction', timestamp})),
  dismissPicker: () => act(async () => closeDialog({action: 'dismissedAction'})),
};

const IOS_DRIVER = {
  getShownValue() {
    const {date, timeZoneName} = screen.UNSAFE_getByType('RNDateTimePicker').props;
    return {timestamp: date, timeZoneName};
  },
  async confirmValue(timestamp) {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {nativeEvent: {timestamp}});
    await pressButton('Done');
  },
  dismissPicker: () => pressButton('Close'),
};

const driver = Platform.OS === 'android' ? ANDROID_DRIVER : IOS_DRIVER;

async function openPicker(mode, value) {
  const props = {mode, value, title: 'Departure', onConfirm: jest.fn(), onDismiss: jest.fn()};
  await renderAsync(<NativeDateTimePicker {...props} />);
  return props;
}

beforeEach(() => {
  mockOpenDialog
    .mockReset()
    .mockImplementation(() => new Promise(resolve => (closeDialog = resolve)));
});

test('opens on the given date in the zone of the phone', async () => {
  await openPicker('date', '2027-07-15');
  expect(driver.getShownValue()).toEqual({timestamp: Date.parse('2027-07-15T12:00:00+12:00')});
});

test('opens on the given time in UTC', async () => {
  await openPicker('time', '19:20');
  const {timestamp, timeZoneName} = driver.getShownValue();
  expect([new Date(timestamp).toISOString().slice(11, 16), timeZoneName]).toEqual(['19:20', 'UTC']);
});

test.each([
  ['date', '2027-01-15', '2027-01-24T12:00:00+13:00', '2027-01-24'],
  ['time', '19:20', '2020-01-15T02:30:00Z', '02:30'],
])('confirms the %s that the user saw', async (mode, value, pickedAt, expectedValue) => {
  const {onConfirm} = await openPicker(mode, value);
  await driver.confirmValue(Date.parse(pickedAt));
  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test('dismissing confirms nothing', async () => {
  const {onConfirm, onDismiss} = await openPicker('date', '2027-07-15');
  await driver.dismissPicker();
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a new callback takes effect without opening another dialog', async () => {
  const props = await openPicker('time', '19:20');
  const onConfirm = jest.fn();
  mockOpenDialog.mockClear();
  await screen.rerenderAsync(<NativeDateTimePicker {...props} onConfirm={onConfirm} />);
  await driver.confirmValue(Date.parse('2020-01-15T08:00:00Z'));
  expect(onConfirm).toHaveBeenCalledWith('08:00');
  expect(mockOpenDialog).not.toHaveBeenCalled();
});
