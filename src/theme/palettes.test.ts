import { darkPalette, lightPalette } from './palettes';

const WCAG_AA_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(hexColor: string) {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const offset = 1 + index * 2;
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

function getContrastRatio(colorPair: string[]) {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([lightPalette, darkPalette])(
  'meets WCAG AA contrast for every $colorScheme text pair',
  ({ colors, tones }) => {
    const toneColors = Object.values(tones);
    const foregrounds = [
      colors.text,
      colors.textMuted,
      ...toneColors.map(tone => tone.text),
    ];
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.surfaceRaised,
    ];
    const colorPairs = [
      ...foregrounds.flatMap(foreground =>
        backgrounds.map(background => [foreground, background]),
      ),
      ...toneColors.map(tone => [tone.text, tone.tint]),
      ...toneColors.map(tone => [colors.textMuted, tone.tint]),
      ...toneColors.map(tone => [colors.onPrimary, tone.fill]),
    ];

    const failingPairs = colorPairs.filter(
      pair => getContrastRatio(pair) < WCAG_AA_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);
