import {parseJoinCode} from '@tillwell/core';
import {startExpressHost} from 'server/dev/startExpressHost';
import {createApiClient, pullAllPages} from 'server/test/support/apiClient';
import {
  createShop,
  joinDevice,
  logIn,
  uploadShop,
} from 'server/test/support/shop';
import {TEST_PINS} from 'test/shopFixture';
import {startTabletHost} from 'test/startTabletHost';

async function joinTabletShop(host) {
  const anonymousClient = createApiClient(host.url);
  const {secret} = parseJoinCode(await host.createJoinCode());
  const owner = await logIn(await joinDevice(anonymousClient, {secret}), {
    userId: host.shop.ownerId,
    pin: TEST_PINS.owner,
  });
  return createShop(anonymousClient, owner);
}

const HOSTS = [
  {name: 'Express server', startHost: startExpressHost, openShop: uploadShop},
  {name: 'tablet host', startHost: startTabletHost, openShop: joinTabletShop},
];

/**
 * Defines the same tests for each host. `defineTests(shop)` gets an object that is filled
 * before the first test with the result of createShop, `url`, and `pullChanges`.
 */
export function describeHosts(defineTests) {
  describe.each(HOSTS)('$name', ({startHost, openShop}) => {
    const shop = {};
    let host;

    /** Runs `task` and returns the mutations that the host stored meanwhile. */
    async function pullChanges(task) {
      const {cursor: since} = await pullAllPages(shop.owner.client);
      await task();
      return (await pullAllPages(shop.owner.client, {since})).mutations;
    }

    beforeAll(async () => {
      host = await startHost();
      Object.assign(shop, await openShop(host), {url: host.url, pullChanges});
    });

    afterAll(() => host.stop());

    defineTests(shop);
  });
}
