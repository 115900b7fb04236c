import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';
import { type PressHandler, Touchable } from './Touchable';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  onPress: PressHandler;
}

export function Shortcut({
  icon,
  label,
  tone,
  onPress,
}: ShortcutProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconCircle icon={icon} tone={tone} size={52} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
