import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** Replaces the dot. */
  icon?: LucideIcon;
}

export function StatusChip({
  label,
  tone,
  icon,
}: StatusChipProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon ? (
        <Icon icon={icon} size={14} color={tone} />
      ) : (
        <Circle size={8} color={text} />
      )}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
});
