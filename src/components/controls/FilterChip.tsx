import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { getHitSlop, radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { type PressHandler, Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
export const CHIP_HIT_SLOP = getHitSlop(CHIP_HEIGHT);

interface FilterChipProps {
  label: string;
  onPress: PressHandler;
  /** `choice` selects one of several, `menu` opens a sheet, and `removable` clears an active filter. */
  variant?: 'choice' | 'menu' | 'removable';
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function FilterChip({
  label,
  onPress,
  variant = 'choice',
  isSelected = variant === 'removable',
  icon,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'inverse' : 'default';

  return (
    <Touchable
      {...(variant === 'choice' && {
        role: 'radio',
        'aria-checked': isSelected,
      })}
      aria-label={
        variant === 'removable' ? t('common.removeFilter', { label }) : label
      }
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {variant !== 'choice' && (
        <Icon
          icon={variant === 'menu' ? ChevronDown : X}
          size={16}
          color={color}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
