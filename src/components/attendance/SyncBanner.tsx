import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/formatter';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import {
  selectPendingPunches,
  selectRejectedPunches,
} from '../../store/punchQueueSlice';
import { Banner } from '../feedback/Banner';

interface SyncBannerProps {
  /** Shown in place of the pending banner when no punch is pending. */
  fallback?: ReactNode;
}

/** Tells of punches that wait on this phone or were refused at sync. */
export function SyncBanner({ fallback }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector(selectPendingPunches).length;
  const rejectedCount = useAppSelector(selectRejectedPunches).length;
  const action = {
    label: t('common.view'),
    onPress: () => navigation.navigate('Sync'),
  };

  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.rejectedCount', { count: rejectedCount })}
          action={action}
        />
      )}
      {pendingCount > 0 ? (
        <Banner
          tone="warning"
          icon={isOnline ? RefreshCw : CloudOff}
          message={joinDetails(
            !isOnline && t('sync.offline'),
            t('sync.pendingCount', { count: pendingCount }),
          )}
          action={action}
        />
      ) : (
        fallback
      )}
    </>
  );
}
