import {createServices} from 'services/createServices';
import {createTestPlatform} from '../createTestPlatform';
import {addDatabaseAccess, createTestShop} from '../createTestShop';
import {createShopFixture, TEST_PINS} from '../shopFixture';
import {createMemoryNetwork} from './memoryNetwork';

/** Opens the services on `platform`, as an app start does, with the shop fixture's shortcuts. */
export async function openRegister(platform, ownerId) {
  const services = await createServices(platform);
  await services.host.refreshListener();
  return addDatabaseAccess(createShopFixture(services, ownerId));
}

/** Runs a round on each register, twice, so that each holds what the others pushed. */
export async function synchronizeAll(...registers) {
  for (const {services} of [...registers, ...registers]) {
    const status = await services.sync.synchronize();
    if (status?.error) {
      throw status.error;
    }
  }
}

/** A tablet host with an owner, a manager and a cashier, on a network in memory. */
export async function createSyncedShop(createPlatformOverrides = () => ({})) {
  const network = createMemoryNetwork();
  const createOverrides = () => ({
    ...network.createInterface(),
    ...createPlatformOverrides(),
  });
  const host = await createTestShop({}, createOverrides());
  const {ownerId} = host;
  const userIds = {
    owner: ownerId,
    manager: await host.addUser('manager'),
    cashier: await host.addUser('cashier'),
  };
  await host.services.host.startServing({actorId: ownerId});

  const createDevice = () =>
    openRegister(createTestPlatform(createOverrides()), ownerId);

  const logIn = ({services}, role) =>
    services.sync.logIn({userId: userIds[role], pin: TEST_PINS[role]});

  async function join(device, {via = host, ...request} = {}) {
    await device.services.sync.joinShop({
      actorId: device.ownerId,
      code: await via.services.sync.createJoinCode({actorId: ownerId}),
      name: 'Register',
      ...request,
    });
  }

  /** Returns a client after its first sync, on which `roles` have signed in. */
  async function addClient(roles = ['owner']) {
    const client = await createDevice();
    await join(client);
    await synchronizeAll(client);
    for (const role of roles) {
      await logIn(client, role);
    }
    return client;
  }

  return {
    network,
    host,
    userIds,
    createOverrides,
    createDevice,
    join,
    addClient,
    logIn,
  };
}
