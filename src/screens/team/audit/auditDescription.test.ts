import { createFormatter } from '../../../domain/formatter';
import { createI18n } from '../../../i18n/createI18n';
import {
  buildTimestamp,
  MONDAY,
  TIMEZONE,
} from '../../../test-support/builders';
import { buildAuditEntry } from '../../../test-support/team';
import { describeAuditEntry } from './auditDescription';

const { t } = createI18n('en');
const PUNCH = { type: 'in', at: buildTimestamp('08:00'), siteName: 'Yard' };
const DATES = { startDate: MONDAY, endDate: MONDAY };

it.each([
  [
    'proxy_punch',
    { ...PUNCH, outcome: 'flagged', reason: 'delayed_sync' },
    { title: 'Punched in by Daniel', detail: 'Mon 1 Mar, 08:00 · Yard' },
  ],
  [
    'proxy_punch',
    { ...PUNCH, outcome: 'rejected', reason: 'face_mismatch' },
    {
      title: 'Punch in by Daniel was refused',
      detail: 'Mon 1 Mar, 08:00 · Face not recognised',
    },
  ],
  [
    'punch_reviewed',
    { ...PUNCH, outcome: 'rejected', comment: 'Not her' },
    { title: 'Daniel rejected a punch', comment: 'Not her' },
  ],
  [
    'request_filed',
    { ...DATES, requestKind: 'leave', leaveType: 'sick', status: 'pending' },
    { title: 'Daniel filed leave', detail: 'Sick leave · 1 Mar' },
  ],
  [
    'request_decided',
    {
      ...DATES,
      requestKind: 'overtime',
      overtimeMinutes: 90,
      status: 'approved',
    },
    { title: 'Daniel approved overtime', detail: '1h 30m · 1 Mar' },
  ],
  [
    'face_enrolled',
    { consentAt: PUNCH.at, isReplacement: true },
    {
      title: 'Daniel enrolled their face again',
      detail: 'Consent given at 08:00',
    },
  ],
  [
    'face_deleted',
    { userStatus: 'disabled' },
    { title: 'Daniel deleted their face data', detail: 'Account disabled' },
  ],
  ['report_exported', {}, { title: 'Daniel exported a report' }],
  ['action_of_a_newer_server', {}, { title: 'Daniel changed a record' }],
])('describes action=%s', (action, details, expected) => {
  const entry = buildAuditEntry(action, details);

  expect(
    describeAuditEntry(entry, t, createFormatter(t, TIMEZONE)),
  ).toMatchObject(expected);
});
