import {DAY_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';
import {encodeBarcode} from '../barcodes';
import {getReceiptCode} from './receiptCodes';

let shop;
let items;
beforeEach(async () => {
  shop = await createTestShop();
  items = [{product: await shop.addProduct({price: 1000, cost: 437})}];
});

async function listOrderIds(filter) {
  const orders = await shop.services.orders.listOrders({
    actorId: shop.ownerId,
    ...filter,
  });
  return orders.map(order => order.id);
}

describe('listOrders', () => {
  test('pages from the newest order', async () => {
    const ids = [];
    for (let count = 0; count < 4; count++) {
      ids.push(await shop.sell(items));
    }

    expect(await listOrderIds({offset: 1, limit: 2})).toEqual([ids[2], ids[1]]);
  });

  test('omits trashed orders', async () => {
    await shop.trashOrder(await shop.sell(items));

    expect(await listOrderIds()).toEqual([]);
  });

  test('filters by status', async () => {
    await shop.sell(items);
    const invoiceId = await shop.saveInvoice(items);

    expect(await listOrderIds({status: 'invoice'})).toEqual([invoiceId]);
  });

  test('filters by user', async () => {
    const userId = await shop.addUser('cashier');
    const orderId = await shop.sell(items, {actorId: userId});
    await shop.sell(items);

    expect(await listOrderIds({userId})).toEqual([orderId]);
  });

  test('filters by location', async () => {
    await shop.sell(items);
    const {id: locationId} = await shop.addRecord('locations', {name: 'Pier'});
    await shop.services.shop.chooseLocation({
      actorId: shop.ownerId,
      locationId,
    });
    const orderId = await shop.sell(items);

    expect(await listOrderIds({locationId})).toEqual([orderId]);
  });

  test('filters by the local date of the sale', async () => {
    const {clock} = shop.platform;
    Object.assign(clock, {time: Date.UTC(2027, 0, 11, 1), utcOffset: -360});
    const orderId = await shop.sell(items);
    clock.advance(DAY_MS);
    await shop.sell(items);

    expect(
      await listOrderIds({
        dateRange: {startDate: '2027-01-10', endDate: '2027-01-10'},
      }),
    ).toEqual([orderId]);
  });

  describe('search', () => {
    let orderId;
    beforeEach(async () => {
      const customer = await shop.addRecord('customers', {
        name: 'Zoë Müller',
        phone: '555-0142',
      });
      await shop.sell(items);
      orderId = await shop.sell(items, {customerId: customer.id});
    });

    test.each(['2', '0002', ' #2 ', '1-0002', 'muller zoe', '555-0142'])(
      'finds the order by "%s"',
      async search => {
        expect(await listOrderIds({search})).toEqual([orderId]);
      },
    );

    test.each(['42', '2-0002', '%', "' OR 1 --"])(
      'finds nothing by "%s"',
      async search => {
        expect(await listOrderIds({search})).toEqual([]);
      },
    );

    test('finds the order by its receipt code', async () => {
      const search = getReceiptCode(shop.getOrder(orderId));

      expect(await listOrderIds({search})).toEqual([orderId]);
    });
  });
});

describe('receipt codes', () => {
  const findOrder = code => shop.services.orders.findOrderByReceiptCode({code});

  test('tell apart the orders of one millisecond', async () => {
    const ids = [await shop.sell(items), await shop.sell(items)];
    const codes = ids.map(id => getReceiptCode(shop.getOrder(id)));

    expect(await Promise.all(codes.map(findOrder))).toEqual(ids);
  });

  test('differ for one number on two registers', () => {
    const order = {createdAt: Date.UTC(2027, 0, 10), number: 41};

    expect(getReceiptCode({...order, registerNumber: 1})).not.toBe(
      getReceiptCode({...order, registerNumber: 2}),
    );
  });

  test('fit the 384 dots of 58 mm paper at 2 dots a module', () => {
    const code = getReceiptCode({
      createdAt: 0xabababab * 1000,
      registerNumber: 0xab,
      number: 0xababab,
    });

    expect(encodeBarcode(code).moduleCount * 2).toBeLessThanOrEqual(384);
  });

  test.each(['4006381333931', 'R000000000000', ''])(
    'find no order for "%s"',
    async code => {
      await shop.sell(items);

      expect(await findOrder(code)).toBeNull();
    },
  );
});

test('getOrder gives a cashier no unitCost', async () => {
  const orderId = await shop.sell(items);
  await shop.refundLine(orderId);

  const order = await shop.services.orders.getOrder({
    actorId: await shop.addUser('cashier'),
    orderId,
  });

  expect(JSON.stringify(order)).not.toMatch(/unitCost|pinHash/);
});

test('getCustomerSummary separates spending from open invoices', async () => {
  const {id: customerId} = await shop.addRecord('customers', {name: 'Ada'});
  await shop.refundLine(await shop.sell([{...items[0], qty: 3}], {customerId}));
  await shop.saveInvoice(items, {customerId});
  await shop.trashOrder(await shop.sell(items, {customerId}));

  expect(
    await shop.services.orders.getCustomerSummary({
      actorId: shop.ownerId,
      customerId,
    }),
  ).toMatchObject({orderCount: 2, spentAmount: 2000, openAmount: 1000});
});
