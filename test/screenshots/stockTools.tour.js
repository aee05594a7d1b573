import {createShopFixture, setUpShopFixture} from '../shopFixture';
import {createRecordSteps, LARGE_AMOUNT, LONG_NAME} from './createRecordSteps';
import {defineTour} from './defineTour';
import {failService} from './serviceFaults';

function createStockSteps(tour) {
  const {page, t, openSection, clickButton} = tour;
  return {
    ...createRecordSteps(tour),

    async openTool(key) {
      await openSection('Inventory');
      await clickButton(key);
    },

    async scanProducts(products) {
      for (const {sku, name} of products) {
        await page.getByLabel(t('productEntry.code')).fill(sku);
        await page.keyboard.press('Enter');
        await page.getByRole('textbox', {name}).first().waitFor();
      }
    },

    clickFirstRow: text =>
      page.getByRole('button').filter({hasText: text}).first().click(),
  };
}

async function captureDeliveries(tour, products) {
  const {page, t, capture, clickButton} = tour;
  const steps = createStockSteps(tour);
  await steps.openTool('deliveries.title');
  await capture('reorder');
  await steps.clickFirstRow('Green Valley Farms');
  await capture('reorder-list');
  await steps.returnToList();

  await steps.clickAction('deliveries.receiveGoods');
  await capture('receive-empty');
  await clickButton('productEntry.find');
  await steps.captureDialog('product-picker');
  await steps.scanProducts(products);
  const quantityField = steps.getField(
    t('deliveries.quantityOf', {name: products[1].name}),
  );
  await quantityField.fill('x');
  await capture('receive-invalid');
  await quantityField.fill('12');
  await capture('receive');
  await clickButton('deliveries.addToStock');
  await page.getByRole('tab', {name: t('deliveries.tabs.history')}).click();
  await capture('deliveries');
  await steps.clickFirstRow(/\d:\d\d/);
  await capture('delivery');
}

async function captureStockCount(tour, products) {
  const {page, t, capture, clickButton} = tour;
  const steps = createStockSteps(tour);
  await steps.openTool('stockCounts.title');
  await capture('counts');
  await clickButton('stockCounts.countStock');
  await capture('count-sheet');
  await steps.scanProducts(products);
  await capture('count-scanned');
  await clickButton('stockCounts.review');
  await capture('count-differences');
  await clickButton('stockCounts.apply');
  await page
    .getByText(t('stockCounts.productCount', {count: products.length}))
    .waitFor();
  await capture('count-applied');
}

async function captureLabels(tour, products) {
  const {page, capture, clickButton} = tour;
  const steps = createStockSteps(tour);
  await steps.openTool('labels.title');
  await capture('labels-empty');
  await steps.scanProducts(products);
  await capture('labels');
  await clickButton('common.print');
  await steps.captureDialog('no-printer');
  await failService(page, 'labels', 'createLabelSheets');
  await clickButton('common.print');
  await capture('labels-error');
}

defineTour('stock', async tour => {
  const {services, signInAs} = tour;
  const actorId = await signInAs('manager');
  const products = [
    ...(await services.products.searchProducts({actorId, limit: 2})),
    await createShopFixture(services, actorId).addProduct({
      name: LONG_NAME,
      sku: 'LONG-1',
      price: LARGE_AMOUNT,
      cost: LARGE_AMOUNT,
      stock: 1,
    }),
  ];

  await captureDeliveries(tour, products);
  await captureStockCount(tour, products);
  await captureLabels(tour, products);
});

defineTour(
  'stock-new-shop',
  async tour => {
    const {page, services, t, capture, signInAs} = tour;
    const steps = createStockSteps(tour);
    await setUpShopFixture(services);
    await signInAs('owner');

    await steps.openTool('deliveries.title');
    await capture('reorder');
    await page.getByRole('tab', {name: t('deliveries.tabs.history')}).click();
    await capture('deliveries');
    await steps.openTool('stockCounts.title');
    await capture('counts');
  },
  {name: 'test'},
);
