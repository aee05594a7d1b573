import {createTestShop} from 'test/createTestShop';

const SALE = {lines: [{productId: 'tea', name: 'Tea "green"', qty: 2}]};

let shop;
let id;
const callService = (method, request) =>
  shop.services.parkedSales[method]({actorId: shop.ownerId, ...request});

beforeEach(async () => {
  shop = await createTestShop();
  id = await callService('parkSale', {
    actorId: await shop.addUser('cashier'),
    name: 'Blue coat',
    sale: SALE,
    total: 900,
    itemCount: 2,
  });
});

test('a parked sale is listed with who parked it', async () => {
  expect(await callService('listParkedSales')).toMatchObject([
    {id, name: 'Blue coat', total: 900, itemCount: 2, userName: 'Casey'},
  ]);
});

test('taking it returns the sale and removes it from the list', async () => {
  expect(await callService('takeParkedSale', {id})).toEqual(SALE);
  expect(await callService('listParkedSales')).toEqual([]);
});

test('it cannot be taken twice', async () => {
  await callService('takeParkedSale', {id});

  await expect(callService('takeParkedSale', {id})).rejects.toMatchObject({
    code: 'parkedSaleGone',
  });
});

test('it is not listed at another location', async () => {
  const location = await shop.addRecord('locations', {name: 'Market'});
  await shop.services.shop.chooseLocation({
    actorId: shop.ownerId,
    locationId: location.id,
  });

  expect(await callService('listParkedSales')).toEqual([]);
});
