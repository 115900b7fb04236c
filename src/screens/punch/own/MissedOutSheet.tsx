import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pair } from '../../../api/generated/types.gen';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useFormatter } from '../../../hooks/useFormatter';

interface MissedOutSheetProps {
  pair: Pair;
  onConfirm: () => void;
  onClose: () => void;
}

export function MissedOutSheet({
  pair,
  onConfirm,
  onClose,
}: MissedOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();

  return (
    <ConfirmSheet
      isVisible
      icon={ClockAlert}
      tone="warning"
      title={t('punch.missedOut.title')}
      body={t('punch.missedOut.body', {
        date: formatDate(pair.workDate, 'short'),
        time: formatTime(pair.inAt),
      })}
      confirmLabel={t('punch.missedOut.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
