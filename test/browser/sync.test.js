import {TEST_PINS, TEST_USER_NAMES} from '../shopFixture';
import {openDevice, openShop} from './devices';
import {createLoginPage} from './pages/loginPage';
import {createSyncPage} from './pages/syncPage';
import {expectVisible, waitForAssertion} from './waitFor';

async function openHost() {
  const host = await openShop({name: 'host'});
  const actorId = host.shop.ownerId;
  await host.services.host.startServing({actorId});
  return {...host, code: await host.services.sync.createJoinCode({actorId})};
}

async function openClient({context, code}, role) {
  const client = await openDevice({name: 'client', context});
  await client.services.sync.joinShop({code, name: 'Back counter'});
  await createLoginPage(client.page).logIn(
    TEST_USER_NAMES[role],
    TEST_PINS[role],
  );
  return client;
}

test("a manager's PIN releases a change that waits for approval", async () => {
  const host = await openHost();
  const product = await host.shop.addProduct({name: 'Tea'});
  await host.shop.addUser('cashier');
  await host.shop.addUser('manager');
  const {page, services} = await openClient(host, 'cashier');
  await services.products.saveProduct({
    actorId: host.shop.ownerId,
    id: product.id,
    values: {price: 777},
  });
  const sync = createSyncPage(page);
  await sync.expectStatus('Needs review');

  await sync.openReview();
  await page.getByRole('button', {name: 'Approve'}).click();
  await createLoginPage(page).approve(
    TEST_USER_NAMES.manager,
    TEST_PINS.manager,
  );

  await expectVisible(page.getByText('Nothing to review'));
  await waitForAssertion(async () =>
    expect((await host.shop.getProduct(product.id)).price).toBe(777),
  );
});

test('a register that the owner removes shows that it is disconnected', async () => {
  const host = await openHost();
  const client = await openClient(host, 'owner');
  const hostSync = createSyncPage(host.page);

  await hostSync.openSettings();
  await hostSync.removeDevice('Back counter');

  await createSyncPage(client.page).expectStatus('Disconnected');
});

test('joining another shop asks before it replaces this one', async () => {
  const {context, code} = await openHost();
  const {page, services} = await openShop({
    name: 'other',
    context,
    setupValues: {name: 'Old Shop'},
  });
  const sync = createSyncPage(page);
  await sync.openSettings();
  await sync.openJoinDialog();

  await sync.submitJoinCode(code);
  await expectVisible(page.getByText('“Old Shop” is saved as a backup'));
  await page.getByRole('button', {name: 'Back up and replace'}).click();

  await createLoginPage(page).logIn(TEST_USER_NAMES.owner, TEST_PINS.owner);
  expect((await services.shop.getShop()).store.name).toBe('Test Shop');
});
