import {createServices} from 'services/createServices';
import {createTestShop} from 'test/createTestShop';
import {payCard, payCash, payGiftCard} from 'test/shopFixture';

let shop;
beforeEach(async () => {
  shop = await createTestShop();
});

describe('completeSale', () => {
  test('reduces stock, also as seen after a restart', async () => {
    const product = await shop.addProduct({stock: 10});
    await shop.sell([{product, qty: 3}]);

    const {products} = await createServices(shop.platform);

    expect(
      await products.searchProducts({actorId: shop.ownerId}),
    ).toMatchObject([{stock: 7}]);
  });

  test('creates one order and one payment when called twice', async () => {
    const product = await shop.addProduct({price: 1450});
    const request = {
      actorId: shop.ownerId,
      cart: await shop.createCart([{product}]),
      tenders: [payCash(2000)],
    };

    await Promise.all([
      shop.services.sales.completeSale(request),
      shop.services.sales.completeSale(request),
    ]);

    expect(shop.selectRows('orders')).toMatchObject([
      {status: 'paid', printedNumber: '0001'},
    ]);
    expect(shop.selectRows('payments')).toMatchObject([
      {amount: 1450, tendered: 2000},
    ]);
  });

  test('completes a total of 0 with no tender', async () => {
    const orderId = await shop.sell(
      [{product: await shop.addProduct({price: 0})}],
      {tenders: []},
    );

    expect(shop.getOrder(orderId).status).toBe('paid');
  });

  test.each([
    ['tendersIncomplete', payCash(999)],
    ['tendersExceedTotal', payCard(1001)],
  ])('refuses with %s', async (code, tender) => {
    const product = await shop.addProduct({price: 1000});

    await expect(
      shop.sell([{product}], {tenders: [tender]}),
    ).rejects.toMatchObject({code});
  });

  test('refuses a unit price that differs from the product price', async () => {
    const product = await shop.addProduct({price: 1000});

    await expect(shop.sell([{product, unitPrice: 1}])).rejects.toMatchObject({
      code: 'priceChanged',
    });
  });

  test('refuses a total that differs from the one shown', async () => {
    const cart = await shop.createCart([
      {product: await shop.addProduct({price: 1000})},
    ]);
    await shop.updateStore({taxRate: 10});

    await expect(
      shop.services.sales.completeSale({
        actorId: shop.ownerId,
        cart,
        tenders: [payCash(2000)],
        expectedTotal: 1000,
      }),
    ).rejects.toMatchObject({code: 'totalChanged'});
  });

  test('deducts a gift card tender from its balance', async () => {
    const giftCardId = await shop.issueGiftCard('GIFT', 1000);
    const product = await shop.addProduct({price: 2500});

    await shop.sell([{product}], {
      tenders: [payGiftCard(giftCardId, 1000), payCash(1500)],
    });

    expect(await shop.getGiftCardBalance(' gift ')).toBe(0);
  });

  test('refuses gift card tenders that sum to more than the balance', async () => {
    const tender = payGiftCard(await shop.issueGiftCard('GIFT', 1000), 1000);
    const product = await shop.addProduct({price: 2000});

    await expect(
      shop.sell([{product}], {tenders: [tender, tender]}),
    ).rejects.toMatchObject({code: 'giftCardBalanceTooLow'});
  });

  test('refuses a promo code that has reached maxUses', async () => {
    const {id: promoCodeId} = await shop.addPromoCode({
      code: 'ONCE',
      maxUses: 1,
    });
    const product = await shop.addProduct();
    await shop.sell([{product}], {promoCodeId});

    await expect(shop.sell([{product}], {promoCodeId})).rejects.toMatchObject({
      code: 'promoCodeNotValid',
    });
  });

  test('stores nothing when a statement fails', async () => {
    const product = await shop.addProduct({stock: 10});
    shop.platform.database.beforeStatement = sql => {
      if (sql.includes('INTO stockMoves')) {
        throw new Error('database or disk is full');
      }
    };

    await expect(shop.sell([{product}])).rejects.toThrow('disk is full');
    expect(shop.selectRows('orders')).toEqual([]);
  });
});

describe("a cashier's typed discount above the limit", () => {
  const orderDiscount = {kind: 'percent', value: 26};

  test('is refused without approval', async () => {
    const items = [{product: await shop.addProduct()}];

    await expect(
      shop.sell(items, {actorId: await shop.addUser('cashier'), orderDiscount}),
    ).rejects.toMatchObject({code: 'discountNeedsApproval'});
  });

  test("is accepted with a manager's approval", async () => {
    const orderId = await shop.sell([{product: await shop.addProduct()}], {
      actorId: await shop.addUser('cashier'),
      discountApproverId: await shop.addUser('manager'),
      orderDiscount,
    });

    expect(shop.getOrder(orderId).total).toBe(740);
  });
});

describe('an invoice', () => {
  let product;
  let orderId;
  const payInvoice = () =>
    shop.services.sales.payInvoice({
      actorId: shop.ownerId,
      orderId,
      tenders: [payCard(3000)],
    });

  beforeEach(async () => {
    product = await shop.addProduct({price: 1000, stock: 10});
    orderId = await shop.saveInvoice([{product, qty: 3}]);
  });

  test('moves no stock while it is open', async () => {
    expect(await shop.getStock(product)).toBe(10);
  });

  test('moves stock when it is paid', async () => {
    await payInvoice();

    expect(await shop.getStock(product)).toBe(7);
  });

  test('moves no stock when it is trashed unpaid', async () => {
    await shop.trashOrder(orderId);

    expect(await shop.getStock(product)).toBe(10);
  });

  test('cannot be paid twice', async () => {
    await payInvoice();

    await expect(payInvoice()).rejects.toMatchObject({code: 'invoiceNotOpen'});
  });
});
