import {SAMPLE_TIME} from 'dev/sampleLegs';
import type {PreviewDriver, Scenario} from 'dev/screenshots/previewDriver';
import type {CompletedSession} from 'stores/breathingStore';
import {STORAGE_KEYS} from 'stores/storageKeys';

const HISTORY: CompletedSession[] = [
  {id: '3', pattern: 'box', minutes: 10, completedAt: '2027-07-15T14:05:00Z'},
  {id: '2', pattern: 'fourSevenEight', minutes: 5, completedAt: '2027-07-14T21:30:00Z'},
  {id: '1', pattern: 'fourSevenEight', minutes: 2, completedAt: '2027-07-09T18:12:00Z'},
];

function advanceClock(driver: PreviewDriver, durationMs: number): Promise<void> {
  return driver.page.evaluate(
    offsetMs => window.fakes.clock.setTime(window.fakes.clock.getTime() + offsetMs),
    durationMs,
  );
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: async driver => {
    await driver.openPath('breathe');
    await driver.captureScreen('breathing-tab');
    await driver.captureWholePage('breathing-empty');
  },
  history: async driver => {
    await driver.setTime(SAMPLE_TIME);
    driver.writeStore(STORAGE_KEYS.breathing, {pattern: 'box', minutes: 10, history: HISTORY});
    await driver.openPath('breathe');
    await driver.captureWholePage('breathing-history');
  },
  session: async driver => {
    await driver.openPath('breathe/session');
    await driver.captureScreen('breathing-inhale');
    await driver.waitForText(/^Hold$/);
    await driver.page.waitForTimeout(2000);
    await driver.captureScreen('breathing-hold');
    await driver.page.getByRole('switch', {name: 'Haptics'}).last().click();
    await driver.pressButton('Pause');
    await driver.captureScreen('breathing-paused');
    await driver.pressButton('Resume');
    await advanceClock(driver, 180_000);
    await driver.waitForText('Nicely done');
    await driver.captureScreen('breathing-finished');
  },
  reducedMotion: async driver => {
    await driver.page.emulateMedia({reducedMotion: 'reduce'});
    await driver.openPath('breathe/session');
    await driver.captureScreen('breathing-reduced-motion');
  },
};
