import {DAY_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';

let shop;
let product;
let request;

const applyStockCount = () =>
  shop.services.stockCounts.applyStockCount(request);

beforeEach(async () => {
  shop = await createTestShop();
  product = await shop.addProduct({stock: 10, cost: 300});
  request = {
    actorId: shop.ownerId,
    id: 'count',
    lines: [
      {
        productId: product.id,
        countedQuantity: 8,
        countedAt: shop.platform.clock.time,
      },
    ],
  };
  shop.platform.clock.advance(1000);
});

test('a sale between counting and applying still reduces the stock', async () => {
  await shop.sell([{product, qty: 3}]);

  await applyStockCount();

  expect(await shop.getStock(product)).toBe(5);
});

test('a sale between counting and applying is no difference', async () => {
  await shop.sell([{product, qty: 3}]);

  expect(
    await shop.services.stockCounts.previewStockCount(request),
  ).toMatchObject([{expectedQuantity: 10, countedQuantity: 8}]);
});

test('a sale that a wrong clock dated in the future is not subtracted from a count', async () => {
  shop.platform.clock.advance(365 * DAY_MS);
  await shop.sell([{product, qty: 2}]);
  shop.platform.clock.advance(-365 * DAY_MS);

  await applyStockCount();

  expect(await shop.getStock(product)).toBe(8);
});

test('a count is applied once', async () => {
  await applyStockCount();
  await applyStockCount();

  expect(
    shop.selectRows('stockMoves').filter(move => move.reason === 'count'),
  ).toHaveLength(1);
});

test('the difference is valued at cost', async () => {
  await applyStockCount();

  expect(
    await shop.services.stockCounts.listStockCounts({actorId: shop.ownerId}),
  ).toMatchObject([{differenceValue: -600}]);
});

test('a product listed twice is refused', async () => {
  request.lines.push(request.lines[0]);

  await expect(applyStockCount()).rejects.toMatchObject({code: 'invalidValue'});
});
