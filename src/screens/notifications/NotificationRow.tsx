import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/display/Text';
import { spacing } from '../../theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '../../api/generated/types.gen';
import { Circle } from '../../components/display/Circle';
import { IconCircle } from '../../components/display/IconCircle';
import { ListRow } from '../../components/layout/ListRow';
import { joinDetails } from '../../domain/formatter';
import { describeNotification } from '../../domain/notificationContent';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

const ICON_PROPS: Record<string, { icon: LucideIcon; tone: Tone }> = {
  punch_in_reminder: { icon: AlarmClock, tone: 'info' },
  punch_out_reminder: { icon: AlarmClock, tone: 'warning' },
  punch_rejected: { icon: X, tone: 'danger' },
  request_approved: { icon: Check, tone: 'success' },
  request_filed: { icon: Inbox, tone: 'info' },
  request_rejected: { icon: X, tone: 'danger' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { messageKey, createdAt, read: isRead } = notification;
  const { title, body } = describeNotification(notification, t, formatter);
  const time = formatter.formatTime(createdAt);

  return (
    <ListRow
      leading={<IconCircle icon={Bell} {...ICON_PROPS[messageKey]} />}
      title={title}
      subtitle={body}
      trailing={
        <View style={styles.trailing}>
          <Text variant="small" color="muted">
            {time}
          </Text>
          {!isRead && <Circle size={8} color={colors.primary} />}
        </View>
      }
      aria-label={joinDetails(
        !isRead && t('notifications.unread'),
        title,
        body,
        time,
      )}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.sm },
});
