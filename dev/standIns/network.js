import axios, {AxiosError} from 'axios';
import {
  exchangeHttpText,
  formatHttpRequest,
  parseHttpReply,
} from '../../test/fakes/httpExchange';

/** Every preview tab claims this address, so the tab that listens on a port is the host there. */
const LOCAL_ADDRESS = '192.168.1.20';

const getChannelName = host => `tillwell-network-${host}`;

/** Resolves once this tab holds the lock `name`, with the function that releases it. */
function acquireLock(name) {
  return new Promise((resolve, reject) => {
    navigator.locks.request(name, {ifAvailable: true}, lock =>
      lock
        ? new Promise(release => resolve(release))
        : reject(new Error(`${name} is in use`)),
    );
  });
}

async function listen({port}, onSocket) {
  const name = getChannelName(`${LOCAL_ADDRESS}:${port}`);
  const releaseLock = await acquireLock(name);
  const channel = new BroadcastChannel(name);
  channel.onmessage = async ({data: {replyChannelName, text}}) => {
    const replyText = await exchangeHttpText(onSocket, text);
    const replyChannel = new BroadcastChannel(replyChannelName);
    replyChannel.postMessage(replyText);
    replyChannel.close();
  };
  return {
    port,
    async close() {
      channel.close();
      releaseLock();
      await navigator.locks.request(name, () => {});
    },
  };
}

async function sendToTab({host, text}, timeoutMs) {
  const name = getChannelName(host);
  const {held: locks} = await navigator.locks.query();
  if (!locks.some(lock => lock.name === name)) {
    throw new AxiosError(`No tab listens at ${host}`, AxiosError.ERR_NETWORK);
  }
  const channel = new BroadcastChannel(name);
  const replyChannel = new BroadcastChannel(crypto.randomUUID());
  try {
    return await new Promise((resolve, reject) => {
      replyChannel.onmessage = ({data}) => resolve(parseHttpReply(data));
      setTimeout(
        () => reject(new AxiosError('No reply', AxiosError.ETIMEDOUT)),
        timeoutMs,
      );
      channel.postMessage({replyChannelName: replyChannel.name, text});
    });
  } finally {
    channel.close();
    replyChannel.close();
  }
}

/**
 * A browser cannot listen on a port, so the tabs of one profile exchange HTTP over
 * a BroadcastChannel. Any other address, such as the Express server's, is a real request.
 */
export function createNetworkStandIns() {
  const sendRealRequest = axios.getAdapter('xhr');
  const adapter = config =>
    new URL(config.baseURL).hostname === LOCAL_ADDRESS
      ? sendToTab(formatHttpRequest(config), config.timeout)
      : sendRealRequest(config);
  return {
    listen,
    http: {adapter},
    network: {getLocalAddress: async () => LOCAL_ADDRESS},
  };
}
