// The shared page in Chromium, with updates from a Celery worker process through Redis.
import {launchChromium} from 'dev/chromium';
import {type DevServer, startDevServer} from 'dev/devServer';
import type {Browser, BrowserContextOptions, Page, WebSocketRoute} from 'playwright-core';
import type {ShareResult} from 'types/generated/api';

const LEG = {flightNumber: 'UA 523', date: '2027-07-15', origin: 'SFO', destination: 'JFK'};
const UNAVAILABLE_TEXT = 'This link is no longer available';

let server: DevServer;
let browser: Browser;
let token: string;
let sharePath: string;
let pageUrl: string;

beforeAll(async () => {
  [server, browser] = await Promise.all([startDevServer({hasWorker: true}), launchChromium()]);
});

afterAll(async () => {
  await Promise.all([browser.close(), server.stopProcess()]);
});

beforeEach(async () => {
  await server.sendControl('clock', {now: '2027-07-15T15:41:00Z'});
  await server.sendControl('flights/changes', {...LEG, gateDep: 'B4'});
  ({token} = await server.createSession('ada@example.com'));
  const {flight} = await server.addAccountFlight({kind: 'listed', ...LEG}, token);
  sharePath = `/flights/${flight.id}/share`;
  pageUrl = (await server.sendRequest<ShareResult>('POST', sharePath, undefined, token)).url;
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  await server.sendRequest('DELETE', '/account', undefined, token);
});

async function createPage(options: BrowserContextOptions = {}): Promise<Page> {
  const page = await browser.newPage({timezoneId: 'Europe/London', ...options});
  // Shorter than the page's refresh interval, so that only the socket can deliver an update.
  page.setDefaultTimeout(50_000);
  return page;
}

async function openLink(page: Page): Promise<void> {
  await Promise.all([page.waitForResponse(/\?map=/), page.goto(pageUrl)]);
}

async function changeGate(gateDep: string): Promise<void> {
  await server.sendControl('flights/changes', {...LEG, gateDep});
  await server.sendControl('periodic-tasks');
}

async function expectText(page: Page, text: string): Promise<void> {
  const locator = page.getByRole('main').getByText(text, {exact: true});
  await expect(locator.waitFor()).resolves.toBeUndefined();
}

test('a gate change from the worker reaches an open page, which keeps its land', async () => {
  const page = await createPage();
  await openLink(page);
  await expectText(page, 'B4');

  await changeGate('<b>B9</b>');

  await expectText(page, '<b>B9</b>');
  expect(await page.locator('#land').getAttribute('d')).toMatch(/^M/);
});

test('stopping the share makes an open page unavailable', async () => {
  const page = await createPage();
  await openLink(page);

  await server.sendRequest('DELETE', sharePath, undefined, token);

  await expectText(page, UNAVAILABLE_TEXT);
  expect(await page.content()).not.toContain('UA 523');
});

test('an open page finds that its link has expired', async () => {
  const page = await createPage();
  await page.clock.install();
  await openLink(page);

  await server.sendControl('clock', {now: '2027-07-17T01:05:00Z'});
  await page.clock.fastForward('01:00');

  await expectText(page, UNAVAILABLE_TEXT);
});

test('a page catches up after a reconnect', async () => {
  const page = await createPage();
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer();
    sockets.push(socket);
  });
  await openLink(page);
  // A change of the clock emits no event.
  await server.sendControl('clock', {now: '2027-07-15T20:30:00Z'});

  await sockets[0].close();

  await expectText(page, 'Departure not confirmed yet');
});

test('a page shows the viewer’s time, with no error and no request to another host', async () => {
  const page = await createPage();
  const origins = new Set<string>();
  const consoleMessages: string[] = [];
  page.on('request', request => origins.add(new URL(request.url()).origin));
  page.on('console', message => consoleMessages.push(message.text()));

  await openLink(page);

  await expectText(page, 'Fri, Jul 16, 2:05 AM your time');
  expect([...origins]).toEqual([server.url]);
  expect(consoleMessages).toEqual([]);
});

test('a page reads without JavaScript', async () => {
  const page = await createPage({javaScriptEnabled: false});

  await page.goto(pageUrl);

  await expectText(page, 'Expected in New York at 9:05 PM.');
});
