import type { PunchDelivery } from '../../src/domain/queuedPunch';
import {
  selectQueuedPunches,
  selectRejectedPunches,
} from '../../src/store/punchQueueSlice';
import type { PlannedPunch } from './plan';
import type { Sender } from './sender';

function describeDelivery(delivery: PunchDelivery | undefined): string {
  return delivery?.status === 'rejected'
    ? delivery.code
    : (delivery?.status ?? 'missing');
}

/** Returns one message per difference between the phone's state and the `punches` that it made. */
export async function checkPhone(
  { phone, username }: Sender,
  punches: PlannedPunch[],
): Promise<string[]> {
  const { store, device } = phone.getApp();
  const queuedPunches = selectQueuedPunches(store.getState());
  const differences = punches.flatMap(({ id, refusal }) => {
    const expected = refusal ?? 'sent';
    const actual = describeDelivery(
      queuedPunches.find(punch => punch.id === id)?.delivery,
    );
    return actual === expected
      ? []
      : [`delivery ${id}: expected=${expected} actual=${actual}`];
  });

  // A refused punch keeps its photo until the user dismisses it.
  const expectedPhotos = selectRejectedPunches(store.getState())
    .flatMap(({ photoFileName }) => photoFileName ?? [])
    .sort()
    .join();
  const actualPhotos = (await device.photoStore.listPhotos()).sort().join();
  if (actualPhotos !== expectedPhotos) {
    differences.push(
      `phone photos ${username}: expected=${expectedPhotos} actual=${actualPhotos}`,
    );
  }
  return differences;
}
