import type {Scenario} from 'dev/screenshots/previewDriver';

const EMAIL = 'ada@example.com';
const OTHER_ACCOUNT_RECEIPT = 'dev:lifetime:other-account';

export const SCENARIOS: Record<string, Scenario> = {
  purchase: async driver => {
    await driver.signInUser();
    await driver.openPath('pro');
    await driver.waitForText('$59.99');
    await driver.captureScreen('paywall-offer');
    await driver.page.getByRole('radio', {name: 'Monthly'}).click();
    await driver.page.evaluate(() => window.fakes.billing.setOutcome('failure'));
    await driver.pressButton('Get Lullwing Pro');
    await driver.waitForText('didn’t go through');
    await driver.captureWholePage('paywall-failure');
    await driver.page.evaluate(() => {
      window.fakes.billing.setOutcome('success');
      window.fakes.network.setOnline(false);
    });
    await driver.pressButton('Get Lullwing Pro');
    await driver.waitForText('Finish unlocking');
    await driver.captureWholePage('paywall-unverified');
    await driver.page.evaluate(() => window.fakes.network.setOnline(true));
    await driver.waitForText('You have Lullwing Pro');
    await driver.captureWholePage('paywall-unlocked');
  },
  restore: async driver => {
    const {token} = await driver.server.createSession('grace@example.com');
    await driver.server.sendRequest(
      'POST',
      '/account/purchases',
      {receipt: OTHER_ACCOUNT_RECEIPT},
      token,
    );
    await driver.signInUser();
    await driver.openPath('pro');
    await driver.pressButton('Restore');
    await driver.waitForText('Nothing to restore');
    await driver.captureScreen('paywall-nothing-to-restore');
    await driver.page.evaluate(
      receipt => window.fakes.billing.receipts.push(receipt),
      OTHER_ACCOUNT_RECEIPT,
    );
    await driver.pressButton('Restore');
    await driver.waitForText('another Lullwing account');
    await driver.captureScreen('paywall-already-used');
  },
  subscription: async driver => {
    await driver.signInUser('monthly');
    for (const [state, text] of Object.entries({grace: 'Your last payment', expired: '$59.99'})) {
      await driver.server.sendControl('subscriptions', {email: EMAIL, state});
      await driver.openPath('pro');
      await driver.waitForText(text);
      await driver.captureScreen(`paywall-${state}`);
    }
  },
  lifetime: async driver => {
    await driver.signInUser('monthly');
    await driver.openPath('pro');
    await driver.waitForText('Get lifetime');
    await driver.captureWholePage('paywall-lifetime-offer');
    await driver.pressButton('Get lifetime');
    await driver.waitForText('Yours for good');
    await driver.captureWholePage('paywall-lifetime-unlocked');
  },
  unavailable: async driver => {
    await driver.openPath('pro', {isOnline: false});
    await driver.waitForText('can’t be reached');
    await driver.captureScreen('paywall-offline');
    await driver.page.route('**/capabilities', () => undefined);
    await driver.openPath('pro');
    await driver.captureScreen('paywall-loading');
    await driver.server.sendControl('store', {mode: 'disconnected'});
    await driver.page.unroute('**/capabilities');
    await driver.openPath('pro');
    await driver.waitForText('no store is connected');
    await driver.captureScreen('paywall-no-store');
  },
};
