import {rgb} from 'pdf-lib';
import {createColors} from 'theme/colors';
import tinycolor from 'tinycolor2';
import {
  createPdf,
  drawText,
  fitText,
  PAGE_SIZES,
  PDF_COLORS,
} from '../documents/pdf';
import {
  writeLetterhead,
  writeLineTable,
  writeParties,
  writeTerms,
  writeTotals,
} from './invoiceSections';
import {createPageWriter, PAGE_MARGIN} from '../documents/pageWriter';

const FOOTER_FONT_SIZE = 8;
const PAGE_NUMBER_WIDTH = 100;

/** The shade of the shop's accent that is readable on white. */
function getAccentColor(store) {
  const {r, g, b} = tinycolor(
    createColors(store.accentColor).accentFill,
  ).toRgb();
  return rgb(r / 255, g / 255, b / 255);
}

function drawFooters({pdf, regularFont}, {t}, text) {
  const style = {
    font: regularFont,
    size: FOOTER_FONT_SIZE,
    color: PDF_COLORS.textSecondary,
    y: PAGE_MARGIN - FOOTER_FONT_SIZE,
  };
  const pageCount = pdf.getPageCount();
  pdf.getPages().forEach((page, index) => {
    const right = page.getWidth() - PAGE_MARGIN;
    const maxWidth = right - PAGE_MARGIN - PAGE_NUMBER_WIDTH;
    drawText(page, fitText(text, {...style, maxWidth}), {
      ...style,
      x: PAGE_MARGIN,
    });
    drawText(page, t('receipt.invoice.page', {page: index + 1, pageCount}), {
      ...style,
      x: right,
      align: 'right',
    });
  });
}

/** Returns the bytes of the invoice for `order` (from loadOrderDetails), on the store's paper size. */
export async function renderInvoicePdf(
  platform,
  {title, localizer, store, order},
) {
  const pdfWithFonts = await createPdf(platform);
  const invoice = {
    writer: createPageWriter(pdfWithFonts, PAGE_SIZES[store.paperSize]),
    accentColor: getAccentColor(store),
    localizer,
    store,
    order,
  };
  writeLetterhead(invoice);
  writeParties(invoice);
  writeLineTable(invoice);
  writeTotals(invoice);
  writeTerms(invoice);
  drawFooters(pdfWithFonts, localizer, `${title} · ${store.name}`);

  const {pdf} = pdfWithFonts;
  pdf.setTitle(title);
  pdf.setLanguage(localizer.locale);
  return pdf.save();
}
