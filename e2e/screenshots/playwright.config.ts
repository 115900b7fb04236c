import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const { SCREENSHOT_LANGUAGE = 'es' } = process.env;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  fullyParallel: false,
  timeout: 300_000,
  projects: [
    { name: 'standard', use: { locale: 'en' } },
    {
      name: 'small',
      use: {
        locale: SCREENSHOT_LANGUAGE,
        viewport: { width: 360, height: 640 },
      },
    },
  ],
});
