import {defineTour} from './defineTour';
import {payCard, setUpShopFixture} from '../shopFixture';

defineTour(
  'shifts',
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
    const shop = await setUpShopFixture(services, {taxRate: 8});
    const product = await shop.addProduct({price: 1250});
    await signInAs('owner');
    await openSection('Shifts');
    await capture('empty');

    await clickButton('shifts.openShift');
    await page.getByLabel(t('shifts.drawerLines.openingFloat')).fill('150');
    await capture('open-dialog');
    await clickButton('shifts.openShift');
    await page.getByTestId('drawerAmount').waitFor();
    await shop.sell([{product, qty: 3}]);
    await shop.sell([{product}], {tenders: [payCard(1350)]});

    await clickButton('shifts.pay_out.title');
    await page.getByLabel(t('shifts.amount')).fill('12');
    await clickButton('shifts.pay_out.title');
    await capture('pay-out-error');
    await page.getByLabel(t('shifts.reason')).fill('Window cleaner');
    await clickButton('shifts.pay_out.title');
    await capture('in-progress');

    await clickButton('shifts.closeShift');
    await page.getByRole('dialog').getByRole('textbox').nth(2).fill('8');
    await capture('close-dialog');
    await clickButton('shifts.closeShift');
    await page.getByText(t('shifts.countedCash')).nth(1).waitFor();
    await capture('closed');
    if (!isWide) {
      await clickButton('common.back');
      await capture('history');
    }
  },
  {name: 'fresh'},
);
