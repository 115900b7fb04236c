import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { useToast } from '../../components/feedback/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../../store/endpoints/notifications';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { data } = useGetUnreadNotificationCountQuery();
  const [markRead, { isLoading }] = useMarkNotificationsReadMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markRead({});
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else {
      showToast(t('notifications.markedAllRead'));
    }
  }

  return (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      isBusy={isLoading}
      isDisabled={!data?.unreadCount}
      onPress={markAllRead}
    />
  );
}
