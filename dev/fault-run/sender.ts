import { setTimeout as sleep } from 'node:timers/promises';

import { createApiClient } from '../../src/api/createApiClient';
import {
  getProfile,
  listDirectReports,
  listOwnAssignments,
} from '../../src/api/generated';
import type { QueuedPunch } from '../../src/domain/queuedPunch';
import type { Credentials } from '../../src/services/auth/createAuthService';
import { selectPendingPunches } from '../../src/store/punchQueueSlice';
import { SITE } from './company';
import type { FaultInjector } from './faultInjector';
import { createPhone, type Phone } from './phone';
import { enqueuePunch, type PunchAttempt } from './phoneFaults';
import { buildPhoto, type PlannedPunch } from './plan';
import type { Random } from './random';

const FAULT_PERCENTAGE = 15;
const POLL_INTERVAL_MS = 200;
const FOREGROUND_INTERVAL_MS = 15_000;
const MAX_PAUSE_MS = 1000;
const OUTSIDE_GEOFENCE_LAT = SITE.lat + 0.01;

/** A signed-in user with a phone, and the ids that their punches need. */
export interface Sender {
  phone: Phone;
  username: string;
  userId: string;
  projectId: string;
  siteId: string;
  directReports: { id: string; username: string }[];
}

export async function signInSender(
  apiUrl: string,
  credentials: Credentials,
): Promise<Sender> {
  const phone = createPhone(apiUrl);
  const { auth, device, tokenStore } = phone.getApp();
  await auth.signIn(credentials);
  const { httpAdapter } = device;
  const client = createApiClient({ apiUrl, httpAdapter }, tokenStore);
  const { user, role } = (await getProfile({ client })).data;
  const [assignment] = (await listOwnAssignments({ client })).data;
  const site = assignment?.project.sites[0];
  if (!site) {
    throw new Error(`username=${user.username} has no assigned site`);
  }
  return {
    phone,
    username: user.username,
    userId: user.id,
    projectId: assignment.project.id,
    siteId: site.id,
    directReports: role.isSupervisor
      ? (await listDirectReports({ client })).data
      : [],
  };
}

async function capturePunch(
  { phone, userId, projectId, siteId, directReports }: Sender,
  punch: PlannedPunch,
): Promise<QueuedPunch> {
  const { id, type, at, workDate, username, photoDigest, refusal } = punch;
  const { photoStore, appInfo } = phone.getApp().device;
  const captureUri = `data:image/jpeg;base64,${buildPhoto(id).toString('base64')}`;
  const member = directReports.find(report => report.username === username);
  return {
    formatVersion: 1,
    id,
    type,
    at,
    actorId: userId,
    userId: member?.id ?? userId,
    projectId,
    siteId,
    lat: refusal ? OUTSIDE_GEOFENCE_LAT : SITE.lat,
    lng: SITE.lng,
    accuracyM: 10,
    locationMocked: false,
    method: photoDigest ? 'selfie' : 'gps',
    photoFileName: photoDigest ? await photoStore.savePhoto(captureUri) : null,
    // The preceding "out" may still be in a queue, which would refuse an unconfirmed "in".
    confirmMissedOut: type === 'in',
    deviceModel: appInfo.deviceModel,
    appVersion: punch.appVersion,
    userName: username,
    projectName: '',
    siteName: SITE.name,
    distanceM: null,
    workDate,
    dayEndAt: at,
    isOutsideWindow: false,
    delivery: { status: 'pending' },
  };
}

/** Makes `punches` in order, and then waits until the queue has delivered them. */
export async function sendPunches(
  sender: Sender,
  punches: PlannedPunch[],
  faultInjector: FaultInjector<PunchAttempt>,
  random: Random,
): Promise<void> {
  const { phone } = sender;
  for (const punch of punches) {
    const hasFault = random.drawInteger(100) < FAULT_PERCENTAGE;
    const makePunch = hasFault ? faultInjector.injectFault : enqueuePunch;
    await makePunch({
      phone,
      random,
      capturePunch: () => capturePunch(sender, punch),
    });
    void phone.getApp().punchQueue.waitForDelivery([punch.id]);
    await sleep(random.drawInteger(MAX_PAUSE_MS));
  }
  // The user reopens the app now and then. Otherwise a run of faults backs off for minutes.
  const intervalId = setInterval(
    () => void phone.getApp().punchQueue.flushQueue(),
    FOREGROUND_INTERVAL_MS,
  );
  while (selectPendingPunches(phone.getApp().store.getState()).length > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
  clearInterval(intervalId);
}
