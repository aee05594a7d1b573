import {drawBarcode} from './barcodePdf';
import {drawText, PDF_COLORS, wrapText} from './pdf';

export const PAGE_MARGIN = 50;
const FOOTER_HEIGHT = 24;
const LINE_SPACING = 1.5;
const DEFAULT_FONT_SIZE = 9.5;
const BARCODE_HEIGHT = 36;
const BARCODE_MARGIN = 10;

/**
 * Writes rows down the pages of `pdf` and starts a page where one is full.
 * A cell is `{text, left, width, align, size, isBold, color}`, with `left` and
 * `width` as fractions of the content width.
 */
export function createPageWriter({pdf, regularFont, boldFont}, pageSize) {
  const [pageWidth, pageHeight] = pageSize;
  const contentWidth = pageWidth - 2 * PAGE_MARGIN;
  const getX = fraction => PAGE_MARGIN + fraction * contentWidth;
  let page = pdf.addPage(pageSize);
  let y = pageHeight - PAGE_MARGIN;
  let writePageHeader = null;

  function reserveHeight(height) {
    if (y - height < PAGE_MARGIN + FOOTER_HEIGHT) {
      page = pdf.addPage(pageSize);
      y = pageHeight - PAGE_MARGIN;
      writePageHeader?.();
    }
  }

  function layOutCell({
    text,
    left = 0,
    width = 1 - left,
    size = DEFAULT_FONT_SIZE,
    isBold,
    align,
    color,
  }) {
    const font = isBold ? boldFont : regularFont;
    const x = getX(left + ({center: width / 2, right: width}[align] ?? 0));
    return {
      lines: wrapText(text, {font, size, maxWidth: width * contentWidth}),
      style: {font, size, x, align, color},
    };
  }

  /** Wraps each cell. A row stays on one page unless it is taller than half of one. */
  function writeRow(cells) {
    const layouts = cells.map(layOutCell);
    const size = Math.max(...layouts.map(({style}) => style.size));
    const lineCount = Math.max(...layouts.map(({lines}) => lines.length));
    const lineHeight = size * LINE_SPACING;
    reserveHeight(Math.min(lineCount * lineHeight, pageHeight / 2));
    for (let index = 0; index < lineCount; index++) {
      reserveHeight(lineHeight);
      for (const {lines, style} of layouts) {
        if (lines[index]) {
          drawText(page, lines[index], {...style, y: y - size * 1.1});
        }
      }
      y -= lineHeight;
    }
  }

  return {
    writeRow,
    reserveHeight,
    addSpace(height) {
      y -= height;
    },
    /** Draws a horizontal line with `padding` above and below it. */
    writeRule({
      left = 0,
      padding = 5,
      thickness = 0.5,
      color = PDF_COLORS.divider,
    } = {}) {
      y -= padding;
      page.drawLine({
        start: {x: getX(left), y},
        end: {x: getX(1), y},
        thickness,
        color,
      });
      y -= padding;
    },
    writeBarcode(value) {
      reserveHeight(BARCODE_MARGIN + BARCODE_HEIGHT);
      const top = y - BARCODE_MARGIN;
      y = top - BARCODE_HEIGHT;
      drawBarcode(page, value, {left: getX(0), right: getX(1), top, bottom: y});
    },
    /** `writeHeader` runs at the top of each later page, until it is replaced. */
    setPageHeader(writeHeader) {
      writePageHeader = writeHeader;
    },
  };
}
