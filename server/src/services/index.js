import {createAuthService} from './auth.js';
import {createDeviceService} from './devices.js';
import {createHostService} from './host.js';
import {createMailService} from './mail.js';
import {createSyncService} from './sync.js';

/** `context` is `{config, database, logger, clock}`. */
export function createServices(context) {
  return {
    auth: createAuthService(context),
    devices: createDeviceService(context),
    host: createHostService(context),
    mail: createMailService(context),
    sync: createSyncService(context),
  };
}
