import {createTestShop} from 'test/createTestShop';
import {payCash, payGiftCard} from 'test/shopFixture';

let shop;
beforeEach(async () => {
  shop = await createTestShop();
});

function createRefundItems(orderId, qty) {
  return [
    {orderLineId: shop.selectOrderRows('orderLines', orderId)[0].id, qty},
  ];
}

describe('refundOrder', () => {
  test('pays back the discounted price', async () => {
    const product = await shop.addProduct({price: 2000});
    const orderId = await shop.sell([
      {product, discount: {kind: 'percent', value: 25}},
    ]);

    await shop.refundLine(orderId);

    expect(shop.selectOrderRows('payments', orderId)).toMatchObject([
      {amount: 1500},
      {amount: -1500},
    ]);
  });

  test('spreads an order discount over units refunded one at a time', async () => {
    const product = await shop.addProduct({price: 1000});
    const orderId = await shop.sell([{product, qty: 3}], {
      orderDiscount: {kind: 'amount', value: 100},
    });

    for (let count = 0; count < 3; count++) {
      await shop.refundLine(orderId);
    }

    expect(shop.selectRows('refunds').map(refund => refund.total)).toEqual([
      967, 966, 967,
    ]);
  });

  test('pays back included tax', async () => {
    await shop.updateStore({taxRate: 19, isTaxInclusive: true});

    await shop.refundLine(
      await shop.sell([{product: await shop.addProduct({price: 11900})}]),
    );

    expect(shop.selectRows('refunds')).toMatchObject([
      {total: 11900, tax: 1900},
    ]);
  });

  test.each([
    [1, 'partially_refunded'],
    [3, 'refunded'],
  ])('of %i of 3 units gives status %s', async (qty, status) => {
    const orderId = await shop.sell([
      {product: await shop.addProduct(), qty: 3},
    ]);

    await shop.refundLine(orderId, {qty});

    expect(shop.getOrder(orderId).status).toBe(status);
  });

  test('refuses more than the quantity sold', async () => {
    const orderId = await shop.sell([{product: await shop.addProduct()}]);

    await expect(
      shop.services.returns.refundOrder({
        actorId: shop.ownerId,
        orderId,
        items: createRefundItems(orderId, 2),
        tenders: [payCash(2000)],
      }),
    ).rejects.toMatchObject({code: 'refundExceedsQuantity'});
  });

  test('refuses a cashier', async () => {
    const orderId = await shop.sell([{product: await shop.addProduct()}]);

    await expect(
      shop.refundLine(orderId, {actorId: await shop.addUser('cashier')}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  test('restores a gift card that it is paid to', async () => {
    const tenders = [payGiftCard(await shop.issueGiftCard('GIFT', 1000), 1000)];
    const orderId = await shop.sell(
      [{product: await shop.addProduct({price: 1000})}],
      {tenders},
    );

    await shop.refundLine(orderId, {tenders});

    expect(await shop.getGiftCardBalance('GIFT')).toBe(1000);
  });

  test('rounds cash as the sale did', async () => {
    await shop.updateStore({cashIncrement: 5});
    const orderId = await shop.sell([
      {product: await shop.addProduct({price: 1572})},
    ]);

    await shop.refundLine(orderId);

    expect(shop.selectRows('payments')).toMatchObject([
      {amount: 1570, rounding: -2},
      {amount: -1570, rounding: 2},
    ]);
  });

  test('accepts exact cash that rounds up', async () => {
    await shop.updateStore({cashIncrement: 5});
    const orderId = await shop.sell([
      {product: await shop.addProduct({price: 1573})},
    ]);

    await shop.refundLine(orderId, {tenders: [payCash(1573)]});

    expect(shop.selectRows('payments')[1]).toMatchObject({
      amount: -1575,
      rounding: -2,
    });
  });

  test.each([
    [999, 'tendersIncomplete'],
    [1001, 'tendersExceedTotal'],
  ])('refuses cash of %i for a refund of 1000', async (amount, code) => {
    const orderId = await shop.sell([{product: await shop.addProduct()}]);

    await expect(
      shop.refundLine(orderId, {tenders: [payCash(amount)]}),
    ).rejects.toMatchObject({code});
  });

  test('refunds once when a refundId is repeated', async () => {
    const orderId = await shop.sell([
      {product: await shop.addProduct(), qty: 2},
    ]);
    const request = {
      actorId: shop.ownerId,
      orderId,
      refundId: shop.services.createId(),
      items: createRefundItems(orderId, 1),
      tenders: [payCash(1000)],
    };

    await shop.services.returns.refundOrder(request);
    await shop.services.returns.refundOrder(request);

    expect(shop.selectRows('refunds')).toHaveLength(1);
  });
});

describe('trashOrder', () => {
  test.each([
    [false, 15],
    [true, 14],
  ])(
    'after a refund with isDamaged %s leaves stock %i of 15',
    async (isDamaged, expectedStock) => {
      const product = await shop.addProduct({stock: 15});
      const orderId = await shop.sell([{product, qty: 3}]);
      await shop.refundLine(orderId, {isDamaged});

      await shop.trashOrder(orderId);

      expect(await shop.getStock(product)).toBe(expectedStock);
    },
  );

  test('frees the promo code use', async () => {
    const {id: promoCodeId} = await shop.addPromoCode({
      code: 'ONCE',
      maxUses: 1,
    });

    await shop.trashOrder(
      await shop.sell([{product: await shop.addProduct()}], {promoCodeId}),
    );

    expect(
      await shop.services.sales.findPromoCode({code: 'once'}),
    ).toMatchObject({code: 'ONCE'});
  });

  describe('of an order paid by gift card and cash', () => {
    let orderId;
    beforeEach(async () => {
      const tenders = [
        payGiftCard(await shop.issueGiftCard('GIFT', 1000), 1000),
        payCash(1500),
      ];
      orderId = await shop.sell(
        [{product: await shop.addProduct({price: 2500})}],
        {tenders},
      );
    });

    test('restores the card', async () => {
      await shop.trashOrder(orderId);

      expect(await shop.getGiftCardBalance('GIFT')).toBe(1000);
    });

    test('leaves the card at 0 when everything was refunded in cash', async () => {
      await shop.refundLine(orderId);

      await shop.trashOrder(orderId);

      expect(await shop.getGiftCardBalance('GIFT')).toBe(0);
    });
  });
});

describe('exchangeItems', () => {
  test.each([
    [1300, 300],
    [700, -300],
  ])(
    'of 10.00 for a price of %i moves %i in cash',
    async (price, expectedCash) => {
      const orderId = await shop.sell([
        {product: await shop.addProduct({price: 1000})},
      ]);
      const cart = await shop.createCart([
        {product: await shop.addProduct({price})},
      ]);

      await shop.services.returns.exchangeItems({
        actorId: shop.ownerId,
        orderId,
        items: createRefundItems(orderId, 1),
        cart,
        tenders: [payCash(300)],
      });

      const cashPayments = shop
        .selectRows('payments')
        .filter(payment => payment.method === 'cash');
      expect(cashPayments.map(payment => payment.amount)).toEqual([
        1000,
        expectedCash,
      ]);
    },
  );
});
