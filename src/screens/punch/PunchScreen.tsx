import Building from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionScreen } from '../../components/camera/PermissionScreen';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryFallback } from '../../components/query/QueryFallback';
import { MessageScreen } from '../../components/screen/MessageScreen';
import { Screen } from '../../components/screen/Screen';
import { useProfile } from '../../hooks/useProfile';
import { useGetTodayQuery } from '../../store/endpoints/attendance';
import {
  useGetProfileQuery,
  useListOwnAssignmentsQuery,
} from '../../store/endpoints/profile';
import type { RootScreenProps } from '../../types/navigation';
import { OwnPunchHeader } from './own/OwnPunchHeader';
import { OwnPunchSteps } from './own/OwnPunchSteps';
import { usePunchChoice } from './own/usePunchChoice';
import { isLocationDenied, useLocationWatch } from './useLocationWatch';

/** Makes sure of an assignment and the location permission, and then runs the punch steps. */
export function PunchScreen({
  navigation,
}: RootScreenProps<'Punch'>): ReactElement {
  const { t } = useTranslation();
  const { policy } = useProfile();
  const location = useLocationWatch();
  const assignmentsQuery = useListOwnAssignmentsQuery();
  const choice = usePunchChoice(assignmentsQuery.data ?? [], location.fix);
  // The checks use cached data, which these refresh while the user picks a site.
  useGetProfileQuery();
  useGetTodayQuery();

  const header = <OwnPunchHeader type={choice.type} stepNumber={1} />;
  if (!assignmentsQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={assignmentsQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        />
      </Screen>
    );
  }
  if (!choice.option) {
    return (
      <MessageScreen
        header={header}
        icon={Building}
        title={t('punch.noAssignment')}
        primaryAction={{
          label: t('punch.location.checkAgain'),
          isBusy: assignmentsQuery.isFetching,
          onPress: assignmentsQuery.refetch,
        }}
        secondaryAction={{
          label: t('common.notNow'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  if (isLocationDenied(location.permission, policy.geofenceRequired)) {
    return (
      <PermissionScreen
        header={header}
        permission={location.permission}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <OwnPunchSteps choice={choice} option={choice.option} location={location} />
  );
}
