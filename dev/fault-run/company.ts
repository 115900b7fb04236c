import { addDays, getLocalDate } from '../../src/domain/time';

const CREW_COUNT = 10;
const DAY_COUNT = 8;

export const COMPANY = {
  code: 'FAULTRUN',
  name: 'Fault run',
  timezone: 'Asia/Kolkata',
};
export const SITE = { name: 'Yard', lat: 12.9716, lng: 77.5946, radiusM: 100 };
const PROJECT = { name: 'Bridge', sites: [SITE.name] };

const DAY_SHIFT = { name: 'Day', start: '06:00', end: '18:00' };
const NIGHT_SHIFT = { name: 'Night', start: '20:00', end: '08:00' };
const SHIFTS = [DAY_SHIFT, NIGHT_SHIFT];

// The punches of a "mixed" member leave from two phones, so they arrive out of order.
const CREW_POSITIONS = [
  { name: 'supervisor', method: 'gps', senders: ['supervisor'] },
  { name: 'gps', method: 'gps', senders: ['gps'] },
  { name: 'selfie', method: 'selfie', senders: ['selfie'] },
  { name: 'proxied', method: 'gps', senders: ['supervisor'] },
  { name: 'mixed', method: 'gps', senders: ['mixed', 'supervisor'] },
];

/** Oldest first. Yesterday is left out, because its night shift may still be running. */
export const WORK_DATES = Array.from({ length: DAY_COUNT }, (_, index) =>
  addDays(getLocalDate(Date.now(), COMPANY.timezone), index - DAY_COUNT - 1),
);

export const MEMBERS = [...Array(CREW_COUNT).keys()].flatMap(crewIndex =>
  CREW_POSITIONS.map(position => ({
    position,
    shift: crewIndex % 2 === 0 ? DAY_SHIFT : NIGHT_SHIFT,
    username: position.name + crewIndex,
    supervisor:
      position.name === 'supervisor' ? null : `supervisor${crewIndex}`,
    senderUsernames: position.senders.map(name => name + crewIndex),
  })),
);

export type Member = (typeof MEMBERS)[number];

/** Returns the input of `manage.py load_company`. */
export function buildCompanyFile(password: string): object {
  return {
    company: COMPANY,
    policies: SHIFTS.map(({ name, start, end }) => ({
      name,
      geofenceRequired: true,
      windows: [...Array(7).keys()].map(weekday => ({ weekday, start, end })),
    })),
    roles: SHIFTS.flatMap(shift =>
      CREW_POSITIONS.map(position => ({
        name: `${shift.name} ${position.name}`,
        policy: shift.name,
        isSupervisor: position.name === 'supervisor',
        punchMethod: position.method,
      })),
    ),
    sites: [SITE],
    projects: [PROJECT],
    users: MEMBERS.map(({ username, supervisor, shift, position }) => ({
      username,
      password,
      supervisor,
      displayName: username,
      role: `${shift.name} ${position.name}`,
      assignments: [{ project: PROJECT.name, from: WORK_DATES[0] }],
    })),
  };
}
