import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

const WIDTH = 290;
const HEIGHT = 370;
const MIN_HEIGHT = 180;
// A rectangle that overhangs the view box, with an elliptical hole.
const MASK_PATH =
  'M-9 -9H299V379H-9Z M10 185a135 175 0 1 0 270 0a135 175 0 1 0 -270 0Z';

/** Shows `children` through a ringed oval, as large as fits. Android cannot clip a camera view. */
export function OvalMask({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [height, setHeight] = useState(MIN_HEIGHT);
  const size = { height, width: (height * WIDTH) / HEIGHT };

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(Math.min(HEIGHT, Math.floor(nativeEvent.layout.height)));
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.oval, size]}>
        <View style={styles.picture}>{children}</View>
        <Svg
          {...size}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          style={StyleSheet.absoluteFill}
        >
          <Path d={MASK_PATH} fill={colors.background} fillRule="evenodd" />
          <Ellipse
            cx={WIDTH / 2}
            cy={HEIGHT / 2}
            rx={WIDTH / 2 - 2}
            ry={HEIGHT / 2 - 2}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
  },
  // Out of the flow, so that its size does not feed back into the measured height.
  oval: { position: 'absolute' },
  picture: { flex: 1, margin: 4 },
});
