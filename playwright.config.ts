import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './dev/scripts/paths';
import {
  API_URL,
  findChromium,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const MANAGE_COMMAND = '.venv/bin/python manage.py';
const STARTUP_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: `${MANAGE_COMMAND} prepare_database --recreate && ${MANAGE_COMMAND} runserver --noreload ${new URL(API_URL).host}`,
      cwd: SERVER_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/api/v1/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: 'npx tsx e2e/support/servePreview.ts',
      cwd: ROOT_DIRECTORY,
      url: `${PREVIEW_URL}/dev/`,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
