import {openShop} from './devices';
import {createStockToolsPage} from './pages/stockToolsPage';
import {waitForPlatformRecord} from './platformRecords';
import {expectVisible} from './waitFor';

test('an unfinished stock count survives a restart', async () => {
  const {page, shop, restart, signIn} = await openShop();
  const product = await shop.addProduct({name: 'Tea', stock: 10});
  const stockToolsPage = createStockToolsPage(page);
  await stockToolsPage.openCountSheet();
  await stockToolsPage.typeCount('Tea', '8');

  await restart();
  await signIn(shop.ownerId);
  await stockToolsPage.openCountSheet();
  await stockToolsPage.applyCount();

  expect(await shop.getStock(product)).toBe(8);
});

test('printing labels shares a PDF', async () => {
  const {page, shop} = await openShop();

  await createStockToolsPage(page).printLabel(
    await shop.addProduct({sku: 'TEA'}),
  );

  expect(
    await waitForPlatformRecord(page, 'share', 'sharedFiles'),
  ).toMatchObject({mimeType: 'application/pdf'});
});

test('a discarded count is left out of the next one', async () => {
  const {page, shop} = await openShop();
  const tea = await shop.addProduct({name: 'Tea', stock: 10});
  const jam = await shop.addProduct({name: 'Jam', stock: 10});
  const stockToolsPage = createStockToolsPage(page);
  await stockToolsPage.openCountSheet();
  await stockToolsPage.typeCount('Tea', '8');

  await stockToolsPage.discardDraft();
  await expectVisible(page.getByText('Check the shelves against the books'));
  await stockToolsPage.openCountSheet();
  await stockToolsPage.addFoundProduct('Jam');
  await stockToolsPage.applyCount();

  expect([await shop.getStock(tea), await shop.getStock(jam)]).toEqual([10, 1]);
});

test('receiving a reorder list brings the stock to twice the reorder level', async () => {
  const {page, shop} = await openShop();
  const product = await shop.addProduct({stock: 2, reorderLevel: 5});

  await createStockToolsPage(page).receiveReorderList();

  expect(await shop.getStock(product)).toBe(10);
});

test('leaving labels that are not printed asks first', async () => {
  const {page, shop} = await openShop();
  await shop.addProduct({name: 'Tea'});
  const stockToolsPage = createStockToolsPage(page);
  await stockToolsPage.openTool('Price labels');
  await stockToolsPage.addFoundProduct('Tea');

  await stockToolsPage.clickButton('Back');

  await expectVisible(page.getByRole('button', {name: 'Keep editing'}));
});

test('a reorder list that was only looked at leaves no unfinished delivery', async () => {
  const {page, shop} = await openShop();
  await shop.addProduct({stock: 2, reorderLevel: 5});
  const stockToolsPage = createStockToolsPage(page);
  await stockToolsPage.openTool('Deliveries');
  await stockToolsPage.clickButton('Receive these');
  await expectVisible(page.getByText('Total cost'));

  await stockToolsPage.clickButton('Back');
  await stockToolsPage.clickButton('Receive goods');

  await expectVisible(page.getByText('Scan what arrived'));
});
