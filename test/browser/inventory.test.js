import {openShop, VIEWPORTS} from './devices';
import {createInventoryPage} from './pages/inventoryPage';
import {createMailPage, TEST_MAIL_ACCOUNT} from './pages/mailPage';
import {waitForPlatformRecord} from './platformRecords';
import {
  expectHidden,
  expectText,
  expectVisible,
  waitForAssertion,
} from './waitFor';

async function openInventory(options) {
  const device = await openShop(options);
  const inventoryPage = createInventoryPage(device.page);
  await inventoryPage.open();
  const listProducts = () =>
    device.services.products.searchProducts({actorId: device.shop.ownerId});
  return {...device, inventoryPage, listProducts};
}

test('a product is saved with every field, and a new category and supplier', async () => {
  const {inventoryPage, listProducts} = await openInventory();

  await inventoryPage.clickButton('Add product');
  await inventoryPage.fillFields({
    Name: 'Rye loaf',
    Price: '4,50',
    Cost: '1.2',
    SKU: 'RYE',
    Barcode: '4006381333931',
    Stock: '12',
    'Reorder level': '3',
  });
  await inventoryPage.chooseRadio('Own rate');
  await inventoryPage.fillFields({'Tax rate': '7'});
  await inventoryPage.clickDialogButton('Icon');
  await inventoryPage.chooseRadio('Grain');
  for (const [buttonName, name] of [
    ['Add category', 'Bakery'],
    ['Add supplier', 'Old Mill'],
  ]) {
    await inventoryPage.clickDialogButton(buttonName);
    await inventoryPage.fillFields({Name: name});
    await inventoryPage.clickDialogButton('Save');
    await inventoryPage.getField('Price').waitFor();
  }
  await inventoryPage.submitDialog();

  await expectText(inventoryPage.getRow('Rye loaf'), 'Bakery');
  await expectVisible(inventoryPage.getText('Old Mill'));
  expect(await listProducts()).toMatchObject([
    {
      price: 450,
      cost: 120,
      sku: 'RYE',
      barcode: '4006381333931',
      stock: 12,
      reorderLevel: 3,
      taxRate: 7,
      icon: 'wheat',
    },
  ]);
});

test.each([
  ['types 12', {Stock: '12'}, 12],
  ['changes only the price', {Price: '2'}, 7],
])(
  'the form opens at stock 10, 3 are sold, and the user %s',
  async (title, fields, expectedStock) => {
    const {shop, inventoryPage} = await openInventory();
    const product = await shop.addProduct({name: 'Tea', stock: 10});
    await inventoryPage.editProduct('Tea');

    await shop.sell([{product, qty: 3}]);
    await inventoryPage.fillFields(fields);
    await inventoryPage.submitDialog();

    await expectText(inventoryPage.getRow('Tea'), `${expectedStock} in stock`);
    expect(await shop.getStock(product)).toBe(expectedStock);
  },
);

test('a duplicate barcode is named beside its field and the form keeps its text', async () => {
  const {shop, inventoryPage} = await openInventory();
  await shop.addProduct({name: 'Tea', barcode: '050000463916'});

  await inventoryPage.clickButton('New product');
  await inventoryPage.fillFields({
    Name: 'Coffee',
    Price: '3',
    Barcode: '0050000463916',
  });
  await inventoryPage.clickDialogButton('Save');

  await expectText(inventoryPage.dialog, '“Tea” already has this barcode.');
  expect(await inventoryPage.getField('Name').inputValue()).toBe('Coffee');
});

test('the camera fills the barcode', async () => {
  const {page, inventoryPage} = await openInventory();

  await inventoryPage.clickButton('New product');
  await inventoryPage.clickDialogButton('Scan');

  await waitForAssertion(async () => {
    await page.evaluate(() =>
      window.tillwell.services.platform.camera.emitCode('4006381333931'),
    );
    expect(
      await inventoryPage.getField('Barcode').inputValue({timeout: 500}),
    ).toBe('4006381333931');
  });
});

