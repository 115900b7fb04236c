import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconCaptionProps {
  icon: LucideIcon;
  /** Colours and emphasizes the caption, which is muted by default. */
  tone?: Tone;
  children: ReactNode;
}

export function IconCaption({
  icon,
  tone,
  children,
}: IconCaptionProps): ReactElement {
  const color = tone ?? 'muted';

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={15} color={color} />
      <Text
        variant={tone ? 'captionStrong' : 'caption'}
        color={color}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
