import Building from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '../../api/generated/types.gen';
import { IconCircle } from '../../components/display/IconCircle';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { ListScreen } from '../../components/screen/ListScreen';
import { StackHeader } from '../../components/screen/StackHeader';
import { joinDetails } from '../../domain/formatter';
import { useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';
import { useListOwnAssignmentsQuery } from '../../store/endpoints/profile';

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const { policy } = useProfile();
  const localDate = useLocalDate();
  const query = useListOwnAssignmentsQuery();

  const describePeriod = ({ from, to }: Assignment): string =>
    joinDetails(
      from > localDate &&
        t('home.assignedFrom', { date: formatDate(from, 'dayMonth') }),
      to && t('home.assignedUntil', { date: formatDate(to, 'dayMonth') }),
    );

  return (
    <ListScreen
      header={<StackHeader title={t('home.sites')} />}
      query={query}
      isGrouped
      sections={query.data?.map((assignment, index) => ({
        key: String(index),
        title: assignment.project.name,
        detail: describePeriod(assignment),
        items: assignment.project.sites,
      }))}
      getItemKey={site => site.id}
      renderItem={site => (
        <ListRow
          leading={<IconCircle icon={Building} />}
          title={site.name}
          subtitle={
            policy.geofenceRequired &&
            t('home.siteRadius', { distance: formatDistance(site.radiusM) })
          }
        />
      )}
      emptyState={
        <EmptyState icon={Building} title={t('punch.noAssignment')} />
      }
    />
  );
}
