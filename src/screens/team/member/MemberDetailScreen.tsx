import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/apiError';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/query/QueryFallback';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import {
  useGetTeamBoardQuery,
  useGetTeamMemberQuery,
} from '../../../store/endpoints/team';
import type { RootScreenProps } from '../../../types/navigation';
import { MemberAttendance } from './MemberAttendance';
import { ProxyPunchButton } from './ProxyPunchButton';

export function MemberDetailScreen({
  route,
}: RootScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useGetTeamMemberQuery(memberId);
  // Offline, this keeps Proxy punch within reach for a member whose detail was never loaded.
  const { data: board } = useGetTeamBoardQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const boardMember = board?.members.find(({ id }) => id === memberId);

  if (toApiError(query.error).code === 'not_found') {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon={UserX}
          title={t('team.member.notFoundTitle')}
          body={t('team.member.notFoundBody')}
        />
      </Screen>
    );
  }
  if (!query.currentData) {
    return (
      <Screen
        header={<StackHeader title={boardMember?.displayName} />}
        footer={
          boardMember?.isDirectReport && (
            <ProxyPunchButton memberId={memberId} />
          )
        }
        onRefresh={query.refetch}
      >
        <QueryFallback
          query={query}
          skeleton={
            <>
              <CardSkeleton bodyHeight={160} />
              <ListSkeleton rowCount={4} />
            </>
          }
        />
      </Screen>
    );
  }
  return (
    <MemberAttendance member={query.currentData} onRefresh={query.refetch} />
  );
}
