import {defineTour} from './defineTour';

defineTour(
  'stock',
  async ({
    page,
    services,
    t,
    capture,
    signInAs,
    openSection,
    clickButton,
    isWide,
  }) => {
    const actorId = await signInAs('manager');
    const products = await services.products.searchProducts({
      actorId,
      limit: 3,
    });

    async function openTool(key) {
      await openSection('Inventory');
      await clickButton(key);
    }
    async function scanProducts() {
      for (const {sku, name} of products) {
        await page.getByLabel(t('productEntry.code')).fill(sku);
        await page.keyboard.press('Enter');
        await page.getByRole('textbox', {name}).first().waitFor();
      }
    }
    const clickFirstRow = text =>
      page.getByRole('button').filter({hasText: text}).first().click();

    await openTool('deliveries.title');
    await capture('reorder');
    if (!isWide) {
      const [{supplierName}] = await services.deliveries.getReorderLists({
        actorId,
      });
      await clickFirstRow(supplierName);
      await capture('reorder-list');
      await clickButton('common.back');
    }
    await page
      .getByRole('button', {name: t('deliveries.receiveGoods')})
      .first()
      .click();
    await capture('receive-empty');
    await scanProducts();
    await capture('receive');
    await clickButton('deliveries.addToStock');
    await page.getByRole('tab', {name: t('deliveries.tabs.history')}).click();
    await clickFirstRow(/\d:\d\d/);
    await capture('delivery');

    await openTool('stockCounts.title');
    await capture('counts');
    await clickButton('stockCounts.countStock');
    await capture('count-sheet');
    await scanProducts();
    await capture('count-scanned');
    await clickButton('stockCounts.review');
    await capture('count-differences');
    await clickButton('stockCounts.apply');
    await page.getByText(t('stockCounts.productCount', {count: 3})).waitFor();
    await capture('count-applied');

    await openTool('labels.title');
    await capture('labels-empty');
    await scanProducts();
    await capture('labels');
  },
);
