/** Puts audit entries into the user's words. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AuditEntry } from '../../../api/generated/types.gen';
import {
  zLeaveType,
  zPunchOutcome,
  zPunchType,
  zRequestStatus,
  zUserStatus,
} from '../../../api/generated/zod.gen';
import { type Formatter, joinDetails } from '../../../domain/formatter';
import { getRefusalTitle } from '../../../domain/punchMessages';

const punchEventSchema = z.object({
  action: z.enum(['proxy_punch', 'punch_reviewed']),
  type: zPunchType,
  at: z.string(),
  siteName: z.string(),
  outcome: zPunchOutcome,
  reason: z.string().nullish(),
  comment: z.string().nullish(),
});

const requestEventSchema = z.object({
  action: z.enum(['request_filed', 'request_decided']),
  requestKind: z.enum(['leave', 'correction', 'overtime']),
  status: zRequestStatus,
  startDate: z.string(),
  endDate: z.string(),
  leaveType: zLeaveType.nullish(),
  overtimeMinutes: z.number().nullish(),
  comment: z.string().nullish(),
});

// The API types `details` as a free-form map, because entries are never migrated.
const eventSchema = z.discriminatedUnion('action', [
  punchEventSchema,
  requestEventSchema,
  z.object({
    action: z.literal('face_enrolled'),
    consentAt: z.string(),
    isReplacement: z.boolean(),
  }),
  z.object({ action: z.literal('face_deleted'), userStatus: zUserStatus }),
  z.object({ action: z.literal('report_exported') }),
]);

export interface AuditDescription {
  /** What the entry's `entityId` identifies. */
  entityType: 'punch' | 'request' | 'enrolment' | 'other';
  title: string;
  detail?: string;
  /** The time of the punch, which `detail` shows. */
  punchedAt?: string;
  comment?: string | null;
}

export function describeAuditEntry(
  { action, details, actorName: actor }: AuditEntry,
  t: TFunction,
  formatter: Formatter,
): AuditDescription {
  const event = eventSchema.safeParse({ ...details, action }).data;
  switch (event?.action) {
    case 'proxy_punch':
    case 'punch_reviewed':
      return describePunchEvent(event, actor, t, formatter);
    case 'request_filed':
    case 'request_decided':
      return describeRequestEvent(event, actor, t, formatter);
    case 'face_enrolled':
      return {
        entityType: 'enrolment',
        title: t(
          event.isReplacement
            ? 'team.audit.faceReplaced'
            : 'team.audit.faceEnrolled',
          { actor },
        ),
        detail: t('team.audit.consentGiven', {
          time: formatter.formatTime(event.consentAt),
        }),
      };
    case 'face_deleted':
      return {
        entityType: 'enrolment',
        title: t('team.audit.faceDeleted', { actor }),
        detail:
          event.userStatus === 'disabled'
            ? t('errors.account_disabled')
            : undefined,
      };
    case 'report_exported':
      return {
        entityType: 'other',
        title: t('team.audit.reportExported', { actor }),
      };
    case undefined:
      return { entityType: 'other', title: t('team.audit.unknown', { actor }) };
  }
}

function describePunchEvent(
  event: z.infer<typeof punchEventSchema>,
  actor: string,
  t: TFunction,
  { formatDateTime }: Formatter,
): AuditDescription {
  const isRejected = event.outcome === 'rejected';
  const reviewKey = isRejected ? 'punchRejected' : 'punchAccepted';
  const proxyKey = isRejected ? 'refusedProxyPunch' : 'proxyPunch';
  return {
    entityType: 'punch',
    punchedAt: event.at,
    title:
      event.action === 'proxy_punch'
        ? t(`team.audit.${proxyKey}.${event.type}`, { actor })
        : t(`team.audit.${reviewKey}`, { actor }),
    detail: joinDetails(
      event.action === 'punch_reviewed' && t(`punch.type.${event.type}`),
      formatDateTime(event.at),
      isRejected && event.reason
        ? getRefusalTitle(event.reason, t)
        : event.siteName,
    ),
    comment: event.comment,
  };
}

function describeRequestEvent(
  event: z.infer<typeof requestEventSchema>,
  actor: string,
  t: TFunction,
  { formatDateRange, formatDuration }: Formatter,
): AuditDescription {
  return {
    entityType: 'request',
    title: t(`team.audit.${event.requestKind}.${event.status}`, { actor }),
    detail: joinDetails(
      event.leaveType && t(`timesheet.leaveType.${event.leaveType}`),
      event.overtimeMinutes ? formatDuration(event.overtimeMinutes) : null,
      formatDateRange({ from: event.startDate, to: event.endDate }),
    ),
    comment: event.comment,
  };
}
