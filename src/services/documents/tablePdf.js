import {DomainError, sumBy} from '@tillwell/core';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {formatValue} from './cells';
import {getMinimumWidth} from './columnWidths';
import {CHART_HEIGHT, drawChart} from './chartPdf';
import {
  createPdf,
  drawText,
  fitText,
  PAGE_SIZES,
  PDF_COLORS,
  savePdf,
  wrapText,
} from './pdf';
import {fitColumns, measureSections} from './tableLayout';
import {
  createTablePageWriter,
  LINE_SPACING,
  MARGIN,
  ROW_PADDING,
} from './tablePageWriter';

export const MAX_PDF_ROWS = 5000;

const SECTION_GAP = 18;
const FIGURES_HEIGHT = 44;
/** A section's title stays with its header and first row. */
const SECTION_START_HEIGHT = 90;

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

async function writeSection(writer, section, {boldFont}) {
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
  async function continueOnNewPage() {
    await yieldToEventLoop();
    writer.addPage();
    writeHeader();
  }

  writer.addGap(SECTION_GAP);
  if (!writer.hasRoom(SECTION_START_HEIGHT)) {
    writer.addPage();
  }
  if (section.title) {
    writer.writeParagraph(section.title, {font: boldFont, size: 12});
  }
  writeHeader();
  for (const [index, {texts, font}] of section.rows.entries()) {
    const row = layOutRow(texts, layout, font);
    if (!writer.hasRoom(row.height)) {
      await continueOnNewPage();
    }
    writer.writeRow(row, index % 2 === 1 && PDF_COLORS.background);
  }
  if (section.totals) {
    const row = layOutRow(section.totals, layout, boldFont);
    if (!writer.hasRoom(row.height)) {
      await continueOnNewPage();
    }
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
      t('documents.pageNumber', {page: index + 1, pageCount: pages.length}),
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
  const measuredSections = await measureSections(sections, localizer, fonts);
  const [shortSide, longSide] = PAGE_SIZES[store.paperSize];
  const isLandscape = measuredSections.some(
    section => getMinimumWidth(section.columns) > shortSide - 2 * MARGIN,
  );
  const writer = createTablePageWriter(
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
  for (const section of measuredSections) {
    await writeSection(writer, section, fonts);
  }

  const createdAt = platform.clock.getTime();
  const createdText = localizer.formatMoment({
    createdAt,
    utcOffset: platform.clock.getUtcOffset(createdAt),
  });
  writeFooters(pdf, `${title} · ${createdText} · ${store.name}`, {
    font: fonts.regularFont,
    t: localizer.t,
  });
  return savePdf(pdf);
}
