import {createTestShop} from 'test/createTestShop';
import {exchangeFirstLine} from 'test/exchangeFixture';
import {payCard, payCash, payGiftCard} from 'test/shopFixture';

const OPENING_FLOAT = 10000;

let shop;
let actorId;
let shiftId;
beforeEach(async () => {
  shop = await createTestShop();
  actorId = shop.ownerId;
});

async function openShift() {
  shiftId = await shop.services.shifts.openShift({
    actorId,
    openingFloat: OPENING_FLOAT,
  });
}

function closeShift() {
  return shop.services.shifts.closeShift({
    actorId,
    shiftId,
    counts: [],
    otherAmount: 0,
  });
}

/** The cash that the latest shift expects beyond its float. */
async function getExpectedTakings() {
  const shift = await shop.services.shifts.getShift({actorId, shiftId});
  return shift.expectedCash - OPENING_FLOAT;
}

async function sellUnits(qty, options) {
  const product = await shop.addProduct({price: 1000});
  return shop.sell([{product, qty}], options);
}

const trashOrder = (orderId, isCashReturned) =>
  shop.services.returns.trashOrder({actorId, orderId, isCashReturned});
const getPreview = orderId =>
  shop.services.returns.getTrashPreview({actorId, orderId});

test('the preview states the stock, gift card and external amounts', async () => {
  const giftCardId = await shop.issueGiftCard('GIFT', 1000);
  const orderId = await sellUnits(4, {
    tenders: [payGiftCard(giftCardId, 1000), payCard(2000), payCash(1000)],
  });
  await shop.refundLine(orderId);

  expect(await getPreview(orderId)).toMatchObject({
    restockedQty: 3,
    giftCardAmount: 1000,
    externalAmount: 2000,
  });
});

test('a shop without shifts is asked nothing about cash', async () => {
  expect((await getPreview(await sellUnits(1))).returnableCash).toBe(0);
});

describe('in the open shift', () => {
  beforeEach(openShift);

  test('the order leaves the shift without a cash movement', async () => {
    await trashOrder(await sellUnits(2), true);

    expect(await getExpectedTakings()).toBe(0);
    expect(shop.selectRows('cashMovements')).toEqual([]);
  });

  test('cash refunded for a card payment stays out of the drawer', async () => {
    const orderId = await sellUnits(2, {tenders: [payCard(2000)]});
    await shop.refundLine(orderId);

    await trashOrder(orderId);

    expect(await getExpectedTakings()).toBe(-1000);
  });

  describe('after 10.00 was exchanged for 13.00', () => {
    let originalId;
    let replacementId;
    beforeEach(async () => {
      originalId = await sellUnits(1);
      replacementId = await exchangeFirstLine(shop, originalId, {
        price: 1300,
        cashAmount: 300,
      });
    });

    test('the original order’s cash stays, as it paid for the replacement', async () => {
      await trashOrder(originalId);

      expect(await getExpectedTakings()).toBe(1300);
    });

    test.each([
      [true, 0],
      [false, 1300],
    ])(
      'the replacement with isCashReturned %s leaves %i',
      async (isCashReturned, expectedTakings) => {
        await trashOrder(replacementId, isCashReturned);

        expect(await getExpectedTakings()).toBe(expectedTakings);
      },
    );

    test('both orders with the cash returned leave nothing', async () => {
      await trashOrder(originalId, true);
      await trashOrder(replacementId, true);

      expect(await getExpectedTakings()).toBe(0);
    });
  });
});

describe('of 30.00 in cash from a closed shift', () => {
  let orderId;
  beforeEach(async () => {
    await openShift();
    orderId = await sellUnits(3);
    await closeShift();
  });

  test.each([
    [true, -3000],
    [false, 0],
  ])(
    'isCashReturned %s books %i in the current shift',
    async (isCashReturned, expectedTakings) => {
      await openShift();

      await trashOrder(orderId, isCashReturned);

      expect(await getExpectedTakings()).toBe(expectedTakings);
    },
  );

  test.each([
    [true, -3000],
    [false, -1000],
  ])(
    'isCashReturned %s after a refund in the current shift leaves %i',
    async (isCashReturned, expectedTakings) => {
      await openShift();
      await shop.refundLine(orderId);

      await trashOrder(orderId, isCashReturned);

      expect(await getExpectedTakings()).toBe(expectedTakings);
    },
  );

  test('isCashReturned is refused without an open shift', async () => {
    await expect(trashOrder(orderId, true)).rejects.toMatchObject({
      code: 'cashReturnNeedsShift',
    });
    expect(shop.getOrder(orderId).status).toBe('paid');
  });
});
