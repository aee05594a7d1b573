import {openShop} from './devices';
import {createInventoryPage} from './pages/inventoryPage';
import {createRecordsPage} from './pages/recordsPage';
import {createSettingsPage} from './pages/settingsPage';
import {expectHidden, expectText, expectVisible} from './waitFor';

test('a cashier adds a customer but cannot edit or delete one', async () => {
  const {page, shop, signIn} = await openShop();
  const recordsPage = createRecordsPage(page);
  await signIn(await shop.addUser('cashier'));
  await expectHidden(page.getByRole('tab', {name: 'Settings'}));

  await recordsPage.openSection('Customers');
  await recordsPage.clickButton('Add customer');
  await recordsPage.fillFields({Name: 'Ada Lane', Email: 'ada@example.com'});
  await recordsPage.submitDialog();

  await expectVisible(recordsPage.getText('Contact details'));
  await expectHidden(recordsPage.getButton('Edit'));
  await expectHidden(recordsPage.getButton('Delete'));
});

test('an unused supplier is edited, then deleted for good', async () => {
  const {page, shop} = await openShop();
  const inventoryPage = createInventoryPage(page);
  await shop.addRecord('suppliers', {name: 'Old Mill'});
  await inventoryPage.openTool('Suppliers');

  await inventoryPage.openRow('Old Mill');
  await inventoryPage.clickButton('Edit');
  await inventoryPage.fillFields({Name: 'New Mill'});
  await inventoryPage.submitDialog();
  await expectVisible(inventoryPage.getRow('New Mill'));

  await inventoryPage.clickButton('Delete');
  await expectText(inventoryPage.dialog, 'deleted for good');
  await inventoryPage.submitDialog('Delete');
  await expectVisible(inventoryPage.getText('No suppliers yet'));
});

test('a new user needs the same PIN twice, and can then sign in', async () => {
  const {page, services} = await openShop();
  const settingsPage = createSettingsPage(page);
  await settingsPage.openPane('Users');

  await settingsPage.clickButton('New user');
  await settingsPage.fillFields({
    Name: 'Ben',
    PIN: '2468',
    'Repeat the PIN': '2469',
  });
  await settingsPage.clickDialogButton('Save');
  await expectText(settingsPage.dialog, 'The two PINs differ.');
  await settingsPage.fillFields({'Repeat the PIN': '2468'});
  await settingsPage.submitDialog();

  const {id: userId} = (await services.auth.listLoginUsers()).find(
    user => user.name === 'Ben',
  );
  await expect(
    services.auth.verifyPin({userId, pin: '2468'}),
  ).resolves.toBeDefined();
});

test('the last owner cannot be demoted', async () => {
  const {page} = await openShop();
  const settingsPage = createSettingsPage(page);
  await settingsPage.openPane('Users');

  await settingsPage.openRow('Olivia');
  await settingsPage.chooseRadio('Manager');
  await settingsPage.clickDialogButton('Save');

  await expectText(settingsPage.dialog, 'A shop needs an owner.');
});

test('the device moves to a new location, and the old one can then be deleted', async () => {
  const {page} = await openShop();
  const settingsPage = createSettingsPage(page);
  await settingsPage.openPane('Locations');

  await settingsPage.clickButton('New location');
  await settingsPage.fillFields({Name: 'Market'});
  await settingsPage.submitDialog();
  await settingsPage.selectOption('This register is at', 'Market');
  await expectText(settingsPage.getRow('Market'), 'This register');

  await settingsPage.openRow('Main Street');
  await settingsPage.clickDialogButton('Delete');
  await expectText(settingsPage.dialog, 'Delete “Main Street”?');
  await settingsPage.submitDialog('Delete');
  await expectHidden(settingsPage.getRow('Main Street'));
});

test('the customer picker adds the searched name and puts it on the sale', async () => {
  const {page} = await openShop();
  const recordsPage = createRecordsPage(page);

  await recordsPage.clickButton('Add customer');
  await recordsPage.fillFields({'Name, email or phone': 'Ada Lane'});
  await recordsPage.clickDialogButton('New customer');
  await recordsPage.submitDialog();

  await expectVisible(recordsPage.getText('Ada Lane'));
});

test('the customer picker starts a new customer from the search', async () => {
  const {page, services, shop} = await openShop();
  const recordsPage = createRecordsPage(page);

  await recordsPage.clickButton('Add customer');
  await recordsPage.dialog.getByRole('textbox').fill('ada@example.com');
  await expectVisible(page.getByText('Nothing found'));
  await recordsPage.clickDialogButton('New customer');
  await recordsPage.fillFields({Name: 'Ada Lane'});
  await recordsPage.clickDialogButton('Save');

  await expectVisible(recordsPage.getText('Ada Lane'));
  expect(
    await services.records.listRecords({
      actorId: shop.ownerId,
      table: 'customers',
    }),
  ).toMatchObject([{name: 'Ada Lane', email: 'ada@example.com'}]);
});
