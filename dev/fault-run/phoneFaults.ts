import { setTimeout as sleep } from 'node:timers/promises';

import type { QueuedPunch } from '../../src/domain/queuedPunch';
import type { Faults } from './faultInjector';
import type { Phone } from './phone';
import type { Random } from './random';

const MAX_SEND_TIME_MS = 300;

/** A punch that the user is about to make. Every fault leaves it in the queue. */
export interface PunchAttempt {
  phone: Phone;
  random: Random;
  /** Saves the photo, as the camera step does. */
  capturePunch: () => Promise<QueuedPunch>;
}

export async function enqueuePunch({
  phone,
  capturePunch,
}: PunchAttempt): Promise<void> {
  await phone.getApp().punchQueue.enqueuePunch(await capturePunch());
}

export const PHONE_FAULTS: Faults<PunchAttempt> = {
  async 'app killed after the capture'(attempt) {
    await attempt.capturePunch();
    await attempt.phone.restartApp();
    await enqueuePunch(attempt);
  },
  async 'app killed while sending'(attempt) {
    await enqueuePunch(attempt);
    void attempt.phone.getApp().punchQueue.flushQueue();
    await sleep(attempt.random.drawInteger(MAX_SEND_TIME_MS));
    await attempt.phone.restartApp();
  },
  async 'access token invalidated'(attempt) {
    const { tokenStore } = attempt.phone.getApp();
    const session = tokenStore.getSession();
    if (!session) {
      throw new Error('A fault signed the user out');
    }
    await tokenStore.saveSession({
      ...session,
      token: attempt.random.drawUuid(),
    });
    await attempt.phone.restartApp();
    await enqueuePunch(attempt);
  },
};
