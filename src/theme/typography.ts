import type { TextStyle } from 'react-native';

import type { Language } from '../i18n/languages';

export type TextVariant =
  | 'display'
  | 'title'
  | 'figure'
  | 'heading'
  | 'button'
  | 'input'
  | 'body'
  | 'bodyStrong'
  | 'label'
  | 'caption'
  | 'captionStrong'
  | 'small'
  | 'smallStrong';

export type Typography = Record<TextVariant, TextStyle>;

type FontWeight = 'Regular' | 'SemiBold' | 'Bold';

export const MAX_FONT_SCALE = 2;

/** The font scale limit for text in a control of fixed size, such as a tab or a badge. */
export const FIXED_SIZE_MAX_FONT_SCALE = 1.15;

// Devanagari and Bengali put marks above and below a letter, and letter spacing breaks their joins.
const INDIC_LANGUAGES: readonly Language[] = ['hi', 'bn'];
const INDIC_LINE_HEIGHT_RATIO = 1.55;

export function createTypography(language: Language): Typography {
  const typeface = language === 'bn' ? 'NotoSansBengali' : 'NotoSans';
  const isIndic = INDIC_LANGUAGES.includes(language);

  // fontFamily names one font file. With a fontWeight too, Android falls back to the system font.
  const createStyle = (
    fontSize: number,
    lineHeight: number,
    weight: FontWeight,
    letterSpacing = 0,
  ): TextStyle => ({
    fontFamily: `${typeface}-${weight}`,
    fontSize,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    letterSpacing: isIndic ? 0 : letterSpacing,
    lineHeight: isIndic
      ? Math.round(fontSize * INDIC_LINE_HEIGHT_RATIO)
      : lineHeight,
  });

  return {
    display: createStyle(40, 48, 'Bold', -1),
    title: createStyle(26, 32, 'Bold', -0.4),
    figure: createStyle(21, 26, 'Bold'),
    heading: createStyle(18, 24, 'SemiBold'),
    button: createStyle(17, 22, 'SemiBold'),
    input: createStyle(16, 22, 'Regular'),
    body: createStyle(15, 21, 'Regular'),
    bodyStrong: createStyle(15, 21, 'SemiBold'),
    label: createStyle(14, 20, 'SemiBold'),
    caption: createStyle(13, 18, 'Regular'),
    captionStrong: createStyle(13, 18, 'SemiBold'),
    small: createStyle(12, 16, 'Regular'),
    smallStrong: createStyle(12, 16, 'SemiBold'),
  };
}
