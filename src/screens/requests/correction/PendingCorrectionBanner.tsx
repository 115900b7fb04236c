import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { getPagedListProps } from '../../../components/query/getPagedListProps';
import { useListRequestsInfiniteQuery } from '../../../store/endpoints/requests';
import type { MemberReference } from '../../../types/navigation';

interface PendingCorrectionBannerProps {
  date: string;
  member: MemberReference | undefined;
}

/** A missed out offers Fix until its correction is approved, so people come back to this form. */
export function PendingCorrectionBanner({
  date,
  member,
}: PendingCorrectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListRequestsInfiniteQuery({
    category: 'attendance',
    status: 'pending',
    userId: member?.id,
  });
  const correction = getPagedListProps(query).items.find(
    request => request.kind === 'correction' && request.date === date,
  );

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
