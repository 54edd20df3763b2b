import {startDevServer} from 'dev/devServer';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createSocketLiveUpdates} from 'services/liveUpdates';
import {createTestDevice} from 'test/support/testDevice';

/**
 * Runs the real dev server for the calling test file. Before each test it is emptied, its clock
 * is set to `SAMPLE_TIME`, and `context.device` is a fresh install. With `hasSocket` the app opens
 * a real socket, so a server change can render at any time and needs `act`.
 */
export function setUpAcceptanceContext({hasSocket = false} = {}) {
  const context = {
    server: undefined,
    device: undefined,
    /** Signs in through the dev login, before the app starts. Returns the session. */
    async signInUser({email = 'ada@example.com', plan} = {}) {
      const session = await context.server.createSession(email, plan);
      await context.device.storeAccountSession(session);
      return session;
    },
    async setTime(time) {
      await context.server.sendControl('clock', {now: time});
      context.device.clock.setTime(Date.parse(time));
    },
  };

  beforeAll(async () => {
    context.server = await startDevServer();
  });
  beforeEach(async () => {
    await context.server.sendControl('reset');
    const services = hasSocket ? {liveUpdates: createSocketLiveUpdates(context.server.url)} : {};
    context.device = createTestDevice(context.server, services);
    await context.setTime(SAMPLE_TIME);
  });
  afterAll(() => context.server.stopProcess());

  return context;
}
