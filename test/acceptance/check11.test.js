import {startExpressHost} from 'server/dev/startExpressHost';
import {openDevice, openShop} from '../browser/devices';
import {createFirstRunPage} from '../browser/pages/firstRunPage';
import {createLoginPage} from '../browser/pages/loginPage';
import {createNavigationPage} from '../browser/pages/navigationPage';
import {createPaymentPage} from '../browser/pages/paymentPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {createSyncPage} from '../browser/pages/syncPage';
import {expectText, expectVisible} from '../browser/waitFor';
import {TEST_PINS, TEST_USER_NAMES} from '../shopFixture';

const TITLE =
  "11. Connect a client to the server, then take the server offline and make a sale on the client. After reconnecting, the sale appears on the server and stock reflects both devices' sales.";
const expectedErrors = [/Failed to load resource: net::ERR_/];

const openSection = ({page}, name) =>
  createNavigationPage(page).openSection(name);
const logIn = ({page}) =>
  createLoginPage(page).logIn(TEST_USER_NAMES.owner, TEST_PINS.owner);

async function openFirstDevice() {
  const device = await openShop({name: 'first', expectedErrors});
  await device.shop.addProduct({name: 'Tea', price: 500, stock: 10});
  await createSyncPage(device.page).openSettings();
  return device;
}

async function joinNewDevice(code, context) {
  const device = await openDevice({name: 'second', context, expectedErrors});
  await createFirstRunPage(device.page).openJoinDialog();
  await createSyncPage(device.page).submitJoinCode(code);
  await logIn(device);
  await createSyncPage(device.page).expectStatus('Synced');
  return device;
}

async function sellTea(device, qty) {
  const register = createRegisterPage(device.page);
  const payment = createPaymentPage(device.page);
  await openSection(device, 'Register');
  await register.addProduct('Tea', qty);
  await register.pay();
  await payment.addTender('Cash', '50.00');
  await payment.complete();
  await openSection(device, 'Register');
}

async function expectBothSales(device) {
  await openSection(device, 'Register');
  await expectText(
    createRegisterPage(device.page).getTile('Tea'),
    '5 in stock',
  );
  await openSection(device, 'Orders');
  await expectVisible(device.page.getByText('1-0001'));
  await expectVisible(device.page.getByText('2-0001'));
}

describe('with a tablet as the server', () => {
  test(TITLE, async () => {
    const host = await openFirstDevice();
    const hostSync = createSyncPage(host.page);
    await hostSync.startServer();
    const client = await joinNewDevice(
      await hostSync.createJoinCode(),
      host.context,
    );
    await sellTea(host, 2);

    await hostSync.openSettings();
    await hostSync.stopServer();
    await sellTea(client, 3);
    await createSyncPage(client.page).expectStatus('Offline · 1 waiting');
    await hostSync.startServer();

    await createSyncPage(client.page).expectStatus('Synced');
    await expectBothSales(host);
    await expectBothSales(client);
  });
});

describe('with the Express server', () => {
  let server;
  beforeEach(async () => {
    server = await startExpressHost({
      corsOrigin: new URL(process.env.PREVIEW_URL).origin,
    });
  });
  afterEach(() => server.stop());

  test(TITLE, async () => {
    const first = await openFirstDevice();
    const firstSync = createSyncPage(first.page);
    await firstSync.openJoinDialog();
    await firstSync.submitJoinCode(
      await server.createJoinCode(),
      'Front counter',
    );
    await logIn(first);
    await firstSync.openSettings();
    const second = await joinNewDevice(await firstSync.createJoinCode());
    await sellTea(first, 2);
    await firstSync.expectStatus('Synced');

    await server.goOffline();
    await sellTea(second, 3);
    await createSyncPage(second.page).expectStatus('Offline · 1 waiting');
    await server.goOnline();

    await createSyncPage(second.page).expectStatus('Synced');
    await expectBothSales(first);
    await expectBothSales(second);
  });
});
