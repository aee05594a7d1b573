import {MAX_AMOUNT} from '@tillwell/core';
import fc from 'fast-check';
import {payCash, payGiftCard} from 'test/shopFixture';
import {readBooks} from 'test/sync/books';
import {createSyncedShop, synchronizeAll} from 'test/sync/createSyncedShop';

let shop;
let host;
let client;
let product;
let otherProduct;
let giftCardId;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  product = await host.addProduct({stock: 10});
  otherProduct = await host.addProduct({stock: 10});
  giftCardId = await host.issueGiftCard('CARD', 500);
  client = await shop.addClient();
});

/** Returns the mutation that `task` queues on the client. */
async function captureMutation(task) {
  await task();
  return JSON.parse(client.selectRows('syncQueue').pop().mutationJson);
}

async function push(mutation, {role = 'cashier', isRecovery = false} = {}) {
  const [{deviceId}] = client.selectRows('device');
  const {results} = await host.services.host.handlers.pushMutations({
    access: {deviceId, role},
    body: {mutations: [mutation], isRecovery},
  });
  return results[0].status;
}

const TENDERS = [payGiftCard('gift:CARD', 300), payCash(5000)];
const captureSale = () =>
  captureMutation(() => client.sell([{product, qty: 2}], {tenders: TENDERS}));

async function captureInvoicePayment() {
  const orderId = await host.saveInvoice([{product}]);
  await synchronizeAll(client);
  return captureMutation(() =>
    client.services.sales.payInvoice({
      actorId: client.ownerId,
      orderId,
      tenders: TENDERS,
    }),
  );
}

function addCopy(tableRows, changes) {
  tableRows.push({...tableRows[0], id: `copy${tableRows.length}`, ...changes});
}

test.each([
  [
    "another product's stock move",
    ({stockMoves}) => addCopy(stockMoves, {productId: otherProduct.id}),
  ],
  [
    'a stock move outside the order',
    ({stockMoves}) => addCopy(stockMoves, {orderId: null}),
  ],
  [
    "another order's stock move",
    ({stockMoves}) => addCopy(stockMoves, {orderId: 'other'}),
  ],
  [
    'a stock count',
    ({stockMoves}) =>
      Object.assign(stockMoves[0], {countedQuantity: 99, adjustmentTotal: 99}),
  ],
  ['no stock move', ({stockMoves}) => stockMoves.pop()],
  [
    'a gift card credit',
    ({giftCardEntries}) => addCopy(giftCardEntries, {delta: 900}),
  ],
  [
    'no charge to the gift card that paid',
    ({giftCardEntries}) => giftCardEntries.pop(),
  ],
  [
    'a refund payment',
    ({payments}) => addCopy(payments, {kind: 'refund', amount: -100}),
  ],
  [
    'exchange credit',
    ({payments}) => Object.assign(payments[1], {method: 'exchange'}),
  ],
  [
    'a discount above 100 percent',
    ({orderLines}) =>
      Object.assign(orderLines[0], {
        discountKind: 'percent',
        discountValue: 200,
      }),
  ],
  [
    'one row id twice',
    ({payments}) => Object.assign(payments[1], {id: payments[0].id}),
  ],
])(
  'a sale with %s gives 422 and changes nothing in the books',
  async (name, changeRows) => {
    const mutation = await captureSale();
    const booksBefore = readBooks(host);
    changeRows(mutation.rows);

    expect(await push(mutation)).toBe(422);
    expect(readBooks(host)).toEqual(booksBefore);
  },
);

test('a sale with any one value replaced gets a status, never a failure of the batch', async () => {
  const template = JSON.stringify(await captureSale());
  const valueArbitrary = fc.oneof(
    fc.constantFrom(null, -1, 0, 0.5, MAX_AMOUNT, 'amount', 'percent'),
    fc.jsonValue({maxDepth: 1}),
  );
  let runCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(),
      valueArbitrary,
      async (rowIndex, fieldIndex, value) => {
        runCount += 1;
        // Ids from the client's generator get a new suffix, so that each run is a new sale.
        const randomPart = JSON.parse(template).id.slice(9, 20);
        const mutation = JSON.parse(
          template.replace(
            new RegExp(
              `("(?:id|orderId|sourceId)":"\\w*${randomPart}\\w*)`,
              'g',
            ),
            `$1-${runCount}`,
          ),
        );
        const rows = Object.values(mutation.rows).flat();
        const row = rows[rowIndex % rows.length];
        const fields = Object.keys(row);
        row[fields[fieldIndex % fields.length]] = value;

        expect([200, 422]).toContain(await push(mutation));
      },
    ),
    {numRuns: 400},
  );
});

test("a cashier's new customer cannot overwrite a stored one", async () => {
  const customer = await host.addRecord('customers', {name: 'Ada'});
  const mutation = await captureMutation(() =>
    client.addRecord('customers', {name: 'Eve'}),
  );
  Object.assign(mutation.rows.customers[0], {
    id: customer.id,
    updatedAt: customer.updatedAt + 1,
  });

  expect(await push(mutation)).toBe(403);
  expect(host.selectRows('customers')).toMatchObject([{name: 'Ada'}]);
});

test("an invoice payment cannot move another product's stock", async () => {
  const mutation = await captureInvoicePayment();
  addCopy(mutation.rows.stockMoves, {productId: otherProduct.id});

  expect(await push(mutation)).toBe(422);
});

test('credits that an invoice payment adds to its gift card are undone, however large', async () => {
  const mutation = await captureInvoicePayment();
  [1, 2, 3].forEach(() =>
    addCopy(mutation.rows.giftCardEntries, {delta: MAX_AMOUNT, giftCardId}),
  );

  await push(mutation);

  expect(await host.getGiftCardBalance('CARD')).toBe(200);
});

test('the payment of an invoice that the host lacks needs a manager', async () => {
  const orderId = await client.saveInvoice([{product}]);
  const mutation = await captureMutation(() =>
    client.services.sales.payInvoice({
      actorId: client.ownerId,
      orderId,
      tenders: TENDERS,
    }),
  );

  expect([
    await push(mutation),
    await push(mutation, {role: 'manager'}),
  ]).toEqual([403, 200]);
});

test('a recovery needs a manager', async () => {
  expect(await push(await captureSale(), {isRecovery: true})).toBe(403);
});

test("a manager's recovery adds a missing user only as archived", async () => {
  const mutation = await captureMutation(() =>
    client.addRecord('users', {name: 'Eve', role: 'owner', pin: '1111'}),
  );

  await push(mutation, {role: 'manager', isRecovery: true});

  expect(
    host.selectRows('users').find(user => user.name === 'Eve').archived,
  ).toBe(1);
});
