import {TEST_PINS, TEST_USER_NAMES} from '../shopFixture';
import {openDevice, openShop} from './devices';
import {createFirstRunPage} from './pages/firstRunPage';
import {createLoginPage} from './pages/loginPage';
import {createRegisterPage} from './pages/registerPage';
import {createTransferPage} from './pages/transferPage';
import {expectHidden, expectText, expectVisible} from './waitFor';

const logInAsOwner = page =>
  createLoginPage(page).logIn(TEST_USER_NAMES.owner, TEST_PINS.owner);

test('unknown columns are matched by hand', async () => {
  const {page, services, shop} = await openShop();
  const transferPage = createTransferPage(page);
  await transferPage.openPane('import');
  await transferPage.chooseCsv('What;How much\nCoffee;3,50\n');

  await transferPage.dialog
    .getByLabel('Name', {exact: true})
    .selectOption({label: 'What'});
  await transferPage.dialog
    .getByLabel('Price', {exact: true})
    .selectOption({label: 'How much'});
  await transferPage.importRows(1);

  expect(
    await services.products.searchProducts({actorId: shop.ownerId}),
  ).toMatchObject([{name: 'Coffee', price: 350}]);
});

test('an import that continues in the background reports its result', async () => {
  const {page} = await openShop();
  const transferPage = createTransferPage(page);
  await page.evaluate(() => {
    const {importing} = window.tillwell.services;
    const {importRows} = importing;
    const gate = new Promise(resolve => (window.releaseImport = resolve));
    importing.importRows = request => gate.then(() => importRows(request));
  });
  await transferPage.openPane('import');
  await transferPage.chooseCsv('Name\nCoffee');

  await transferPage.getButton('Import 1 row').click();
  await transferPage.getButton('Continue in background').click();
  await page.evaluate(() => window.releaseImport());
  await transferPage.getButton('Show').click();

  await transferPage.expectCount('newRows', 1);
});

test('exported products import as unchanged', async () => {
  const {page, shop} = await openShop();
  await shop.addProduct({name: 'Käse', barcode: '0401234500017', stock: 4});
  const transferPage = createTransferPage(page);
  await transferPage.openPane('export');
  const csv = await transferPage.saveFile('Save file: Products');

  await transferPage.openPane('import');
  await transferPage.chooseCsv(csv);

  await transferPage.expectCount('unchangedRows', 1);
  await expectVisible(transferPage.getButton('Nothing to import'));
});

test('a restore removes later data, empties the cart and locks', async () => {
  const {page, shop} = await openShop();
  await shop.addProduct({name: 'Coffee'});
  const registerPage = createRegisterPage(page);
  const transferPage = createTransferPage(page);
  await registerPage.addProduct('Coffee');
  await transferPage.openPane('backup');
  await transferPage.getButton('Back up now').click();
  const row = page.getByTestId('backup-row').filter({hasText: 'Made by you'});
  await row.waitFor();
  await shop.addProduct({name: 'Mistake'});

  await row.getByRole('button', {name: 'Restore'}).click();
  await expectText(page.getByTestId('restore-products'), '1');
  await transferPage.getButton('Replace all data').click();
  await logInAsOwner(page);

  await expectVisible(page.getByText('Coffee'));
  await expectHidden(page.getByText('Mistake'));
  await registerPage.expectItemCount('0 items');
});

test('a new device refuses a cut-off file, then restores the whole one', async () => {
  const {page: oldPage, shop} = await openShop();
  await shop.addProduct({name: 'Coffee'});
  await createTransferPage(oldPage).openPane('backup');
  const backupText = await createTransferPage(oldPage).saveFile('Save file');
  await expectVisible(oldPage.getByText('Last saved or shared'));
  const {page} = await openDevice();
  const transferPage = createTransferPage(page);
  await createFirstRunPage(page).openRestoreDialog();

  await transferPage.chooseBackup(backupText.slice(0, -50));
  await expectText(transferPage.dialog, 'This backup is cut off');
  await transferPage.chooseBackup(backupText);
  await transferPage.getButton('Restore').click();
  await logInAsOwner(page);

  await expectVisible(page.getByText('Coffee'));
});

test('the owner sees a failed backup on the Register and can retry', async () => {
  const {page} = await openShop();
  const notice = page.getByText('The last backup failed');

  await page.evaluate(() => {
    const {platform} = window.tillwell.services;
    const {appendFile} = platform.files;
    platform.files.appendFile = () => {
      platform.files.appendFile = appendFile;
      return Promise.reject(new Error('ENOSPC'));
    };
    const nextDay = Date.now() + 24 * 60 * 60 * 1000;
    platform.clock.getTime = () => nextDay;
    // The preview's app state follows the page's visibility.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expectVisible(notice);
  await page.getByRole('button', {name: 'Retry'}).click();

  await expectHidden(notice);
});
