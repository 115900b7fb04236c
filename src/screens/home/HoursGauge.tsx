import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Pair } from '../../api/generated/types.gen';
import { Text } from '../../components/display/Text';
import { countLiveMinutes } from '../../domain/liveDay';
import type { PunchWindow } from '../../domain/schedule';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { countShiftMinutes } from './shiftMinutes';

const WIDTH = 260;
const HEIGHT = 180;
const STROKE_WIDTH = 14;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const SWEEP_RADIANS = 1.2 * Math.PI;
// The round line caps draw this as a dot, which marks the first minute.
const MIN_PROGRESS = 0.001;
const ARC_PROPS = {
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;

interface HoursGaugeProps {
  pairs: Pair[];
  windows: PunchWindow[];
  chip: ReactNode;
  caption: ReactNode;
}

/** The live counter inside an arc of the shift's length. A new minute renders only this. */
export function HoursGauge({
  pairs,
  windows,
  chip,
  caption,
}: HoursGaugeProps): ReactElement {
  const { colors } = useTheme();
  const { formatDuration, formatTime } = useFormatter();
  const minutes = useClockValue(now => countLiveMinutes(pairs, now));
  const progress = Math.min(1, minutes / countShiftMinutes(windows));
  const shiftBounds = [windows[0]?.startsAt, windows.at(-1)?.endsAt];

  return (
    <View style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          {...ARC_PROPS}
          d={buildArcPath(1)}
          stroke={colors.surfaceRaised}
        />
        {pairs.length > 0 && (
          <Path
            {...ARC_PROPS}
            d={buildArcPath(Math.max(MIN_PROGRESS, progress))}
            stroke={colors.primary}
          />
        )}
      </Svg>
      <View style={styles.reading}>
        {chip}
        <Text role="timer" variant="display" shouldShrinkToFit>
          {formatDuration(minutes)}
        </Text>
        {caption}
      </View>
      <View style={styles.bounds}>
        {shiftBounds.map(
          (instant, index) =>
            instant !== undefined && (
              <Text key={index} variant="caption" color="muted">
                {formatTime(instant)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

function buildArcPath(progress: number): string {
  const largeArcFlag = progress * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${getArcPoint(0)} A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(progress)}`;
}

function getArcPoint(progress: number): string {
  const angle = (progress - 0.5) * SWEEP_RADIANS;
  return `${WIDTH / 2 + RADIUS * Math.sin(angle)} ${WIDTH / 2 - RADIUS * Math.cos(angle)}`;
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    alignSelf: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  reading: {
    position: 'absolute',
    top: 36,
    right: spacing.xl,
    left: spacing.xl,
    height: HEIGHT - 36,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  bounds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
  },
});
