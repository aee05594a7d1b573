import {Buffer} from 'buffer';
import {createEmitter} from 'services/createEmitter';

/**
 * A browser opens no TCP connection, so every address is a printer that records
 * its jobs in `printedJobs`. Clear `isPrinterReachable` to refuse connections.
 */
export function createPrinterSocketsStandIn(listen) {
  const sockets = {
    listen,
    printedJobs: [],
    isPrinterReachable: true,
    async connect({host, port}) {
      if (!sockets.isPrinterReachable) {
        throw new Error(`Connection to ${host}:${port} refused`);
      }
      const chunks = [];
      const closeEvents = createEmitter();
      return {
        on: (eventName, listener) =>
          eventName === 'close' && closeEvents.subscribe(listener),
        write(data, encoding, callback) {
          chunks.push(Buffer.from(data));
          callback?.();
        },
        end(data = '') {
          const bytes = Buffer.concat([...chunks, Buffer.from(data)]);
          sockets.printedJobs.push({
            host,
            port,
            text: bytes.toString('latin1'),
          });
          setTimeout(closeEvents.emit);
        },
        destroy() {},
      };
    },
  };
  return sockets;
}
