import {openShop} from './devices';
import {createMailPage, TEST_MAIL_ACCOUNT} from './pages/mailPage';
import {createReportsPage} from './pages/reportsPage';
import {waitForPlatformRecord} from './platformRecords';
import {expectText, expectVisible} from './waitFor';

const ORDER_COUNT = 55;

async function openReport(reportId, arrangeShop) {
  const device = await openShop();
  const product = await device.shop.addProduct({name: '=Tea', price: 100});
  await arrangeShop(device.shop, product);
  const reports = createReportsPage(device.page);
  await reports.open();
  await reports.selectReport(reportId);
  return {...device, reports};
}

const sellTwoUnits = (shop, product) => shop.sell([{product, qty: 2}]);

/** Returns the text of the first file in `platform[member][recordName]`. */
async function readFirstFile(page, member, recordName) {
  const file = await waitForPlatformRecord(page, member, recordName);
  return page.evaluate(
    path =>
      window.tillwell.services.platform.files.readBytes(path).then(String),
    file.path,
  );
}

test('a long list of orders is sorted and paged', async () => {
  const {reports} = await openReport('orders', async (shop, product) => {
    for (let qty = ORDER_COUNT; qty >= 1; qty--) {
      await shop.sell([{product, qty}]);
    }
  });

  await reports.sortBy('Total');
  await reports.expectRow('Paid orders', 0, ['$55.00']);
  await reports.showNextPage();
  await reports.expectRow('Paid orders', 0, ['$30.00']);
  await reports.showNextPage();
  await reports.expectRow('Paid orders', 0, ['$5.00']);
  await reports.sortBy('Total');
  await reports.expectRow('Paid orders', 0, ['$1.00']);
});

test('the location and the dates filter a report', async () => {
  const {page, reports} = await openReport('items', async (shop, product) => {
    const market = await shop.addRecord('locations', {name: 'Market'});
    await shop.sell([{product}]);
    await shop.services.shop.chooseLocation({
      actorId: shop.ownerId,
      locationId: market.id,
    });
    await shop.sell([{product, qty: 2}]);
  });

  await expectText(reports.getFigure('netSales'), '$3.00');
  await reports.selectLocation('Market');
  await expectText(reports.getFigure('netSales'), '$2.00');
  await reports.selectPreset('lastMonth');
  await expectVisible(page.getByText('Nothing in this period'));
});

test('custom dates filter a report', async () => {
  const {page, reports} = await openReport('items', sellTwoUnits);

  await reports.selectDates('2020-01-01', '2020-01-31');
  await expectVisible(page.getByText('Nothing in this period'));
  const year = new Date().getFullYear();
  await reports.selectDates(`${year - 1}-01-01`, `${year + 1}-01-01`);
  await expectText(reports.getFigure('netSales'), '$2.00');
});

test('a last day before the first day is refused in the dialog', async () => {
  const {page, reports} = await openReport('items', sellTwoUnits);

  await reports.selectDates('2020-02-01', '2020-01-01');

  await expectText(
    page.getByRole('dialog'),
    'The last day cannot be before the first day.',
  );
});

test('the product trend starts with the best seller and follows the picker', async () => {
  const {reports} = await openReport('productTrend', async (shop, product) => {
    const jam = await shop.addProduct({name: 'Jam', price: 700});
    await shop.sell([{product, qty: 2}, {product: jam}]);
  });

  await expectText(reports.getFigure('netSales'), '$2.00');
  await reports.selectProduct('Jam');
  await expectText(reports.getFigure('netSales'), '$7.00');
});

test('Print offers to share a report as a PDF', async () => {
  const {page, reports} = await openReport('items', sellTwoUnits);

  await reports.clickButton('Print');
  await reports.clickButton('Share');

  expect(await readFirstFile(page, 'share', 'sharedFiles')).toMatch(/^%PDF/);
});

test('a report is exported as CSV', async () => {
  const {page, reports} = await openReport('items', sellTwoUnits);

  await reports.clickButton('Export CSV');

  expect(await readFirstFile(page, 'documents', 'savedFiles')).toContain(
    "'=Tea,,,2,0,0.00,2.00",
  );
});

test('a report is emailed as a PDF', async () => {
  const {page, services, shop, reports} = await openReport(
    'items',
    sellTwoUnits,
  );
  await services.mail.saveAccount({
    actorId: shop.ownerId,
    values: TEST_MAIL_ACCOUNT,
  });

  await reports.clickButton('Email');
  await createMailPage(page).sendTo('accountant@example.com');

  expect(
    await waitForPlatformRecord(page, 'mailer', 'sentMessages'),
  ).toMatchObject({
    subject: 'Test Shop: Items sold',
    attachment: {mimeType: 'application/pdf'},
  });
});
