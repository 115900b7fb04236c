import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PUNCH_STATE_TONES } from '../../components/attendance/statusTones';
import { Touchable } from '../../components/controls/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import type { LiveDay } from '../../domain/liveDay';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme/tokens';
import { NotificationBell } from '../notifications/NotificationBell';

export function HomeHeader({ liveDay }: { liveDay: LiveDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { displayName } = useProfile().user;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('settings.title')}
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('Settings')}
      >
        <Avatar
          name={displayName}
          statusTone={PUNCH_STATE_TONES[liveDay.punchState]}
        />
      </Touchable>
      <View style={styles.text}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="muted">
          {formatDate(liveDay.date, 'long')}
        </Text>
      </View>
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
