import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import Building from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import type { Site } from '../../api/generated/types.gen';
import { Circle as CircleView } from '../../components/display/Circle';
import { Icon } from '../../components/display/Icon';
import type { LocationFix } from '../../device/location';
import { computeBearing, computeDistanceM } from '../../domain/geofence';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';

// Lengths are in the units of the view box, whose origin is the site.
const VIEW_BOX = '-175 -175 350 350';
const GRID_RADII = [70, 120, 170, 220];
const MAX_DRAWN_DISTANCE = 125;
// The site's marker would hide a smaller fence.
const MIN_FENCE_RADIUS = 34;
const IDLE_FENCE_RADIUS = 70;
const MIN_ACCURACY_RADIUS = 22;

interface FenceDiagramProps {
  /** Omit while there is no position to draw. */
  reading?: { fix: LocationFix; site: Site };
}

/** The site's fence and the phone's position, at their true bearing and relative distance. */
export function FenceDiagram({ reading }: FenceDiagramProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const distanceM = reading ? computeDistanceM(reading.fix, reading.site) : 0;
  const scale = reading
    ? MAX_DRAWN_DISTANCE /
      Math.max(distanceM + reading.fix.accuracyM, reading.site.radiusM)
    : 0;
  const fenceRadius = reading
    ? Math.max(MIN_FENCE_RADIUS, reading.site.radiusM * scale)
    : IDLE_FENCE_RADIUS;

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg
        viewBox={VIEW_BOX}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        {GRID_RADII.map(radius => (
          <Circle key={radius} r={radius} fill="none" stroke={colors.border} />
        ))}
        <Label
          x={0}
          y={-150}
          color={colors.textMuted}
          text={t('punch.location.north')}
        />
        <Circle
          r={fenceRadius}
          fill={colors.primary}
          fillOpacity={0.16}
          stroke={colors.primary}
          strokeWidth={2}
        />
        {reading && (
          <PositionMarker
            bearing={computeBearing(reading.site, reading.fix)}
            distance={distanceM * scale}
            accuracyRadius={Math.max(
              MIN_ACCURACY_RADIUS,
              reading.fix.accuracyM * scale,
            )}
          />
        )}
      </Svg>
      <CircleView size={isShortScreen ? 24 : 36} color={colors.primary}>
        <Icon
          icon={Building}
          size={isShortScreen ? 14 : 20}
          color="onPrimary"
        />
      </CircleView>
    </View>
  );
}

interface PositionMarkerProps {
  bearing: number;
  distance: number;
  accuracyRadius: number;
}

function PositionMarker({
  bearing,
  distance,
  accuracyRadius,
}: PositionMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const x = distance * Math.sin(bearing);
  const y = -distance * Math.cos(bearing);

  return (
    <>
      <Line
        x1={0}
        y1={0}
        x2={x}
        y2={y}
        stroke={tones.danger.fill}
        strokeWidth={2}
        strokeDasharray="3 5"
      />
      <Circle
        cx={x}
        cy={y}
        r={accuracyRadius}
        fill={tones.danger.fill}
        fillOpacity={0.1}
        stroke={tones.danger.fill}
        strokeOpacity={0.5}
      />
      <Circle
        cx={x}
        cy={y}
        r={9}
        fill={tones.danger.fill}
        stroke="white"
        strokeWidth={3}
      />
      <Label
        x={x + (x > 0 ? -44 : 44)}
        y={y + 5}
        color={colors.text}
        text={t('punch.location.you')}
      />
    </>
  );
}

function Label({
  x,
  y,
  color,
  text,
}: {
  x: number;
  y: number;
  color: string;
  text: string;
}): ReactElement {
  const { typography } = useTheme();
  // A short screen scales the view box down, and its text with it.
  const { fontFamily, fontSize } = useIsShortScreen()
    ? typography.figure
    : typography.captionStrong;
  return (
    <SvgText
      x={x}
      y={y}
      fill={color}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  diagram: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
