// Prepares the development database, then runs the API, the worker, the scheduler and Metro.
import {spawn, spawnSync} from 'node:child_process';
import {existsSync, mkdirSync} from 'node:fs';

import {concurrently} from 'concurrently';

const LOOPBACK_HOST = '127.0.0.1';
const SERVER_INSTALL_COMMAND =
  'micromamba create -y -p ./server/.venv -f server/conda-linux-64.lock.yml';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
const port = process.env.DEV_API_PORT ?? '8400';
const apiUrl = `http://${host}:${port}`;
Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: apiUrl,
  PUBLIC_URL: apiUrl,
  PYTHONUNBUFFERED: '1',
});

if (!existsSync('server/.venv')) {
  console.error(`server/.venv is missing: run ${SERVER_INSTALL_COMMAND}`);
  process.exit(1);
}
mkdirSync('server/var', {recursive: true});
const preparation = spawnSync('.venv/bin/python', ['-m', 'dev.prepare'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
The API is at ${apiUrl}, and sign-in codes are printed here. To open the app:
  in a simulator    press i or a, with a development build installed
  on a phone        restart with DEV_HOST set to this computer's address, then scan the QR code
  in a browser      run npm run preview in another terminal
Try flight UA 523. Ctrl-C stops everything.
`);

const celery = '.venv/bin/celery --quiet --app dev.worker';
const server = concurrently(
  [
    {name: 'api', command: `.venv/bin/flask --app dev.wsgi run --reload -h ${host} -p ${port}`},
    {name: 'worker', command: `${celery} worker --concurrency 3 --loglevel INFO`},
    {name: 'scheduler', command: `${celery} beat --schedule var/celery-schedule`},
  ],
  {cwd: 'server', killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);

// Metro keeps the terminal, because its QR code and keyboard shortcuts need one.
const metroHostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
const metro = spawn(
  'node_modules/.bin/expo',
  ['start', 'dev', '--dev-client', metroHostOption, ...process.argv.slice(2)],
  {stdio: 'inherit'},
);
metro.on('exit', () => server.commands.forEach(command => command.kill()));

await server.result.catch(() => {
  process.exitCode = 1;
});
metro.kill();
