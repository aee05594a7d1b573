import {Buffer} from 'buffer';

const URLS_BY_FONT_NAME = Object.fromEntries(
  Object.entries(
    import.meta.glob('../../src/assets/fonts/*.ttf', {
      eager: true,
      query: '?url',
      import: 'default',
    }),
  ).map(([filePath, url]) => [/([\w-]+)\.ttf$/.exec(filePath)[1], url]),
);

/** Registers each bundled font under its PostScript name, as the native projects do. */
export function loadFonts() {
  for (const [fontName, url] of Object.entries(URLS_BY_FONT_NAME)) {
    document.fonts.add(new FontFace(fontName, `url(${url})`));
  }
  const defaultFonts = [...document.fonts].filter(font =>
    font.family.includes('Poppins'),
  );
  return Promise.all(defaultFonts.map(font => font.load()));
}

export const fontsStandIn = {
  async readFont(fontName) {
    const response = await fetch(URLS_BY_FONT_NAME[fontName]);
    return Buffer.from(await response.arrayBuffer());
  },
};
