import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryFallback } from '../../components/query/QueryFallback';
import { MessageScreen } from '../../components/screen/MessageScreen';
import { Screen } from '../../components/screen/Screen';
import { listPunchesAfterRead } from '../../domain/queuedPunch';
import { useProfile } from '../../hooks/useProfile';
import { useListDirectReportsQuery } from '../../store/endpoints/directReports';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedPunches } from '../../store/punchQueueSlice';
import type { RootScreenProps } from '../../types/navigation';
import { buildCrew } from './proxy/crew';
import { ProxyPunchHeader } from './proxy/ProxyPunchHeader';
import { ProxyPunchSteps } from './proxy/ProxyPunchSteps';

export function ProxyPunchScreen({
  navigation,
  route,
}: RootScreenProps<'ProxyPunch'>): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProfile().company;
  const query = useListDirectReportsQuery();
  const { data } = query;
  const queuedPunches = useAppSelector(selectQueuedPunches);
  const crew = useMemo(
    () =>
      data &&
      buildCrew(
        data.members,
        listPunchesAfterRead(queuedPunches, data.requestedAt),
        timezone,
      ),
    [data, queuedPunches, timezone],
  );

  const header = <ProxyPunchHeader step="members" />;
  if (!crew) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<ListSkeleton isGrouped />} />
      </Screen>
    );
  }
  if (crew.length === 0) {
    return (
      <MessageScreen
        header={header}
        icon={Users}
        title={t('punch.proxy.noReportsTitle')}
        body={t('punch.proxy.noReportsBody')}
        primaryAction={{
          label: t('common.done'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  return (
    <ProxyPunchSteps crew={crew} initialMemberId={route.params?.memberId} />
  );
}
