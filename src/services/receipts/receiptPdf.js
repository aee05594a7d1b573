import {createPageWriter} from '../documents/pageWriter';
import {createPdf, PAGE_SIZES} from '../documents/pdf';

const LARGE_FONT_SIZE = 13;
const AMOUNT_COLUMN_LEFT = 0.75;

function getCellStyle({isBold, isLarge}) {
  return {isBold, size: isLarge ? LARGE_FONT_SIZE : undefined};
}

const BLOCK_WRITERS = {
  text: (writer, block) =>
    writer.writeRow([
      {...getCellStyle(block), text: block.text, align: block.align},
    ]),
  row: (writer, block) =>
    writer.writeRow([
      {...getCellStyle(block), text: block.left, width: AMOUNT_COLUMN_LEFT},
      {
        ...getCellStyle(block),
        text: block.right,
        left: AMOUNT_COLUMN_LEFT,
        align: 'right',
      },
    ]),
  divider: writer => writer.writeRule(),
  barcode(writer, {value}) {
    writer.writeBarcode(value);
    writer.writeRow([{text: value, align: 'center'}]);
  },
};

/** Returns the bytes of a receipt's `blocks` on pages of `paperSize`. */
export async function renderReceiptPdf(platform, {title, blocks}, paperSize) {
  const pdfWithFonts = await createPdf(platform);
  const writer = createPageWriter(pdfWithFonts, PAGE_SIZES[paperSize]);
  for (const block of blocks) {
    BLOCK_WRITERS[block.type](writer, block);
  }
  pdfWithFonts.pdf.setTitle(title);
  return pdfWithFonts.pdf.save();
}
