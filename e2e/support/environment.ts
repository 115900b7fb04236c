import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

const {
  CHROMIUM_PATH,
  DATABASE_URL = 'postgres:///crewmark',
  E2E_API_PORT = '8001',
  E2E_PREVIEW_PORT = '8082',
  E2E_REDIS_DATABASE = '15',
  PATH = '',
  REDIS_URL = 'redis://127.0.0.1:6379/0',
} = process.env;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;

function replacePath(
  address: string,
  getPath: (currentPath: string) => string,
): string {
  const url = new URL(address);
  url.pathname = getPath(url.pathname);
  return url.href;
}

/** Separates the tests' database, Redis database and photos from those of `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: replacePath(DATABASE_URL, name => `${name}_e2e`),
  REDIS_URL: replacePath(REDIS_URL, () => `/${E2E_REDIS_DATABASE}`),
  MEDIA_ROOT: path.join(ROOT_DIRECTORY, 'test-results/media'),
  LOG_LEVEL: 'ERROR',
  // Each test starts Python, which is three times slower where bytecode caching is off.
  PYTHONDONTWRITEBYTECODE: '',
  PYTHONPYCACHEPREFIX: path.join(ROOT_DIRECTORY, 'build/pycache'),
};

export function findChromium(): string {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
