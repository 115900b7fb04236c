import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/controls/Button';
import { CardSkeleton } from '../components/feedback/CardSkeleton';
import { ListSkeleton } from '../components/feedback/ListSkeleton';
import { QueryFallback } from '../components/query/QueryFallback';
import { Screen } from '../components/screen/Screen';
import { useAppServices } from '../hooks/useAppServices';
import { ProfileContext } from '../hooks/useProfile';
import { useGetTodayQuery } from '../store/endpoints/attendance';
import { useListDirectReportsQuery } from '../store/endpoints/directReports';
import {
  useGetProfileQuery,
  useListOwnAssignmentsQuery,
} from '../store/endpoints/profile';

/** Keeps what an offline punch needs cached and current, and draws `children` once there is a profile. */
export function ProfileGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const profileQuery = useGetProfileQuery();
  useGetTodayQuery();
  useListOwnAssignmentsQuery();
  useListDirectReportsQuery(undefined, {
    skip: !profileQuery.data?.role.isSupervisor,
  });

  if (profileQuery.data) {
    return (
      <ProfileContext value={profileQuery.data}>{children}</ProfileContext>
    );
  }
  return (
    <Screen
      footer={
        profileQuery.error && (
          <Button
            variant="text"
            label={t('auth.signOut')}
            onPress={auth.signOut}
          />
        )
      }
    >
      <QueryFallback
        query={profileQuery}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <CardSkeleton bodyHeight={200} />
            <ListSkeleton rowCount={2} />
          </>
        }
      />
    </Screen>
  );
}
