import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ForegroundColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import {
  DISABLED_OPACITY,
  getHitSlop,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { type LabelledAction, Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'danger',
  text: 'success',
};

interface ButtonProps extends LabelledAction {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = LABEL_COLORS[variant];
  const isSmall = isCompact || variant === 'text';
  const backgroundColors: Record<ButtonVariant, string> = {
    primary: colors.primary,
    secondary: colors.surfaceRaised,
    danger: tones.danger.tint,
    text: 'transparent',
  };

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(sizes.compactControl)}
      style={[
        styles.button,
        isSmall && styles.small,
        isDisabled && styles.disabled,
        { backgroundColor: backgroundColors[variant] },
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.compactControl, paddingHorizontal: 20 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
