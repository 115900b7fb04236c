import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';

const BORDER_WIDTH = 1;
const NOTCH_WIDTH = 128;
const NOTCH_HEIGHT = 56;
// Two rounded corners joined by an arc that is concentric with the Punch button.
const NOTCH_EDGE_PATH =
  'M0 .5H2Q14.6 .5 17.5 13A47 47 0 0 0 110.5 13Q113.4 .5 126 .5H128';

/** The surface of the tab bar, with a notch of fixed size drawn over its centre. */
export function TabBarBackground(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.surface]}>
      <View style={styles.border} />
      <View style={styles.notch}>
        <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
          <Path d={`${NOTCH_EDGE_PATH}V0H0Z`} fill={colors.background} />
          <Path
            d={NOTCH_EDGE_PATH}
            fill="none"
            stroke={colors.border}
            strokeWidth={BORDER_WIDTH}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notch: { position: 'absolute', top: 0, alignSelf: 'center' },
  surface: { backgroundColor: colors.surface },
  border: { height: BORDER_WIDTH, backgroundColor: colors.border },
}));
