import axios from 'axios';
import {startExpressHost} from 'server/dev/startExpressHost';
import {createTestPlatform} from '../createTestPlatform';
import {createTestShop} from '../createTestShop';
import {readBooks} from './books';
import {openRegister, synchronizeAll} from './createSyncedShop';
import {createTimeoutError} from './memoryNetwork';

let server;
beforeAll(async () => {
  server = await startExpressHost();
});
afterAll(() => server.stop());

/** Loses the reply to every second push, so that batches shrink and repeat. */
function createLossyAdapter() {
  const sendRequest = axios.getAdapter('http');
  let pushCount = 0;
  return async config => {
    const response = await sendRequest(config);
    if (
      config.method === 'post' &&
      config.url.startsWith('/sync') &&
      pushCount++ % 2 === 0
    ) {
      throw createTimeoutError();
    }
    return response;
  };
}

async function join({services, ownerId}) {
  await services.sync.joinShop({
    actorId: ownerId,
    code: await server.createJoinCode(),
    name: 'Register',
  });
}

test('the first upload survives lost replies, restarts, and sales and edits in between', async () => {
  let first = await createTestShop({}, {http: {adapter: createLossyAdapter()}});
  const product = await first.addProduct({stock: 50});
  for (let count = 0; count < 8; count++) {
    await first.sell([{product}]);
  }
  await join(first);
  await first.services.sync.synchronize();
  await first.updateStore({name: 'Renamed during the upload'});
  await first.sell([{product}]);

  let failureCount = 0;
  while (
    (await first.services.sync.synchronize()).error &&
    failureCount++ < 20
  ) {
    first = await openRegister(first.platform, first.ownerId);
  }
  const second = await openRegister(createTestPlatform(), first.ownerId);
  await join(second);
  await synchronizeAll(second);

  expect(failureCount).toBeGreaterThan(0);
  expect(await second.getStock(product)).toBe(41);
  expect(readBooks(second)).toEqual(readBooks(first));
});
