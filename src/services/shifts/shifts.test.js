import {createTestShop} from 'test/createTestShop';
import {payCard, payCash} from 'test/shopFixture';

let shop;
let shifts;
let actorId;
let product;
let shiftId;

const openShift = (openingFloat = 10000) =>
  shifts.openShift({actorId, openingFloat});
const getShift = (id = shiftId) => shifts.getShift({actorId, shiftId: id});
const closeShift = values =>
  shifts.closeShift({actorId, shiftId, counts: [], ...values});

beforeEach(async () => {
  shop = await createTestShop();
  ({shifts} = shop.services);
  actorId = shop.ownerId;
  product = await shop.addProduct({price: 1000});
  shiftId = await openShift();
});

describe('expected cash', () => {
  test('counts what the shop keeps, not what was tendered', async () => {
    await shop.sell([{product}], {tenders: [payCard(400), payCash(2000)]});

    expect((await getShift()).expectedCash).toBe(10600);
  });

  test('follows pay-ins and pay-outs', async () => {
    await shifts.moveCash({
      actorId,
      kind: 'pay_in',
      amount: 500,
      reason: 'Coins',
    });
    await shifts.moveCash({
      actorId,
      kind: 'pay_out',
      amount: 1200,
      reason: 'Milk',
    });

    expect((await getShift()).expectedCash).toBe(9300);
  });

  test('includes gift cards sold for cash', async () => {
    await shop.issueGiftCard('GIFT', 2500);

    expect((await getShift()).expectedCash).toBe(12500);
  });

  test.each([false, true])(
    'drops an order trashed in its own shift, with isCashReturned %s',
    async isCashReturned => {
      const orderId = await shop.sell([{product, qty: 3}]);
      await shop.refundLine(orderId);

      await shop.services.returns.trashOrder({
        actorId,
        orderId,
        isCashReturned,
      });

      expect((await getShift()).expectedCash).toBe(10000);
    },
  );

  test.each([
    [true, 7000],
    [false, 9000],
  ])(
    'after a refund and a trashing in a later shift with isCashReturned %s is %i',
    async (isCashReturned, expectedCash) => {
      const orderId = await shop.sell([{product, qty: 3}]);
      await closeShift();
      const laterShiftId = await openShift();
      await shop.refundLine(orderId);

      await shop.services.returns.trashOrder({
        actorId,
        orderId,
        isCashReturned,
      });

      expect((await getShift(laterShiftId)).expectedCash).toBe(expectedCash);
    },
  );
});

test('tax by rate is net of refunds', async () => {
  const taxedProduct = await shop.addProduct({price: 1000, taxRate: 7});
  await shop.refundLine(
    await shop.sell([{product: taxedProduct, qty: 3}, {product}]),
  );

  expect((await getShift()).takings.taxes).toEqual([
    {taxRate: 0, net: 1000, tax: 0},
    {taxRate: 7, net: 2000, tax: 140},
  ]);
});

describe('closing', () => {
  test('sums the count by denomination', async () => {
    await closeShift({
      counts: [
        {denomination: 2000, count: 4},
        {denomination: 25, count: 3},
      ],
      otherAmount: 1900,
    });

    expect(await getShift()).toMatchObject({
      printedNumber: '0001',
      cashDifference: -25,
    });
  });

  test('freezes the report', async () => {
    const orderId = await shop.sell([{product}]);
    await closeShift();
    const closedShift = await getShift();

    await shop.trashOrder(orderId);

    expect(await getShift()).toEqual(closedShift);
  });

  test('happens once', async () => {
    await closeShift();

    await expect(closeShift()).rejects.toMatchObject({
      code: 'shiftAlreadyClosed',
    });
  });
});

test('a register has one open shift', async () => {
  await expect(openShift()).rejects.toMatchObject({code: 'shiftStillOpen'});
});

test('a pay-out needs a reason', async () => {
  await expect(
    shifts.moveCash({actorId, kind: 'pay_out', amount: 100, reason: ' '}),
  ).rejects.toMatchObject({details: {field: 'reason'}});
});

describe('a cashier', () => {
  test('sees the drawer without the takings', async () => {
    actorId = await shop.addUser('cashier');

    expect(await getShift()).toMatchObject({
      expectedCash: 10000,
      takings: null,
    });
  });

  test('cannot read an earlier shift', async () => {
    await closeShift();
    await openShift();
    actorId = await shop.addUser('cashier');

    await expect(getShift()).rejects.toMatchObject({code: 'forbidden'});
  });
});
