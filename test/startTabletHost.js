import {formatJoinCode} from '@tillwell/core';
import {createTestShop} from './createTestShop';

/** Starts a shop in server mode on an ephemeral loopback port. Takes createTestShop's arguments. */
export async function startTabletHost(setupValues, platformOverrides) {
  const shop = await createTestShop(setupValues, platformOverrides);
  const {host, preferences} = shop.services;
  await preferences.setPreference('hostPort', 0);
  await host.startServing({actorId: shop.ownerId});
  const url = await host.getAddress();

  return {
    url,
    shop,
    async createJoinCode() {
      const {secret} = await host.handlers.createJoinCode();
      return formatJoinCode({secret, address: url});
    },
    goOffline: host.stopListening,
    goOnline: host.refreshListener,
    stop: host.stopListening,
  };
}
