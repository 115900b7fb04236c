import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../components/display/StatusChip';
import { selectIsLive, selectIsOnline } from '../../../store/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';

/** Tells whether the board is receiving live updates. */
export function ConnectionChip(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isLive = useAppSelector(selectIsLive);

  if (!isOnline) {
    return <StatusChip tone="neutral" label={t('sync.offline')} />;
  }
  return isLive ? (
    <StatusChip tone="success" label={t('team.live')} />
  ) : (
    <StatusChip tone="neutral" label={t('team.connecting')} />
  );
}
