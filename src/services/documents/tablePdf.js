import {DomainError, sumBy} from '@tillwell/core';
import {formatValue} from './cells';
import {getMinimumWidth} from './columnWidths';
import {CHART_HEIGHT, drawChart} from './chartPdf';
import {
  createPdf,
  drawText,
  fitText,
  PAGE_SIZES,
  PDF_COLORS,
  wrapText,
} from './pdf';
import {fitColumns, measureSection} from './tableLayout';

export const MAX_PDF_ROWS = 5000;

const MARGIN = 40;
const FOOTER_HEIGHT = 20;
const LINE_SPACING = 1.3;
const ROW_PADDING = 4;
const SECTION_GAP = 18;
const FIGURES_HEIGHT = 44;
/** A section's title stays with its header and first row. */
const SECTION_START_HEIGHT = 90;

/** Writes from the top of a page downwards, adding pages as they fill. */
function createPageWriter(pdf, [pageWidth, pageHeight]) {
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

function layOutRow(texts, {columns, size, padding}, font) {
  let left = MARGIN;
  const cells = columns.map(({width, align}, index) => {
    const x = align === 'right' ? left + width - padding : left + padding;
    const style = {font, size, align, x, maxWidth: width - 2 * padding};
    left += width;
    return {
      style,
      lines: wrapText(texts[index].replace(/\s*\n\s*/g, ' '), style),
    };
  });
  const lineCount = Math.max(...cells.map(cell => cell.lines.length));
  return {cells, height: lineCount * size * LINE_SPACING + 2 * ROW_PADDING};
}

function writeSection(writer, section, {regularFont, boldFont}) {
  const layout = fitColumns(section, writer.width);
  const header = layOutRow(
    layout.columns.map(column => column.label),
    layout,
    boldFont,
  );

  function writeHeader() {
    writer.writeRow(header);
    writer.writeRule();
  }
  function ensureRoom(row) {
    if (!writer.hasRoom(row.height)) {
      writer.addPage();
      writeHeader();
    }
  }

  writer.addGap(SECTION_GAP);
  if (!writer.hasRoom(SECTION_START_HEIGHT)) {
    writer.addPage();
  }
  if (section.title) {
    writer.writeParagraph(section.title, {font: boldFont, size: 12});
  }
  writeHeader();
  section.rows.forEach((texts, index) => {
    const row = layOutRow(texts, layout, regularFont);
    ensureRoom(row);
    writer.writeRow(row, index % 2 === 1 && PDF_COLORS.background);
  });
  if (section.totals) {
    const row = layOutRow(section.totals, layout, boldFont);
    ensureRoom(row);
    writer.writeRule();
    writer.writeRow(row);
  }
}

/** The key figures side by side, each under its label. */
function writeFigures(writer, figures, {regularFont, boldFont}, localizer) {
  writer.writeBlock(FIGURES_HEIGHT, (page, {x, y, width}) => {
    const figureWidth = width / figures.length;
    figures.forEach((figure, index) => {
      const position = {
        x: x + index * figureWidth,
        maxWidth: figureWidth - ROW_PADDING,
      };
      const labelStyle = {
        ...position,
        font: regularFont,
        size: 8,
        y: y + 22,
        color: PDF_COLORS.textSecondary,
      };
      drawText(page, fitText(figure.label, labelStyle), labelStyle);
      drawText(page, formatValue(figure.value, figure, localizer), {
        ...position,
        font: boldFont,
        size: 13,
        y: y + 4,
      });
    });
  });
}

function writeFooters(pdf, text, {font, t}) {
  const pages = pdf.getPages();
  const style = {font, size: 8, y: MARGIN - 8, color: PDF_COLORS.textSecondary};
  pages.forEach((page, index) => {
    const right = page.getWidth() - MARGIN;
    drawText(page, fitText(text, {...style, maxWidth: right - 140}), {
      ...style,
      x: MARGIN,
    });
    drawText(
      page,
      t('reports.pageNumber', {page: index + 1, pageCount: pages.length}),
      {...style, x: right, align: 'right'},
    );
  });
}

export function exceedsPdfRowLimit({sections}) {
  return sumBy(sections, section => section.rows.length) > MAX_PDF_ROWS;
}

/** Returns the bytes of a paginated PDF, in landscape when a table needs it. */
export async function renderTablePdf(
  {title, subtitle, note, figures = [], chart, sections},
  {platform, store, localizer},
) {
  if (exceedsPdfRowLimit({sections})) {
    throw new DomainError(
      'tooManyRowsToPrint',
      `sections hold over ${MAX_PDF_ROWS} rows`,
      {
        limit: localizer.formatNumber(MAX_PDF_ROWS),
      },
    );
  }
  const {pdf, ...fonts} = await createPdf(platform);
  const measuredSections = sections.map(section =>
    measureSection(section, localizer, fonts),
  );
  const [shortSide, longSide] = PAGE_SIZES[store.paperSize];
  const isLandscape = measuredSections.some(
    section => getMinimumWidth(section.columns) > shortSide - 2 * MARGIN,
  );
  const writer = createPageWriter(
    pdf,
    isLandscape ? [longSide, shortSide] : [shortSide, longSide],
  );
  const secondaryStyle = {
    font: fonts.regularFont,
    size: 10,
    color: PDF_COLORS.textSecondary,
  };

  pdf.setTitle(title);
  writer.writeParagraph(store.name, secondaryStyle);
  writer.writeParagraph(title, {font: fonts.boldFont, size: 20});
  [subtitle, note]
    .filter(Boolean)
    .forEach(text => writer.writeParagraph(text, secondaryStyle));
  if (figures.length > 0) {
    writeFigures(writer, figures, fonts, localizer);
  }
  if (chart) {
    writer.writeBlock(CHART_HEIGHT, (page, box) =>
      drawChart(page, box, chart, {...fonts, localizer}),
    );
  }
  measuredSections.forEach(section => writeSection(writer, section, fonts));

  const createdAt = platform.clock.getTime();
  const createdText = localizer.formatMoment({
    createdAt,
    utcOffset: platform.clock.getUtcOffset(createdAt),
  });
  writeFooters(pdf, `${title} · ${createdText} · ${store.name}`, {
    font: fonts.regularFont,
    t: localizer.t,
  });
  return pdf.save();
}
