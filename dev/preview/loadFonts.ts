const WEIGHTS = ['Regular', 'SemiBold', 'Bold'];

// A phone falls back to a system font for a missing script. A desktop may have none, so each family lends its script to the other.
const FAMILIES = [
  {
    name: 'NotoSans',
    fallbackFor: 'NotoSansBengali',
    unicodeRange: 'U+0900-0963, U+0966-097F',
  },
  {
    name: 'NotoSansBengali',
    fallbackFor: 'NotoSans',
    unicodeRange: 'U+0980-09FF',
  },
];

async function loadWeight(weight: string): Promise<void> {
  const fonts = await Promise.all(
    FAMILIES.map(async family => {
      const response = await fetch(
        `/assets/fonts/${family.name}-${weight}.ttf`,
      );
      return { ...family, data: await response.arrayBuffer() };
    }),
  );
  for (const { name, data } of fonts) {
    document.fonts.add(new FontFace(`${name}-${weight}`, data));
  }
  for (const { fallbackFor, data, unicodeRange } of fonts) {
    document.fonts.add(
      new FontFace(`${fallbackFor}-${weight}`, data, { unicodeRange }),
    );
  }
}

/** Avoids `@font-face`: its requests carry an Origin, which Metro refuses unless it matches `--host` exactly. */
export async function loadFonts(): Promise<void> {
  await Promise.all(WEIGHTS.map(loadWeight));
}
