import {
  countField,
  DomainError,
  idField,
  parseOrThrow,
  quantityField,
  sumBy,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {findProductsByBarcode} from 'database/repositories/products';
import {z} from 'zod';
import {calculateEanCheckDigit, isEncodableBarcode} from '../barcodes';
import {PDF_MIME_TYPE} from '../documents/pdf';
import {attachProducts, createProductLinesSchema} from '../productLines';
import {getLabelsPerSheet, renderLabelSheets} from './labelSheet';

const MAX_LABEL_COUNT = 1000;

/** GS1 reserves the prefixes 20 to 29 for use inside one company. */
const IN_STORE_PREFIX = '20';
const RANDOM_DIGIT_COUNT = 10;

const labelRequestSchema = z.object({
  lines: createProductLinesSchema(
    z.object({productId: idField, copyCount: quantityField}),
  ).refine(
    lines => sumBy(lines, line => line.copyCount) <= MAX_LABEL_COUNT,
    'tooManyLabels',
  ),
  skipCount: countField.default(0),
});

/** The digits are random, so two offline registers do not generate the same code. */
async function generateBarcode({transaction, device}, random) {
  for (;;) {
    const digits =
      IN_STORE_PREFIX +
      Array.from(random.getBytes(RANDOM_DIGIT_COUNT), byte => byte % 10).join(
        '',
      );
    const barcode = digits + calculateEanCheckDigit(digits);
    if (
      (await findProductsByBarcode(transaction, device.locationId, barcode))
        .length === 0
    ) {
      return barcode;
    }
  }
}

function createLabel({name, price, barcode}, {formatMoney}) {
  if (!isEncodableBarcode(barcode)) {
    throw new DomainError(
      'barcodeNotPrintable',
      `barcode "${barcode}" is not short printable ASCII`,
      {name},
    );
  }
  return {name, barcode, priceText: price === null ? '' : formatMoney(price)};
}

export function createLabelsService({database, platform, runAction}, services) {
  /** Gives each product of `lines` that has no barcode an in-store EAN-13. */
  function assignMissingBarcodes(actorId, lines) {
    return runAction({type: 'product', actorId}, async action => {
      for (const {product} of await attachProducts(
        action.transaction,
        action.device.locationId,
        lines,
      )) {
        if (!product.barcode) {
          await action.saveMutation({
            products: [
              action.createVersion(product, {
                barcode: await generateBarcode(action, platform.random),
              }),
            ],
          });
        }
      }
    });
  }

  return {
    /** Returns a PDF file. `skipCount` is the number of labels already used on the first sheet. */
    async createLabelSheets({actorId, ...request}) {
      const {lines, skipCount} = parseOrThrow(labelRequestSchema, request);
      await assignMissingBarcodes(actorId, lines);
      const {store, localizer} = await services.documents.getRenderContext();
      const {locationId} = await getDevice(database);
      const labels = (
        await attachProducts(database, locationId, lines)
      ).flatMap(({product, copyCount}) =>
        Array(copyCount).fill(createLabel(product, localizer)),
      );
      const blanks = Array(skipCount % getLabelsPerSheet(store.paperSize)).fill(
        null,
      );
      return services.documents.saveCacheFile({
        name: `${localizer.t('labels.title')}.pdf`,
        mimeType: PDF_MIME_TYPE,
        content: await renderLabelSheets(platform, {
          labels: [...blanks, ...labels],
          paperSize: store.paperSize,
        }),
      });
    },
  };
}
