import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { type PressHandler, Touchable } from '../controls/Touchable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

export interface ListRowProps
  extends
    ListRowContentProps,
    Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  onPress?: PressHandler;
  /** A control at the end. It is a sibling of the pressable area, so that controls never nest. */
  action?: ReactNode;
  isDisabled?: boolean;
  /** `none` is for a row inside a `Card` or directly on the screen. */
  padding?: 'none' | 'regular' | 'large';
}

export function ListRow({
  onPress,
  action,
  isDisabled = false,
  padding = 'regular',
  role = 'button',
  'aria-checked': isChecked,
  'aria-label': label,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isPadded = padding !== 'none';
  const contentStyle = [
    styles.content,
    styles[padding],
    isDisabled && styles.disabled,
  ];
  const content = (
    <ListRowContent
      hasChevron={onPress && !action && !contentProps.trailing}
      {...contentProps}
    />
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
          pressedStyle={isPadded ? styles.pressed : undefined}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={isPadded ? styles.action : styles.unpaddedAction}>
          {action}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  none: { minHeight: sizes.touchTarget },
  large: { padding: spacing.lg },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: DISABLED_OPACITY },
  action: { paddingRight: spacing.lg },
  unpaddedAction: { paddingLeft: spacing.md },
}));
