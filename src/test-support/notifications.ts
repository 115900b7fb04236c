import { act } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import type { FakeSocket } from '../../dev/stand-ins/fakeSocketServer';
import type { Notification } from '../api/generated/types.gen';
import { buildTimestamp, USER_ID } from './builders';
import type { TestPhone } from './createTestPhone';

/** An unread approval of sick leave on 2 March. */
export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: generateUuid(),
    userId: USER_ID,
    kind: 'approval',
    refId: generateUuid(),
    title: 'Title from the server',
    messageKey: 'request_approved',
    messageParams: {
      requestKind: 'leave',
      leaveType: 'sick',
      startDate: '2027-03-02',
      endDate: '2027-03-02',
    },
    read: false,
    createdAt: buildTimestamp('07:30'),
    ...overrides,
  };
}

export function getLatestSocket({ device }: TestPhone): FakeSocket {
  return device.sockets.at(-1)!;
}

export async function sendServerEvent(
  phone: TestPhone,
  event: object,
): Promise<void> {
  await act(async () => {
    getLatestSocket(phone).sendMessage(JSON.stringify(event));
    await jest.advanceTimersByTimeAsync(100);
  });
}
