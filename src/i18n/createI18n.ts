import { createInstance, type i18n as I18n } from 'i18next';

import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from './languages';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { es } from './locales/es';
import { hi } from './locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an initialized i18next instance for `I18nextProvider` and for services. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // The resources are bundled, so init() completes before it returns.
  void i18n.init({
    initAsync: false,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    supportedLngs: LANGUAGES,
    resources: {
      en: { translation: en },
      hi: { translation: hi },
      bn: { translation: bn },
      es: { translation: es },
    },
    // React Native renders strings as plain text, so HTML escapes would be visible.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
