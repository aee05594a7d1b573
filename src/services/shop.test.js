import {createTestShop} from '../../test/createTestShop';
import {setUpShopFixture} from '../../test/shopFixture';

let shop;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  actorId = shop.ownerId;
});

const getShop = () => shop.services.shop.getShop({actorId});
const chooseLocation = locationId =>
  shop.services.shop.chooseLocation({actorId, locationId});

test('the first run creates the store, its location and an owner without a visible PIN hash', async () => {
  const {store, location, user} = await getShop();

  expect([store.name, location.name]).toEqual(['Test Shop', 'Main Street']);
  expect(user).toEqual({id: actorId, name: 'Olivia', role: 'owner'});
});

test('a second first run is refused', async () => {
  await expect(setUpShopFixture(shop.services)).rejects.toMatchObject({
    code: 'alreadySetUp',
  });
});

test('values cannot create a second store or delete the first', async () => {
  const {store} = await getShop();

  await shop.updateStore({id: 'other', deletedAt: 1, name: 'Renamed'});

  expect(shop.selectRows('stores')).toMatchObject([
    {id: store.id, deletedAt: null, name: 'Renamed'},
  ]);
});

test('a manager cannot change settings', async () => {
  const request = {
    actorId: await shop.addUser('manager'),
    values: {taxRate: 5},
  };

  await expect(shop.services.shop.updateStore(request)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

describe('currency', () => {
  test('changes to one with the same exponent before the first order', async () => {
    await shop.addProduct();

    await shop.updateStore({currency: 'EUR'});

    expect((await getShop()).store.currency).toBe('EUR');
  });

  test('changes to another exponent while nothing has a price', async () => {
    await shop.updateStore({currency: 'JPY'});

    expect((await getShop()).store.currency).toBe('JPY');
  });

  test('does not turn a price of 10.00 into 1,000', async () => {
    await shop.addProduct({price: 1000});

    await expect(shop.updateStore({currency: 'JPY'})).rejects.toMatchObject({
      code: 'currencyDecimalsDiffer',
    });
  });

  test('is locked by an order', async () => {
    await shop.sell([{product: await shop.addProduct()}]);

    await expect(shop.updateStore({currency: 'EUR'})).rejects.toMatchObject({
      code: 'currencyLocked',
    });
  });

  test('is locked by a gift card', async () => {
    await shop.issueGiftCard('GIFT-1', 500);

    await expect(shop.updateStore({currency: 'EUR'})).rejects.toMatchObject({
      code: 'currencyLocked',
    });
  });
});

describe('location', () => {
  test('the device shows the stock of the location that it chose', async () => {
    const product = await shop.addProduct({stock: 10});
    const {id} = await shop.addRecord('locations', {name: 'Market'});

    await chooseLocation(id);

    expect((await getShop()).location.name).toBe('Market');
    expect(await shop.getStock(product)).toBe(0);
  });

  test('a deleted location cannot be chosen', async () => {
    const {id} = await shop.addRecord('locations', {name: 'Market'});
    await shop.services.records.removeRecord({actorId, table: 'locations', id});

    await expect(chooseLocation(id)).rejects.toMatchObject({code: 'notFound'});
  });

  test('cannot change during a shift', async () => {
    const {id} = await shop.addRecord('locations', {name: 'Market'});
    await shop.services.shifts.openShift({actorId, openingFloat: 0});

    await expect(chooseLocation(id)).rejects.toMatchObject({
      code: 'shiftStillOpen',
    });
  });
});
