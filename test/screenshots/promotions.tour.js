import {createShopFixture} from '../shopFixture';
import {createRecordSteps, LARGE_AMOUNT, LONG_NAME} from './createRecordSteps';
import {defineTour} from './defineTour';

defineTour('promotions', async tour => {
  const {services, t, capture, signInAs, openSection} = tour;
  const steps = createRecordSteps(tour);
  const openTab = tab =>
    steps.screen.getByRole('tab', {name: t(`promotions.${tab}.title`)}).click();
  const shop = createShopFixture(services, await signInAs('owner'));
  await shop.addRecord('discounts', {
    name: LONG_NAME,
    kind: 'amount',
    value: LARGE_AMOUNT,
    active: false,
  });
  await shop.issueGiftCard('K7QM-2XWD-9HTA', LARGE_AMOUNT);

  await openSection('Promotions');
  await steps.openRow(LONG_NAME);
  await capture('discount');
  await steps.clickAction('common.edit');
  await steps.captureDialog('discount-form');
  await steps.returnToList();

  await openTab('promoCodes');
  await capture('codes');
  await steps.clickAction('promotions.promoCodes.newLabel');
  await steps.clickDialogAction('common.save');
  await steps.captureDialog('code-form');
  await steps.openRow('WELCOME10');
  await capture('code');
  await steps.returnToList();

  await openTab('giftCards');
  await capture('gift-cards');
  await steps.clickAction('promotions.giftCards.newLabel');
  await steps.captureDialog('issue');
  await steps.openRow('GIFT-1001');
  await capture('gift-card');
  await steps.clickAction('promotions.giftCards.topUp');
  await steps.captureDialog('top-up');
  await steps.clickAction('promotions.giftCards.deactivate');
  await steps.captureDialog('deactivate');
});
