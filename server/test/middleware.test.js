import request from 'supertest';
import {MAX_ANONYMOUS_REQUESTS_PER_MINUTE} from '../src/middleware/rateLimits.js';
import {pullAllPages} from './support/apiClient.js';
import {PIN, uploadShop} from './support/shop.js';
import {startTestServer} from './support/startTestServer.js';

const PREVIEW_ORIGIN = 'http://127.0.0.1:5210';

let server;

afterEach(() => server.stop());

describe('CORS', () => {
  async function getAllowedOrigin(origin) {
    const response = await request(server.url)
      .options('/sync')
      .set('Origin', origin)
      .set('Access-Control-Request-Method', 'POST');
    return response.headers['access-control-allow-origin'];
  }

  test('is off by default', async () => {
    server = await startTestServer();

    expect(await getAllowedOrigin(PREVIEW_ORIGIN)).toBeUndefined();
  });

  test('allows only CORS_ORIGIN', async () => {
    server = await startTestServer({CORS_ORIGIN: `${PREVIEW_ORIGIN}/`});

    expect(await getAllowedOrigin(PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
    expect(await getAllowedOrigin('http://127.0.0.1:9')).toBeUndefined();
  });
});

describe('with a shop', () => {
  let shop;

  beforeEach(async () => {
    server = await startTestServer();
    shop = await uploadShop(server);
  });

  test('replies forbid caching and content sniffing', async () => {
    const {headers} = await request(server.url).get('/health').expect(200);

    expect(headers['cache-control']).toBe('no-store');
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['x-powered-by']).toBeUndefined();
  });

  test('the limit on anonymous requests spares joined devices at that address', async () => {
    for (let count = 0; count < MAX_ANONYMOUS_REQUESTS_PER_MINUTE; count += 1) {
      await shop.anonymousClient.get('/health');
    }

    expect((await shop.anonymousClient.get('/health')).status).toBe(429);
    expect((await shop.owner.client.get('/sync')).status).toBe(200);
  });

  test('the log names each request and holds no PIN or token', async () => {
    const {client, userId, deviceId} = shop.owner;
    await client.post('/auth/login', `{"pin": "${PIN}",,}`);
    await client.post('/auth/login', {userId, pin: `${PIN}0`});

    const log = server.logLines.join('');
    expect(log).not.toMatch(new RegExp(`"${PIN}0?\\\\?"`));
    expect(log).not.toContain(client.token.split('~').pop());
    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      req: {method: 'POST', path: '/auth/login'},
      res: {statusCode: 401},
      deviceId,
      errorCode: 'wrongPin',
    });
  });

  describe('when PostgreSQL refuses one row of a batch', () => {
    let reply;

    beforeEach(async () => {
      await server.database.raw(
        'ALTER TABLE products ADD CONSTRAINT injected_fault CHECK (false)',
      );
      const {client, factory} = shop.owner;
      reply = await client.post('/sync', {
        mutations: [
          factory.createSale(),
          factory.createProductEdit({name: 'Confidential'}),
        ],
      });
    });

    test('nothing of the batch is stored', async () => {
      const {mutations} = await pullAllPages(shop.owner.client);

      expect(mutations.map(({type}) => type)).toEqual(['setup']);
    });

    test('the log has the cause without row values, and the reply has neither', () => {
      const log = server.logLines.join('');

      expect(reply.status).toBe(500);
      expect(reply.body.message).not.toContain('injected_fault');
      expect(log).toContain('injected_fault');
      expect(log).not.toContain('Confidential');
    });
  });
});
