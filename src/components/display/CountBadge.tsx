import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { FIXED_SIZE_MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a `count` of 0. Label its control with `appendBadgeCount`. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="smallStrong"
        color="onPrimary"
        maxFontSizeMultiplier={FIXED_SIZE_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function appendBadgeCount(label: string, count: number): string {
  return count === 0 ? label : `${label} (${count})`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
