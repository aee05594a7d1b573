import {splitIntoChunks} from '@tillwell/core';
import {rgb} from 'pdf-lib';
import {drawBarcode} from '../documents/barcodePdf';
import {
  createPdf,
  drawText,
  fitText,
  PAGE_SIZES,
  savePdf,
} from '../documents/pdf';
import {yieldToEventLoop} from '../yieldToEventLoop';

const POINTS_PER_MM = 72 / 25.4;
const PADDING = 7;
const BLACK = rgb(0, 0, 0);

/** The common address label sheet of each paper size, centred on the page. In millimetres. */
export const LABEL_LAYOUTS = {
  A4: {columnCount: 3, rowCount: 8, width: 63.5, height: 33.9, columnGap: 2.5},
  Letter: {
    columnCount: 3,
    rowCount: 10,
    width: 66.7,
    height: 25.4,
    columnGap: 3.2,
  },
};

export function getLabelsPerSheet(paperSize) {
  return (
    LABEL_LAYOUTS[paperSize].columnCount * LABEL_LAYOUTS[paperSize].rowCount
  );
}

/** Returns the printable box of the label at `index` of a page, in points. */
function getLabelBox(paperSize, index) {
  const [pageWidth, pageHeight] = PAGE_SIZES[paperSize];
  const {columnCount, rowCount, ...sizes} = LABEL_LAYOUTS[paperSize];
  const [width, height, columnGap] = [
    sizes.width,
    sizes.height,
    sizes.columnGap,
  ].map(size => size * POINTS_PER_MM);
  const sheetLeft =
    (pageWidth - columnCount * (width + columnGap) + columnGap) / 2;
  const sheetTop = (pageHeight + rowCount * height) / 2;
  const left = sheetLeft + (index % columnCount) * (width + columnGap);
  const top = sheetTop - Math.floor(index / columnCount) * height;
  return {
    left: left + PADDING,
    right: left + width - PADDING,
    top: top - PADDING,
    bottom: top - height + PADDING,
  };
}

function drawLabel(
  page,
  {name, priceText, barcode},
  box,
  {regularFont, boldFont},
) {
  const x = (box.left + box.right) / 2;
  const drawLine = (text, font, size, y) =>
    drawText(
      page,
      fitText(text, {font, size, maxWidth: box.right - box.left}),
      {font, size, x, y, align: 'center', color: BLACK},
    );
  drawLine(name, regularFont, 8.5, box.top - 7);
  drawLine(priceText, boldFont, 14, box.top - 22);
  drawBarcode(page, barcode, {
    ...box,
    top: box.top - 27,
    bottom: box.bottom + 8,
  });
  drawLine(barcode, regularFont, 7, box.bottom);
}

/** Returns the PDF's bytes. `labels` are `{name, priceText, barcode}`, or null for a position to leave blank. */
export async function renderLabelSheets(platform, {labels, paperSize}) {
  const {pdf, ...fonts} = await createPdf(platform);
  for (const sheetLabels of splitIntoChunks(
    labels,
    getLabelsPerSheet(paperSize),
  )) {
    const page = pdf.addPage(PAGE_SIZES[paperSize]);
    sheetLabels.forEach(
      (label, index) =>
        label && drawLabel(page, label, getLabelBox(paperSize, index), fonts),
    );
    await yieldToEventLoop();
  }
  return savePdf(pdf);
}
