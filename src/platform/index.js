import {appState} from './appState';
import {camera} from './camera';
import {clock} from './clock';
import {database} from './database';
import {datePicker} from './datePicker';
import {documents} from './documents';
import {files} from './files';
import {fonts} from './fonts';
import {keychain} from './keychain';
import {keyValueStorage} from './keyValueStorage';
import {locale} from './locale';
import {network} from './network';
import {photoPicker} from './photoPicker';
import {random} from './random';
import {screen} from './screen';
import {share} from './share';
import {createSmtpMailer} from './smtp/createSmtpMailer';
import {sockets} from './sockets';
import {viewCapture} from './viewCapture';

/** Every capability of an Android or iOS device. docs/device.md describes the members. */
export const nativePlatform = {
  appState,
  camera,
  clock,
  database,
  datePicker,
  documents,
  files,
  fonts,
  http: {adapter: 'xhr'},
  keychain,
  keyValueStorage,
  locale,
  mailer: createSmtpMailer({sockets, clock, random}),
  network,
  photoPicker,
  random,
  screen,
  share,
  sockets,
  viewCapture,
};
