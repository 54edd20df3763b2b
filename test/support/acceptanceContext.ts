import {act} from '@testing-library/react-native';
import {DevServerClient} from 'dev/devServer';
import {SAMPLE_DATE, SAMPLE_LEG, SAMPLE_TIME} from 'dev/sampleLegs';
import {createSocketLiveUpdates} from 'services/liveUpdates';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {completeSignIn} from 'test/support/accountActions';
import {createTestDevice} from 'test/support/testDevice';

export const EMAIL = 'ada@example.com';

/** No source reports the landing of a manually entered flight. */
export const MANUAL_LEG = {
  kind: 'manual',
  origin: 'SFO',
  destination: 'JFK',
  schedule: {date: SAMPLE_DATE, departureTime: '12:40', arrivalTime: '21:05'},
};

/** The app keeps rendering while a test awaits the server, so each request runs in `act`. */
class ActServerClient extends DevServerClient {
  async sendRequest(method, path, body, token) {
    const response = super.sendRequest(method, path, body, token);
    return await act(() => response);
  }
}

class AcceptanceContext {
  server;
  device;

  /** Signs in through the dev login, before the app starts. Returns the session. */
  async signInUser({email = EMAIL, plan} = {}) {
    const session = await this.server.createSession(email, plan);
    await this.device.storeAccountSession(session);
    return session;
  }

  async readSignInCode(email = EMAIL) {
    return (await this.server.sendRequest('GET', `/dev/sign-in-code?email=${email}`)).code;
  }

  /** Goes from the email screen through the code screen, with the code that the server sent. */
  signInWithCode(email = EMAIL) {
    return completeSignIn(email, () => this.readSignInCode(email));
  }

  /** Signs in to an account that has the flight of `leg`, before the app starts. */
  async signInWithFlight({plan, leg = SAMPLE_LEG} = {}) {
    const session = await this.signInUser({plan});
    const {flight} = await this.server.addAccountFlight(leg, session.token);
    return {...session, flight};
  }

  /** Stores the flight of `leg` for a guest, before the app starts. Returns its detail. */
  async storeGuestFlight(leg = SAMPLE_LEG) {
    const detail = await this.server.sendRequest('POST', '/guest/flights', {leg});
    await this.device.storeGuestSession();
    await writeGuestFlight(detail, this.device.clock.getTime());
    return detail;
  }

  async listFlights(token) {
    return (await this.server.sendRequest('GET', '/flights', undefined, token)).flights;
  }

  /** Changes `SAMPLE_LEG` at the flight source, and runs the poll that finds the change. */
  async changeFlight(changes) {
    const {flightNumber, date, origin} = SAMPLE_LEG;
    await this.server.sendControl('flights/changes', {flightNumber, date, origin, ...changes});
    await this.server.sendControl('periodic-tasks');
  }

  async setTime(time) {
    await this.server.sendControl('clock', {now: time});
    this.device.clock.setTime(Date.parse(time));
  }
}

/**
 * Connects the calling test file to the real dev server. Before each test the server is emptied,
 * its clock is set to `SAMPLE_TIME`, and `context.device` is a fresh install. With `hasSocket` the
 * app opens a real socket.
 */
export function setUpAcceptanceContext({hasSocket = false} = {}) {
  const context = new AcceptanceContext();

  beforeAll(async () => {
    // testEnvironment.js defines this global.
    context.server = new ActServerClient(await globalThis.getDevServerUrl());
  });
  beforeEach(async () => {
    await context.server.sendControl('reset');
    const services = hasSocket ? {liveUpdates: createSocketLiveUpdates(context.server.url)} : {};
    context.device = createTestDevice(context.server, services);
    await context.setTime(SAMPLE_TIME);
  });

  return context;
}
