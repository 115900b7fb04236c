import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { MemberReference } from '../../types/navigation';
import { Banner } from '../feedback/Banner';

interface MissedOutBannerProps {
  date: string;
  member?: MemberReference;
}

export function MissedOutBanner({
  date,
  member,
}: MissedOutBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();

  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      message={t('timesheet.missedOutOn', { date: formatDate(date, 'short') })}
      action={{
        label: t('timesheet.fix'),
        onPress: () => navigation.navigate('Correction', { date, member }),
      }}
    />
  );
}
