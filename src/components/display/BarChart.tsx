import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FIXED_SIZE_MAX_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';

const MAX_FULLY_LABELLED_BAR_COUNT = 7;
const SPARSE_LABEL_COUNT = 5;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 7;

export interface Bar {
  label: string;
  value: number;
  tone?: Tone;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** A summary of the data, read in place of the bars. */
  accessibilityLabel: string;
  /** The value of a full bar, unless some bar has a greater one. */
  fullValue?: number;
  height?: number;
}

export function BarChart({
  bars,
  accessibilityLabel,
  fullValue = 0,
  height = 76,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const maxValue = Math.max(fullValue, ...bars.map(bar => bar.value));
  const labelInterval =
    bars.length > MAX_FULLY_LABELLED_BAR_COUNT
      ? Math.ceil(bars.length / SPARSE_LABEL_COUNT)
      : 1;
  // Labelling the middle bar of each interval keeps the labels inside the chart.
  const labelOffset = Math.floor(labelInterval / 2);
  const getBarHeight = (value: number): number =>
    value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}
    >
      {bars.map(({ label, value, tone = 'success' }, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View
              style={[
                styles.bar,
                {
                  height: getBarHeight(value),
                  backgroundColor: tones[tone].fill,
                },
              ]}
            />
          </View>
          {index % labelInterval === labelOffset && (
            <View style={styles.label}>
              <Text
                variant="small"
                color="muted"
                align="center"
                maxFontSizeMultiplier={FIXED_SIZE_MAX_FONT_SCALE}
                shouldShrinkToFit
              >
                {label}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: '66%',
    maxWidth: 22,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { borderRadius: BAR_RADIUS },
  // A fixed width lets the label overflow a narrow column on both sides.
  label: { width: 44 },
}));
