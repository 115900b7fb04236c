import type { TFunction } from 'i18next';

import type { MessageParams, Notification } from '../api/generated/types.gen';
import type { NotificationData } from '../device/notifications';
import { type Formatter, joinDetails } from './formatter';

/** A notification from the server, or a local reminder, which has no `id` or `title`. */
export type NotificationContent = Partial<Pick<Notification, 'id' | 'title'>> &
  Pick<Notification, 'userId' | 'refId' | 'messageKey' | 'messageParams'>;

interface NotificationText {
  title: string;
  body: string;
}

/** Puts a notification into the user's language. One that this release does not know keeps its `title`. */
export function describeNotification(
  { messageKey, messageParams: params, title = '' }: NotificationContent,
  t: TFunction,
  formatter: Formatter,
): NotificationText {
  if (
    messageKey === 'punch_in_reminder' ||
    messageKey === 'punch_out_reminder'
  ) {
    const time = formatter.formatTime(params.at ?? null);
    return {
      title: t(`notifications.${messageKey}.title`, { time }),
      body: t(`notifications.${messageKey}.body`, { time }),
    };
  }
  const variant = params.leaveType ?? params.requestKind ?? params.punchType;
  return {
    title: t(`notifications.titles.${messageKey}.${variant}`, {
      defaultValue: title,
    }),
    body: joinDetails(params.memberName, describePeriod(params, t, formatter)),
  };
}

/** Returns what `findNotificationTarget` needs, as the strings that a system notification can carry. */
export function buildNotificationData({
  id = '',
  userId,
  refId,
  messageKey,
  messageParams: { workDate = '', windowClosesAt = '' },
}: NotificationContent): NotificationData {
  return { id, userId, refId, messageKey, workDate, windowClosesAt };
}

function describePeriod(
  { at, startDate, endDate, halfDay, overtimeMinutes }: MessageParams,
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  if (!startDate || !endDate) {
    return at && formatter.formatDateTime(at);
  }
  const date = formatter.formatDateRange({ from: startDate, to: endDate });
  if (overtimeMinutes) {
    return `${date}, ${formatter.formatDuration(overtimeMinutes)}`;
  }
  return halfDay ? t('notifications.halfDay', { date }) : date;
}
