import { z } from 'zod';

/**
 * A punch as the phone stores it. Every later release must read this format, so it does not reuse
 * the generated schemas. To change it, add a version and migrate the old one in `queueStorage`.
 */
export const queuedPunchSchema = z.object({
  formatVersion: z.literal(1),
  /** The account that made the punch, and the only one that may see or send it. */
  actorId: z.string(),

  id: z.string(),
  userId: z.string(),
  type: z.enum(['in', 'out']),
  at: z.string(),
  projectId: z.string(),
  siteId: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  locationMocked: z.boolean(),
  method: z.enum(['face', 'selfie', 'gps']),
  photoFileName: z.string().nullable(),
  confirmMissedOut: z.boolean(),
  deviceModel: z.string(),
  appVersion: z.string(),

  // For display until the server has answered.
  userName: z.string(),
  projectName: z.string(),
  siteName: z.string(),
  distanceM: z.number().nullable(),
  workDate: z.string(),
  dayEndAt: z.string(),
  isOutsideWindow: z.boolean(),

  delivery: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending') }),
    // A sent punch is kept for a while, so that an older cached read cannot undo it on screen.
    z.object({
      status: z.literal('sent'),
      sentAt: z.number(),
      flags: z.array(z.string()),
    }),
    z.object({
      status: z.literal('rejected'),
      code: z.string(),
      isStored: z.boolean(),
    }),
  ]),
});

export type QueuedPunch = z.infer<typeof queuedPunchSchema>;

export type PunchDelivery = QueuedPunch['delivery'];

/** Returns why the server refused `punch`, or will refuse it by the phone's own check. */
export function getRefusalCode({
  delivery,
  isOutsideWindow,
}: QueuedPunch): string | null {
  if (delivery.status === 'rejected') {
    return delivery.code;
  }
  return delivery.status === 'pending' && isOutsideWindow
    ? 'outside_window'
    : null;
}

/** Returns the counted punches that a read which began at `requestedAt` may not include. */
export function listPunchesAfterRead(
  punches: readonly QueuedPunch[],
  requestedAt: number,
): QueuedPunch[] {
  return punches.filter(punch =>
    punch.delivery.status === 'sent'
      ? punch.delivery.sentAt >= requestedAt
      : getRefusalCode(punch) === null,
  );
}
