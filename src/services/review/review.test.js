import {DAY_MS} from '@tillwell/core';
import {payCash, payGiftCard} from 'test/shopFixture';
import {createSyncedShop, synchronizeAll} from 'test/sync/createSyncedShop';

let shop;
let host;
let client;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  product = await host.addProduct({stock: 10});
  client = await shop.addClient();
});

const listItems = ({services, ownerId}) =>
  services.review.listReviewItems({actorId: ownerId});

/** Both devices act on the same state, unaware of each other, and then sync. */
async function runOnBoth(task) {
  await synchronizeAll(client);
  await task(host);
  await task(client);
  await synchronizeAll(client);
}

async function expectItemOnBoth(expectedItem) {
  expect(await listItems(host)).toMatchObject([
    {userName: 'Olivia', ...expectedItem},
  ]);
  expect(await listItems(client)).toEqual(await listItems(host));
}

test('an invoice paid on two registers keeps both payments and moves stock once', async () => {
  const orderId = await host.saveInvoice([{product, qty: 2}]);

  await runOnBoth(({services, ownerId}) =>
    services.sales.payInvoice({
      actorId: ownerId,
      orderId,
      tenders: [payCash(2000)],
    }),
  );

  await expectItemOnBoth({
    kind: 'orderOverpaid',
    label: '1-0001',
    amount: 2000,
    orderId,
  });
  expect(client.selectRows('payments')).toHaveLength(2);
  expect(await client.getStock(product)).toBe(8);
});

test('a unit refunded on two registers keeps both refunds and returns to stock once', async () => {
  const orderId = await host.sell([{product}]);

  await runOnBoth(device => device.refundLine(orderId));

  await expectItemOnBoth({kind: 'orderOverRefunded', amount: 1000});
  expect(client.selectRows('refunds')).toHaveLength(2);
  expect(await client.getStock(product)).toBe(10);
});

test('an invoice that one register trashes while another takes its payment is listed', async () => {
  const orderId = await host.saveInvoice([{product, qty: 2}]);
  await synchronizeAll(client);

  await host.trashOrder(orderId);
  await client.services.sales.payInvoice({
    actorId: client.ownerId,
    orderId,
    tenders: [payCash(2000)],
  });
  await synchronizeAll(client);

  await expectItemOnBoth({
    kind: 'orderTrashedConcurrently',
    orderId,
    amount: 2000,
  });
});

test('an order that one register trashes while another refunds it is listed', async () => {
  const orderId = await host.sell([{product, qty: 3}]);
  await synchronizeAll(client);

  await host.refundLine(orderId);
  await client.trashOrder(orderId);
  await synchronizeAll(client);

  await expectItemOnBoth({
    kind: 'orderTrashedConcurrently',
    orderId,
    amount: 2000,
  });
});

test('trashing an order whose conflict has synced adds no item', async () => {
  const orderId = await host.sell([{product}]);
  await runOnBoth(device => device.refundLine(orderId));

  await client.trashOrder(orderId);
  await synchronizeAll(client);

  await expectItemOnBoth({kind: 'orderOverRefunded'});
});

test("a change of currency after another register's first sale is undone and listed", async () => {
  await host.sell([{product}]);

  await client.updateStore({currency: 'EUR'});
  await synchronizeAll(client);

  expect(client.selectRows('stores')).toMatchObject([{currency: 'USD'}]);
  expect(await listItems(client)).toMatchObject([{kind: 'currencyLocked'}]);
});

test('a change of currency that precedes the first sale holds', async () => {
  await client.updateStore({currency: 'EUR'});
  await client.sell([{product}]);
  await synchronizeAll(client);

  expect(host.selectRows('stores')).toMatchObject([{currency: 'EUR'}]);
});

test('an overdrawn gift card is listed until it is topped up', async () => {
  const id = await host.issueGiftCard('CARD', 1500);
  await runOnBoth(device =>
    device.sell([{product}], {tenders: [payGiftCard(id, 1000)]}),
  );
  await expectItemOnBoth({
    kind: 'giftCardOverdrawn',
    label: 'CARD',
    amount: 500,
  });

  await host.services.giftCards.topUpGiftCard({
    actorId: host.ownerId,
    id,
    amount: 500,
    method: 'cash',
  });

  expect(await listItems(host)).toEqual([]);
});

test('a gift card code issued on two registers is listed', async () => {
  await runOnBoth(device => device.issueGiftCard('CARD', 1500));

  await expectItemOnBoth({kind: 'giftCardIssuedTwice', amount: 1500});
});

test('a promo code used past its limit is listed', async () => {
  const {id: promoCodeId} = await host.addPromoCode({code: 'ONCE', maxUses: 1});

  await runOnBoth(device => device.sell([{product}], {promoCodeId}));

  await expectItemOnBoth({
    kind: 'promoCodeOverused',
    label: 'ONCE',
    amount: 100,
  });
});

test('an order dated in the future is listed', async () => {
  client.platform.clock.advance(DAY_MS);
  await client.sell([{product}]);

  await synchronizeAll(client);

  expect(await listItems(host)).toMatchObject([
    {kind: 'futureOrder', label: '2-0001'},
  ]);
});

test("a manager's resolution closes the item on every device, and a cashier's is refused", async () => {
  await runOnBoth(device => device.issueGiftCard('CARD', 1500));
  const [{reviewKey}] = await listItems(host);
  const resolveAs = actorId =>
    host.services.review.resolveReviewItem({actorId, reviewKey});

  await expect(resolveAs(shop.userIds.cashier)).rejects.toMatchObject({
    code: 'forbidden',
  });
  await resolveAs(shop.userIds.manager);
  await synchronizeAll(client);

  expect(await client.services.review.countReviewItems()).toBe(0);
});

test('neither the count nor the search for conflicts scans a table that grows with history', async () => {
  const {database} = client.platform;
  const {id: promoCodeId} = await host.addPromoCode({code: 'ONCE', maxUses: 1});
  await host.issueGiftCard('CARD', 1500);
  await host.refundLine(await host.sell([{product}], {promoCodeId}));
  const statements = [];
  database.beforeStatement = (sql, params) => statements.push({sql, params});
  await synchronizeAll(client);
  await client.services.review.countReviewItems();

  const planSteps = statements
    .filter(({sql}) => /review|rejectedMutations|syncQueue/.test(sql))
    .flatMap(({sql, params}) =>
      database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, params),
    )
    .map(step => step.detail);

  expect(planSteps.length).toBeGreaterThan(50);
  expect(
    planSteps.filter(step =>
      /^SCAN (?!rejectedMutations|syncQueue|\(|CONSTANT)/.test(step),
    ),
  ).toEqual([]);
});
