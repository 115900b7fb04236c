import demoCompany from '../../dev/demo-company.json';
import { fetchCompany } from './api';
import { type Clock, createClock } from './clock';
import { generateCompanyCode, type TestUser } from './company';
import { runManagementCommand } from './management';

const HISTORY_DAY_COUNT = 14;

export interface Demo {
  clock: Clock;
  /** `username` is one of dev/demo-logins.json. */
  getUser: (username: string) => TestUser;
}

/** Loads a copy of the demo company under a new code. */
export async function loadDemo(): Promise<Demo> {
  const companyCode = generateCompanyCode();
  await runManagementCommand([
    'load_demo',
    `--code=${companyCode}`,
    `--history-days=${HISTORY_DAY_COUNT}`,
  ]);
  const { timezone } = await fetchCompany(companyCode);

  return {
    clock: createClock(timezone),
    getUser(username) {
      const user = demoCompany.users.find(
        candidate => candidate.username === username,
      );
      if (!user?.password) {
        throw new Error(`username=${username} is not a demo login`);
      }
      const { password, displayName } = user;
      return { companyCode, username, password, displayName };
    },
  };
}
