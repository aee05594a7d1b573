import {codeField} from '@tillwell/core';
import {createTestShop} from '../../test/createTestShop';
import {payGiftCard} from '../../test/shopFixture';
import {generateGiftCardCode} from './giftCards';

let shop;
let giftCards;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  giftCards = shop.services.giftCards;
  actorId = shop.ownerId;
});

test('a code matches whatever its case and outer spaces', async () => {
  await shop.issueGiftCard('gift-1', 2500);

  expect(await shop.getGiftCardBalance(' Gift-1 ')).toBe(2500);
});

test('an issue records its payment and no order', async () => {
  await shop.issueGiftCard('GIFT-1', 2500, 'card_external');

  expect(shop.selectRows('payments')).toMatchObject([
    {kind: 'gift_card', method: 'card_external', amount: 2500, orderId: null},
  ]);
  expect(shop.selectRows('orders')).toEqual([]);
});

test('a complimentary card records no payment', async () => {
  await shop.issueGiftCard('GIFT-1', 2500, 'complimentary');

  expect(shop.selectRows('payments')).toEqual([]);
});

test.each([
  ['gift-1', 500, 'cash', 'duplicateCode'],
  ['a b', 500, 'cash', 'invalidCode'],
  ['GIFT-2', 0, 'cash', 'invalidAmount'],
  ['GIFT-2', 500, 'gift_card', 'invalidValue'],
])(
  'issuing "%s" for %d by %s is refused as %s',
  async (code, amount, method, expectedCode) => {
    await shop.issueGiftCard('GIFT-1', 2500);

    await expect(
      shop.issueGiftCard(code, amount, method),
    ).rejects.toMatchObject({code: expectedCode});
    expect(shop.selectRows('giftCardEntries')).toHaveLength(1);
  },
);

test('the history lists each change, newest first, with how it was paid', async () => {
  const id = await shop.issueGiftCard('GIFT-1', 2500, 'complimentary');
  await giftCards.topUpGiftCard({actorId, id, amount: 500, method: 'cash'});
  await shop.sell([{product: await shop.addProduct({price: 1000})}], {
    tenders: [payGiftCard(id, 1000)],
  });

  expect(
    await giftCards.listGiftCardEntries({actorId, giftCardId: id}),
  ).toMatchObject([
    {reason: 'sale', delta: -1000, printedNumber: '0001'},
    {reason: 'top_up', delta: 500, method: 'cash'},
    {reason: 'issue', delta: 2500, method: null},
  ]);
  expect(await giftCards.getGiftCard({actorId, id})).toMatchObject({
    balance: 2000,
  });
});

test('the list holds balances, the latest card first, and can be searched', async () => {
  await shop.issueGiftCard('AAA', 100);
  await shop.issueGiftCard('BBB', 200);

  expect(await giftCards.listGiftCards({actorId})).toMatchObject([
    {code: 'BBB', balance: 200},
    {code: 'AAA', balance: 100},
  ]);
  expect(await giftCards.listGiftCards({actorId, search: 'aa'})).toMatchObject([
    {code: 'AAA'},
  ]);
});

test('a deactivated card is refused and keeps its balance for a reactivation', async () => {
  const id = await shop.issueGiftCard('GIFT-1', 2500);
  const refusal = {code: 'giftCardNotValid'};

  await giftCards.setGiftCardActive({actorId, id, active: false});
  await expect(shop.getGiftCardBalance('GIFT-1')).rejects.toMatchObject(
    refusal,
  );
  await expect(
    giftCards.topUpGiftCard({actorId, id, amount: 1, method: 'cash'}),
  ).rejects.toMatchObject(refusal);

  await giftCards.setGiftCardActive({actorId, id, active: true});
  expect(await shop.getGiftCardBalance('GIFT-1')).toBe(2500);
});

test.each([
  'listGiftCards',
  'getGiftCard',
  'listGiftCardEntries',
  'issueGiftCard',
  'topUpGiftCard',
  'setGiftCardActive',
])('only an owner may call %s', async method => {
  const request = {actorId: await shop.addUser('manager')};

  await expect(giftCards[method](request)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a cashier finds a card whose code they know', async () => {
  await shop.issueGiftCard('GIFT-1', 2500);

  expect(
    await giftCards.findGiftCardByCode({
      actorId: await shop.addUser('cashier'),
      code: 'GIFT-1',
    }),
  ).toMatchObject({balance: 2500});
});

test('a generated code is valid and has no look-alike characters', () => {
  const code = generateGiftCardCode(shop.platform.random);

  expect(codeField.parse(code)).toMatch(/^[^01IO]{4}-[^01IO]{4}-[^01IO]{4}$/);
});
