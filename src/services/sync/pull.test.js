import {readBooks} from 'test/sync/books';
import {createSyncedShop, synchronizeAll} from 'test/sync/createSyncedShop';
import {createNetworkError} from 'test/sync/memoryNetwork';

const SALE_COUNT = 24;

let shop;
let host;
let product;

beforeEach(async () => {
  shop = await createSyncedShop();
  host = shop.host;
  product = await host.addProduct({stock: 50});
});

async function sellOnHost() {
  for (let count = 0; count < SALE_COUNT; count++) {
    await host.sell([{product}]);
  }
}

/** Limits each page to one mutation, and answers with `answerPull(pageIndex, deliver)`. */
function interceptPulls(answerPull) {
  let pageCount = 0;
  shop.network.intercept = (request, deliver) => {
    request.text = request.text.replace(/limit=\d+/, 'limit=1');
    return request.config.method === 'get'
      ? answerPull(pageCount++, deliver)
      : deliver();
  };
}

async function joinNewDevice() {
  const device = await shop.createDevice();
  await shop.join(device);
  return device;
}

test('a first sync of more pages than one transaction holds gives the books of the host', async () => {
  await sellOnHost();
  const device = await joinNewDevice();
  interceptPulls((pageIndex, deliver) => deliver());

  await device.services.sync.synchronize();

  expect(readBooks(device)).toEqual(readBooks(host));
});

test('a first sync keeps the pages before a failed request', async () => {
  const device = await joinNewDevice();
  interceptPulls((pageIndex, deliver) =>
    pageIndex === 3 ? Promise.reject(createNetworkError()) : deliver(),
  );

  const status = await device.services.sync.synchronize();

  expect(status.connection).toBe('offline');
  expect(device.selectRows('mutations')).toHaveLength(3);
});

test('a page with an invalid row is not stored', async () => {
  const client = await shop.addClient();
  await host.sell([{product}]);
  interceptPulls(async (pageIndex, deliver) => {
    const response = await deliver();
    return {...response, data: response.data.replace('"qty":1', '"qty":0')};
  });

  const {error} = await client.services.sync.synchronize();

  expect(error.code).toBe('invalidReply');
  expect(client.selectRows('orders')).toEqual([]);
});

test('a register sells while it waits for a page', async () => {
  const client = await shop.addClient();
  await sellOnHost();
  interceptPulls(async (pageIndex, deliver) => {
    if (pageIndex === 2) {
      await client.sell([{product}]);
    }
    return deliver();
  });

  await synchronizeAll(client);

  expect(host.selectRows('orders')).toHaveLength(SALE_COUNT + 1);
});
