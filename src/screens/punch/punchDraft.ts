import { v4 as generateUuid } from 'uuid';

import type { PunchMethod, PunchType } from '../../api/generated/types.gen';
import type { LocationFix } from '../../device/location';
import type { AppInfo } from '../../device/system';
import { computeDistanceM } from '../../domain/geofence';
import { isPairOpen } from '../../domain/liveDay';
import type { QueuedPunch } from '../../domain/queuedPunch';
import { computeDayEnd, getCurrentDate } from '../../domain/schedule';
import { hasGeofence, type SiteOption } from '../../domain/siteOptions';
import { countMinutes, toTimestamp } from '../../domain/time';
import {
  getUnclosedPair,
  isInsideWindow,
  type PunchSubject,
} from './punchSubject';

const MINUTES_PER_DAY = 24 * 60;

export interface PunchDraft {
  subject: PunchSubject;
  type: PunchType;
  option: SiteOption;
  fix: LocationFix;
  method: PunchMethod;
  photoFileName: string | null;
  confirmMissedOut: boolean;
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
