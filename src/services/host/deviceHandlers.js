import {
  createSessionToken,
  DomainError,
  planJoin,
  planJoinCode,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {
  findJoinedDevice,
  getHost,
  listJoinedDevices,
  saveJoinedDevices,
  updateHost,
} from 'database/repositories/hostState';
import {createSigner, hashText} from './secrets';

export function createDeviceHandlers({database, platform}, services) {
  const {clock, random} = platform;

  async function storeJoin(transaction, request) {
    const host = await getHost(transaction);
    const {registerNumber} = await getDevice(transaction);
    const plan = planJoin({
      request,
      host,
      // The host is a register too, so its own number is taken.
      devices: [{registerNumber}, ...(await listJoinedDevices(transaction))],
      now: clock.getTime(),
      hashText,
    });
    await updateHost(transaction, plan.hostChanges);
    if (plan.device) {
      await saveJoinedDevices(transaction, [
        {...plan.device, storeId: host.storeId},
      ]);
    }
    return plan;
  }

  async function verifyPin(credentials) {
    try {
      return await services.auth.verifyPin(credentials);
    } catch (error) {
      if (error.code === 'pinLocked') {
        error.details.remainingMs = error.details.lockedUntil - clock.getTime();
      }
      throw error;
    }
  }

  return {
    async createJoinCode() {
      const {hostChanges, ...reply} = planJoinCode({
        now: clock.getTime(),
        getRandomBytes: random.getBytes,
        hashText,
      });
      await database.write(transaction => updateHost(transaction, hostChanges));
      return reply;
    },

    async joinDevice({body}) {
      // A wrong secret must be counted, so the refusal follows the commit.
      const {error, reply} = await database.write(transaction =>
        storeJoin(transaction, body),
      );
      if (error) {
        throw error;
      }
      return reply;
    },

    async listDevices() {
      const devices = await listJoinedDevices(database);
      return {
        devices: devices.map(({credentialHash, storeId, ...device}) => device),
      };
    },

    revokeDevice: ({params: {deviceId}}) =>
      database.write(async transaction => {
        const device = await findJoinedDevice(transaction, deviceId);
        if (!device) {
          throw new DomainError('notFound', `No device has id ${deviceId}`);
        }
        const revokedAt = device.revokedAt ?? clock.getTime();
        await saveJoinedDevices(transaction, [{...device, revokedAt}]);
      }),

    async logIn({access, body}) {
      const user = await verifyPin(body);
      const token = createSessionToken({
        device: await findJoinedDevice(database, access.deviceId),
        userId: user.id,
        now: clock.getTime(),
        signText: createSigner((await getHost(database)).tokenSecret),
      });
      return {token, user};
    },
  };
}
