import {
  DAY_MS,
  JOIN_CODE_LIFETIME_MS,
  LOCKOUT_MS,
  MAX_PIN_FAILURES,
  SESSION_LIFETIME_MS,
} from '@tillwell/core';
import {pullAllPages, storeMutations} from './support/apiClient.js';
import {createJoinRequest, PIN, uploadShop} from './support/shop.js';
import {startTestServer} from './support/startTestServer.js';

let server;
let shop;

beforeEach(async () => {
  server = await startTestServer();
  shop = await uploadShop(server);
});

afterEach(() => server.stop());

test('a join code expires', async () => {
  const request = createJoinRequest({secret: await shop.createSecret()});

  server.clock.time += JOIN_CODE_LIFETIME_MS;

  const {body} = await shop.anonymousClient.post('/devices', request);
  expect(body.code).toBe('wrongJoinCode');
});

test('a session expires', async () => {
  server.clock.time += SESSION_LIFETIME_MS;

  expect((await shop.owner.client.get('/sync')).status).toBe(401);
});

test('a lockout ends after 60 s', async () => {
  const {client, userId} = shop.owner;
  const postPin = pin => client.post('/auth/login', {userId, pin});
  for (let count = 0; count < MAX_PIN_FAILURES; count += 1) {
    await postPin('0000');
  }

  server.clock.time += LOCKOUT_MS - 1;
  expect((await postPin(PIN)).body.remainingMs).toBe(1);
  server.clock.time += 1;
  expect((await postPin(PIN)).status).toBe(200);
});

test('a sale stored after the clock went back follows the cursor', async () => {
  const {client, factory} = shop.owner;
  const {cursor} = await pullAllPages(client);
  const sale = factory.createSale();

  server.clock.time -= DAY_MS;
  await storeMutations(client, [sale]);

  const {mutations} = await pullAllPages(client, {since: cursor});
  expect(mutations).toEqual([sale]);
});
