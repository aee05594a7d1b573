import {openShop} from './devices';
import {createMailPage, TEST_MAIL_ACCOUNT} from './pages/mailPage';
import {createReportsPage} from './pages/reportsPage';
import {expectText, expectVisible, waitForAssertion} from './waitFor';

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

/** Returns the text of the first file in `platform[capability][listName]`. */
function readFirstFile(page, capability, listName) {
  return waitForAssertion(() =>
    page.evaluate(
      names => {
        const {platform} = window.tillwell.services;
        const {path} = platform[names.capability][names.listName][0];
        return platform.files.readBytes(path).then(String);
      },
      {capability, listName},
    ),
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

test('a report is printed, exported and emailed', async () => {
  const {page, services, shop} = await openReport('items', (fixture, product) =>
    fixture.sell([{product, qty: 2}]),
  );
  const mail = createMailPage(page);
  const clickButton = name =>
    page.getByRole('button', {name, exact: true}).click();
  await services.mail.saveAccount({
    actorId: shop.ownerId,
    values: TEST_MAIL_ACCOUNT,
  });

  await clickButton('Print');
  expect(await readFirstFile(page, 'share', 'sharedFiles')).toMatch(/^%PDF/);
  await clickButton('Export CSV');
  expect(await readFirstFile(page, 'documents', 'savedFiles')).toContain(
    "'=Tea,,,2,0,0.00,2.00",
  );
  await clickButton('Email');
  await mail.sendTo('accountant@example.com');
  await waitForAssertion(async () =>
    expect(await mail.getSentMessages()).toMatchObject([
      {
        subject: 'Test Shop: Items sold',
        attachment: {mimeType: 'application/pdf'},
      },
    ]),
  );
});
