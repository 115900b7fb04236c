import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import type { LiveDay } from '../../domain/liveDay';
import { useFormatter } from '../../hooks/useFormatter';

export function MissedOutBanner({
  liveDay,
}: {
  liveDay: LiveDay;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const missedPair = [liveDay.latestPair, ...liveDay.pairs].find(
    pair => pair && !pair.outAt && pair !== liveDay.openPair,
  );

  if (!missedPair) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      message={t('timesheet.missedOutOn', {
        date: formatDate(missedPair.workDate, 'short'),
      })}
      action={{
        label: t('timesheet.fix'),
        onPress: () =>
          navigation.navigate('Correction', { date: missedPair.workDate }),
      }}
    />
  );
}
