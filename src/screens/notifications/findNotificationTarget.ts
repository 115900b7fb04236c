import type { Pair } from '../../api/generated/types.gen';
import type { NotificationData } from '../../device/notifications';
import { findWorkDate, type Schedule } from '../../domain/schedule';
import { truncateToMinute } from '../../domain/time';
import type { RootStackParamList } from '../../types/navigation';

type Target = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

interface PunchContext {
  schedule: Schedule;
  openPair: Pair | null;
  now: number;
}

/** Returns the screen that a tap on a notification opens. */
export function findNotificationTarget(
  data: NotificationData,
  { schedule, openPair, now }: PunchContext,
): Target {
  const { messageKey, refId, workDate: date, windowClosesAt } = data;
  if (date && windowClosesAt) {
    const isWindowClosed = truncateToMinute(now) > Date.parse(windowClosesAt);
    const isPunchIn = messageKey === 'punch_in_reminder';
    const isPunchDue = isPunchIn
      ? !openPair && !isWindowClosed
      : openPair?.workDate === date && findWorkDate(schedule, now) !== null;
    if (isPunchDue) {
      return { name: 'Punch' };
    }
    const name = !isPunchIn && isWindowClosed ? 'Correction' : 'DayDetail';
    return { name, params: { date } };
  }
  if (!refId) {
    return { name: 'Notifications' };
  }
  return messageKey === 'punch_rejected'
    ? { name: 'PunchDetail', params: { punchId: refId } }
    : { name: 'RequestDetail', params: { requestId: refId } };
}
