import {ENDPOINTS} from '@tillwell/core';
import fc from 'fast-check';
import {createTestShop} from 'test/createTestShop';
import {exchangeHttpText, parseHttpReply} from 'test/fakes/httpExchange';
import {readBooks} from 'test/sync/books';
import {createSyncedShop} from 'test/sync/createSyncedShop';

async function startHost(listen) {
  const shop = await createTestShop({}, {sockets: {listen}});
  await shop.services.host.startServing({actorId: shop.ownerId});
  return shop;
}

test('the screen stays awake only while the tablet serves', async () => {
  const {host} = await createSyncedShop();
  expect(host.platform.screen.isKeptAwake).toBe(true);

  await host.services.host.stopServing({actorId: host.ownerId});

  expect(host.platform.screen.isKeptAwake).toBe(false);
});

test('a port that is in use is reported until a restart of the listener succeeds', async () => {
  const listen = jest
    .fn()
    .mockRejectedValueOnce(new Error('EADDRINUSE'))
    .mockResolvedValue({port: 8470});
  const {services} = await startHost(listen);
  expect(await services.sync.getConnectionDetails()).toMatchObject({
    hasListenerFailed: true,
  });

  await services.host.refreshListener({shouldRestart: true});

  expect(await services.sync.getConnectionDetails()).toMatchObject({
    hasListenerFailed: false,
  });
});

test('only the owner starts the server', async () => {
  const shop = await createTestShop();

  await expect(
    shop.services.host.startServing({actorId: await shop.addUser('manager')}),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test('any request without a token gets a 4xx and changes nothing', async () => {
  let onSocket;
  const shop = await startHost(async ({port}, listener) => {
    onSocket = listener;
    return {port};
  });
  const booksBefore = readBooks(shop);
  const paths = Object.values(ENDPOINTS)
    .map(({path}) => path)
    .filter(path => path !== '/health');

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('GET', 'POST', 'DELETE', 'PUT', 'BREW'),
      fc.constantFrom(...paths),
      fc.oneof(fc.constantFrom('', '?since=%', '?__proto__=1'), fc.string()),
      fc.oneof(fc.json(), fc.string({unit: 'binary'})),
      async (method, path, suffix, body) => {
        const head = `${method} ${path}${suffix} HTTP/1.1\r\nContent-Length: ${Buffer.byteLength(
          body,
        )}`;
        const {status} = parseHttpReply(
          await exchangeHttpText(onSocket, `${head}\r\n\r\n${body}`),
        );
        expect([400, 401, 404, 422]).toContain(status);
      },
    ),
    {numRuns: 500},
  );

  expect(readBooks(shop)).toEqual(booksBefore);
});
