import {PDFDocument} from 'pdf-lib';
import {createTestShop} from 'test/createTestShop';
import * as pdfModule from '../documents/pdf';

let shop;
beforeEach(async () => {
  shop = await createTestShop({taxRate: 10});
});
afterEach(() => jest.restoreAllMocks());

/** Returns the invoice's `file`, its loaded `pdf`, and each text that was drawn on it. */
async function renderInvoice(orderId) {
  const drawText = jest.spyOn(pdfModule, 'drawText');
  const file = await shop.services.invoices.createInvoiceFile({
    actorId: shop.ownerId,
    orderId,
  });
  const bytes = await shop.platform.files.readBytes(file.path);
  return {
    file,
    pdf: await PDFDocument.load(new Uint8Array(bytes)),
    texts: drawText.mock.calls.map(([, text]) => text),
    baselines: drawText.mock.calls.map(([, , {y}]) => y),
  };
}

async function saveInvoice({lineCount = 1, ...cartFields} = {}) {
  const product = await shop.addProduct({name: 'Lamp', price: 2000});
  return shop.saveInvoice(Array(lineCount).fill({product}), cartFields);
}

test('names both parties, the tax number, the amounts and the due date', async () => {
  await shop.updateStore({address: '1 Main St', taxNumber: '12-345'});
  const customer = await shop.addRecord('customers', {
    name: 'Łucja Żak',
    address: '2 Side St',
  });

  const {texts} = await renderInvoice(
    await saveInvoice({customerId: customer.id}),
  );

  expect(texts).toEqual(
    expect.arrayContaining([
      '1 Main St',
      'Tax no. 12-345',
      'Łucja Żak',
      '2 Side St',
      'Tax 10% on $20.00',
      'Please pay $22.00 by Mar 24, 2026, quoting invoice 0001.',
    ]),
  );
});

test('is written and named in the receipt language', async () => {
  await shop.updateStore({receiptLang: 'de'});

  const {file, texts} = await renderInvoice(await saveInvoice());

  expect(file.name).toBe('Rechnung-0001.pdf');
  expect(texts).toEqual(expect.arrayContaining(['Menge', 'Seite 1 von 1']));
});

test.each([
  ['A4', 595.28],
  ['Letter', 612],
])('uses %s paper', async (paperSize, expectedWidth) => {
  await shop.updateStore({paperSize});

  const {pdf} = await renderInvoice(await saveInvoice());

  expect(pdf.getPage(0).getWidth()).toBe(expectedWidth);
});

test('continues 60 lines on three pages, each with the table header', async () => {
  const {pdf, texts} = await renderInvoice(await saveInvoice({lineCount: 60}));

  expect(pdf.getPageCount()).toBe(3);
  expect(texts.filter(text => text === 'Lamp')).toHaveLength(60);
  expect(texts.filter(text => text === 'Unit price')).toHaveLength(3);
});

test('keeps a footer text that is longer than a page on the paper', async () => {
  await shop.updateStore({receiptFooter: 'x\n'.repeat(200)});

  const {baselines} = await renderInvoice(await saveInvoice());

  expect(Math.min(...baselines)).toBeGreaterThan(0);
});

test('asks for no payment once the order is paid', async () => {
  const orderId = await shop.sell([{product: await shop.addProduct()}]);

  const {texts} = await renderInvoice(orderId);

  expect(texts.join('\n')).toMatch(
    /Paid on 03\/10\/2026, Cash[^]*Paid in full/,
  );
  expect(texts.join('\n')).not.toContain('Please pay');
});
