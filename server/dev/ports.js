import {once} from 'node:events';
import {createServer} from 'node:net';

/** Returns a loopback port that is free now. Rejects when `requiredPort` is given and in use. */
export async function findFreePort(requiredPort = 0) {
  const server = createServer().listen(requiredPort, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}
