import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { DEFAULT_LANGUAGE, resolveLanguage } from '../i18n/languages';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { createTypography, type Typography } from './typography';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface Theme extends Palette {
  typography: Typography;
}

const ThemeContext = createContext<Theme>({
  ...lightPalette,
  typography: createTypography(DEFAULT_LANGUAGE),
});

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Provides the theme. It must be inside `I18nextProvider`, since typography depends on the language. */
export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const { i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  const isDark =
    (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const theme = useMemo(
    () => ({
      ...(isDark ? darkPalette : lightPalette),
      typography: createTypography(language),
    }),
    [isDark, language],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
