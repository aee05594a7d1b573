import {once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Real sockets that reach loopback only. `certificateAuthority` is the PEM that TLS trusts. */
export function createNodeSockets({certificateAuthority} = {}) {
  return {
    async connect({host, port, isSecure, timeoutMs}) {
      if (host !== LOOPBACK_ADDRESS && host !== 'localhost') {
        throw new Error(`host is not loopback: ${host}`);
      }
      const options = {host, port, family: 4};
      const socket = isSecure
        ? tls.connect({...options, ca: certificateAuthority})
        : net.connect(options);
      const timer = setTimeout(
        () => socket.destroy(new Error(`No connection in ${timeoutMs} ms`)),
        timeoutMs,
      );
      try {
        await once(socket, isSecure ? 'secureConnect' : 'connect');
        return socket;
      } finally {
        clearTimeout(timer);
      }
    },

    async listen({port}, onSocket) {
      const openSockets = new Set();
      const server = net.createServer(socket => {
        openSockets.add(socket);
        socket.on('close', () => openSockets.delete(socket));
        onSocket(socket);
      });
      await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
      return {
        port: server.address().port,
        close() {
          openSockets.forEach(socket => socket.destroy());
          return new Promise(resolve => server.close(() => resolve()));
        },
      };
    },
  };
}
