import {DomainError} from '@tillwell/core';
import {getClientState} from 'database/repositories/clientState';
import {createApiClient} from 'http/apiClient';
import {createEmitter} from '../createEmitter';
import {createTokenStore} from './tokens';

/** Calls a client's host with the right token, and discards a token that it answers with 401. */
export function createHostConnection(context) {
  const callApi = createApiClient(context.platform.http);
  const tokens = createTokenStore(context);
  const sessionExpiries = createEmitter();

  /**
   * Returns `call(name, request)`, which reads no database and so works inside a
   * transaction. It throws `deviceRevoked` when the host no longer knows the credential.
   */
  async function createDeviceCaller() {
    const {address} = await getClientState(context.database);
    const token = await tokens.getDeviceToken();
    return (name, request) =>
      callApi(name, {...request, address, token}).catch(error => {
        throw error.code === 'unauthorized'
          ? new DomainError('deviceRevoked', error.message)
          : error;
      });
  }

  async function callAsDevice(name, request) {
    return (await createDeviceCaller())(name, request);
  }

  /** Throws `signInRequired` when the user has no token that the host accepts. */
  async function callAsUser(userId, name, request) {
    const token = (await tokens.getSessionTokens())[userId];
    if (!token) {
      throw new DomainError('signInRequired', `User ${userId} has no token`);
    }
    const {address} = await getClientState(context.database);
    try {
      return await callApi(name, {...request, address, token});
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      await tokens.discardSessionToken(token);
      sessionExpiries.emit({userId});
      throw new DomainError('signInRequired', error.message);
    }
  }

  return {
    tokens,
    sessionExpiries,
    callApi,
    createDeviceCaller,
    callAsDevice,
    callAsUser,
  };
}
