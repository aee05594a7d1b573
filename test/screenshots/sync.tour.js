import {openDevice} from '../browser/devices';
import {createLoginPage} from '../browser/pages/loginPage';
import {expectVisible} from '../browser/waitFor';
import {
  createShopFixture,
  payCash,
  payGiftCard,
  setUpShopFixture,
  TEST_PINS,
} from '../shopFixture';
import {defineTour} from './defineTour';

const LONG_NAME =
  'Counter by the garden entrance, next to the seasonal flowers';
const deviceOptions = {name: 'toured'};

async function openSyncSettings({openSection, clickButton}) {
  await openSection('Settings');
  await clickButton('settings.sections.sync');
}

async function openReview({page, openSection}) {
  await openSection('Register');
  await page.getByTestId('syncStatus').filter({visible: true}).last().click();
}

async function captureDialog(
  {capture, clickButton},
  buttonKey,
  name,
  closeKey = 'common.cancel',
) {
  await clickButton(buttonKey);
  await capture(name);
  await clickButton(closeKey);
}

/** Opens a second tab that hosts a shop with two locations. */
async function openHost(context) {
  const {page, services} = await openDevice({name: 'host', context});
  const shop = await setUpShopFixture(services, {name: 'Corner Pantry'});
  await shop.addRecord('locations', {
    name: 'Harbour market',
    address: '2 Quay Lane',
  });
  await services.host.startServing({actorId: shop.ownerId});
  return {...shop, page, managerId: await shop.addUser('manager')};
}

/** While the host is down, both devices pay one invoice, spend one card and delete one order. */
async function createConflicts(host, client) {
  const actorId = host.ownerId;
  const product = await host.addProduct({
    name: 'Espresso machine',
    price: 123456789,
    stock: 5,
  });
  const tea = await host.addProduct({
    name: 'Green tea',
    price: 1200,
    stock: 20,
  });
  const giftCardId = await host.issueGiftCard('WINTER-25', 1500);
  const orderId = await host.saveInvoice([{product}]);
  const trashedOrderId = await host.sell([{product: tea}]);
  await client.services.sync.synchronizeNow();
  await host.services.host.stopListening();
  for (const device of [host, client]) {
    await device.services.sales.payInvoice({
      actorId,
      orderId,
      tenders: [payCash(product.price)],
    });
    await device.sell([{product: tea}], {
      tenders: [payGiftCard(giftCardId, 1200)],
    });
    await device.trashOrder(trashedOrderId);
  }
  // The manager has never signed in on the client, so this needs approval.
  await client.services.products.saveProduct({
    actorId: host.managerId,
    id: tea.id,
    values: {price: 1300},
  });
}

defineTour(
  'sync-host',
  async tour => {
    const {
      page,
      context,
      services,
      t,
      capture,
      signInAs,
      clickButton,
      openSection,
    } = tour;
    await setUpShopFixture(services, {name: 'Corner Pantry'});
    await signInAs('owner');
    await openSyncSettings(tour);
    await capture('standalone');
    await clickButton('sync.options.serve.action');
    await expectVisible(page.getByText(t('sync.noDevices')));
    await capture('no-devices');

    await clickButton('sync.addDevice');
    const code = await page.getByTestId('joinCode').innerText();
    await capture('join-code');
    const client = await openDevice({name: 'client', context});
    await client.services.sync.joinShop({code, name: LONG_NAME});
    await page.bringToFront();
    await clickButton('common.done');
    await expectVisible(page.getByText(LONG_NAME));
    await capture('devices');
    await captureDialog(tour, 'common.remove', 'revoke');
    await captureDialog(tour, 'sync.changeAddress', 'address');
    await openSection('Register');
    await capture('register');
    await openReview(tour);
    await capture('review-empty');
  },
  deviceOptions,
);

defineTour(
  'sync-client',
  async tour => {
    const {
      page,
      context,
      services,
      t,
      capture,
      signInAs,
      clickButton,
      openSection,
    } = tour;
    const host = await openHost(context);
    const actorId = host.ownerId;
    await page.bringToFront();
    await clickButton('firstRun.join');
    const codeField = page.getByRole('textbox', {name: t('sync.joinCode')});
    await capture('join');
    await codeField.fill('K7QM-2XPD@192.168.1.20:8470');
    await page
      .getByRole('textbox', {name: t('sync.deviceName')})
      .fill('Back counter');
    await clickButton('sync.join');
    await expectVisible(page.getByText(t('errors.wrongJoinCode')));
    await capture('join-refused');
    await codeField.fill(await host.services.sync.createJoinCode({actorId}));
    await clickButton('sync.join');
    await expectVisible(page.getByText(t('sync.locationTitle')));
    await capture('location');
    await page.getByRole('button', {name: 'Main Street'}).click();
    await createLoginPage(page).getTile('Olivia').waitFor();
    await services.sync.logIn({userId: actorId, pin: TEST_PINS.owner});
    await signInAs('owner');
    await openSyncSettings(tour);
    await expectVisible(page.getByText('Back counter'));
    await capture('settings');
    await captureDialog(tour, 'sync.options.becomeHost.action', 'become-host');

    await createConflicts(host, createShopFixture(services, actorId));
    await page.getByText(t('sync.stateHints.offline')).scrollIntoViewIfNeeded();
    await capture('settings-offline');
    await openSection('Register');
    await capture('register-offline');
    await host.services.host.refreshListener();
    await services.sync.synchronizeNow();
    await capture('register-review');
    await openReview(tour);
    await expectVisible(page.getByText('WINTER-25'));
    await capture('review');
    await captureDialog(tour, 'review.resolve', 'resolve');
  },
  deviceOptions,
);

defineTour(
  'sync-first',
  async ({page, context, services, t, capture}) => {
    const host = await openHost(context);
    const code = await host.services.sync.createJoinCode({
      actorId: host.ownerId,
    });
    await page.bringToFront();
    // The device joins, but its first pull gets no answer.
    await host.page.evaluate(() => {
      window.tillwell.services.host.handlers.pullMutations = () =>
        new Promise(() => {});
    });
    await services.sync.joinShop({code, name: 'Back counter'});
    await capture('connecting');
    await expectVisible(page.getByText(t('sync.firstSyncErrors.offline')));
    await capture('offline');
    await page.evaluate(() =>
      window.tillwell.store.dispatch({
        type: 'sync/syncStatusChanged',
        payload: {
          connection: 'online',
          progress: {direction: 'down', doneCount: 12000, totalCount: 30000},
        },
      }),
    );
    await capture('progress');
  },
  deviceOptions,
);
