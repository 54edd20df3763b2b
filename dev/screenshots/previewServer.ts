import {spawn} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';

export const PREVIEW_URL = 'http://localhost:8082';
const POLL_INTERVAL_MS = 1000;

function isPreviewRunning(): Promise<boolean> {
  return fetch(`${PREVIEW_URL}/status`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the preview unless it is running. Returns a function that stops what it started. */
export async function startPreviewServer(): Promise<() => void> {
  if (await isPreviewRunning()) {
    return () => undefined;
  }
  const expoArguments = [
    'start',
    'dev/preview',
    '--localhost',
    '--port',
    new URL(PREVIEW_URL).port,
  ];
  const metro = spawn('node_modules/.bin/expo', expoArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while (!(await isPreviewRunning())) {
    if (metro.exitCode !== null) {
      throw new Error(`the preview exited with code ${metro.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => metro.kill();
}
