import {DomainError, formatJoinCode} from '@tillwell/core';
import {getClientState} from 'database/repositories/clientState';

/** An owner manages the shop's devices from the host tablet or from any client. */
export function createDeviceManagement(context, services, {callAsUser}) {
  const {database, authorize} = context;

  async function callEndpoint(actorId, name, request) {
    await authorize(actorId, 'manageDevices');
    return (await getClientState(database))
      ? callAsUser(actorId, name, request)
      : services.host.handlers[name](request);
  }

  return {
    async createJoinCode({actorId}) {
      const state = await getClientState(database);
      const address = state?.address ?? (await services.host.getAddress());
      if (!address) {
        throw new DomainError('noLocalAddress', 'The device has no address');
      }
      const {secret} = await callEndpoint(actorId, 'createJoinCode');
      return formatJoinCode({secret, address});
    },

    listDevices: async ({actorId}) =>
      (await callEndpoint(actorId, 'listDevices')).devices,

    revokeDevice: ({actorId, deviceId}) =>
      callEndpoint(actorId, 'revokeDevice', {params: {deviceId}}),
  };
}
