import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

export function Logo({ size = 88 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.primary} />
        <Path
          d="M61 25.5A26 26 0 1 0 73.4 53.5M38 47l10 10 26-26"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
