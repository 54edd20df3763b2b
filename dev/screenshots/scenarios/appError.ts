import type {Scenario} from 'dev/screenshots/previewDriver';

// AsyncStorage lists its keys through this method. The style hides Expo's error overlay.
const FAILING_STORAGE_SCRIPT = `Storage.prototype.key = () => {
  throw new Error('injected storage failure');
};`;
const HIDDEN_OVERLAY_STYLE = '#error-overlay, #error-toast {display: none !important}';

export const SCENARIOS: Record<string, Scenario> = {
  failedLoad: async driver => {
    await driver.page.addInitScript(FAILING_STORAGE_SCRIPT);
    await driver.openPath('flights');
    await driver.page.addStyleTag({content: HIDDEN_OVERLAY_STYLE});
    await driver.waitForText('Try again');
    await driver.captureScreen('appError-failed-load');
  },
};
