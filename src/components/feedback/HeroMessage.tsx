import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Circle } from '../display/Circle';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';

const RING_ALPHA_HEX = '40';

export interface HeroMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body?: string;
  /** Centred below the body. */
  children?: ReactNode;
}

/** A ringed icon above a centred title and body. */
export function HeroMessage({
  icon,
  tone = 'neutral',
  title,
  body,
  children,
}: HeroMessageProps): ReactElement {
  const { tones } = useTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <View aria-live="polite" style={styles.message}>
      <Circle
        size={isShortScreen ? 76 : 116}
        outlineColor={`${tones[tone].text}${RING_ALPHA_HEX}`}
        style={styles.ring}
      >
        <IconCircle icon={icon} tone={tone} size={isShortScreen ? 60 : 92} />
      </Circle>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {body ? (
        <Text color="muted" align="center">
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  ring: { marginBottom: 10 },
});
