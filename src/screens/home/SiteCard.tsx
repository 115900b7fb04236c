import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/display/IconCircle';
import { Banner } from '../../components/feedback/Banner';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import type { LiveDay } from '../../domain/liveDay';
import { findPairOption, listSiteOptions } from '../../domain/siteOptions';
import { useListOwnAssignmentsQuery } from '../../store/endpoints/profile';

/** The site of the latest punch if it is still assigned, or else the first assigned one. */
export function SiteCard({
  liveDay,
}: {
  liveDay: LiveDay;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: assignments } = useListOwnAssignmentsQuery();

  if (!assignments) {
    return null;
  }
  const options = listSiteOptions(assignments, liveDay.date, liveDay.openPair);
  const option = findPairOption(options, liveDay.latestPair) ?? options[0];
  if (!option) {
    return (
      <Banner tone="info" icon={MapPin} message={t('punch.noAssignment')} />
    );
  }
  return (
    <CardGroup>
      <ListRow
        leading={<IconCircle icon={MapPin} tone="success" size={40} />}
        title={option.site.name}
        subtitle={option.project.name}
        onPress={() => navigation.navigate('Sites')}
      />
    </CardGroup>
  );
}
