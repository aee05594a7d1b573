import TcpSocket from 'react-native-tcp-socket';

/** iOS counts `connectTimeout` in whole seconds. */
const MIN_CONNECT_TIMEOUT_MS = 1000;

/**
 * Drops writes to a socket that has ended. The library throws on some of them,
 * and on Android the others raise a native exception that stops the app.
 */
function guardSocket(socket) {
  let isWritable = true;
  function stopWriting() {
    isWritable = false;
  }
  ['end', 'error', 'close'].forEach(name => socket.on(name, stopWriting));

  return {
    remoteAddress: socket.remoteAddress,
    on: (eventName, listener) => socket.on(eventName, listener),
    write(data) {
      if (isWritable) {
        socket.write(data);
      }
    },
    /** Pass the last bytes as `data`: on Android a bare `end()` drops unflushed writes. */
    end(data) {
      if (isWritable) {
        stopWriting();
        socket.end(data);
      }
    },
    destroy() {
      stopWriting();
      socket.destroy();
    },
  };
}

function connect({host, port, isSecure, timeoutMs}) {
  return new Promise((resolve, reject) => {
    const options = {
      host,
      port,
      connectTimeout: Math.max(timeoutMs, MIN_CONNECT_TIMEOUT_MS),
    };
    const openSocket = isSecure
      ? TcpSocket.connectTLS
      : TcpSocket.createConnection;
    const socket = openSocket(options, () => {
      clearTimeout(timer);
      resolve(guardSocket(socket));
    });
    // `connectTimeout` covers neither the name lookup nor the TLS handshake.
    const timer = setTimeout(() => {
      socket.destroy();
      reject(new Error(`No connection to ${host}:${port} in ${timeoutMs} ms`));
    }, timeoutMs);
    socket.on('error', error => {
      clearTimeout(timer);
      reject(error);
    });
  });
}

function listen({port}, onSocket) {
  return new Promise((resolve, reject) => {
    const openSockets = new Set();
    const server = TcpSocket.createServer(nativeSocket => {
      const socket = guardSocket(nativeSocket);
      openSockets.add(socket);
      socket.on('close', () => openSockets.delete(socket));
      onSocket(socket);
    });

    async function close() {
      // The library closes a server that fails, and a second close crashes Android.
      if (server.listening) {
        server.close();
      }
      // Closing a server leaves its connections open.
      openSockets.forEach(socket => socket.destroy());
    }

    server.on('error', reject);
    server.listen({port, host: '0.0.0.0', reuseAddress: true}, () =>
      resolve({port: server.address().port, close}),
    );
  });
}

export const sockets = {connect, listen};
