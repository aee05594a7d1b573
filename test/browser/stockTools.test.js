import {openShop} from './devices';
import {createStockToolsPage} from './pages/stockToolsPage';
import {waitForAssertion} from './waitFor';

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

  await waitForAssertion(async () =>
    expect(
      await page.evaluate(
        () => window.tillwell.services.platform.share.sharedFiles,
      ),
    ).toMatchObject([{mimeType: 'application/pdf'}]),
  );
});
