import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStatusChip } from '../../../components/attendance/DayStatusChip';
import { StatusChip } from '../../../components/display/StatusChip';
import { Text } from '../../../components/display/Text';
import { ListRow } from '../../../components/layout/ListRow';
import { type Formatter, joinDetails } from '../../../domain/formatter';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LiveMember } from './liveMembers';
import { MemberAvatar } from './MemberAvatar';

interface BoardMemberRowProps {
  member: LiveMember;
  /** The latest work date with a missed out. */
  missedOutDate: string | undefined;
}

export function BoardMemberRow({
  member,
  missedOutDate,
}: BoardMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const details = joinDetails(
    member.designationName,
    describeActivity(member, t, formatter),
  );
  const warnings = joinDetails(
    member.flaggedPunchCount > 0 && t('punch.outcome.flagged'),
    missedOutDate &&
      t('timesheet.missedOutOn', {
        date: formatter.formatDate(missedOutDate, 'dayMonth'),
      }),
  );

  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={
        warnings ? (
          <>
            {details && `${details}\n`}
            <Text variant="captionStrong" color="warning">
              {warnings}
            </Text>
          </>
        ) : (
          details
        )
      }
      trailing={
        member.isPendingSync ? (
          <StatusChip tone="warning" label={t('sync.pending')} />
        ) : (
          <DayStatusChip day={member} />
        )
      }
      onPress={() =>
        navigation.navigate('MemberDetail', { memberId: member.id })
      }
    />
  );
}

function describeActivity(
  member: LiveMember,
  t: TFunction,
  { formatDate, formatTime }: Formatter,
): string | null {
  if (member.openPairStartedAt) {
    return t('team.row.in', { time: formatTime(member.openPairStartedAt) });
  }
  if (member.lastOut) {
    return t('team.row.out', { time: formatTime(member.lastOut) });
  }
  if (member.leaveEnd && member.leaveEnd > member.date) {
    return t('team.row.leaveUntil', {
      date: formatDate(member.leaveEnd, 'dayMonth'),
    });
  }
  return member.hasDevice ? null : t('team.row.noDevice');
}
