export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface ToneColors {
  /** Dots and bars. Text on it is `onPrimary`. */
  fill: string;
  /** Text and icons on `tint`, the background or a surface. */
  text: string;
  tint: string;
}

export interface Palette {
  colorScheme: 'light' | 'dark';
  colors: {
    background: string;
    surface: string;
    surfaceRaised: string;
    border: string;
    text: string;
    textMuted: string;
    primary: string;
    onPrimary: string;
    backdrop: string;
  };
  tones: Record<Tone, ToneColors>;
}

const BRAND_COLORS = { primary: '#62C268', onPrimary: '#06210B' };

const FILLS: Record<Tone, string> = {
  success: BRAND_COLORS.primary,
  warning: '#F5B544',
  danger: '#FF7A70',
  info: '#8FB4FF',
  neutral: '#A3ABA5',
};

export const lightPalette: Palette = {
  colorScheme: 'light',
  colors: {
    ...BRAND_COLORS,
    background: '#FFFFFF',
    surface: '#F3F5F3',
    surfaceRaised: '#E6EAE6',
    border: '#DFE4DF',
    text: '#101411',
    textMuted: '#59625C',
    backdrop: '#00000099',
  },
  tones: {
    success: { fill: FILLS.success, text: '#1B6E2D', tint: '#D9F2DC' },
    warning: { fill: FILLS.warning, text: '#855400', tint: '#FFEDC7' },
    danger: { fill: FILLS.danger, text: '#B3241A', tint: '#FFE0DC' },
    info: { fill: FILLS.info, text: '#2152BD', tint: '#DDE8FF' },
    neutral: { fill: FILLS.neutral, text: '#59625C', tint: '#E6EAE6' },
  },
};

export const darkPalette: Palette = {
  colorScheme: 'dark',
  colors: {
    ...BRAND_COLORS,
    background: '#000000',
    surface: '#151816',
    surfaceRaised: '#222623',
    border: '#2C312D',
    text: '#FFFFFF',
    textMuted: '#A3ABA5',
    // A black backdrop would not separate a black sheet from the screen behind it.
    backdrop: '#222623CC',
  },
  tones: {
    success: { fill: FILLS.success, text: FILLS.success, tint: '#1C2F1F' },
    warning: { fill: FILLS.warning, text: FILLS.warning, tint: '#33290F' },
    danger: { fill: FILLS.danger, text: FILLS.danger, tint: '#381D1B' },
    info: { fill: FILLS.info, text: FILLS.info, tint: '#1D2638' },
    neutral: { fill: FILLS.neutral, text: FILLS.neutral, tint: '#272B28' },
  },
};

/** The colour of text or an icon. `inverse` is for a background of `colors.text`. */
export type ForegroundColor =
  'default' | 'muted' | 'inverse' | 'onPrimary' | Tone;

export function getForegroundColor(
  { colors, tones }: Palette,
  color: ForegroundColor,
): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.textMuted;
    case 'inverse':
      return colors.background;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return tones[color].text;
  }
}
