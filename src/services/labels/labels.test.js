import {PDFDocument} from 'pdf-lib';
import {createTestShop} from 'test/createTestShop';
import {calculateEanCheckDigit} from '../barcodes';

let shop;
beforeEach(async () => {
  shop = await createTestShop({paperSize: 'A4'});
});

function createLabelSheets(product, copyCount = 1, skipCount = 0) {
  return shop.services.labels.createLabelSheets({
    actorId: shop.ownerId,
    lines: [{productId: product.id, copyCount}],
    skipCount,
  });
}

test('the check digit of EAN-13 4006381333931 is 1', () => {
  expect(calculateEanCheckDigit('400638133393')).toBe(1);
});

test('a product without a barcode gets an in-store EAN-13', async () => {
  const product = await shop.addProduct();

  await createLabelSheets(product);

  const {barcode} = await shop.getProduct(product.id);
  expect(barcode).toMatch(
    new RegExp(`^20\\d{10}${calculateEanCheckDigit(barcode.slice(0, 12))}$`),
  );
});

test('a product keeps the barcode that it has', async () => {
  const product = await shop.addProduct({barcode: 'ABC-1'});

  await createLabelSheets(product);

  expect(await shop.getProduct(product.id)).toMatchObject({barcode: 'ABC-1'});
});

test.each([
  [24, 0, 1],
  [24, 1, 2],
])(
  '%i labels after %i used ones fill %i sheets',
  async (copyCount, skipCount, expectedPageCount) => {
    const {path} = await createLabelSheets(
      await shop.addProduct(),
      copyCount,
      skipCount,
    );

    const pdf = await PDFDocument.load(
      new Uint8Array(await shop.platform.files.readBytes(path)),
    );
    expect(pdf.getPageCount()).toBe(expectedPageCount);
  },
);

test('more than 1,000 labels are refused', async () => {
  await expect(
    createLabelSheets(await shop.addProduct(), 1001),
  ).rejects.toMatchObject({code: 'tooManyLabels'});
});
