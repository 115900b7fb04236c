import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Renders a presentational component in English, with the light theme. */
export function renderWithTheme(element: ReactElement) {
  const i18n = createI18n('en');

  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance="light">{children}</ThemeProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
