import { usePendingCorrections } from '../../hooks/usePendingCorrections';
import { PendingCorrectionBanner } from '../requests/correction/PendingCorrectionBanner';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPunches } from '../../components/attendance/DayPunches';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { QueryBoundary } from '../../components/query/QueryBoundary';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/StackHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';
import { useGetDayQuery } from '../../store/endpoints/attendance';
import type { RootScreenProps } from '../../types/navigation';
import { DayOverview } from './DayOverview';
import { PairList } from './PairList';

export function DayDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DayDetail'>): ReactElement {
  const { date, member } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { user } = useProfile();
  const query = useGetDayQuery({ date, memberId: member?.id });
  const hasPendingCorrection = usePendingCorrections(member?.id).has(date);
  const openCorrection = (): void =>
    navigation.navigate('Correction', { date, member });

  return (
    <Screen
      header={<StackHeader title={formatDate(date, 'long')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary
        query={{ ...query, data: query.currentData }}
        skeleton={
          <>
            <CardSkeleton />
            <ListSkeleton rowCount={3} isGrouped />
          </>
        }
      >
        {day => (
          <>
            <DayOverview
              day={day}
              displayName={(member ?? user).displayName}
              onFixMissedOut={hasPendingCorrection ? undefined : openCorrection}
            />
            <PendingCorrectionBanner date={date} member={member} />
            {day.pairs.length > 0 && <PairList pairs={day.pairs} />}
            <SectionHeader title={t('timesheet.punches')} isProminent />
            <DayPunches
              userId={day.userId}
              workDate={date}
              punches={day.punches}
            />
          </>
        )}
      </QueryBoundary>
      <CardGroup>
        <ListRow
          icon={FilePen}
          title={
            member
              ? t('team.member.fileCorrection')
              : t('requests.correction.title')
          }
          onPress={openCorrection}
        />
        <ListRow
          icon={Timer}
          title={
            member
              ? t('team.member.fileOvertime')
              : t('requests.overtime.title')
          }
          onPress={() => navigation.navigate('Overtime', { date, member })}
        />
      </CardGroup>
    </Screen>
  );
}
