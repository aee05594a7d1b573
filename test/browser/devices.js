import {execSync} from 'node:child_process';
import {chromium} from 'playwright-core';
import {setUpShopFixture} from '../shopFixture';

export const VIEWPORTS = {
  tablet: {width: 1280, height: 800},
  portrait: {width: 800, height: 1280},
  phone: {width: 390, height: 844},
};

const ACTION_TIMEOUT_MS = 30000;
const EXPECTED_CONSOLE_ERRORS = [/BackHandler is not supported on web/];

let browser;
const openDevices = [];

async function launchBrowser() {
  browser ??= await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium || command -v chromium-browser')
        .toString()
        .trim(),
  });
  return browser;
}

/** Mirrors the page's services, so `services.products.saveProduct(...)` runs in the app. */
function createRemoteServices(page) {
  const createRemoteService = service =>
    new Proxy(
      {},
      {
        get:
          (target, method) =>
          (...args) =>
            page.evaluate(
              call =>
                window.tillwell.services[call.service][call.method](
                  ...call.args,
                ),
              {service, method, args},
            ),
      },
    );
  const createId = () =>
    page.evaluate(() => window.tillwell.services.createId());
  return new Proxy(
    {},
    {
      get: (target, name) =>
        name === 'createId' ? createId : createRemoteService(name),
    },
  );
}

/**
 * Opens a fresh install, or the demo shop for `name: 'demo'`. Devices that pass
 * the same `context` share a browser profile. Any console error that
 * `expectedErrors` does not match fails the test.
 */
export async function openDevice({
  name = 'test',
  viewport = VIEWPORTS.tablet,
  locale = 'en-US',
  context,
  expectedErrors = [],
} = {}) {
  const browserContext =
    context ??
    (await (
      await launchBrowser()
    ).newContext({viewport, locale, timezoneId: 'America/Chicago'}));
  const page = await browserContext.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errors = [];
  function recordError(text) {
    if (
      ![...EXPECTED_CONSOLE_ERRORS, ...expectedErrors].some(pattern =>
        pattern.test(text),
      )
    ) {
      errors.push(text);
    }
  }
  page.on(
    'console',
    message => message.type() === 'error' && recordError(message.text()),
  );
  page.on('pageerror', error => recordError(error.stack));

  async function start() {
    await page.goto(`${process.env.PREVIEW_URL}?device=${name}`);
    await page.waitForFunction(() => window.tillwell, null, {
      timeout: 4 * ACTION_TIMEOUT_MS,
    });
  }

  const device = {
    page,
    context: browserContext,
    services: createRemoteServices(page),
    restart: start,
    /** Starts a session without the PIN screen. */
    async signIn(userId) {
      await page.evaluate(
        payload =>
          window.tillwell.store.dispatch({type: 'session/signedIn', payload}),
        userId,
      );
      await page.getByRole('tablist').first().waitFor();
    },
  };
  openDevices.push({context: browserContext, errors});
  await start();
  return device;
}

/** Opens a device that is set up and signed in as its owner, with the shop fixture as `shop`. */
export async function openShop({setupValues, ...options} = {}) {
  const device = await openDevice(options);
  const shop = await setUpShopFixture(device.services, setupValues);
  await device.signIn(shop.ownerId);
  return {...device, shop};
}

export async function closeDevices() {
  const devices = openDevices.splice(0);
  await Promise.all(devices.map(({context}) => context.close()));
  expect(devices.flatMap(({errors}) => errors)).toEqual([]);
}

export async function closeBrowser() {
  await browser?.close();
}
