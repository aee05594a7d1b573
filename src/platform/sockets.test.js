/* The library's JavaScript runs as it is, on a fake of its native module. */
import {DeviceEventEmitter, NativeModules} from 'react-native';

const NATIVE_METHODS = [
  ...['addListener', 'removeListeners', 'connect', 'startTLS', 'listen'],
  ...['write', 'end', 'destroy', 'close'],
];
const nativeSockets = Object.fromEntries(
  NATIVE_METHODS.map(name => [name, jest.fn()]),
);
NativeModules.TcpSockets = nativeSockets;
// The library reads its native module when it loads.
const {sockets} = require('./sockets');

const TARGET = {host: 'printer.test', port: 9100, timeoutMs: 4000};

function emitNativeEvent(name, id, fields) {
  DeviceEventEmitter.emit(name, {id, connection: {}, ...fields});
}

function startConnecting(options) {
  const promise = sockets.connect({...TARGET, ...options});
  return {promise, id: nativeSockets.connect.mock.lastCall[0]};
}

async function connectSocket(options) {
  const {promise, id} = startConnecting(options);
  emitNativeEvent('connect', id);
  return {socket: await promise, id};
}

function startListening(onSocket) {
  const promise = sockets.listen({port: 0}, onSocket);
  return {promise, id: nativeSockets.listen.mock.lastCall[0]};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a secure socket starts TLS with certificate validation', async () => {
  const {id} = await connectSocket({isSecure: true});

  const [tlsId, options] = nativeSockets.startTLS.mock.lastCall;
  expect(tlsId).toBe(id);
  expect(options).not.toHaveProperty('rejectUnauthorized');
});

test.each([false, true])(
  'connect rejects on an error (isSecure %s)',
  async isSecure => {
    const {promise, id} = startConnecting({isSecure});

    emitNativeEvent('error', id, {error: 'ECONNREFUSED'});

    await expect(promise).rejects.toThrow('ECONNREFUSED');
  },
);

test('a stalled handshake times out and is destroyed', async () => {
  const {promise, id} = startConnecting({isSecure: true});

  jest.advanceTimersByTime(TARGET.timeoutMs);

  await expect(promise).rejects.toThrow('4000 ms');
  expect(nativeSockets.destroy).toHaveBeenCalledWith(id);
});

test('received data arrives as bytes', async () => {
  const {socket, id} = await connectSocket({isSecure: true});
  const onData = jest.fn();
  socket.on('data', onData);

  emitNativeEvent('data', id, {data: 'MjIw'});

  expect(onData.mock.calls.map(([bytes]) => [...bytes])).toEqual([
    [50, 50, 48],
  ]);
});

test('end closes only after its data is written', async () => {
  const {socket, id} = await connectSocket();

  socket.end(Uint8Array.of(27, 64));
  expect(nativeSockets.end).not.toHaveBeenCalled();
  emitNativeEvent('written', id, {msgId: 0});

  expect(nativeSockets.write).toHaveBeenCalledWith(id, 'G0A=', 0);
  expect(nativeSockets.end).toHaveBeenCalledWith(id);
});

test.each(['end', 'close', 'error'])(
  'no write reaches the native socket after its %s event',
  async eventName => {
    const {socket, id} = await connectSocket();

    emitNativeEvent(eventName, id);
    socket.write('late');
    socket.end('later');

    expect(nativeSockets.write).not.toHaveBeenCalled();
  },
);

test('listen rejects when the port is taken', async () => {
  const {promise, id} = startListening();

  emitNativeEvent('error', id, {error: 'EADDRINUSE'});

  await expect(promise).rejects.toThrow('EADDRINUSE');
});

describe('a listener with one connection', () => {
  const CONNECTION_ID = 5000;
  const onSocket = jest.fn();
  let listener;
  let serverId;

  beforeEach(async () => {
    const {promise, id} = startListening(onSocket);
    emitNativeEvent('listening', id, {
      connection: {localAddress: '0.0.0.0', localPort: 5211},
    });
    emitNativeEvent('connection', id, {
      info: {id: CONNECTION_ID, connection: {remoteAddress: '192.168.1.9'}},
    });
    listener = await promise;
    serverId = id;
  });

  test('reports its port and the address of the peer', () => {
    expect(listener.port).toBe(5211);
    expect(onSocket.mock.lastCall[0].remoteAddress).toBe('192.168.1.9');
  });

  test('destroys the connection when it closes', async () => {
    await listener.close();

    expect(nativeSockets.close).toHaveBeenCalledWith(serverId);
    expect(nativeSockets.destroy).toHaveBeenCalledWith(CONNECTION_ID);
  });

  test('closes the native server only once after a failure', async () => {
    emitNativeEvent('error', serverId, {error: 'Software caused abort'});

    await listener.close();

    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
  });
});
