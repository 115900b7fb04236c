import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '../controls/Touchable';
import { EmptyState } from '../feedback/EmptyState';
import { getErrorKind, type QueryError } from './queryResult';

export const ERROR_ICONS = { offline: CloudOff, failed: TriangleAlert };

interface ErrorStateProps {
  error: QueryError;
  onRetry: PressHandler;
  isRetrying?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorKind = getErrorKind(error);

  return (
    <EmptyState
      icon={ERROR_ICONS[errorKind]}
      tone={errorKind === 'offline' ? 'warning' : 'danger'}
      title={t(`common.loadError.${errorKind}.title`)}
      body={t(`common.loadError.${errorKind}.body`)}
      action={{
        label: t('common.retry'),
        onPress: onRetry,
        isBusy: isRetrying,
      }}
    />
  );
}
