import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Today } from '../../../api/generated/types.gen';
import { DayPunches } from '../../../components/attendance/DayPunches';
import { Banner } from '../../../components/feedback/Banner';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { countLiveMinutes } from '../../../domain/liveDay';
import { useClockValue, useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { MemberReference } from '../../../types/navigation';

interface MemberTodayProps {
  member: MemberReference;
  today: Today;
}

export function MemberToday({ member, today }: MemberTodayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatter();
  // A night shift, or a copy cached on an earlier day, is headed by its own date.
  const isLocalDate = useLocalDate() === today.date;
  const workedMinutes = useClockValue(now =>
    countLiveMinutes(today.pairs, now),
  );
  const missedOutDate = today.hasMissedOut
    ? today.date
    : today.earlierMissedOut?.workDate;

  return (
    <>
      {missedOutDate !== undefined && (
        <Banner
          tone="warning"
          message={t('timesheet.missedOutOn', {
            date: formatDate(missedOutDate, 'short'),
          })}
          action={{
            label: t('timesheet.fix'),
            onPress: () =>
              navigation.navigate('Correction', {
                member,
                date: missedOutDate,
              }),
          }}
        />
      )}
      <SectionHeader
        title={
          isLocalDate ? t('timesheet.today') : formatDate(today.date, 'long')
        }
        detail={formatDuration(workedMinutes)}
      />
      <DayPunches
        userId={member.id}
        workDate={today.date}
        punches={today.punches}
      />
    </>
  );
}
