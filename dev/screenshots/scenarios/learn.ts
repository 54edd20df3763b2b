import {ARTICLES} from 'content/articles/catalog';
import type {Scenario} from 'dev/screenshots/previewDriver';

export const SCENARIOS: Record<string, Scenario> = {
  tab: async driver => {
    await driver.openPath('learn');
    await driver.waitForText(ARTICLES.forecastMethod.title);
    await driver.captureWholePage('learn-tab');
  },
  article: async driver => {
    await driver.openPath('learn/mountains');
    await driver.captureWholePage('learn-article');
  },
  drawings: async driver => {
    await driver.openPath('learn');
    for (const [articleId, {title}] of Object.entries(ARTICLES)) {
      await driver.pressButton(title);
      await driver.captureScreen(`learn-drawing-${articleId}`);
      await driver.pressButton('Back');
    }
  },
  unknown: async driver => {
    await driver.openPath('learn/unknown');
    await driver.captureScreen('learn-unknown');
  },
};
