import {sumBy} from '@tillwell/core';
import {
  pullRows,
  pushMutations,
  storeMutations,
} from 'server/test/support/apiClient';
import {createId} from 'server/test/support/mutations';
import {describeHosts} from './describeHosts';

describeHosts(shop => {
  let first;
  let second;
  let productId;

  const findProduct = async () =>
    (await pullRows(first.client, 'products')).find(({id}) => id === productId);
  const createItems = () => [{productId, qty: 3, unitPrice: 500}];

  async function getStock() {
    const moves = await pullRows(first.client, 'stockMoves');
    return sumBy(moves, move =>
      move.productId === productId ? move.delta : 0,
    );
  }

  /** Pushes one mutation from each register at once, and returns the sorted statuses. */
  async function pushFromBoth(createMutation) {
    const results = await Promise.all(
      [first, second].map(({client, factory}) =>
        pushMutations(client, [createMutation(factory)]),
      ),
    );
    return results.map(([result]) => result.status).sort();
  }

  function pushProduct({client, factory}, fields) {
    const mutation = factory.createProductEdit({id: productId, ...fields});
    return client.post('/sync', {mutations: [mutation]});
  }

  beforeAll(async () => {
    first = await shop.addRegister('manager');
    second = await shop.addRegister('manager');
  });

  beforeEach(() => {
    productId = createId();
  });

  test('concurrent sales both count', async () => {
    await pushFromBoth(factory => factory.createSale(createItems()));

    expect(await getStock()).toBe(-6);
  });

  test('a later edit replaces an earlier one', async () => {
    await pushProduct(first, {price: 100, updatedAt: 1000});
    await pushProduct(second, {price: null, updatedAt: 2000});

    expect(await findProduct()).toMatchObject({price: null, updatedAt: 2000});
  });

  test('an earlier edit loses, and the reply carries the winner', async () => {
    await pushProduct(first, {price: 200, updatedAt: 2000});

    const {body} = await pushProduct(second, {price: 100, updatedAt: 1000});

    expect(body.records.products).toEqual([await findProduct()]);
    expect(body.records.products[0].price).toBe(200);
  });

  test('of two edits in one batch, the later holds', async () => {
    await storeMutations(
      first.client,
      [1000, 2000].map(updatedAt =>
        first.factory.createProductEdit({id: productId, updatedAt}),
      ),
    );

    expect((await findProduct()).updatedAt).toBe(2000);
  });

  test('an edit from the future is clamped', async () => {
    const updatedAt = Date.UTC(3000, 0, 1);

    const {body} = await pushProduct(first, {updatedAt});

    expect(body.records.products).toEqual([await findProduct()]);
    expect(body.records.products[0].updatedAt).toBeLessThan(updatedAt);
  });

  test('an invoice paid twice keeps both payments and moves stock once', async () => {
    const invoice = first.factory.createInvoice(createItems());
    await storeMutations(first.client, [invoice]);

    const statuses = await pushFromBoth(factory =>
      factory.createInvoicePayment(invoice),
    );

    expect(statuses).toEqual([200, 409]);
    expect(await getStock()).toBe(-3);
    const payments = await pullRows(first.client, 'payments');
    const orderId = invoice.rows.orders[0].id;
    expect(payments.filter(row => row.orderId === orderId)).toHaveLength(2);
  });

  test('a sale refunded twice returns its stock once', async () => {
    const sale = first.factory.createSale(createItems());
    await storeMutations(first.client, [sale]);

    const statuses = await pushFromBoth(factory => factory.createRefund(sale));

    expect(statuses).toEqual([200, 409]);
    expect(await getStock()).toBe(0);
  });

  test('a refund that arrives before its sale is kept', async () => {
    const sale = first.factory.createSale(createItems());

    await storeMutations(second.client, [second.factory.createRefund(sale)]);
    await storeMutations(first.client, [sale]);

    expect(await getStock()).toBe(0);
  });

  test('of two independent stock counts, the later holds', async () => {
    for (const [{client, factory}, countedQuantity, createdAt] of [
      [first, 12, 2000],
      [second, 30, 1000],
    ]) {
      await storeMutations(client, [
        factory.createStockSetting({productId, countedQuantity, createdAt}),
      ]);
    }

    expect(await getStock()).toBe(12);
  });

  test('the last owner cannot be demoted', async () => {
    const {client, factory, userId} = shop.owner;
    const users = await pullRows(client, 'users');
    const owner = users.find(({id}) => id === userId);
    const demotion = factory.createUserEdit({
      ...owner,
      role: 'cashier',
      updatedAt: owner.updatedAt + 1,
    });

    const {body} = await client.post('/sync', {mutations: [demotion]});

    expect(body.results).toMatchObject([{status: 409, code: 'lastOwner'}]);
    expect(body.records.users).toEqual([owner]);
  });

  test('the currency cannot change once an order exists', async () => {
    const {client, factory} = shop.owner;
    await storeMutations(first.client, [
      first.factory.createSale(createItems()),
    ]);
    const [store] = await pullRows(client, 'stores');
    const edit = factory.createMutation('store', {
      stores: [{...store, currency: 'CHF', updatedAt: store.updatedAt + 1}],
    });

    const {body} = await client.post('/sync', {mutations: [edit]});

    expect(body.results).toMatchObject([{status: 409, code: 'currencyLocked'}]);
    expect(body.records.stores).toEqual([store]);
  });

  test("a manager's recovery stores another device's sale", async () => {
    const sale = first.factory.createSale(createItems());

    await storeMutations(second.client, [sale], {isRecovery: true});

    expect(await getStock()).toBe(-3);
  });
});
