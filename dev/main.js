import {App} from 'App';
import {createRoot} from 'react-dom/client';
import {createPreviewPlatform} from './createPreviewPlatform';
import {seedDemoShopOnce} from './demo/seedDemoShop';
import {loadFonts} from './standIns/fonts';

const DEMO_DEVICE_NAME = 'demo';

const deviceName =
  new URLSearchParams(location.search).get('device') ?? DEMO_DEVICE_NAME;
const root = createRoot(document.getElementById('root'));

function showNotice(message) {
  root.render(<main className="notice">{message}</main>);
}

/** Browser tests and the console reach the running app through `window.tillwell`. */
function exposeRuntime(runtime) {
  window.tillwell = runtime;
  window.dispatchEvent(new Event('tillwellready'));
}

/** Resolves with false when another tab has this device's database open. */
function lockDevice() {
  return new Promise(resolve => {
    navigator.locks
      .request(
        `tillwell-${deviceName}`,
        {signal: AbortSignal.timeout(2000)},
        () => {
          resolve(true);
          // The lock is held until the tab closes.
          return new Promise(() => {});
        },
      )
      .catch(() => resolve(false));
  });
}

async function startPreview() {
  await loadFonts();
  if (!(await lockDevice())) {
    showNotice(
      'This device is open in another tab. Close that tab, or add ?device=NAME to the address for a second device.',
    );
    return;
  }
  const platform = createPreviewPlatform(deviceName);
  if (deviceName === DEMO_DEVICE_NAME) {
    showNotice('Opening the demo shop…');
    await seedDemoShopOnce(platform);
  }
  root.render(<App platform={platform} onReady={exposeRuntime} />);
}

startPreview();
