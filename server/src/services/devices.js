import {randomBytes} from 'node:crypto';
import {DomainError, planJoin, planJoinCode} from '@tillwell/core';
import {hashText} from '../cryptography.js';
import {
  markDeviceRevoked,
  saveDevice,
  selectDevices,
} from '../repositories/devices.js';
import {updateHost, withHostLock} from '../repositories/host.js';

export function createDeviceService({database, clock}) {
  async function recordJoin(transaction, host, request) {
    const plan = planJoin({
      request,
      host,
      devices: await selectDevices(transaction),
      now: clock.getTime(),
      hashText,
    });
    if (plan.device) {
      await saveDevice(transaction, plan.device);
    }
    await updateHost(transaction, plan.hostChanges);
    return plan;
  }

  return {
    async createJoinCode() {
      const {secret, expiresAt, hostChanges} = planJoinCode({
        now: clock.getTime(),
        getRandomBytes: randomBytes,
        hashText,
      });
      await updateHost(database, hostChanges);
      return {secret, expiresAt};
    },

    async joinDevice(request) {
      const {error, reply} = await withHostLock(database, (transaction, host) =>
        recordJoin(transaction, host, request),
      );
      // Thrown after the commit, which counts a wrong secret.
      if (error) {
        throw error;
      }
      return reply;
    },

    async listDevices() {
      const devices = await selectDevices(database);
      return devices.map(({credentialHash, ...device}) => device);
    },

    async revokeDevice(deviceId) {
      const now = clock.getTime();
      if (!(await markDeviceRevoked(database, {deviceId, now}))) {
        throw new DomainError('notFound', `No device has id ${deviceId}`);
      }
    },
  };
}
