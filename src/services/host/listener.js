import {createTaskQueue} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';

const DEFAULT_PORT = 8470;

/** Keeps the listening socket in step with the device's mode. */
export function createListener(context, handleConnection) {
  const {database, platform, preferences, changes} = context;
  const runExclusive = createTaskQueue();
  let server = null;
  let hasFailed = false;

  const getPort = () => preferences.getPreference('hostPort', DEFAULT_PORT);

  async function closeServer() {
    if (server) {
      await server.close();
      server = null;
      platform.screen.setKeepAwake(false);
    }
  }

  async function openServer() {
    const hadFailed = hasFailed;
    const port = await getPort();
    server = await platform.sockets
      .listen({port}, handleConnection)
      .catch(() => null);
    hasFailed = server === null;
    if (server) {
      // Port 0 lets the system choose; the joined devices then rely on that choice.
      await preferences.setPreference('hostPort', server.port, {
        isSilent: true,
      });
      // A backgrounded app stops serving.
      platform.screen.setKeepAwake(true);
    }
    if (hasFailed !== hadFailed) {
      changes.emit({origin: 'device'});
    }
  }

  return {
    getPort,
    hasFailed: () => hasFailed,
    stopListening: () => runExclusive(closeServer),

    /** `shouldRestart` replaces a socket that the system may have closed in the background. */
    refreshListener: ({shouldRestart = false} = {}) =>
      runExclusive(async () => {
        const isServer = (await getDevice(database)).mode === 'server';
        if (shouldRestart || !isServer) {
          await closeServer();
        }
        if (isServer && !server) {
          await openServer();
        }
      }),
  };
}
