import {AxiosError} from 'axios';
import {
  exchangeHttpText,
  formatHttpRequest,
  parseHttpReply,
} from '../fakes/httpExchange';

export const createNetworkError = () =>
  new AxiosError('No route to the host', AxiosError.ERR_NETWORK);
export const createTimeoutError = () =>
  new AxiosError('No reply in time', AxiosError.ETIMEDOUT);

/**
 * Connects devices in this process, with no socket. Assign `intercept(request, deliver)`
 * to drop, repeat or delay requests; `request` is `{host, text, config}`.
 */
export function createMemoryNetwork() {
  const listenersByHost = new Map();
  let addressCount = 0;

  async function deliver({host, text, config}) {
    const onSocket = listenersByHost.get(host);
    if (!onSocket) {
      throw createNetworkError();
    }
    config.onUploadProgress({progress: 1});
    return parseHttpReply(await exchangeHttpText(onSocket, text));
  }

  const network = {
    intercept: null,

    /** Returns the platform members of one more device. */
    createInterface() {
      addressCount += 1;
      const address = `127.0.0.${addressCount}`;
      async function listen({port}, onSocket) {
        const host = `${address}:${port}`;
        listenersByHost.set(host, onSocket);
        return {port, close: async () => listenersByHost.delete(host)};
      }
      async function adapter(config) {
        const request = {...formatHttpRequest(config), config};
        const deliverRequest = () => deliver(request);
        return network.intercept?.(request, deliverRequest) ?? deliverRequest();
      }
      return {
        sockets: {listen},
        http: {adapter},
        network: {getLocalAddress: async () => address},
      };
    },
  };
  return network;
}
