import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_API_PORT = '8000';
const POLL_INTERVAL_MS = 500;

const {
  API_PORT = DEFAULT_API_PORT,
  METRO_PORT = '8081',
  DEV_HOST,
} = process.env;
const bindHost = DEV_HOST ? '0.0.0.0' : LOOPBACK_HOST;
const apiUrl = `http://${LOOPBACK_HOST}:${API_PORT}`;
const metroUrl = `http://${LOOPBACK_HOST}:${METRO_PORT}`;

const COMMANDS = [
  {
    name: 'server',
    command: `.venv/bin/python manage.py runserver ${bindHost}:${API_PORT}`,
    cwd: SERVER_DIRECTORY,
  },
  {
    name: 'celery',
    command:
      '.venv/bin/python -m celery --quiet --app config.celery worker --beat --concurrency 1 --without-mingle --without-gossip',
    cwd: SERVER_DIRECTORY,
    env: { DJANGO_SETTINGS_MODULE: 'config.settings.development' },
  },
  {
    name: 'metro',
    command: `react-native start --config dev/metro.config.js --host ${bindHost} --port ${METRO_PORT} --no-interactive`,
    cwd: ROOT_DIRECTORY,
  },
];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPort(variableName: string, port: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port), bindHost), 'listening');
  } catch {
    exitWithError(
      `Port ${port} is in use or invalid. Free it, or set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
}

function runManagementCommand(name: string): void {
  const { status } = spawnSync(PYTHON_PATH, ['manage.py', name], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await waitUntilReachable(`${apiUrl}/api/v1/health`);
  await waitUntilReachable(`${metroUrl}/status`);
  const query = API_PORT === DEFAULT_API_PORT ? '' : `?apiUrl=${apiUrl}`;
  console.log(`
Crewmark is running. Ctrl-C stops it.
  Preview      ${metroUrl}/dev/${query}
  Back office  ${apiUrl}/admin/
  API_URL      ${DEV_HOST ? `http://${DEV_HOST}:${API_PORT}` : apiUrl}
  Logins       dev/README.md
`);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError('server/.venv is missing. Run: poetry -C server install');
  }
  await checkPort('API_PORT', API_PORT);
  await checkPort('METRO_PORT', METRO_PORT);
  runManagementCommand('prepare_database');
  runManagementCommand('load_demo');

  const { result } = concurrently(COMMANDS, {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  void printAddressesWhenReady();
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

void startDevelopment();
