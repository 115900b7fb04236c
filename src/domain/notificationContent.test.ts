import { createI18n } from '../i18n/createI18n';
import { buildTimestamp, MONDAY, TIMEZONE } from '../test-support/builders';
import { buildNotification } from '../test-support/notifications';
import { createFormatter } from './formatter';
import { describeNotification } from './notificationContent';

const { t } = createI18n('en');
const DATES = { startDate: MONDAY, endDate: MONDAY };

it.each([
  [
    'Sick leave approved',
    '1 Mar, half day',
    'request_approved',
    { ...DATES, requestKind: 'leave', leaveType: 'sick', halfDay: true },
  ],
  [
    'Overtime rejected',
    '1 Mar, 1h 30m',
    'request_rejected',
    { ...DATES, requestKind: 'overtime', overtimeMinutes: 90 },
  ],
  [
    'Correction requested',
    'Luis Vega · 1 Mar',
    'request_filed',
    { ...DATES, requestKind: 'correction', memberName: 'Luis Vega' },
  ],
  [
    'Punch in rejected',
    'Mon 1 Mar, 08:05',
    'punch_rejected',
    { punchType: 'in', at: buildTimestamp('08:05') },
  ],
  [
    'You have not punched out',
    'Your shift ended at 17:00',
    'punch_out_reminder',
    { at: buildTimestamp('17:00') },
  ],
  ['Title from the server', '', 'unknown_message_key', {}],
])('writes "%s" and "%s" for %s', (title, body, messageKey, messageParams) => {
  const notification = buildNotification({ messageKey, messageParams });

  expect(
    describeNotification(notification, t, createFormatter(t, TIMEZONE)),
  ).toEqual({ title, body });
});
