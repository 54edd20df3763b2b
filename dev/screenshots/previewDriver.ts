import {join} from 'node:path';

import type {DevServer, LegInput, Plan} from 'dev/devServer';
import {
  PREVIEW_OPTIONS_KEY,
  PREVIEW_TOKEN_KEY,
  type PreviewOptions,
} from 'dev/preview/previewOptions';
import type {Variant} from 'dev/screenshots/variants';
import type {Page} from 'playwright-core';
import {STORAGE_FORMAT_VERSION, STORAGE_KEYS} from 'stores/storageKeys';
import type {FlightDetail} from 'types/generated/api';

const SAMPLE_EMAIL = 'ada@example.com';
const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_DELAY_MS = 500;

/** Drives the preview through one or more states, and captures each. */
export type Scenario = (driver: PreviewDriver) => Promise<void>;

export class PreviewDriver {
  token = '';
  private options: PreviewOptions = {};
  private pendingStorage: Record<string, string> = {};

  constructor(
    readonly page: Page,
    readonly server: DevServer,
    private readonly variant: Variant,
    private readonly outputDirectory: string,
  ) {
    this.writeStore(STORAGE_KEYS.session, {hasSeenWelcome: true});
    this.writeStore(STORAGE_KEYS.settings, {units: variant.units});
  }

  /** Sets the state of a persisted store for the next `openPath`. */
  writeStore(storageKey: string, state: object): void {
    this.pendingStorage[storageKey] = JSON.stringify({state, version: STORAGE_FORMAT_VERSION});
  }

  /** Moves the server's clock now, and the app's clock at the next `openPath`. */
  async setTime(time: string): Promise<void> {
    this.options.timeMs = Date.parse(time);
    await this.server.sendControl('clock', {now: time});
  }

  async signInUser(plan?: Plan): Promise<void> {
    const {token, account} = await this.server.createSession(SAMPLE_EMAIL, plan);
    this.token = token;
    this.pendingStorage[PREVIEW_TOKEN_KEY] = token;
    this.writeStore(STORAGE_KEYS.session, {hasSeenWelcome: true, account});
    await this.server.sendRequest('PATCH', '/account', {units: this.variant.units}, token);
  }

  addFlight(leg: LegInput): Promise<FlightDetail> {
    return this.server.addAccountFlight(leg, this.token);
  }

  /** Starts the app at a path of `LINKING`. What it stored before is kept. */
  async openPath(path: string, {isOnline = true} = {}): Promise<void> {
    const {fontScale} = this.variant;
    const options: PreviewOptions = {...this.options, apiUrl: this.server.url, fontScale, isOnline};
    // A blank page on the preview's origin reaches its storage without starting the app.
    await this.page.route('/blank', route => route.fulfill({contentType: 'text/html', body: ''}));
    await this.page.goto('/blank');
    await this.page.evaluate(values => void Object.assign(localStorage, values), {
      ...this.pendingStorage,
      [PREVIEW_OPTIONS_KEY]: JSON.stringify(options),
    });
    this.pendingStorage = {};
    await this.page.goto(`/${path}`, {timeout: BUNDLE_TIMEOUT_MS});
    await this.waitForText(/\w/);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', {name}).last().click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({visible: true}).first().waitFor();
  }

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DELAY_MS);
    await this.page.screenshot({path: join(this.outputDirectory, `${name}.png`)});
  }

  /** Captures the screen at the height that shows all of its scrolling content. */
  async captureWholePage(name: string): Promise<void> {
    const {width, height} = this.variant.viewport;
    const overflowHeight = await this.page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .filter(element => !element.closest('[aria-hidden=true]'))
          .map(element => element.scrollHeight - element.clientHeight),
      ),
    );
    await this.page.setViewportSize({width, height: height + overflowHeight});
    await this.captureScreen(name);
    await this.page.setViewportSize({width, height});
  }
}
