import {REPORTS} from 'services/reports/definitions';
import {createReportsPage} from '../browser/pages/reportsPage';
import {setUpShopFixture} from '../shopFixture';
import {LARGE_AMOUNT, LONG_NAME} from './createRecordSteps';
import {defineTour} from './defineTour';
import {failService, stallService} from './serviceFaults';

defineTour('reports', async ({page, t, capture, signInAs, clickButton}) => {
  const reportsPage = createReportsPage(page, t);
  await signInAs('owner');
  await reportsPage.open();
  await capture('overview');
  await page.getByRole('table').nth(1).scrollIntoViewIfNeeded();
  await capture('overview-payments');

  await reportsPage.openDateRange();
  await capture('date-range');
  await clickButton('common.cancel');
  await reportsPage.selectPreset('lastMonth');
  for (const reportId of Object.keys(REPORTS).slice(1)) {
    await reportsPage.selectReport(reportId);
    await page.getByRole('table').first().waitFor();
    await capture(reportId);
  }

  await reportsPage.selectReport('items');
  await reportsPage.showNextPage();
  await capture('items-second-page');
  await reportsPage.selectReport('sales');
  await reportsPage.selectGrouping('hour');
  await page.getByRole('img', {name: t('reports.columns.netSales')}).click();
  await capture('sales-hourly');

  await reportsPage.selectDates('2020-02-01', '2020-01-01');
  await capture('date-range-invalid');
  await clickButton('common.cancel');
  await clickButton('common.discard');
  await reportsPage.selectReport('productTrend');
  await reportsPage.openProductPicker();
  await capture('product-picker');
  await clickButton('common.close');

  await stallService(page, 'reports', 'getReport');
  await reportsPage.selectReport('tax');
  await capture('loading');
  await failService(page, 'reports', 'getReport');
  await reportsPage.selectReport('staff');
  await capture('error');
});

defineTour(
  'reports-new-shop',
  async ({page, services, t, capture, signInAs}) => {
    const reportsPage = createReportsPage(page, t);
    const shop = await setUpShopFixture(services, {
      taxRate: 19,
      isTaxInclusive: true,
      currency: 'EUR',
    });
    await signInAs('owner');
    await reportsPage.open();
    await capture('overview');
    await reportsPage.selectReport('items');
    await capture('empty');

    await shop.sell(
      [
        {
          product: await shop.addProduct({
            name: LONG_NAME,
            price: LARGE_AMOUNT,
          }),
        },
      ],
      {
        tenders: [{method: 'card_external', amount: LARGE_AMOUNT}],
      },
    );
    for (const reportId of ['profit', 'productTrend']) {
      await reportsPage.selectReport(reportId);
      await page.getByRole('table').waitFor();
      await capture(`${reportId}-long-values`);
    }
  },
  {name: 'test'},
);
