import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {createEmitter} from 'services/createEmitter';
import {createFakeCamera} from './fakes/camera';
import {createFakeClock} from './fakes/clock';
import {createFakeDatabase} from './fakes/database';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeMailer} from './fakes/mailer';
import {createMemoryFiles} from './fakes/memoryFiles';
import {
  createFakeDocuments,
  createFakePhotoPicker,
  createFakeShare,
  createFakeViewCapture,
} from './fakes/pickers';
import {createNodeSockets} from './fakes/sockets';

const FONT_DIRECTORY = path.resolve(__dirname, '../src/assets/fonts');

function createFakeAppState() {
  const {subscribe, emit} = createEmitter();
  return {subscribeToForeground: subscribe, emitForeground: emit};
}

function createFakeScreen() {
  const screen = {
    isKeptAwake: false,
    setKeepAwake(isKeptAwake) {
      screen.isKeptAwake = isKeptAwake;
    },
  };
  return screen;
}

export function createTestPlatform(overrides) {
  const files = overrides?.files ?? createMemoryFiles();
  return {
    appState: createFakeAppState(),
    camera: createFakeCamera(),
    clock: createFakeClock(),
    database: overrides?.database ?? createFakeDatabase(),
    datePicker: {pickDate: async () => null},
    documents: createFakeDocuments(files),
    files,
    fonts: {readFont: name => readFile(`${FONT_DIRECTORY}/${name}.ttf`)},
    http: {adapter: 'http'},
    keychain: createFakeKeyValueStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    locale: {getLanguage: () => 'en'},
    mailer: createFakeMailer(),
    network: {getLocalAddress: async () => '127.0.0.1'},
    photoPicker: createFakePhotoPicker(),
    random: {getBytes: randomBytes},
    screen: createFakeScreen(),
    share: createFakeShare(files),
    sockets: createNodeSockets(),
    viewCapture: createFakeViewCapture(files),
    ...overrides,
  };
}
