import {createTestShop} from 'test/createTestShop';
import {exchangeFirstLine} from 'test/exchangeFixture';
import {payCash, payGiftCard} from 'test/shopFixture';
import * as pdfModule from '../documents/pdf';
import {createSampleReceipt} from './sampleReceipt';

/** Returns the text of each block, with a row as `left | right`. */
function formatBlocks({blocks}) {
  return blocks
    .filter(({type}) => type === 'text' || type === 'row')
    .map(({text, left, right}) => text ?? `${left} | ${right}`)
    .map(line => line.replace(/\s/g, ' '));
}

async function getReceiptLines(shop, orderId, refundId) {
  return formatBlocks(
    await shop.services.receipts.getReceipt({orderId, refundId}),
  );
}

async function sellOne(shop, price, options) {
  const product = await shop.addProduct({name: 'Lamp', price});
  return shop.sell([{product}], options);
}

test('a sale lists the shop, lines, discounts, tax by rate, tenders and change', async () => {
  const shop = await createTestShop({taxRate: 19});
  await shop.updateStore({
    address: '1 Main St\nSpringfield',
    taxNumber: '12-345',
    receiptHeader: 'Open daily',
    receiptFooter: 'See you soon',
  });
  const lamp = await shop.addProduct({name: 'Lamp', price: 2000});
  const tea = await shop.addProduct({name: 'Tea', price: 500, taxRate: 7});
  const giftCardId = await shop.issueGiftCard('GIFT-7Q2M', 1000);

  const orderId = await shop.sell(
    [
      {product: lamp, discount: {kind: 'percent', value: 25}},
      {product: tea, qty: 3},
    ],
    {
      orderDiscount: {kind: 'amount', value: 1000},
      promoCodeId: (await shop.addPromoCode({code: 'TEN'})).id,
      customerId: (await shop.addRecord('customers', {name: 'Ada'})).id,
      tenders: [payGiftCard(giftCardId, 1000), payCash(2000)],
    },
  );

  expect(await getReceiptLines(shop, orderId)).toEqual([
    'Test Shop',
    'Main Street',
    '1 Main St',
    'Springfield',
    'Tax no. 12-345',
    'Open daily',
    'Receipt 0001',
    '03/10/2026 | 12:00 PM',
    'Served by Olivia',
    'Customer: Ada',
    'Lamp (19%) | $20.00',
    'Discount 25% | -$5.00',
    'Tea (7%) | $15.00',
    '3 x $5.00',
    'Subtotal | $30.00',
    'Discount | -$10.00',
    'Promo code TEN | -$2.00',
    'Tax 7% on $9.00 | $0.63',
    'Tax 19% on $9.00 | $1.71',
    'Total | $20.34',
    'Gift card ***7Q2M | $10.00',
    'Cash | $20.00',
    'Change | $9.66',
    'See you soon',
  ]);
});

test('a German receipt has German labels, dates and numbers', async () => {
  const shop = await createTestShop({
    currency: 'EUR',
    taxRate: 19,
    isTaxInclusive: true,
    receiptLang: 'de',
  });

  const orderId = await sellOne(shop, 119000, {tenders: [payCash(120000)]});

  expect((await getReceiptLines(shop, orderId)).slice(2)).toEqual([
    'Beleg 0001',
    '10.03.2026 | 12:00',
    'Es bediente Sie Olivia',
    'Lamp | 1.190,00 €',
    'Summe | 1.190,00 €',
    'Inkl. MwSt. 19 % auf 1.000,00 € | 190,00 €',
    'Bar | 1.200,00 €',
    'Rückgeld | 10,00 €',
    'Vielen Dank!',
  ]);
});

test('100.00 at 5 % is reprinted as 105.00 after the rate becomes 7 %', async () => {
  const shop = await createTestShop({taxRate: 5});
  const orderId = await sellOne(shop, 10000);

  await shop.updateStore({taxRate: 7});

  expect(await getReceiptLines(shop, orderId)).toContain('Total | $105.00');
});

test('product edits, tax settings and refunds leave a receipt unchanged', async () => {
  const shop = await createTestShop({taxRate: 5});
  const product = await shop.addProduct();
  const orderId = await shop.sell([{product, qty: 2}]);
  const originalLines = await getReceiptLines(shop, orderId);

  await shop.services.products.saveProduct({
    actorId: shop.ownerId,
    id: product.id,
    values: {name: 'Renamed', price: 1, taxRate: 20},
  });
  await shop.updateStore({isTaxInclusive: true, cashIncrement: 10});
  await shop.refundLine(orderId);

  expect(await getReceiptLines(shop, orderId)).toEqual(originalLines);
});

test('a changed discount leaves the promo code amount of a receipt unchanged', async () => {
  const shop = await createTestShop();
  const promoCode = await shop.addPromoCode({code: 'TEN'});
  const orderId = await sellOne(shop, 1000, {promoCodeId: promoCode.id});

  await shop.services.records.saveRecord({
    actorId: shop.ownerId,
    table: 'discounts',
    id: promoCode.discountId,
    values: {value: 50},
  });

  expect(await getReceiptLines(shop, orderId)).toContain(
    'Promo code TEN | -$1.00',
  );
});

