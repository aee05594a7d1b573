import {createTestShop} from '../../test/createTestShop';
import {TEST_PINS} from '../../test/shopFixture';

let shop;
let records;
let actorId;

beforeEach(async () => {
  shop = await createTestShop();
  records = shop.services.records;
  actorId = shop.ownerId;
});

async function listNames(table, filter) {
  return (await records.listRecords({actorId, table, ...filter})).map(
    record => record.name,
  );
}

function updateRecord(table, id, values) {
  return records.saveRecord({actorId, table, id, values});
}

describe('saving', () => {
  test('an edit keeps the fields that it does not name', async () => {
    const {id} = await shop.addRecord('customers', {name: 'Ada', phone: '555'});

    const customer = await updateRecord('customers', id, {
      name: 'Ada L.',
      phone: undefined,
    });

    expect(customer).toMatchObject({name: 'Ada L.', phone: '555'});
  });

  test('an id in values does not let a cashier overwrite a customer', async () => {
    const {id} = await shop.addRecord('customers', {name: 'Ada'});

    await records.saveRecord({
      actorId: await shop.addUser('cashier'),
      table: 'customers',
      values: {id, name: 'Ben'},
    });

    expect(await listNames('customers')).toEqual(['Ada', 'Ben']);
  });

  test('values cannot set version fields', async () => {
    const {id, deviceId, updatedAt} = await shop.addRecord('customers', {
      name: 'Ada',
    });

    const customer = await updateRecord('customers', id, {
      archived: true,
      deletedAt: 1,
      updatedAt: 9e12,
      deviceId: 'other',
    });

    expect(customer).toMatchObject({
      archived: false,
      deletedAt: null,
      updatedAt: updatedAt + 1,
      deviceId,
    });
  });

  test('an invalid value is refused with its field', async () => {
    await expect(
      shop.addRecord('customers', {name: 'Ada', email: 'ada'}),
    ).rejects.toMatchObject({
      code: 'invalidEmail',
      details: {field: 'email'},
    });
  });

  test('a deleted record accepts no edit', async () => {
    const {id} = await shop.addRecord('customers', {name: 'Ada'});
    await records.removeRecord({actorId, table: 'customers', id});

    await expect(
      updateRecord('customers', id, {name: 'Ben'}),
    ).rejects.toMatchObject({code: 'notFound'});
  });

  test('a product cannot bypass the duplicate checks of its own service', async () => {
    await expect(
      shop.addRecord('products', {name: 'Tea', price: 1}),
    ).rejects.toThrow('own service');
  });
});

describe('listing', () => {
  test('search ignores word order, case and accents', async () => {
    await shop.addRecord('customers', {name: 'Zoë Müller'});
    await shop.addRecord('customers', {name: 'Zoe Baker'});

    expect(await listNames('customers', {search: 'MULLER zoe'})).toEqual([
      'Zoë Müller',
    ]);
  });

  test.each(['giftCards', 'stores', 'users; DROP TABLE users', 'constructor'])(
    'table "%s" is not served',
    async table => {
      await expect(listNames(table)).rejects.toThrow('does not serve');
    },
  );
});

