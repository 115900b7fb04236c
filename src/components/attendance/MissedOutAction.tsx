import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePendingCorrections } from '../../hooks/usePendingCorrections';
import type { MemberReference } from '../../types/navigation';
import { LinkButton } from '../controls/LinkButton';
import { StatusChip } from '../display/StatusChip';

interface MissedOutActionProps {
  date: string;
  member?: MemberReference;
}

/** Offers Fix until a correction for `date` is pending. */
export function MissedOutAction({
  date,
  member,
}: MissedOutActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const pendingCorrections = usePendingCorrections(member?.id);

  if (pendingCorrections.has(date)) {
    return <StatusChip tone="warning" label={t('requests.status.pending')} />;
  }
  return (
    <LinkButton
      label={t('timesheet.fix')}
      aria-label={t('timesheet.fixDate', { date: formatDate(date, 'short') })}
      onPress={() => navigation.navigate('Correction', { date, member })}
    />
  );
}
