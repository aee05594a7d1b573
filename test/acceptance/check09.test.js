import {openShop} from '../browser/devices';
import {createRegisterPage} from '../browser/pages/registerPage';
import {createReportsPage} from '../browser/pages/reportsPage';

test('9. Press No sale. A NoSaleEvent appears in the No Sale report with the user and time.', async () => {
  const {page, shop, signIn} = await openShop();
  const reports = createReportsPage(page);
  await page.evaluate(time => {
    window.tillwell.services.platform.clock.getTime = () => time;
  }, Date.parse('2026-01-10T19:05:00-06:00'));
  await signIn(await shop.addUser('cashier'));

  await createRegisterPage(page).recordNoSale('Change for a customer');

  await signIn(shop.ownerId);
  await reports.open();
  await reports.selectReport('noSale');
  await reports.expectRow('No sale', 0, [
    'Jan 10, 2026, 7:05 PM',
    'Casey',
    'Change for a customer',
  ]);
});
