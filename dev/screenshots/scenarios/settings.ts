import {LEGAL_DOCUMENTS} from 'content/legalDocuments';
import type {Scenario} from 'dev/screenshots/previewDriver';

const EMAIL = 'ada@example.com';

export const SCENARIOS: Record<string, Scenario> = {
  guest: async driver => {
    await driver.openPath('settings');
    await driver.captureWholePage('settings-guest');
  },
  free: async driver => {
    await driver.signInUser();
    await driver.openPath('settings');
    await driver.captureWholePage('settings-free');
    await driver.pressButton('Sign out');
    await driver.captureScreen('settings-sign-out');
  },
  subscription: async driver => {
    await driver.signInUser('monthly');
    await driver.openPath('settings');
    await driver.captureWholePage('settings-active');
    await driver.pressButton('Delete account');
    await driver.page.evaluate(() => window.fakes.network.setOnline(false));
    await driver.pressButton('Delete everything');
    await driver.captureScreen('settings-delete-offline');
    for (const [state, label] of Object.entries({grace: 'Payment due', expired: 'Expired'})) {
      await driver.server.sendControl('subscriptions', {email: EMAIL, state});
      await driver.openPath('settings');
      await driver.waitForText(label);
      await driver.captureScreen(`settings-${state}`);
    }
  },
  lifetime: async driver => {
    await driver.signInUser('lifetime');
    await driver.openPath('settings');
    await driver.captureScreen('settings-lifetime');
  },
  about: async driver => {
    await driver.openPath('about');
    await driver.captureWholePage('settings-about');
    for (const [documentId, {title}] of Object.entries(LEGAL_DOCUMENTS)) {
      await driver.pressButton(title);
      await driver.captureScreen(`settings-${documentId}`);
      await driver.pressButton('Back');
    }
  },
};
