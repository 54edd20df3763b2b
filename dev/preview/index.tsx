import AsyncStorage from '@react-native-async-storage/async-storage';
import {App} from 'App';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import {DEV_API_URL} from 'dev/apiUrl';
import {createAdjustableClock, followServerClock} from 'dev/fakes/adjustableClock';
import {createFakeBilling} from 'dev/fakes/fakeBilling';
import {createFakeNetwork} from 'dev/fakes/fakeNetwork';
import {createFakePush} from 'dev/fakes/fakePush';
import {createFakeShareSheet} from 'dev/fakes/fakeShareSheet';
import {PreviewDateTimePicker} from 'dev/preview/PreviewDateTimePicker';
import {
  PREVIEW_OPTIONS_KEY,
  PREVIEW_TOKEN_KEY,
  type PreviewOptions,
} from 'dev/preview/previewOptions';
import {registerRootComponent} from 'expo';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import type {AppServices} from 'services/appServices';
import {createSocketLiveUpdates} from 'services/liveUpdates';
import {FixedFontScale} from 'theme/useFontScale';

const PHONE_INSETS = {top: 47, bottom: 34, left: 0, right: 0};

const {
  apiUrl = DEV_API_URL,
  timeMs,
  fontScale = 1,
  isOnline = true,
} = JSON.parse(localStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}') as PreviewOptions;

const clock = createAdjustableClock();
if (timeMs === undefined) {
  followServerClock(clock, apiUrl);
} else {
  clock.setTime(timeMs);
}

const network = createFakeNetwork((request, init) => fetch(request, init));
network.setOnline(isOnline);

const billing = createFakeBilling();
const push = createFakePush(clock);
window.fakes = {billing, clock, network, push};

const services: AppServices = {
  apiUrl,
  fetch: network.fetch,
  billing,
  clock,
  connectivity: network.connectivity,
  liveUpdates: createSocketLiveUpdates(apiUrl),
  push,
  shareSheet: createFakeShareSheet(),
  tokenStorage: {
    readToken: () => AsyncStorage.getItem(PREVIEW_TOKEN_KEY),
    writeToken: token => AsyncStorage.setItem(PREVIEW_TOKEN_KEY, token),
    deleteToken: () => AsyncStorage.removeItem(PREVIEW_TOKEN_KEY),
  },
  DateTimePicker: PreviewDateTimePicker,
  RouteMap: SvgRouteMap,
};

// A phone draws no focus ring inside a text input, and keeps a switch's thumb white when it is on.
const PHONE_CSS = `
  input {outline: none}
  div:has(+ input[role=switch]) {background-color: white !important}`;
document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_CSS}</style>`);

registerRootComponent(() => (
  <SafeAreaInsetsContext value={PHONE_INSETS}>
    <FixedFontScale value={fontScale}>
      <App services={services} />
    </FixedFontScale>
  </SafeAreaInsetsContext>
));
