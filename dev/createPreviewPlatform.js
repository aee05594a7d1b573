import {appState} from 'platform/appState';
import {clock} from 'platform/clock';
import {locale} from 'platform/locale';
import {createFakeMailer} from '../test/fakes/mailer';
import {createCameraStandIn} from './standIns/camera';
import {createDatabaseStandIn} from './standIns/database';
import {datePickerStandIn} from './standIns/datePicker';
import {createFilesStandIn} from './standIns/files';
import {fontsStandIn} from './standIns/fonts';
import {createNetworkStandIns} from './standIns/network';
import {
  createDocumentsStandIn,
  createShareStandIn,
  photoPickerStandIn,
} from './standIns/pickers';
import {createPrinterSocketsStandIn} from './standIns/printerSockets';
import {createViewCaptureStandIn} from './standIns/viewCapture';

function createKeyValueStandIn(prefix) {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewPlatform(deviceName) {
  const files = createFilesStandIn(deviceName);
  const {listen, http, network} = createNetworkStandIns();
  return {
    appState,
    camera: createCameraStandIn(),
    clock,
    database: createDatabaseStandIn(deviceName),
    datePicker: datePickerStandIn,
    documents: createDocumentsStandIn(files),
    files,
    fonts: fontsStandIn,
    http,
    keychain: createKeyValueStandIn(`${deviceName}/keychain/`),
    keyValueStorage: createKeyValueStandIn(`${deviceName}/settings/`),
    locale,
    mailer: createFakeMailer(),
    network,
    photoPicker: photoPickerStandIn,
    random: {
      getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    screen: {setKeepAwake() {}},
    share: createShareStandIn(files),
    sockets: createPrinterSocketsStandIn(listen),
    viewCapture: createViewCaptureStandIn(files),
  };
}
