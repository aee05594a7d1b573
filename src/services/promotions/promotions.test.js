import {createTestShop} from '../../../test/createTestShop';

let shop;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  actorId = shop.ownerId;
});

const getPromoCode = id => shop.services.promotions.getPromoCode({actorId, id});

test.each([
  ['2026-03-10', '2026-03-10', 'active'],
  ['2026-03-11', '2026-03-20', 'scheduled'],
  ['2026-03-01', '2026-03-09', 'expired'],
])(
  'on 10 March, local time, a code from %s to %s is %s',
  async (validFrom, validTo, status) => {
    Object.assign(shop.platform.clock, {
      time: Date.UTC(2026, 2, 11, 1),
      utcOffset: -360,
    });
    const {id} = await shop.addPromoCode({code: 'SPRING', validFrom, validTo});

    expect(await getPromoCode(id)).toMatchObject({status});
  },
);

test('an order uses a code up, and trashing it frees the use', async () => {
  const {id} = await shop.addPromoCode({code: 'ONCE', maxUses: 1});

  const orderId = await shop.sell([{product: await shop.addProduct()}], {
    promoCodeId: id,
  });
  expect(await getPromoCode(id)).toMatchObject({uses: 1, status: 'usedUp'});

  await shop.trashOrder(orderId);
  expect(await getPromoCode(id)).toMatchObject({uses: 0, status: 'active'});
});

test('a code is inactive when its discount is', async () => {
  const {discountId} = await shop.addPromoCode({code: 'SPRING'});
  await shop.services.records.saveRecord({
    actorId,
    table: 'discounts',
    id: discountId,
    values: {active: false},
  });

  expect(
    await shop.services.promotions.listPromoCodes({actorId}),
  ).toMatchObject([{code: 'SPRING', status: 'inactive'}]);
});

test.each(['listPromoCodes', 'getPromoCode'])(
  'only an owner may call %s',
  async method => {
    await expect(
      shop.services.promotions[method]({
        actorId: await shop.addUser('manager'),
      }),
    ).rejects.toMatchObject({code: 'forbidden'});
  },
);
