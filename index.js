// Must stay first: other modules read these globals when they load.
import 'platform/polyfills';
import {App} from 'App';
import {nativePlatform} from 'platform/index';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';

function Root() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => Root);
