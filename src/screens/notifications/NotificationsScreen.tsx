import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { getPagedListProps } from '../../components/query/getPagedListProps';
import { ListScreen } from '../../components/screen/ListScreen';
import { StackHeader } from '../../components/screen/StackHeader';
import { buildNotificationData } from '../../domain/notificationContent';
import { useFallbackPolling } from '../../hooks/useFallbackPolling';
import { useListNotificationsInfiniteQuery } from '../../store/endpoints/notifications';
import { MarkAllReadButton } from './MarkAllReadButton';
import { NotificationRow } from './NotificationRow';
import { useDateSections } from './useDateSections';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const polling = useFallbackPolling();
  const query = useListNotificationsInfiniteQuery(undefined, polling);
  const { items, ...listProps } = getPagedListProps(query);
  const sections = useDateSections(items);

  return (
    <ListScreen
      {...listProps}
      header={
        <StackHeader
          title={t('notifications.title')}
          action={<MarkAllReadButton />}
        />
      }
      sections={sections}
      isGrouped
      getItemKey={notification => notification.id}
      renderItem={notification => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(buildNotificationData(notification))}
        />
      )}
      emptyState={
        <EmptyState
          icon={Bell}
          title={t('notifications.empty.title')}
          body={t('notifications.empty.body')}
        />
      }
    />
  );
}
