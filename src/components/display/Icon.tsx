import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'default',
}: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={getForegroundColor(theme, color)} />
    </View>
  );
}
