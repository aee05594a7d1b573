const FONT_URLS = import.meta.glob('../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each bundled font under its PostScript name, as the native projects do. */
export function loadFonts() {
  for (const [filePath, url] of Object.entries(FONT_URLS)) {
    const [, fontName] = /([\w-]+)\.ttf$/.exec(filePath);
    document.fonts.add(new FontFace(fontName, `url(${url})`));
  }
  const defaultFonts = [...document.fonts].filter(font =>
    font.family.includes('Poppins'),
  );
  return Promise.all(defaultFonts.map(font => font.load()));
}
