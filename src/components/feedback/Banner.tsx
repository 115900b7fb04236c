import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { LinkButton } from '../controls/LinkButton';
import type { LabelledAction } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon icon={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
});
