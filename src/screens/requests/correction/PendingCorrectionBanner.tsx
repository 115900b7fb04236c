import { usePendingCorrections } from '../../../hooks/usePendingCorrections';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import type { MemberReference } from '../../../types/navigation';

interface PendingCorrectionBannerProps {
  date: string;
  member: MemberReference | undefined;
}

export function PendingCorrectionBanner({
  date,
  member,
}: PendingCorrectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correction = usePendingCorrections(member?.id).get(date);

  if (!correction) {
    return null;
  }
  return (
    <Banner
      tone="info"
      message={t('requests.correction.alreadyPending')}
      action={{
        label: t('common.view'),
        onPress: () =>
          navigation.navigate('RequestDetail', { requestId: correction.id }),
      }}
    />
  );
}