describe('roles', () => {
  test.each([
    ['cashier', 'suppliers'],
    ['cashier', 'products'],
    ['cashier', 'promoCodes'],
    ['manager', 'promoCodes'],
  ])('a %s cannot read %s', async (role, table) => {
    const request = {actorId: await shop.addUser(role), table, id: 'any'};

    await expect(records.listRecords(request)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(records.getRecord(request)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('locations are listed before anyone signs in', async () => {
    expect(await listNames('locations', {actorId: null})).toEqual([
      'Main Street',
    ]);
  });

  test('a locked register reads no customers', async () => {
    await expect(listNames('customers', {actorId: null})).rejects.toMatchObject(
      {code: 'forbidden'},
    );
  });

  test.each(['saveRecord', 'removeRecord', 'restoreRecord'])(
    'a cashier cannot call %s on a customer',
    async method => {
      const {id} = await shop.addRecord('customers', {name: 'Ada'});
      const request = {
        actorId: await shop.addUser('cashier'),
        table: 'customers',
        id,
        values: {name: 'Ben'},
      };

      await expect(records[method](request)).rejects.toMatchObject({
        code: 'forbidden',
      });
    },
  );

  test.each(['suppliers', 'users', 'locations', 'discounts', 'promoCodes'])(
    'a manager cannot add %s',
    async table => {
      const request = {
        actorId: await shop.addUser('manager'),
        table,
        values: {name: 'New'},
      };

      await expect(records.saveRecord(request)).rejects.toMatchObject({
        code: 'forbidden',
      });
    },
  );
});

describe('removal', () => {
  test('an unused record is deleted', async () => {
    const {id} = await shop.addRecord('customers', {name: 'Ada'});
    const request = {actorId, table: 'customers', id};

    expect(await records.previewRemoval(request)).toBe('delete');
    await records.removeRecord(request);

    expect(await listNames('customers')).toEqual([]);
    expect(await listNames('customers', {isArchived: true})).toEqual([]);
  });

  const CREATE_USED_RECORD = {
    async customers() {
      const {id} = await shop.addRecord('customers', {name: 'Ada'});
      await shop.sell([{product: await shop.addProduct()}], {customerId: id});
      return id;
    },
    async suppliers() {
      const {id} = await shop.addRecord('suppliers', {name: 'Mill'});
      await shop.addProduct({supplierId: id});
      return id;
    },
    async products() {
      const product = await shop.addProduct();
      await shop.saveInvoice([{product}]);
      return product.id;
    },
    async users() {
      const id = await shop.addUser('cashier');
      await shop.sell([{product: await shop.addProduct()}], {actorId: id});
      return id;
    },
    async locations() {
      const [{id}] = shop.selectRows('locations');
      await shop.sell([{product: await shop.addProduct()}]);
      const other = await shop.addRecord('locations', {name: 'Market'});
      await shop.services.shop.chooseLocation({actorId, locationId: other.id});
      return id;
    },
    discounts: async () => (await shop.addPromoCode({code: 'TEN'})).discountId,
    async promoCodes() {
      const {id} = await shop.addPromoCode({code: 'TEN'});
      await shop.sell([{product: await shop.addProduct()}], {promoCodeId: id});
      return id;
    },
  };

  test.each(Object.keys(CREATE_USED_RECORD))(
    'a used record of %s is archived and can be restored',
    async table => {
      const request = {actorId, table, id: await CREATE_USED_RECORD[table]()};

      expect(await records.previewRemoval(request)).toBe('archive');
      await records.removeRecord(request);
      expect(
        await records.listRecords({actorId, table, isArchived: true}),
      ).toMatchObject([{id: request.id}]);

      await records.restoreRecord(request);
      expect(await records.getRecord(request)).toMatchObject({
        archived: false,
        deletedAt: null,
      });
    },
  );

  test("the device's location stays", async () => {
    const [{id}] = shop.selectRows('locations');

    await expect(
      records.removeRecord({actorId, table: 'locations', id}),
    ).rejects.toMatchObject({code: 'currentLocation'});
  });
});

describe('users', () => {
  const verifyOwnerPin = pin =>
    shop.services.auth.verifyPin({userId: actorId, pin});

  test('no result holds a PIN hash', async () => {
    const results = [
      await records.listRecords({actorId, table: 'users'}),
      await records.getRecord({actorId, table: 'users', id: actorId}),
      await updateRecord('users', actorId, {pin: '9999'}),
    ];

    expect(JSON.stringify(results)).not.toContain('pinHash');
  });

  test('an empty PIN and a pinHash in values both keep the stored PIN', async () => {
    await shop.addUser('cashier');
    const {pinHash} = shop
      .selectRows('users')
      .find(user => user.role === 'cashier');

    await updateRecord('users', actorId, {pin: '', pinHash});

    await expect(verifyOwnerPin(TEST_PINS.owner)).resolves.toBeDefined();
  });

  test('a new PIN replaces the old one', async () => {
    await updateRecord('users', actorId, {pin: '987654'});

    await expect(verifyOwnerPin('987654')).resolves.toBeDefined();
    await expect(verifyOwnerPin(TEST_PINS.owner)).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });

  test('a new user needs a PIN', async () => {
    await expect(
      shop.addRecord('users', {name: 'Ben', role: 'cashier'}),
    ).rejects.toMatchObject({code: 'invalidPin'});
  });

  test.each(['saveRecord', 'previewRemoval', 'removeRecord'])(
    '%s keeps the last owner',
    async method => {
      const request = {
        actorId,
        table: 'users',
        id: actorId,
        values: {role: 'manager'},
      };

      await expect(records[method](request)).rejects.toMatchObject({
        code: 'lastOwner',
      });
    },
  );

  test('an owner can step down once there is another', async () => {
    await shop.addUser('owner');

    expect(
      await updateRecord('users', actorId, {role: 'manager'}),
    ).toMatchObject({role: 'manager'});
  });
});

describe('promo codes', () => {
  test('the code of a deleted promotion is not reused, whatever its case', async () => {
    const {id} = await shop.addPromoCode({code: 'SPRING'});
    await records.removeRecord({actorId, table: 'promoCodes', id});

    await expect(shop.addPromoCode({code: ' spring '})).rejects.toMatchObject({
      code: 'duplicateCode',
    });
  });

  test('a code cannot be edited', async () => {
    const {id} = await shop.addPromoCode({code: 'SPRING'});

    await expect(
      updateRecord('promoCodes', id, {code: 'SUMMER'}),
    ).rejects.toMatchObject({code: 'codeLocked'});
  });

  test('a malformed code is refused beside its field', async () => {
    await expect(shop.addPromoCode({code: 'two words'})).rejects.toMatchObject({
      code: 'invalidCode',
      details: {field: 'code'},
    });
  });

  test('the last day cannot precede the first', async () => {
    await expect(
      shop.addPromoCode({
        code: 'SPRING',
        validFrom: '2026-05-02',
        validTo: '2026-05-01',
      }),
    ).rejects.toMatchObject({code: 'invalidDateRange'});
  });
});
