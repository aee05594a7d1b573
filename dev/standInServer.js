/*
 * A stand-in for the Express server that needs no PostgreSQL: the tablet host on
 * Node, with a test shop in memory. Run `node -r @babel/register dev/standInServer.js`.
 */
import {formatJoinCode} from '@tillwell/core';
import {once} from 'node:events';
import http from 'node:http';
import {createInterface} from 'node:readline';
import {clock} from 'platform/clock';
import {TEST_PINS, TEST_USER_NAMES} from 'test/shopFixture';
import {startTabletHost} from 'test/startTabletHost';

const PORT = Number(process.env.PORT ?? 5212);

const CORS_HEADERS = {
  'Access-Control-Allow-Origin':
    process.env.CORS_ORIGIN ?? 'http://127.0.0.1:5210',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
};

/** A tablet sends no CORS headers, which the preview's browser needs. */
function createCorsProxy(hostUrl) {
  return http.createServer((request, response) => {
    const {method, headers, url: path} = request;
    if (method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const forwarded = http.request(hostUrl, {method, headers, path}, reply => {
      response.writeHead(reply.statusCode, {...reply.headers, ...CORS_HEADERS});
      reply.pipe(response);
    });
    request.pipe(forwarded.on('error', () => response.destroy()));
  });
}

async function startStandInServer() {
  const {url, shop} = await startTabletHost({}, {clock});
  await shop.addProduct({name: 'Coffee', price: 350, stock: 100});
  const proxy = createCorsProxy(url);
  await once(proxy.listen(PORT, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${proxy.address().port}`;

  async function printJoinCode() {
    const {secret} = await shop.services.host.handlers.createJoinCode();
    console.log(`Join code: ${formatJoinCode({secret, address})}`);
  }

  console.log(`Sign in as ${TEST_USER_NAMES.owner}, PIN ${TEST_PINS.owner}.`);
  console.log('Press Enter for a new join code.');
  await printJoinCode();
  createInterface({input: process.stdin}).on('line', printJoinCode);
}

startStandInServer();
