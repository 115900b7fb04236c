import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import type { Credentials } from '../../dev/preview/previewApi';
import type { Clock } from './clock';
import { buildCompanyFile, type CompanyOptions } from './companyFile';
import { runManagementCommand } from './management';

export interface TestUser extends Credentials {
  displayName: string;
}

export type TestCompany<Username extends string = never> = Record<
  'employee' | 'supervisor' | 'manager',
  TestUser
> &
  Record<Username, TestUser>;

export function generateCompanyCode(): string {
  return randomBytes(5).toString('hex').toUpperCase();
}

/** Creates a company on the server and returns its users by username. */
export async function loadCompany<Username extends string>(
  clock: Clock,
  options: CompanyOptions<Username> = {},
): Promise<TestCompany<Username>> {
  const code = generateCompanyCode();
  const password = randomUUID();
  const companyFile = buildCompanyFile({ code, password, clock }, options);
  const filePath = test.info().outputPath(`${code}.json`);
  await writeFile(filePath, JSON.stringify(companyFile));
  await runManagementCommand(['load_company', '--skip-checks', filePath]);

  return Object.fromEntries(
    companyFile.users.map(({ username, displayName }) => [
      username,
      { companyCode: code, username, password, displayName },
    ]),
  ) as TestCompany<Username>;
}
