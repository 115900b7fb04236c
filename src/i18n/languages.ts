export const LANGUAGES = ['en', 'hi', 'bn', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. These are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  es: 'Español',
};

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported language in `languageTags` (BCP 47, most preferred first). */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map(tag => tag.toLowerCase().split('-')[0]);
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
