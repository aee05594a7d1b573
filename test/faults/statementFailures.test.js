import {createTestShop} from '../createTestShop';
import {payCash, payGiftCard} from '../shopFixture';
import {dumpDatabase, injectStatementFailure} from '../transferFixture';

let shop;
let product;
let tenders;
let orderId;

const ACTIONS = {
  sale: () => shop.sell([{product, qty: 2}], {tenders}),
  refund: () => shop.refundLine(orderId, {tenders: [tenders[0], payCash(500)]}),
  trashing: () => shop.trashOrder(orderId),
  exchange: async () =>
    shop.services.returns.exchangeItems({
      actorId: shop.ownerId,
      orderId,
      items: [
        {
          orderLineId: shop.selectOrderRows('orderLines', orderId)[0].id,
          qty: 1,
        },
      ],
      cart: await shop.createCart([{product, qty: 2}]),
      tenders,
    }),
};

beforeEach(async () => {
  shop = await createTestShop();
  product = await shop.addProduct({price: 1000, stock: 10});
  tenders = [
    payGiftCard(await shop.issueGiftCard('GIFT', 5000), 500),
    payCash(1500),
  ];
  orderId = await ACTIONS.sale();
});

/** Repeats `runAction` under `injectFault(0)`, `injectFault(1)` and so on until it succeeds. Returns the errors. */
async function collectFailures(runAction, injectFault) {
  const expectedTables = dumpDatabase(shop);
  const errors = [];
  for (;;) {
    injectFault(errors.length);
    try {
      await runAction();
      return errors;
    } catch (error) {
      errors.push(error);
      expect(dumpDatabase(shop)).toEqual(expectedTables);
    }
  }
}

test.each(Object.keys(ACTIONS))(
  'a failure at any statement of a %s changes nothing',
  async name => {
    const errors = await collectFailures(ACTIONS[name], index =>
      injectStatementFailure(shop, index),
    );

    expect(errors.length).toBeGreaterThan(10);
  },
);

test('a disk that fills at any page of a sale changes nothing', async () => {
  const {selectAll} = shop.platform.database;
  const [{page_count: pageCount}] = selectAll('PRAGMA page_count');
  const items = Array(300).fill({product});

  const errors = await collectFailures(
    () => shop.sell(items),
    freePageCount =>
      selectAll(`PRAGMA max_page_count = ${pageCount + freePageCount}`),
  );

  expect([...new Set(errors.map(error => error.message))]).toEqual([
    'database or disk is full',
  ]);
});
