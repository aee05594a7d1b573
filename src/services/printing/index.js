import {createTaskQueue, DomainError, parseOrThrow} from '@tillwell/core';
import {encodeBlocks, encodeDrawerPulse} from './escPos';
import {printerSchema} from './schemas';
import {sendBytes} from './sendBytes';

const PRINTER_KEY = 'printer';
const QUEUE_KEY = 'printQueue';

export function createPrintingService({platform, preferences, authorize}) {
  // A printer accepts one connection at a time.
  const enqueue = createTaskQueue();

  async function sendToPrinter(printer, bytes) {
    try {
      await enqueue(() => sendBytes(platform.sockets, printer, bytes));
    } catch (error) {
      throw new DomainError('printerUnreachable', error.message, {
        host: printer.host,
      });
    }
  }

  return {
    /** Returns this device's printer, or null. */
    getPrinter: () => preferences.getPreference(PRINTER_KEY),

    async savePrinter({actorId, values}) {
      await authorize(actorId, 'manageSettings');
      await preferences.setPreference(
        PRINTER_KEY,
        parseOrThrow(printerSchema, values),
      );
    },

    async removePrinter({actorId}) {
      await authorize(actorId, 'manageSettings');
      await preferences.setPreference(PRINTER_KEY, null);
    },

    printBlocks: async ({printer, blocks}) =>
      sendToPrinter(printer, encodeBlocks(blocks, printer.paper)),

    openDrawer: async ({printer}) =>
      sendToPrinter(printer, encodeDrawerPulse(printer.paper)),

    loadQueue: () => preferences.getPreference(QUEUE_KEY, []),

    saveQueue: jobs =>
      preferences.setPreference(QUEUE_KEY, jobs, {isSilent: true}),
  };
}
