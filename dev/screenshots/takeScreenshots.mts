// Usage: npm run screenshots -- [--variant NAME]... [FILE[.SCENARIO]]...
import {readdirSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {launchChromium} from 'dev/chromium';
import {type DevServer, startDevServer} from 'dev/devServer';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {PreviewDriver, type Scenario} from 'dev/screenshots/previewDriver';
import {PREVIEW_URL, startPreviewServer} from 'dev/screenshots/previewServer';
import {type Variant, VARIANTS} from 'dev/screenshots/variants';
import type {Browser} from 'playwright-core';

const SCENARIO_DIRECTORY = 'dev/screenshots/scenarios';
const OUTPUT_DIRECTORY = 'screenshots';

async function loadScenarios(selector: string): Promise<[string, Scenario][]> {
  const [fileName = '', scenarioName] = selector.split('.');
  const scenarioPath = resolve(SCENARIO_DIRECTORY, `${fileName}.ts`);
  const {SCENARIOS} = (await import(scenarioPath)) as {SCENARIOS: Record<string, Scenario>};
  return Object.entries(SCENARIOS)
    .filter(([name]) => scenarioName === undefined || name === scenarioName)
    .map(([name, scenario]) => [`${fileName}.${name}`, scenario]);
}

async function runScenario(
  browser: Browser,
  server: DevServer,
  variant: Variant,
  [name, scenario]: [string, Scenario],
): Promise<void> {
  const page = await browser.newPage({
    baseURL: PREVIEW_URL,
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    timezoneId: 'America/Los_Angeles',
  });
  page.on('pageerror', error => console.error(`${name}: ${error.message}`));
  // An unanswered hot reload socket keeps a source edit from restarting the scenario.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const driver = new PreviewDriver(page, server, variant, join(OUTPUT_DIRECTORY, variant.name));
  try {
    await server.sendControl('reset');
    await driver.setTime(SAMPLE_TIME);
    await scenario(driver);
    console.log(`${variant.name} ${name}`);
  } catch (error) {
    console.error(`${variant.name} ${name} failed:`, error);
    await driver.captureScreen(`failed-${name}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {variant: {type: 'string', multiple: true}},
});
const variants = VARIANTS.filter(variant => values.variant?.includes(variant.name) ?? true);
const allFileNames = readdirSync(SCENARIO_DIRECTORY).map(file => basename(file, '.ts'));
const selectors = positionals.length > 0 ? positionals : allFileNames;
const scenarios = (await Promise.all(selectors.map(loadScenarios))).flat();

const [server, browser] = await Promise.all([startDevServer(), launchChromium()]);
const stopPreviewServer = await startPreviewServer();
try {
  for (const variant of variants) {
    for (const scenario of scenarios) {
      await runScenario(browser, server, variant, scenario);
    }
  }
} finally {
  stopPreviewServer();
  await Promise.all([browser.close(), server.stopProcess()]);
}
