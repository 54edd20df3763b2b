import {screen} from '@testing-library/react-native';
import {ERROR_TEXT} from 'content/errorText';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';

const SHARE_URL = 'https://lullwing.example/live/a1';
const SHARED = {shareToken: 'a1'};

function createDetail(flightOverrides) {
  return createFlightDetail({flight: createFlight(flightOverrides)});
}

function openSharing(flightOverrides, options) {
  const details = [createDetail(flightOverrides)];
  return startWithStubApi('flights/flight-1/share', {details, ...options});
}

test('says when an active link expires', async () => {
  await openSharing(SHARED);
  expect(await screen.findByText('Expires Jul 16, 9:05 PM New York time')).toBeOnTheScreen();
});

test('opens the share sheet with a new link', async () => {
  const routes = {'POST /flights/flight-1/share': {url: SHARE_URL, detail: createDetail(SHARED)}};
  const {device} = await openSharing({}, {routes});
  await pressButton('Share link');
  await screen.findByText('Your link is active');
  expect(device.shareSheet.sharedLinks).toEqual([
    {text: 'Follow my flight UA 523 to New York:', url: SHARE_URL},
  ]);
});

test('promises no live status for a manual flight', async () => {
  await openSharing({hasLiveStatus: false});
  await screen.findByText('The airports and times you entered');
  expect(screen.queryByText(/^Live status/)).toBeNull();
});

test('says that sharing needs a connection', async () => {
  const {device} = await openSharing();
  await screen.findByText('Not shared');
  await device.setOnline(false);
  expect(screen.getByText(/Sharing needs a connection/)).toBeOnTheScreen();
});

test('opens no share sheet when the link cannot be created', async () => {
  const {device} = await openSharing();
  await pressButton('Share link');
  expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.serviceUnavailable);
  expect(device.shareSheet.sharedLinks).toEqual([]);
});

test('stops sharing only after a confirmation', async () => {
  const revokeLink = jest.fn(() => createDetail());
  await openSharing(SHARED, {routes: {'DELETE /flights/flight-1/share': revokeLink}});
  await pressButton('Stop sharing');
  expect(revokeLink).not.toHaveBeenCalled();
  await pressButton('Turn off the link');
  expect(await screen.findByText('Not shared')).toBeOnTheScreen();
});

test('keeps the link active when stopping fails', async () => {
  await openSharing(SHARED);
  await pressButton('Stop sharing');
  await pressButton('Turn off the link');
  await screen.findByRole('alert');
  await pressButton('Cancel');
  expect(screen.getByText('Your link is active')).toBeOnTheScreen();
});

test('offers no link 24 h after the arrival', async () => {
  await openSharing({}, {time: '2027-07-17T01:05:00Z'});
  expect(await screen.findByText('Sharing has ended')).toBeOnTheScreen();
});
