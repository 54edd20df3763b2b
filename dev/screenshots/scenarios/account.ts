import {SAMPLE_LEG} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import {STORAGE_FORMAT_VERSION, STORAGE_KEYS, STORAGE_PREFIXES} from 'stores/storageKeys';
import type {FlightDetail} from 'types/generated/api';

const EMAIL = 'ada@example.com';
const RESEND_TIME = '2027-07-15T15:45:00Z';

async function requestCode(driver: PreviewDriver, email = EMAIL): Promise<void> {
  await driver.page.getByLabel('Email', {exact: true}).fill(email);
  await driver.pressButton('Send code');
}

async function storeGuestFlight(driver: PreviewDriver): Promise<void> {
  const detail = await driver.server.sendRequest<FlightDetail>('POST', '/guest/flights', {
    leg: SAMPLE_LEG,
  });
  const encodeRecord = (value: object): string =>
    JSON.stringify({
      version: STORAGE_FORMAT_VERSION,
      savedAtMs: Date.parse(detail.flight.lastRefreshedAt),
      firstChunk: JSON.stringify(value),
      extraChunkKeys: [],
    });
  await driver.page.evaluate(records => void Object.assign(localStorage, records), {
    [STORAGE_PREFIXES.guestSummary + detail.flight.id]: encodeRecord(detail.flight),
    [STORAGE_PREFIXES.guestDetail + detail.flight.id]: encodeRecord(detail),
  });
}

export const SCENARIOS: Record<string, Scenario> = {
  signIn: async driver => {
    driver.writeStore(STORAGE_KEYS.session, {});
    await driver.openPath('');
    await driver.captureScreen('account-welcome');
    await driver.pressButton('Continue with email');
    await driver.captureScreen('account-email');
    await requestCode(driver, 'ada.example.com');
    await driver.captureScreen('account-email-invalid');
    await requestCode(driver);
    await driver.page.getByLabel('Sign-in code').fill('407');
    await driver.captureScreen('account-code');
    await driver.page.getByLabel('Sign-in code').fill('407 000');
    await driver.waitForText('code wrong or expired');
    await driver.setTime(RESEND_TIME);
    await driver.page.evaluate(time => window.fakes.clock.setTime(Date.parse(time)), RESEND_TIME);
    await driver.waitForText(/^Send a new code$/);
    await driver.captureScreen('account-code-wrong');
    await driver.pressButton('Send a new code');
    await driver.waitForText('We sent a new code');
    await driver.captureScreen('account-code-resent');
    await driver.pressButton('Back');
    await driver.pressButton('Send code');
    await driver.waitForText('I already have a code');
    await driver.captureScreen('account-email-rate-limited');
  },
  interruptedMerge: async driver => {
    await driver.openPath('sign-in');
    await storeGuestFlight(driver);
    await driver.openPath('sign-in');
    await driver.page.route('**/flights/merge', route => route.abort());
    await requestCode(driver);
    await driver.waitForText('Check your email');
    const {code} = await driver.server.sendRequest<{code: string}>(
      'GET',
      `/dev/sign-in-code?email=${EMAIL}`,
    );
    await driver.page.getByLabel('Sign-in code').fill(code);
    await driver.waitForText('still a guest');
    await driver.captureScreen('account-merge-interrupted');
    await driver.page.getByLabel('Settings tab').click();
    await driver.captureScreen('account-merge-interrupted-settings');
    const json = {code: 'invalidRequest', message: 'the flight is invalid', field: 'details.0'};
    await driver.page.route('**/flights/merge', route => route.fulfill({status: 422, json}));
    await driver.pressButton('Try again');
    await driver.waitForText('We can’t move');
    await driver.captureScreen('account-merge-rejected');
  },
  expiredToken: async driver => {
    await driver.signInUser();
    await driver.addFlight(SAMPLE_LEG);
    await driver.openPath('flights');
    await driver.waitForText('JFK');
    await driver.server.sendRequest('DELETE', '/auth/session', undefined, driver.token);
    await driver.openPath('flights');
    await driver.waitForText('Your sign-in has expired');
    await driver.captureScreen('account-token-expired');
  },
};
