import {drawText, PDF_COLORS, wrapText} from './pdf';

export const MARGIN = 40;
export const LINE_SPACING = 1.3;
export const ROW_PADDING = 4;
const FOOTER_HEIGHT = 20;

/** Writes from the top of a page downwards, adding pages as they fill. */
export function createTablePageWriter(pdf, [pageWidth, pageHeight]) {
  const width = pageWidth - 2 * MARGIN;
  let page;
  let top;

  function addPage() {
    page = pdf.addPage([pageWidth, pageHeight]);
    top = pageHeight - MARGIN;
  }

  function writeLines(lines, style, firstTop) {
    lines.forEach((line, index) =>
      drawText(page, line, {
        ...style,
        y: firstTop - style.size * (1 + index * LINE_SPACING),
      }),
    );
  }

  addPage();
  return {
    width,
    addPage,
    hasRoom: height => top - height >= MARGIN + FOOTER_HEIGHT,
    addGap(height) {
      top -= height;
    },
    writeParagraph(text, style) {
      const lines = wrapText(text, {...style, maxWidth: width});
      writeLines(lines, {...style, x: MARGIN}, top);
      top -= lines.length * style.size * LINE_SPACING + ROW_PADDING;
    },
    writeRow({cells, height}, background) {
      if (background) {
        page.drawRectangle({
          x: MARGIN,
          y: top - height,
          width,
          height,
          color: background,
        });
      }
      cells.forEach(({lines, style}) =>
        writeLines(lines, style, top - ROW_PADDING),
      );
      top -= height;
    },
    writeBlock(height, drawBlock) {
      top -= height;
      drawBlock(page, {x: MARGIN, y: top, width, height});
    },
    writeRule() {
      page.drawLine({
        start: {x: MARGIN, y: top},
        end: {x: MARGIN + width, y: top},
        thickness: 0.7,
        color: PDF_COLORS.text,
      });
    },
  };
}
