import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {App} from 'App';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import {createAdjustableClock} from 'dev/fakes/adjustableClock';
import {createFakeBilling} from 'dev/fakes/fakeBilling';
import {createFakeNetwork} from 'dev/fakes/fakeNetwork';
import {createFakePush} from 'dev/fakes/fakePush';
import {createFakeShareSheet} from 'dev/fakes/fakeShareSheet';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {loadRuntime} from 'network/runtime';
import {AppState, Linking} from 'react-native';
import {STORAGE_FORMAT_VERSION, STORAGE_KEYS} from 'stores/storageKeys';
import {createFakeLiveUpdates} from 'test/support/fakeLiveUpdates';
import {TestDateTimePicker} from 'test/support/TestDateTimePicker';

function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async token => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function writeStore(storageKey, state) {
  return AsyncStorage.setItem(storageKey, JSON.stringify({state, version: STORAGE_FORMAT_VERSION}));
}

/**
 * A phone with a fresh install. Its fakes and its storage survive a restart of the app.
 * `api` is a `DevServerClient` or the result of `createStubApi`.
 */
export function createTestDevice(api, serviceOverrides = {}) {
  const clock = createAdjustableClock();
  clock.setTime(Date.parse(SAMPLE_TIME));
  const network = createFakeNetwork(api.fetch ?? fetch);
  const billing = createFakeBilling();
  const liveUpdates = createFakeLiveUpdates();
  const push = createFakePush(clock);
  const shareSheet = createFakeShareSheet();
  const tokenStorage = createMemoryTokenStorage();
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });

  function createServices() {
    return {
      apiUrl: api.url,
      fetch: network.fetch,
      connectivity: network.connectivity,
      billing,
      clock,
      liveUpdates,
      push,
      shareSheet,
      tokenStorage,
      DateTimePicker: TestDateTimePicker,
      RouteMap: SvgRouteMap,
      ...serviceOverrides,
    };
  }

  /** Starts the whole app, optionally from a link to a path of `LINKING`. */
  async function startApp(path) {
    Linking.getInitialURL.mockResolvedValue(path ? `lullwing://${path}` : null);
    await renderAsync(<App services={createServices()} />);
  }

  return {
    billing,
    clock,
    liveUpdates,
    push,
    shareSheet,
    tokenStorage,
    startApp,
    /** Runs the background task as the OS does when the app is closed. */
    runBackgroundTask: () => loadRuntime(createServices()).then(runBackgroundRefresh),
    /** Sets the state of a persisted store for the next start. */
    writeStore,
    storeGuestSession: () => writeStore(STORAGE_KEYS.session, {hasSeenWelcome: true}),
    async storeAccountSession({token, account}) {
      await tokenStorage.writeToken(token);
      await writeStore(STORAGE_KEYS.session, {hasSeenWelcome: true, account});
    },
    async restartApp(path) {
      await screen.unmountAsync();
      await startApp(path);
    },
    setOnline: isOnline => act(async () => network.setOnline(isOnline)),
    setAppState: state => act(async () => appStateListeners.forEach(listener => listener(state))),
  };
}
