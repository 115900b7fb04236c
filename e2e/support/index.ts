export { expect } from '@playwright/test';

export { type ApiSession, connectApi, readPortrait } from './api';
export type { Clock } from './clock';
export { generateCompanyCode, type TestUser } from './company';
export { buildDailyWindows, PROJECT, SITE } from './companyFile';
export { API_URL } from './environment';
export { test } from './fixtures';
export { runManagementCommand } from './management';
export {
  pressButtons,
  setDistance,
  setOnline,
  setPermission,
  switchUser,
  updateDevice,
} from './preview';
export { submitCredentials } from './signInForm';
