import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY, getHitSlop, sizes } from '../../theme/tokens';
import { Circle } from '../display/Circle';
import { appendBadgeCount, CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import { Spinner } from '../feedback/Spinner';
import { type LabelledAction, Touchable } from './Touchable';

interface IconButtonProps extends LabelledAction {
  icon: LucideIcon;
  /** `plain` is a muted icon without a background, for use inside a field. */
  variant?: 'filled' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';

  return (
    <Touchable
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(sizes.compactControl)}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Circle
        size={sizes.compactControl}
        color={isFilled ? colors.surface : undefined}
      >
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon icon={icon} size={21} color={isFilled ? 'default' : 'muted'} />
        )}
      </Circle>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.compactControl },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: -3, right: -3 },
});
