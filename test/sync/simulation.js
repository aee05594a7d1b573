import {DAY_MS, DomainError} from '@tillwell/core';
import {createHash} from 'node:crypto';
import {setImmediate as waitForNextTurn} from 'node:timers/promises';
import {
  createSyncedShop,
  openRegister,
  synchronizeAll,
} from './createSyncedShop';
import {createNetworkError, createTimeoutError} from './memoryNetwork';
import {STAFF_ACTIONS} from './simulationActions';

const STEP_COUNT = 70;
const MONEY_TABLES = ['orders', 'settlements', 'payments', 'refunds'];
/** The refusals that would mean a fault in the simulation's own input. */
const INPUT_ERROR_CODES = ['invalidValue', 'required', 'forbidden'];

/** A stream of SHA-256 digests, so that one seed replays one run. */
function createRandom(seed) {
  let counter = 0;
  const createDigest = () =>
    createHash('sha256').update(`${seed}/${counter++}`).digest();
  const nextInt = bound => createDigest().readUInt32BE() % bound;
  return {
    nextInt,
    pick: items => items[nextInt(items.length || 1)],
    getBytes: byteCount => createDigest().subarray(0, byteCount),
  };
}

function listMoneyRowIds(device) {
  return device.platform.database
    .selectAll(
      MONEY_TABLES.map(table => `SELECT id FROM ${table}`).join(' UNION ALL '),
    )
    .map(row => row.id);
}

async function setUpSimulation(seed) {
  const random = createRandom(seed);
  const shop = await createSyncedShop(() => ({random}));
  const {host} = shop;
  await host.updateStore({taxRate: 8.25, cashIncrement: random.pick([0, 5])});
  await host.addProduct({price: 499, stock: 10});
  await host.addProduct({price: 1250, stock: 10});
  await host.addPromoCode({code: 'ONCE', maxUses: 1});
  const clients = [await shop.addClient(), await shop.addClient(['manager'])];
  return {
    ...shop,
    random,
    devices: [host, ...clients],
    hostIndex: 0,
    delayedDeliveries: [],
    backup: null,
    completedRowIds: new Set(),
  };
}

async function runStaffAction(simulation, device) {
  const {random, userIds, completedRowIds} = simulation;
  try {
    await random.pick(STAFF_ACTIONS)({device, random, userIds});
  } catch (error) {
    if (
      !(error instanceof DomainError) ||
      INPUT_ERROR_CODES.includes(error.code)
    ) {
      throw error;
    }
  }
  listMoneyRowIds(device).forEach(id => completedRowIds.add(id));
}

/** Fails one of the next few statements of `device` while `task` runs. */
async function runWithStorageFault({random}, device, task) {
  const {database} = device.platform;
  let remainingCount = random.nextInt(30);
  database.beforeStatement = sql => {
    if (remainingCount-- === 0 && sql !== 'ROLLBACK') {
      throw new Error('Injected storage fault');
    }
  };
  try {
    return await task();
  } finally {
    database.beforeStatement = null;
  }
}

async function deliverUnreliably(simulation, device, deliver) {
  const {random, devices, hostIndex, delayedDeliveries} = simulation;
  switch (random.nextInt(14)) {
    case 0:
      throw createNetworkError();
    case 1:
      await deliver();
      throw createTimeoutError();
    case 2:
      delayedDeliveries.push(deliver);
      throw createTimeoutError();
    case 3:
      delayedDeliveries.push(deliver);
      return deliver();
    case 4:
      return runWithStorageFault(simulation, devices[hostIndex], deliver);
    case 5: {
      const reply = await deliver();
      device.platform.database.beforeStatement = null;
      await runStaffAction(simulation, device);
      return reply;
    }
    default:
      return deliver();
  }
}

async function synchronizeUnreliably(simulation, device) {
  const {network, random} = simulation;
  const pageSize = random.pick([2, 5, 1000]);
  network.intercept = (request, deliver) => {
    request.text = request.text.replace(/limit=\d+/, `limit=${pageSize}`);
    return deliverUnreliably(simulation, device, deliver);
  };
  const {synchronize} = device.services.sync;
  await (random.nextInt(8) === 0
    ? runWithStorageFault(simulation, device, synchronize)
    : synchronize());
  network.intercept = null;
}

