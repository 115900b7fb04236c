import type { Position } from '../../dev/preview/previewApi';
import type {
  Holiday,
  LeaveType,
  PolicyWindow,
  PunchMethod,
  UserStatus,
} from '../../src/api/generated';
import type { Clock } from './clock';

interface PolicyOptions {
  geofenceRequired?: boolean;
  graceMinutes?: number;
  lateAfter?: string | null;
  windows?: PolicyWindow[];
}

interface RoleOptions {
  isSupervisor?: boolean;
  punchMethod?: PunchMethod;
  selfieFallback?: boolean;
  leaveAllowances?: Partial<Record<LeaveType, number>>;
}

interface UserOptions {
  displayName?: string;
  role?: RoleOptions;
  department?: string;
  designation?: string;
  /** A username. */
  supervisor?: string | null;
  status?: UserStatus;
  hasDevice?: boolean;
  isAdministrator?: boolean;
  email?: string;
  createdAt?: string;
  assignments?: { project: string; from: string; to?: string }[];
}

export interface CompanyOptions<Username extends string = string> {
  policy?: PolicyOptions;
  /** By username. `employee`, `supervisor` and `manager` are adjusted; any other is added. */
  users?: Record<Username, UserOptions>;
  /** Added to SITE. */
  sites?: (Position & { name: string; radiusM: number })[];
  /** Added to PROJECT. */
  projects?: { name: string; sites: string[] }[];
  holidays?: Holiday[];
}

export const SITE = {
  name: 'Riverside Tower',
  lat: 12.9716,
  lng: 77.5946,
  radiusM: 100,
};
export const PROJECT = { name: 'Block B structure', sites: [SITE.name] };

const DEFAULT_USERS: Record<string, UserOptions> = {
  employee: { displayName: 'Asha Rao' },
  supervisor: {
    displayName: 'Daniel Okafor',
    designation: 'Site supervisor',
    role: { isSupervisor: true },
    supervisor: 'manager',
  },
  manager: {
    displayName: 'Helen Moreau',
    designation: 'Project manager',
    role: { isSupervisor: true },
    supervisor: null,
  },
};

export function buildDailyWindows(start: string, end: string): PolicyWindow[] {
  return [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, start, end }));
}

function buildPolicy(options?: PolicyOptions) {
  return {
    name: 'Day shift',
    geofenceRequired: true,
    graceMinutes: 15,
    lateAfter: '08:10',
    windows: buildDailyWindows('08:00', '17:00'),
    ...options,
  };
}

/** Each user has a role of their own, named after the username. */
function buildRole(username: string, options?: RoleOptions) {
  return {
    name: username,
    policy: buildPolicy().name,
    punchMethod: 'gps',
    leaveAllowances: { annual: 18, sick: 10 },
    ...DEFAULT_USERS[username]?.role,
    ...options,
  };
}

function buildUser(username: string, clock: Clock, options?: UserOptions) {
  return {
    username,
    displayName: username,
    department: 'Civil',
    designation: 'Steel fixer',
    supervisor: 'supervisor',
    createdAt: clock.getInstant('00:00'),
    assignments: [{ project: PROJECT.name, from: clock.getDate(-90) }],
    ...DEFAULT_USERS[username],
    ...options,
    role: username,
  };
}

/** Returns the input of `manage.py load_company`. */
export function buildCompanyFile(
  { code, password, clock }: { code: string; password: string; clock: Clock },
  {
    policy,
    users = {},
    sites = [],
    projects = [],
    holidays = [],
  }: CompanyOptions,
) {
  const usernames = Object.keys({ ...DEFAULT_USERS, ...users });
  return {
    company: { code, name: 'Northbuild', timezone: clock.timezone },
    policies: [buildPolicy(policy)],
    roles: usernames.map(username =>
      buildRole(username, users[username]?.role),
    ),
    sites: [SITE, ...sites],
    projects: [PROJECT, ...projects],
    holidays,
    users: usernames.map(username => ({
      ...buildUser(username, clock, users[username]),
      password,
    })),
  };
}
