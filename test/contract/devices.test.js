import {ENDPOINTS, formatDeviceToken, MAX_JOIN_FAILURES} from '@tillwell/core';
import {createJoinRequest} from 'server/test/support/shop';
import {describeHosts} from './describeHosts';

const WRONG_SECRET = '00000000';
const TOKEN_ROUTES = Object.values(ENDPOINTS).filter(
  endpoint => endpoint.permission,
);

describeHosts(shop => {
  const postJoin = request => shop.anonymousClient.post('/devices', request);
  const createValidJoin = async fields =>
    createJoinRequest({secret: await shop.createSecret(), ...fields});
  const revoke = ({deviceId}) =>
    shop.owner.client.delete(`/devices/${deviceId}`);

  test('a repeated join returns the same reply', async () => {
    const request = await createValidJoin();
    const reply = await postJoin(request);

    expect(reply.status).toBe(200);
    expect(await postJoin(request)).toEqual(reply);
  });

  test('a secret admits one of several devices that join in parallel', async () => {
    const secret = await shop.createSecret();

    const replies = await Promise.all(
      [1, 2, 3].map(() => postJoin(createJoinRequest({secret}))),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [MAX_JOIN_FAILURES - 1, 200],
    [MAX_JOIN_FAILURES, 401],
  ])(
    'after %i parallel wrong secrets, the right one gets %i',
    async (failureCount, expectedStatus) => {
      const request = await createValidJoin();
      await Promise.all(
        Array.from({length: failureCount}, () =>
          postJoin(createJoinRequest({secret: WRONG_SECRET})),
        ),
      );

      expect((await postJoin(request)).status).toBe(expectedStatus);
    },
  );

  test('a device of another store is refused', async () => {
    const reply = await postJoin(await createValidJoin({storeId: 'other'}));

    expect(reply).toMatchObject({status: 409, body: {code: 'differentStore'}});
  });

  test('each device gets a register number of its own', async () => {
    const first = await shop.addRegister();
    const second = await shop.addRegister();

    expect(second.registerNumber).toBe(first.registerNumber + 1);
  });

  test('the owner sees a revocation in the device list', async () => {
    const register = await shop.addRegister();

    await revoke(register);

    const {body} = await shop.owner.client.get('/devices');
    expect(body.devices.find(({id}) => id === register.deviceId)).toMatchObject(
      {name: 'Test register', revokedAt: expect.any(Number)},
    );
  });

  test('revoking an unknown device gives 404', async () => {
    expect((await revoke({deviceId: 'unknown'})).status).toBe(404);
  });

  test('a manager cannot manage devices', async () => {
    const {client, deviceId} = await shop.addRegister('manager');

    const replies = [
      await client.post('/join-codes'),
      await client.get('/devices'),
      await client.delete(`/devices/${deviceId}`),
    ];

    expect(replies.map(({status}) => status)).toEqual([403, 403, 403]);
  });

  test.each([
    ['device token', undefined],
    ["owner's session", 'owner'],
  ])("a revoked device's %s gets 401 on every route", async (_, role) => {
    const register = await shop.addRegister(role);

    await revoke(register);

    for (const {method, path} of TOKEN_ROUTES) {
      const {status} = await register.client.sendRequest(method, path);
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  });

  test('a revoked device joins again only with a new secret', async () => {
    const request = await createValidJoin();
    await postJoin(request);
    await revoke(request);
    expect((await postJoin(request)).status).toBe(401);

    const newRequest = await createValidJoin({deviceId: request.deviceId});
    await postJoin(newRequest);

    const client = shop.anonymousClient.withToken(
      formatDeviceToken(newRequest),
    );
    expect((await client.get('/sync')).status).toBe(200);
  });
});
