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

  async function callHost(name, request) {
    const {address} = await getClientState(context.database);
    return callApi(name, {address, ...request});
  }

  /** Throws `deviceRevoked` when the host no longer knows the credential. */
  async function callAsDevice(name, request) {
    try {
      const token = await tokens.getDeviceToken();
      return await callHost(name, {...request, token});
    } catch (error) {
      throw error.code === 'unauthorized'
        ? new DomainError('deviceRevoked', error.message)
        : error;
    }
  }

  /** Throws `signInRequired` when the user has no token that the host accepts. */
  async function callAsUser(userId, name, request) {
    const token = (await tokens.getSessionTokens())[userId];
    if (!token) {
      throw new DomainError('signInRequired', `User ${userId} has no token`);
    }
    try {
      return await callHost(name, {...request, token});
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      await tokens.discardSessionToken(token);
      sessionExpiries.emit({userId});
      throw new DomainError('signInRequired', error.message);
    }
  }

  return {tokens, sessionExpiries, callApi, callAsDevice, callAsUser};
}