test('a reprint names an archived cashier and customer', async () => {
  const shop = await createTestShop();
  const cashierId = await shop.addUser('cashier');
  const {id: customerId} = await shop.addRecord('customers', {name: 'Ada'});
  const orderId = await sellOne(shop, 1000, {actorId: cashierId, customerId});

  const {removeRecord} = shop.services.records;
  await removeRecord({actorId: shop.ownerId, table: 'users', id: cashierId});
  await removeRecord({
    actorId: shop.ownerId,
    table: 'customers',
    id: customerId,
  });

  expect(await getReceiptLines(shop, orderId)).toEqual(
    expect.arrayContaining(['Served by Casey', 'Customer: Ada']),
  );
});

test('the PDF of a long receipt holds every line and the total', async () => {
  const shop = await createTestShop();
  const product = await shop.addProduct({name: 'Lamp', price: 100});
  const orderId = await shop.sell(Array(300).fill({product}));
  const drawText = jest.spyOn(pdfModule, 'drawText');

  await shop.services.receipts.createReceiptPdf({orderId});

  const texts = drawText.mock.calls.map(([, text]) => text);
  expect(texts.filter(text => text === 'Lamp')).toHaveLength(300);
  expect(texts).toContain('$300.00');
});

describe('in a shop without tax', () => {
  let shop;
  beforeEach(async () => {
    shop = await createTestShop();
  });

  test('cash rounding stands between the total and the cash', async () => {
    await shop.updateStore({cashIncrement: 5});

    const orderId = await sellOne(shop, 1572, {tenders: [payCash(2000)]});

    expect((await getReceiptLines(shop, orderId)).slice(-5, -1)).toEqual([
      'Total | $15.72',
      'Cash rounding | -$0.02',
      'Cash | $20.00',
      'Change | $4.30',
    ]);
  });

  test('an exchange shows both sides and only the difference as a tender', async () => {
    const orderId = await exchangeFirstLine(shop, await sellOne(shop, 1000), {
      price: 700,
      cashAmount: 300,
    });

    expect((await getReceiptLines(shop, orderId)).slice(5, -1)).toEqual([
      'Returned from receipt 0001',
      '1 x Lamp | -$10.00',
      'Returned items | -$10.00',
      'Replacement | $7.00',
      'New items | $7.00',
      'Total | -$3.00',
      'Cash | -$3.00',
    ]);
  });

  test('both orders of an exchange give the same exchange receipt', async () => {
    const originalId = await sellOne(shop, 1000);
    const orderId = await exchangeFirstLine(shop, originalId, {
      price: 1300,
      cashAmount: 500,
    });
    const [refund] = shop.selectRows('refunds');

    expect(await getReceiptLines(shop, originalId, refund.id)).toEqual(
      await getReceiptLines(shop, orderId),
    );
  });

  test('an open invoice is titled as one and shows its due date', async () => {
    const orderId = await shop.saveInvoice([
      {product: await shop.addProduct()},
    ]);

    expect(await getReceiptLines(shop, orderId)).toEqual(
      expect.arrayContaining(['Invoice 0001', 'Payable by | Mar 24, 2026']),
    );
  });

  test('a trashed order is marked as void', async () => {
    const orderId = await sellOne(shop, 1000);

    await shop.trashOrder(orderId);

    expect(await getReceiptLines(shop, orderId)).toContain(
      'VOID: this order was cancelled',
    );
  });

  test('the barcode finds the order', async () => {
    const orderId = await sellOne(shop, 1000);

    const {blocks} = await shop.services.receipts.getReceipt({orderId});

    const {value: code} = blocks.find(({type}) => type === 'barcode');
    expect(await shop.services.orders.findOrderByReceiptCode({code})).toBe(
      orderId,
    );
  });
});

test('a refund shows negative amounts with their tax', async () => {
  const shop = await createTestShop({taxRate: 19, isTaxInclusive: true});
  const orderId = await sellOne(shop, 11900);
  await shop.refundLine(orderId);
  const [refund] = shop.selectRows('refunds');

  expect(
    (await getReceiptLines(shop, orderId, refund.id)).slice(2, -1),
  ).toEqual([
    'Refund for receipt 0001',
    '03/10/2026 | 12:00 PM',
    'Served by Olivia',
    '1 x Lamp | -$119.00',
    'Total | -$119.00',
    'Incl. tax 19% on -$100.00 | -$19.00',
    'Cash | -$119.00',
  ]);
});

test('the sample receipt uses unsaved store values', () => {
  const store = {
    name: 'Laden',
    currency: 'EUR',
    receiptLang: 'de',
    receiptFooter: 'Bis bald',
    taxRate: 7,
    isTaxInclusive: true,
  };

  const receipt = createSampleReceipt(store, {
    createdAt: 0,
    utcOffset: 0,
    userName: 'Ada',
  });

  expect(formatBlocks(receipt)).toEqual(
    expect.arrayContaining(['Laden', 'Summe | 19,09 €', 'Bis bald']),
  );
});
