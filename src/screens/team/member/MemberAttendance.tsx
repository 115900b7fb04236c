import { useAppSelector } from '../../../store/hooks';
import { selectPendingPunches } from '../../../store/punchQueueSlice';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../../api/generated/types.gen';
import { DaySummaryCard } from '../../../components/attendance/DaySummaryCard';
import { MonthSelector } from '../../../components/attendance/MonthSelector';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListScreen } from '../../../components/screen/ListScreen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { listTimesheetDays } from '../../../domain/dayDescription';
import { getPeriod } from '../../../domain/time';
import { useLocalDate } from '../../../hooks/useClock';
import { useListDaysQuery } from '../../../store/endpoints/attendance';
import { MemberActionsSheet } from './MemberActionsSheet';
import { MemberOverview } from './MemberOverview';
import { MemberToday } from './MemberToday';

// The scroll offset past which the overview's name is out of view.
const NAME_OFFSET = 120;

interface MemberAttendanceProps {
  member: TeamMember;
  onRefresh: () => unknown;
}

/** A loaded member: who they are, today's punches, and their days by month. */
export function MemberAttendance({
  member,
  onRefresh,
}: MemberAttendanceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const [month, setMonth] = useState(() => getPeriod(localDate, 'month'));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const daysQuery = useListDaysQuery({ ...month, memberId: member.id });
  const reference = { id: member.id, displayName: member.displayName };
  // Until a queued punch syncs, the server's summary of its date would contradict it.
  const isPendingSync = useAppSelector(selectPendingPunches).some(
    ({ userId, workDate }) =>
      userId === member.id && workDate === member.today.date,
  );
  const days = listTimesheetDays(daysQuery.currentData ?? [], localDate).filter(
    day => !isPendingSync || day.date !== member.today.date,
  );

  return (
    <>
      <ListScreen
        header={
          <StackHeader
            title={isNameHidden ? member.displayName : undefined}
            action={
              <IconButton
                icon={Ellipsis}
                label={t('team.member.moreActions')}
                onPress={() => setIsSheetVisible(true)}
              />
            }
          />
        }
        listHeader={
          <>
            <MemberOverview member={member} isPendingSync={isPendingSync} />
            <MemberToday member={reference} today={member.today} />
            <CardGroup>
              <ListRow
                icon={ScrollText}
                title={t('team.audit.title')}
                onPress={() =>
                  navigation.navigate('AuditTrail', { member: reference })
                }
              />
            </CardGroup>
            <SectionHeader isProminent title={t('team.member.history')} />
            <MonthSelector month={month} onChange={setMonth} />
          </>
        }
        query={{ ...daysQuery, data: daysQuery.currentData }}
        onRefresh={() => Promise.all([onRefresh(), daysQuery.refetch()])}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_OFFSET)
        }
        items={days}
        getItemKey={day => day.date}
        renderItem={day => <DaySummaryCard day={day} member={reference} />}
        emptyState={
          <Card>
            <Text color="muted" align="center">
              {t('timesheet.emptyTitle')}
            </Text>
          </Card>
        }
      />
      <MemberActionsSheet
        isVisible={isSheetVisible}
        member={reference}
        faceEnrolledAt={member.faceEnrolledAt}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
