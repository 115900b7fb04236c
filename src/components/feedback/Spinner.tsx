import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

/** A decorative activity indicator. Its container reports the busy state to screen readers. */
export function Spinner({
  color = 'muted',
}: {
  color?: ForegroundColor;
}): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <ActivityIndicator color={getForegroundColor(theme, color)} />
    </View>
  );
}
