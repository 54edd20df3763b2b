import AsyncStorage from '@react-native-async-storage/async-storage';
import {createFakePush} from 'dev/fakes/fakePush';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {loadRuntime} from 'network/runtime';
import {useSessionStore} from 'stores/sessionStore';
import {createAccount} from 'test/factories/accounts';
import {createDetailWithMessages} from 'test/factories/notifications';
import {createFakeLiveUpdates} from 'test/support/fakeLiveUpdates';
import {createStubApi} from 'test/support/stubApi';

export const ACCOUNT = createAccount();

/** A runtime without a UI, signed in to an account with one flight whose notifications are on. */
export async function createHeadlessDevice() {
  await AsyncStorage.clear();
  await useSessionStore.setState({account: ACCOUNT});
  const server = {detail: createDetailWithMessages({notifyEnabled: true}), sentMessages: []};
  const api = createStubApi({
    'GET /flights': () => ({flights: [server.detail.flight]}),
    'GET /flights/flight-1': () => server.detail,
    'GET /notifications': () => ({notifications: server.sentMessages}),
  });
  const clock = {nowMs: Date.parse(SAMPLE_TIME), getTime: () => clock.nowMs};
  const push = Object.assign(createFakePush(clock), {permission: 'granted'});
  const liveUpdates = createFakeLiveUpdates();
  const tokenStorage = {readToken: async () => 'stub-token'};
  const startRuntime = () =>
    loadRuntime({apiUrl: api.url, fetch: api.fetch, clock, push, liveUpdates, tokenStorage});
  return {api, server, clock, push, liveUpdates, startRuntime, runtime: await startRuntime()};
}
