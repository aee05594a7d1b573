import {
  MAX_BATCH_MUTATIONS,
  MAX_MAIL_BODY_BYTES,
  MAX_SMALL_BODY_BYTES,
  MAX_SYNC_BODY_BYTES,
} from '@tillwell/core';
import {describeHosts} from './describeHosts';

const MAIL = {to: 'customer@example.test', subject: 'Receipt', body: 'Thanks'};

describeHosts(shop => {
  async function expectRefusal(sendRequest, expectedStatus, expectedCode) {
    const changes = await shop.pullChanges(async () => {
      const {status, body} = await sendRequest();
      expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
    });
    expect(changes).toEqual([]);
  }

  const post = (path, body) => () => shop.owner.client.post(path, body);
  const createPush = () => ({mutations: [shop.owner.factory.createSale()]});

  test('the health check needs no token', async () => {
    const {body} = await shop.anonymousClient.get('/health');

    expect(body.status).toBe('ok');
  });

  test.each([
    ['GET', '/unknown'],
    ['DELETE', '/sync'],
  ])('%s %s gives 404', (method, path) =>
    expectRefusal(
      () => shop.owner.client.sendRequest(method, path),
      404,
      'notFound',
    ),
  );

  test.each([
    ['no token', () => undefined],
    ['a malformed token', () => 'token'],
    ['an unknown device', () => `unknown~${'0'.repeat(64)}`],
    ['a wrong credential', () => `${shop.owner.deviceId}~${'0'.repeat(64)}`],
  ])('a push with %s gives 401', (_, createToken) =>
    expectRefusal(
      () =>
        shop.owner.client.withToken(createToken()).post('/sync', createPush()),
      401,
      'unauthorized',
    ),
  );

  test('truncated JSON gives 400', () =>
    expectRefusal(
      post('/sync', JSON.stringify(createPush()).slice(0, -1)),
      400,
      'malformedRequest',
    ));

  test.each([
    ['/sync', null],
    ['/sync', []],
    ['/sync', {mutations: 'all'}],
    ['/sync', {mutations: [null]}],
    ['/sync', {mutations: [{id: "'; --"}]}],
    ['/devices', {secret: 1}],
    ['/auth/login', {userId: 'user', pin: 1234}],
    ['/auth/login', {userId: 'user\0', pin: '1234'}],
    ['/mail', {...MAIL, to: 'one@example.test, two@example.test'}],
    ['/mail', {...MAIL, subject: 'Receipt\r\nBcc: other@example.test'}],
  ])('POST %s with %j gives 422', (path, body) =>
    expectRefusal(post(path, body), 422, 'invalidRequest'),
  );

  test.each(['since=abc', 'since=-1', 'since=1e30', 'limit=0', 'limit=1001'])(
    'GET /sync?%s gives 422',
    query =>
      expectRefusal(
        () => shop.owner.client.get(`/sync?${query}`),
        422,
        'invalidRequest',
      ),
  );

  test('a batch of too many mutations gives 422', () => {
    const [sale] = createPush().mutations;
    const mutations = Array(MAX_BATCH_MUTATIONS + 1).fill(sale);

    return expectRefusal(post('/sync', {mutations}), 422, 'invalidRequest');
  });

  test.each([
    ['/sync', MAX_SYNC_BODY_BYTES],
    ['/mail', MAX_MAIL_BODY_BYTES],
    ['/auth/login', MAX_SMALL_BODY_BYTES],
    ['/devices', MAX_SMALL_BODY_BYTES],
  ])('POST %s with more than %i bytes gives 413', (path, maxByteCount) =>
    expectRefusal(
      post(path, JSON.stringify(createPush()).padEnd(maxByteCount + 1)),
      413,
      'requestTooLarge',
    ),
  );

  test('mail needs a user who is logged in', async () => {
    const {client} = await shop.addRegister();

    await expectRefusal(() => client.post('/mail', MAIL), 403, 'forbidden');
  });

  test('mail without an SMTP account gives 503', () =>
    expectRefusal(post('/mail', MAIL), 503, 'mailNotConfigured'));
});
