import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {MAX_PHOTO_LENGTH} from '@tillwell/core';
import {
  pullAllPages,
  pushMutations,
  storeMutations,
} from 'server/test/support/apiClient';
import {createId} from 'server/test/support/mutations';
import {describeHosts} from './describeHosts';

const SPECIAL_NAMES = [
  "'); DELETE FROM orders; -- ? $1 :id",
  '{"a,b"} \\" \\\\ NULL',
  'NULL',
  'Käse 🧀 寿司\nline',
];

describeHosts(shop => {
  let client;
  let factory;
  let since;

  const createSale = () => factory.createSale();
  const createSales = count => Array.from({length: count}, createSale);
  const pullNewMutations = async options =>
    (await pullAllPages(shop.owner.client, {since, ...options})).mutations;

  /** Sends `text` as the start of the body of a push, and never reads the reply. */
  async function startPush(text, contentLength) {
    const request = createRequest(`${shop.url}/sync`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${client.token}`,
        'Content-Type': 'application/json',
        'Content-Length': contentLength,
      },
    });
    await new Promise(resolve => request.write(text, resolve));
    return request;
  }

  beforeEach(async () => {
    ({client, factory} = await shop.addRegister());
    since = (await pullAllPages(client)).cursor;
  });

  test('a sale pushed with a device token reaches another device unchanged', async () => {
    const sale = factory.createSale([
      {productId: 'b', qty: 999, unitPrice: 99_999_999, taxRate: 8.875},
      {productId: 'a', qty: 1, unitPrice: 0, taxRate: 0},
    ]);

    await storeMutations(client, [sale]);

    expect(await pullNewMutations()).toEqual([sale]);
  });

  test.each(SPECIAL_NAMES)('the name %j stays text', async name => {
    const mutation = factory.createMutation('newCustomer', {
      customers: [factory.createRecord({name})],
    });

    await storeMutations(client, [mutation]);

    expect(await pullNewMutations()).toEqual([mutation]);
  });

  test('different names in one batch stay text', async () => {
    const mutations = SPECIAL_NAMES.map(name =>
      factory.createMutation('newCustomer', {
        customers: [factory.createRecord({name})],
      }),
    );

    await storeMutations(client, mutations);

    expect(await pullNewMutations()).toEqual(mutations);
  });

  test('a sale with the id of a stored row is refused, and blocks no other', async () => {
    const [storedSale, refusedSale, otherSale] = createSales(3);
    await storeMutations(client, [storedSale]);
    refusedSale.rows.stockMoves[0].id = storedSale.rows.stockMoves[0].id;

    const results = await pushMutations(client, [refusedSale, otherSale]);

    expect(results.map(result => result.status)).toEqual([422, 200]);
    expect(await pullNewMutations()).toEqual([storedSale, otherSale]);
  });

  test('a batch is stored once its prerequisites are', async () => {
    const [first, second] = createSales(2);
    await storeMutations(client, [first]);

    await storeMutations(client, [second], {prerequisiteIds: [first.id]});

    expect(await pullNewMutations()).toEqual([first, second]);
  });

  test('a batch with one missing prerequisite is answered 424 and not stored', async () => {
    const [stored, missing, sale] = createSales(3);
    await storeMutations(client, [stored]);

    const results = await pushMutations(client, [sale], {
      prerequisiteIds: [stored.id, missing.id],
    });

    expect(results).toEqual([{id: sale.id, status: 424}]);
    expect(await pullNewMutations()).toEqual([stored]);
  });

  test('a sale repeated in one batch and in parallel batches is stored once', async () => {
    const sale = createSale();

    await Promise.all(
      [1, 2, 3].map(() => storeMutations(client, [sale, sale])),
    );

    expect(await pullNewMutations()).toEqual([sale]);
  });

  test('a retry after a lost reply stores only what is new', async () => {
    const sales = createSales(3);
    const text = JSON.stringify({mutations: sales.slice(0, 2)});
    const request = await startPush(text, text.length);
    await once(request.end(), 'response');
    request.destroy();

    await storeMutations(client, sales);

    expect(await pullNewMutations()).toEqual(sales);
  });

  test('a connection that ends before its body does stores nothing', async () => {
    const text = JSON.stringify({mutations: [createSale()]});
    const request = await startPush(text, text.length + 1);

    await once(request.destroy(), 'error');

    expect(await pullNewMutations()).toEqual([]);
  });

  test('the stored range of each parallel push covers exactly its batch', async () => {
    const batches = [1, 2, 3, 1, 2, 3].map(createSales);

    const replies = await Promise.all(
      batches.map(mutations => client.post('/sync', {mutations})),
    );

    for (const [index, mutations] of batches.entries()) {
      const range = replies[index].body.storedRange;
      const {body} = await client.get(
        `/sync?since=${range.since}&limit=${mutations.length}`,
      );
      expect(body).toMatchObject({mutations, cursor: range.cursor});
    }
  });

  test("the stored range leaves out the host's corrections", async () => {
    const invoice = factory.createInvoice();
    const payments = [1, 2].map(() => factory.createInvoicePayment(invoice));

    const {body} = await client.post('/sync', {
      mutations: [invoice, ...payments],
    });

    expect(body.storedRange.since).toBe(since);
    expect(
      await pullNewMutations({since: body.storedRange.cursor}),
    ).toMatchObject([{type: 'correction'}]);
  });

  test('pages continue at their cursor and count what remains', async () => {
    const sales = createSales(5);
    await storeMutations(client, sales);

    const {body} = await client.get(`/sync?since=${since}&limit=2`);

    expect(body).toMatchObject({
      mutations: sales.slice(0, 2),
      remainingCount: 3,
    });
    expect(await pullNewMutations({since: body.cursor, limit: 2})).toEqual(
      sales.slice(2),
    );
  });

  test('an empty page keeps the cursor', async () => {
    const {body} = await client.get(`/sync?since=${since}`);

    expect(body).toMatchObject({
      mutations: [],
      cursor: since,
      remainingCount: 0,
    });
  });

  test('large mutations end a page early', async () => {
    const dataUri = 'data:image/png;base64,'.padEnd(MAX_PHOTO_LENGTH, 'A');
    const mutations = Array.from({length: 40}, () =>
      shop.owner.factory.createMutation('product', {
        productPhotos: [{id: createId(), dataUri}],
      }),
    );
    await storeMutations(shop.owner.client, mutations);

    const {body} = await client.get(`/sync?since=${since}`);

    expect(body.remainingCount).toBeGreaterThan(0);
    expect(body.mutations.length + body.remainingCount).toBe(mutations.length);
  });
});
