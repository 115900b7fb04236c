const FONT_NAMES = ['NotoSans', 'NotoSansBengali'].flatMap(family =>
  ['Regular', 'SemiBold', 'Bold'].map(weight => `${family}-${weight}`),
);

async function loadFont(fontName: string): Promise<void> {
  const response = await fetch(`/assets/fonts/${fontName}.ttf`);
  document.fonts.add(new FontFace(fontName, await response.arrayBuffer()));
}

/** Avoids `@font-face`: its requests carry an Origin, which Metro refuses unless it matches `--host` exactly. */
export async function loadFonts(): Promise<void> {
  await Promise.all(FONT_NAMES.map(loadFont));
}
