import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Today } from '../../../api/generated/types.gen';
import { DayPunches } from '../../../components/attendance/DayPunches';
import { MissedOutBanner } from '../../../components/attendance/MissedOutBanner';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { countLiveMinutes } from '../../../domain/liveDay';
import { useClockValue, useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useListMissedOutsQuery } from '../../../store/endpoints/approvals';
import type { MemberReference } from '../../../types/navigation';
import { findMissedOutDate } from '../board/boardSections';

interface MemberTodayProps {
  member: MemberReference;
  today: Today;
}

export function MemberToday({ member, today }: MemberTodayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  // A night shift, or a copy cached on an earlier day, is headed by its own date.
  const isLocalDate = useLocalDate() === today.date;
  const workedMinutes = useClockValue(now =>
    countLiveMinutes(today.pairs, now),
  );
  const { data: missedOuts = [] } = useListMissedOutsQuery();
  const missedOutDate = today.hasMissedOut
    ? today.date
    : (today.earlierMissedOut?.workDate ??
      findMissedOutDate(missedOuts, member.id));

  return (
    <>
      {missedOutDate !== undefined && (
        <MissedOutBanner date={missedOutDate} member={member} />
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
