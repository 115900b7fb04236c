import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { Circle } from './Circle';
import { getInitials } from './getInitials';
import { Text } from './Text';

const AVATAR_SIZES = {
  small: { diameter: 38, dotDiameter: 14, textVariant: 'captionStrong' },
  medium: { diameter: 44, dotDiameter: 14, textVariant: 'bodyStrong' },
  large: { diameter: 82, dotDiameter: 22, textVariant: 'title' },
} as const;

const RING_OFFSET = 6;

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  statusTone?: Tone;
  hasRing?: boolean;
}

/** Initials in a circle. Screen readers skip it, so show the name and status as text too. */
export function Avatar({
  name,
  size = 'medium',
  statusTone,
  hasRing = false,
}: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { diameter, dotDiameter, textVariant } = AVATAR_SIZES[size];

  const initialsCircle = (
    <Circle size={diameter} color={colors.surfaceRaised}>
      <Text variant={textVariant} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {statusTone && (
        <Circle
          size={dotDiameter}
          color={tones[statusTone].fill}
          outlineColor={colors.surface}
          style={styles.dot}
        />
      )}
    </Circle>
  );

  return (
    <View aria-hidden>
      {hasRing ? (
        <Circle size={diameter + 2 * RING_OFFSET} outlineColor={colors.primary}>
          {initialsCircle}
        </Circle>
      ) : (
        initialsCircle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', right: -1, bottom: -1 },
});
