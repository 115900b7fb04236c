import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import type { SingleChoiceProps } from './options';

const TRACK_PADDING = spacing.xs;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** Read by screen readers. Wrap the control in a `Field` for a visible label. */
  label: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Two segments split the track evenly. With more, a long label needs a wider segment.
  const widthStyle =
    options.length > 2 ? styles.contentWidth : styles.equalWidth;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, widthStyle, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'inverse' : 'muted'}
              align="center"
              shouldShrinkToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.text },
}));
