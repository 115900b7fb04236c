import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissedOut } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/feedback/Banner';

/** Opens the correction form for one missed out, and the crew correction for several. */
export function MissedOutsBanner({
  missedOuts,
}: {
  missedOuts: readonly MissedOut[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstMissedOut] = missedOuts;
  if (!firstMissedOut) {
    return null;
  }

  const openCorrection = (): void =>
    missedOuts.length > 1
      ? navigation.navigate('CrewCorrection')
      : navigation.navigate('Correction', {
          member: {
            id: firstMissedOut.userId,
            displayName: firstMissedOut.userName,
          },
          date: firstMissedOut.pair.workDate,
        });

  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      message={t('team.missedOutCount', { count: missedOuts.length })}
      action={{ label: t('timesheet.fix'), onPress: openCorrection }}
    />
  );
}
