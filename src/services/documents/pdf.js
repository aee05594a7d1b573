import fontkit from '@pdf-lib/fontkit';
import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';

export const PDF_MIME_TYPE = 'application/pdf';

/** `[width, height]` in points, by the store's `paperSize`. */
export const PAGE_SIZES = {A4: [595.28, 841.89], Letter: [612, 792]};

export const PDF_COLORS = {
  text: rgb(0.08, 0.13, 0.17),
  textSecondary: rgb(0.37, 0.42, 0.46),
  divider: rgb(0.82, 0.83, 0.85),
  background: rgb(0.955, 0.955, 0.955),
};

/** A page is two objects. */
const OBJECTS_PER_TICK = 4;
const ELLIPSIS = '…';
const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

// pdf-lib shapes a string on each call, which is too slow for a long table
// without a JIT. The functions below shape each character once per font.
const glyphsByFont = new WeakMap();
const fontKeysByPage = new WeakMap();

function getGlyphs(text, font) {
  if (!glyphsByFont.has(font)) {
    glyphsByFont.set(font, new Map());
  }
  const glyphs = glyphsByFont.get(font);
  return Array.from(text.normalize(), character => {
    if (!glyphs.has(character)) {
      const printable = character.replace(/\s/, ' ');
      glyphs.set(character, {
        character,
        code: font.encodeText(printable).asString(),
        width: font.widthOfTextAtSize(printable, 1),
      });
    }
    return glyphs.get(character);
  });
}

function getFontKey(page, font) {
  if (!fontKeysByPage.has(page)) {
    fontKeysByPage.set(page, new Map());
  }
  const fontKeys = fontKeysByPage.get(page);
  if (!fontKeys.has(font)) {
    fontKeys.set(font, page.node.newFontDictionary(font.name, font.ref));
  }
  return fontKeys.get(font);
}

/** Returns an empty pdf-lib document with Latin, Greek and Cyrillic fonts. */
export async function createPdf({fonts}) {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setCreator('Tillwell');
  // Subsetting drops glyphs at odd offsets, so these font files are padded to even ones.
  const embedFont = async name =>
    pdf.embedFont(new Uint8Array(await fonts.readFont(name)), {subset: true});
  return {
    pdf,
    regularFont: await embedFont('Inter-Regular'),
    boldFont: await embedFont('Inter-SemiBold'),
  };
}

/** Returns the bytes of `pdf`, yielding to the event loop while it compresses the pages. */
export function savePdf(pdf) {
  return pdf.save({objectsPerTick: OBJECTS_PER_TICK});
}

export function measureText(text, {font, size}) {
  return getGlyphs(text, font).reduce(
    (width, glyph) => width + glyph.width * size,
    0,
  );
}

/** Returns the longest start of `text` that fits `maxWidth`, and at least one character. */
function takeFittingText(text, {font, size, maxWidth}) {
  let width = 0;
  return getGlyphs(text, font)
    .filter(
      (glyph, index) =>
        (width += glyph.width * size) <= maxWidth || index === 0,
    )
    .map(glyph => glyph.character)
    .join('');
}

/** Shortens `text` with an ellipsis to fit `style` (`font`, `size`, `maxWidth`). */
export function fitText(text, style) {
  if (measureText(text, style) <= style.maxWidth) {
    return text;
  }
  const maxWidth = style.maxWidth - measureText(ELLIPSIS, style);
  return takeFittingText(text, {...style, maxWidth}).trimEnd() + ELLIPSIS;
}

function wrapParagraph(paragraph, style) {
  const lines = [];
  let rest = paragraph;
  while (rest.length > 1 && measureText(rest, style) > style.maxWidth) {
    const fittingLength = takeFittingText(rest, style).length;
    const spaceIndex = rest.lastIndexOf(' ', fittingLength);
    const lineLength = spaceIndex > 0 ? spaceIndex : fittingLength;
    lines.push(rest.slice(0, lineLength));
    rest = rest.slice(lineLength).trimStart();
  }
  return [...lines, rest];
}

/** Splits `text` into lines that fit `style` (`font`, `size`, `maxWidth`), keeping its line breaks. */
export function wrapText(text, style) {
  return text
    .normalize()
    .split(/\r?\n/)
    .flatMap(paragraph => wrapParagraph(paragraph, style));
}

/** Draws one line with its baseline at `y`. `x` is its left end, centre or right end, by `align`. */
export function drawText(
  page,
  text,
  {font, size, x, y, align = 'left', color = PDF_COLORS.text},
) {
  const offset =
    align === 'left'
      ? 0
      : ALIGNMENT_FACTORS[align] * measureText(text, {font, size});
  page.pushOperators(
    beginText(),
    setFillingColor(color),
    setFontAndSize(getFontKey(page, font), size),
    moveText(Math.round((x - offset) * 100) / 100, Math.round(y * 100) / 100),
    showText(
      PDFHexString.of(
        getGlyphs(text, font)
          .map(glyph => glyph.code)
          .join(''),
      ),
    ),
    endText(),
  );
}
