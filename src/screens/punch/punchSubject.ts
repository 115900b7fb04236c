import { v4 as generateUuid } from 'uuid';

import type {
  Pair,
  PunchMethod,
  PunchType,
} from '../../api/generated/types.gen';
import type { LocationFix } from '../../device/location';
import type { AppInfo } from '../../device/system';
import { computeDistanceM } from '../../domain/geofence';
import { isPairOpen } from '../../domain/liveDay';
import type { QueuedPunch } from '../../domain/queuedPunch';
import {
  computeDayEnd,
  findWorkDate,
  getCurrentDate,
  type Schedule,
} from '../../domain/schedule';
import { hasGeofence, type SiteOption } from '../../domain/siteOptions';
import { countMinutes, toTimestamp } from '../../domain/time';

const MINUTES_PER_DAY = 24 * 60;

/** The person whom a punch is for. */
export interface PunchSubject {
  id: string;
  displayName: string;
  schedule: Schedule;
  latestPair: Pair | null;
}

export interface PunchDraft {
  subject: PunchSubject;
  type: PunchType;
  option: SiteOption;
  fix: LocationFix;
  method: PunchMethod;
  photoFileName: string | null;
  confirmMissedOut: boolean;
}

export function isInsideWindow(
  { schedule }: PunchSubject,
  now: number,
): boolean {
  return findWorkDate(schedule, now) !== null;
}

/** An "out" outside the window is refused wherever it is made, but is sent to record its time. */
export function isEvidenceOnly(
  subject: PunchSubject,
  type: PunchType,
): boolean {
  return type === 'out' && !isInsideWindow(subject, Date.now());
}

export function getOpenPair(
  { latestPair }: PunchSubject,
  now: number,
): Pair | null {
  return latestPair && isPairOpen(latestPair, now) ? latestPair : null;
}

/** Returns the pair that a new "in" would leave without an "out", whether or not it is still open. */
export function getUnclosedPair({ latestPair }: PunchSubject): Pair | null {
  return latestPair?.outAt === null ? latestPair : null;
}

/** Stamps `draft` with a new id and the current time. */
export function buildQueuedPunch(
  draft: PunchDraft,
  actorId: string,
  appInfo: AppInfo,
): QueuedPunch {
  const {
    subject,
    type,
    option: { project, site },
    fix,
  } = draft;
  const now = Date.now();
  const workDate = getWorkDate(subject, type, now);
  return {
    formatVersion: 1,
    actorId,
    id: generateUuid(),
    userId: subject.id,
    type,
    at: toTimestamp(now),
    projectId: project.id,
    siteId: site.id,
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    locationMocked: fix.isMocked,
    method: draft.method,
    photoFileName: draft.photoFileName,
    confirmMissedOut: draft.confirmMissedOut,
    deviceModel: appInfo.deviceModel,
    appVersion: appInfo.appVersion,
    userName: subject.displayName,
    projectName: project.name,
    siteName: site.name,
    distanceM: hasGeofence(site) ? computeDistanceM(fix, site) : null,
    workDate,
    dayEndAt: toTimestamp(computeDayEnd(subject.schedule, workDate, now)),
    isOutsideWindow: !isInsideWindow(subject, now),
    delivery: { status: 'pending' },
  };
}

function getWorkDate(
  subject: PunchSubject,
  type: PunchType,
  now: number,
): string {
  const pair = type === 'out' ? getUnclosedPair(subject) : null;
  // An "out" after day end closes nothing, but its correction is for the pair's date.
  const isPairRecent =
    pair &&
    (isPairOpen(pair, now) || countMinutes(pair.inAt, now) < MINUTES_PER_DAY);
  return isPairRecent ? pair.workDate : getCurrentDate(subject.schedule, now);
}
