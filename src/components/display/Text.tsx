import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ForegroundColor, getForegroundColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, type TextVariant } from '../../theme/typography';

const SHRINK_TO_FIT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line and reduces the font size until it fits. */
  shouldShrinkToFit?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  align,
  shouldShrinkToFit = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(shouldShrinkToFit && SHRINK_TO_FIT_PROPS)}
      {...textProps}
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}