test('a photo is added and removed', async () => {
  const {page, shop, inventoryPage, listProducts} = await openInventory();
  await shop.addProduct({name: 'Tea'});

  await inventoryPage.editProduct('Tea');
  await inventoryPage.choosePhoto({
    name: 'tea.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await inventoryPage.dialog.locator('img').waitFor({state: 'attached'});
  await inventoryPage.submitDialog();
  await inventoryPage.getRow('Tea').locator('img').waitFor({state: 'attached'});

  await inventoryPage.editProduct('Tea');
  await inventoryPage.clickDialogButton('Photo');
  await inventoryPage.clickDialogButton('Remove the photo');
  await inventoryPage.submitDialog();
  expect(await listProducts()).toMatchObject([{photoId: null}]);
});

test('the low-stock filter keeps products at their reorder level', async () => {
  const {shop, inventoryPage} = await openInventory();
  await shop.addProduct({name: 'Tea', stock: 3, reorderLevel: 3});
  await shop.addProduct({name: 'Coffee', stock: 4, reorderLevel: 3});
  await expectVisible(inventoryPage.getRow('Coffee'));

  await inventoryPage.toggleFilter('Low stock');

  await expectHidden(inventoryPage.getRow('Coffee'));
  await expectText(inventoryPage.getRow('Tea'), '3 left');
});

test('on a phone, a sold product is archived and restored', async () => {
  const {shop, inventoryPage} = await openInventory({
    viewport: VIEWPORTS.phone,
  });
  await shop.sell([{product: await shop.addProduct({name: 'Tea'})}]);

  await inventoryPage.openRow('Tea');
  await inventoryPage.clickButton('Delete');
  await inventoryPage.submitDialog('Archive');
  await expectVisible(inventoryPage.getText('No products yet'));

  await inventoryPage.toggleFilter('Archived');
  await inventoryPage.openRow('Tea');
  await inventoryPage.clickButton('Restore');
  await expectVisible(inventoryPage.getButton('Delete'));
});

test('categories are reordered, and a deleted one hands its products over', async () => {
  const {shop, inventoryPage, listProducts} = await openInventory();
  const hotDrinks = await shop.addRecord('categories', {name: 'Hot'});
  const drinks = await shop.addRecord('categories', {name: 'Drinks'});
  await shop.addProduct({name: 'Tea', categoryId: hotDrinks.id});
  await inventoryPage.clickButton('Categories');

  await inventoryPage.clickDialogButton('Move up: Drinks');
  await expectVisible(
    inventoryPage.dialog.getByRole('button', {
      name: 'Move up: Drinks',
      disabled: true,
    }),
  );
  await inventoryPage.clickDialogButton('Delete: Hot');
  await inventoryPage.selectOption('Move products to', 'Drinks');
  await inventoryPage.clickDialogButton('Delete');

  await waitForAssertion(async () =>
    expect(await listProducts()).toMatchObject([{categoryId: drinks.id}]),
  );
});

test('Print says that no printer takes the inventory, and shares its PDF', async () => {
  const {page, shop, inventoryPage} = await openInventory();
  await shop.addProduct({name: 'Tea'});

  await inventoryPage.clickButton('Print');
  await expectText(inventoryPage.dialog, 'No printer is available');
  await inventoryPage.clickDialogButton('Share');

  expect(
    await waitForPlatformRecord(page, 'share', 'sharedFiles'),
  ).toMatchObject({mimeType: 'application/pdf'});
});

test('the inventory is emailed as a PDF', async () => {
  const {page, services, shop, inventoryPage} = await openInventory();
  await shop.addProduct({name: 'Tea'});
  await services.mail.saveAccount({
    actorId: shop.ownerId,
    values: TEST_MAIL_ACCOUNT,
  });

  await inventoryPage.clickButton('Email');
  await createMailPage(page).sendTo('accountant@example.com');

  expect(
    await waitForPlatformRecord(page, 'mailer', 'sentMessages'),
  ).toMatchObject({
    to: 'accountant@example.com',
    subject: 'Test Shop: Inventory',
    attachment: {name: 'Inventory-Main-Street.pdf'},
  });
});

test('an empty inventory leads the owner to the import', async () => {
  const {page, inventoryPage} = await openInventory();

  await inventoryPage.clickButton('Import from a file');

  await expectVisible(page.getByRole('heading', {name: 'Import'}));
});

test('a choice is asked for only while the list has rows', async () => {
  const {page, shop, inventoryPage} = await openInventory();
  await shop.addProduct({name: 'Tea'});
  await expectVisible(page.getByText('Choose a product'));

  await inventoryPage.search('zzz');

  await expectHidden(page.getByText('Choose a product'));
});
