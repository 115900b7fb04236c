import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { type PressHandler, Touchable } from './Touchable';

interface AdjacentMonth {
  label: string;
  onPress: PressHandler;
  isDisabled?: boolean;
}

interface MonthSwitcherProps {
  label: string;
  previous: AdjacentMonth;
  next: AdjacentMonth;
}

export function MonthSwitcher({
  label,
  previous,
  next,
}: MonthSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <MonthButton {...previous} direction="previous" />
      <Text
        aria-live="polite"
        variant="heading"
        color="success"
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      <MonthButton {...next} direction="next" />
    </View>
  );
}

function MonthButton({
  label,
  onPress,
  isDisabled = false,
  direction,
}: AdjacentMonth & { direction: 'previous' | 'next' }): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t(`common.${direction}Month`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[direction], isDisabled && styles.disabled]}
    >
      <Icon
        icon={direction === 'next' ? ChevronRight : ChevronLeft}
        color="muted"
      />
      <Text color="muted">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  label: { flex: 1 },
  button: {
    minWidth: 72,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
  },
  previous: { flexDirection: 'row' },
  next: { flexDirection: 'row-reverse' },
  disabled: { opacity: DISABLED_OPACITY },
});
