import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';

/** Returns the current theme in the shape that `NavigationContainer` takes. */
export function useNavigationTheme(): NavigationTheme {
  const { colorScheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colorScheme, colors],
  );
}
