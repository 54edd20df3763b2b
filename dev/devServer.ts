// Starts the server's dev entry point on a new database, for acceptance tests and screenshots.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {Socket} from 'node:net';
import {createInterface} from 'node:readline';

import type {
  FlightCreateRequest,
  FlightCreateResult,
  FlightDetail,
  SessionCreateResult,
} from 'types/generated/api';

export type LegInput = FlightCreateRequest['leg'];
export type Plan = 'monthly' | 'lifetime';

export class DevServerClient {
  constructor(readonly url: string) {}

  async sendRequest<Result = undefined>(
    method: string,
    path: string,
    body?: object,
    token?: string,
  ): Promise<Result> {
    const response = await fetch(this.url + path, {
      method,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  /** Calls one of the endpoints in server/dev/controls, such as `flights/changes`. */
  async sendControl(name: string, body?: object): Promise<void> {
    await this.sendRequest('POST', `/dev/${name}`, body);
  }

  createSession(email: string, plan?: Plan): Promise<SessionCreateResult> {
    return this.sendRequest('POST', '/dev/sessions', {email, plan});
  }

  async addAccountFlight(leg: LegInput, token: string): Promise<FlightDetail> {
    return (await this.sendRequest<FlightCreateResult>('POST', '/flights', {leg}, token)).detail;
  }
}

export interface DevServer extends DevServerClient {
  stopProcess: () => Promise<void>;
}

/**
 * With `hasWorker`, tasks run in a Celery worker, so a control returns before they finish. With
 * `isUnreferenced`, the server does not keep this process alive, and stops when this process exits.
 */
export async function startDevServer({
  hasWorker = false,
  isUnreferenced = false,
} = {}): Promise<DevServer> {
  const options = hasWorker ? ['--worker'] : [];
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev.temporary_server', ...options], {
    cwd: 'server',
    env: {...process.env, WEATHER_INPUT_URL: '', OBSERVATION_INPUT_URL: ''},
  });
  const exitEvent = once(serverProcess, 'close');
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk: Buffer) => {
    errorOutput += chunk.toString();
    if (process.env.SHOW_SERVER_LOG) {
      process.stderr.write(chunk);
    }
  });

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    exitEvent.then(() => reject(new Error(`the dev server exited:\n${errorOutput}`)), reject);
  });
  if (isUnreferenced) {
    serverProcess.unref();
    serverProcess.stdio.forEach(pipe => (pipe as Socket).unref());
  }

  async function stopProcess(): Promise<void> {
    serverProcess.stdin.end();
    await exitEvent;
  }

  return Object.assign(new DevServerClient(url), {stopProcess});
}
