import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PunchType } from '../../src/api/generated';
import { buildInstant, MINUTE_MS, toTimestamp } from '../../src/domain/time';
import { ROOT_DIRECTORY } from '../scripts/paths';
import { COMPANY, type Member, MEMBERS, WORK_DATES } from './company';
import type { Random } from './random';

const MAX_INTERVAL_MINUTES = 140;
const PORTRAIT = readFileSync(
  path.join(ROOT_DIRECTORY, 'dev/portraits/astronaut-probe.jpg'),
);
const DAILY_PUNCHES = [
  { type: 'in', refusal: 'outside_geofence' },
  { type: 'in', refusal: null },
  { type: 'out', refusal: null },
  { type: 'in', refusal: null },
  { type: 'out', refusal: null },
] as const;

export interface PlannedPunch {
  id: string;
  username: string;
  actorUsername: string;
  type: PunchType;
  at: string;
  workDate: string;
  photoDigest: string | null;
  refusal: 'outside_geofence' | null;
  /** One of the last fields of a request, so a truncated request lacks it. */
  appVersion: string;
}

/** What the phones send and the server must then hold. The input of `manage.py check_fault_run`. */
export interface Plan {
  /** Oldest first. */
  punches: PlannedPunch[];
  days: { username: string; date: string; workedMinutes: number }[];
}

/** The trailing bytes make each punch's photo unique. */
export function buildPhoto(punchId: string): Buffer {
  return Buffer.concat([PORTRAIT, Buffer.from(punchId)]);
}

function planDay(member: Member, date: string, random: Random): Plan {
  const { username, shift, position, senderUsernames } = member;
  let minuteStart = buildInstant(date, shift.start, COMPANY.timezone);
  let workedMinutes = 0;
  const punches = DAILY_PUNCHES.map(({ type, refusal }) => {
    const intervalMinutes = 1 + random.drawInteger(MAX_INTERVAL_MINUTES);
    minuteStart += intervalMinutes * MINUTE_MS;
    workedMinutes += type === 'out' ? intervalMinutes : 0;
    const id = random.drawUuid();
    const actorUsername = random.drawItem(senderUsernames);
    const hasPhoto = actorUsername !== username || position.method === 'selfie';
    return {
      id,
      username,
      actorUsername,
      type,
      at: toTimestamp(minuteStart + random.drawInteger(MINUTE_MS)),
      workDate: date,
      photoDigest: hasPhoto
        ? createHash('sha256').update(buildPhoto(id)).digest('hex')
        : null,
      refusal,
      appVersion: '1.0.0',
    };
  });
  return { punches, days: [{ username, date, workedMinutes }] };
}

export function buildPlan(random: Random): Plan {
  const dayPlans = MEMBERS.flatMap(member =>
    WORK_DATES.map(date => planDay(member, date, random)),
  );
  return {
    punches: dayPlans
      .flatMap(({ punches }) => punches)
      .sort((first, second) => first.at.localeCompare(second.at)),
    days: dayPlans.flatMap(({ days }) => days),
  };
}
