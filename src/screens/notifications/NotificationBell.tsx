import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { useFallbackPolling } from '../../hooks/useFallbackPolling';
import { useGetUnreadNotificationCountQuery } from '../../store/endpoints/notifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const polling = useFallbackPolling();
  const { data } = useGetUnreadNotificationCountQuery(undefined, polling);

  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