async function deliverDelayedRequest({random, delayedDeliveries}) {
  const index = random.nextInt(delayedDeliveries.length || 1);
  await Promise.allSettled(
    delayedDeliveries.splice(index, 1).map(deliver => deliver()),
  );
}

async function restart({devices}, device) {
  await device.services.host.stopListening();
  devices[devices.indexOf(device)] = await openRegister(
    device.platform,
    device.ownerId,
  );
}

function setWrongClock({random}, {platform: {clock}}) {
  clock.advance(random.pick([-40, -1, 1, 40]) * DAY_MS);
}

async function logInAtRandom({logIn, random}, device) {
  await logIn(device, random.pick(['owner', 'manager']));
  // An offline login goes on in the background, and must not outlive a simulated restart.
  await waitForNextTurn();
}

/** Takes a backup, or restores the one taken. What only the host knew is lost with it. */
async function backUpOrRestore(simulation) {
  const {devices, hostIndex, userIds, backup} = simulation;
  const {backup: backups} = devices[hostIndex].services;
  if (backup?.hostIndex !== hostIndex) {
    simulation.backup = {
      hostIndex,
      path: await backups.createBackup({reason: 'manual'}),
    };
    return;
  }
  const rowIdsBefore = listMoneyRowIds(devices[hostIndex]);
  await backups.restoreBackup({actorId: userIds.owner, path: backup.path});
  const survivingIds = new Set(devices.flatMap(listMoneyRowIds));
  rowIdsBefore
    .filter(id => !survivingIds.has(id))
    .forEach(id => simulation.completedRowIds.delete(id));
}

/** A client becomes the host, and the other devices, the old host too, join it. */
async function replaceHost(simulation, device) {
  const {devices, hostIndex, userIds, join} = simulation;
  if (device === devices[hostIndex]) {
    return;
  }
  await devices[hostIndex].services.host.stopServing({actorId: userIds.owner});
  await device.services.sync.becomeHost({actorId: userIds.owner});
  simulation.hostIndex = devices.indexOf(device);
  simulation.backup = null;
  for (const other of devices.filter(candidate => candidate !== device)) {
    await join(other, {via: device});
  }
}

const STEP_WEIGHTS = [
  [runStaffAction, 48],
  [synchronizeUnreliably, 32],
  [deliverDelayedRequest, 6],
  [backUpOrRestore, 4],
  [setWrongClock, 4],
  [restart, 3],
  [logInAtRandom, 2],
  [replaceHost, 1],
];
const STEPS = STEP_WEIGHTS.flatMap(([step, weight]) =>
  Array(weight).fill(step),
);

/** The owner signs in everywhere and approves what waits, over a network that works. */
async function settle({devices, userIds, logIn}) {
  for (let round = 0; round < 2; round++) {
    await synchronizeAll(...devices);
    for (const device of devices) {
      const {review} = device.services;
      const actorId = userIds.owner;
      if (round === 0) {
        await logIn(device, 'owner');
      }
      for (const {sequence} of device.selectRows('syncQueue')) {
        const [{id: mutationId}] = device.platform.database.selectAll(
          'SELECT id FROM mutations WHERE sequence = ?',
          [sequence],
        );
        await review.approveMutation({actorId, mutationId});
      }
    }
  }
  await synchronizeAll(...devices);
}

/** Runs three devices through one seeded history, then lets them sync. The caller closes their databases. */
export async function runSimulation(seed) {
  const simulation = await setUpSimulation(seed);
  const {random, devices, completedRowIds} = simulation;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    devices.forEach(({platform}) =>
      platform.clock.advance(random.nextInt(3) * 1000),
    );
    await random.pick(STEPS)(simulation, random.pick(devices));
  }
  await settle(simulation);
  return {devices, completedRowIds, storedRowIds: listMoneyRowIds(devices[0])};
}
