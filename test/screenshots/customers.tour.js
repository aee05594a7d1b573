import {createRegisterPage} from '../browser/pages/registerPage';
import {createShopFixture} from '../shopFixture';
import {createRecordSteps, LONG_NAME} from './createRecordSteps';
import {defineTour} from './defineTour';

defineTour('customers', async tour => {
  const {services, t, capture, signInAs, openSection} = tour;
  const steps = createRecordSteps(tour);
  const shop = createShopFixture(services, await signInAs('owner'));
  await shop.addRecord('customers', {name: LONG_NAME});

  await openSection('Customers');
  await steps.getRow('Amelia Hart').waitFor();
  await capture('list');
  await steps.openRow('Amelia Hart');
  await capture('detail');
  await steps.clickAction('common.edit');
  await steps.captureDialog('form');

  await steps.clickAction('common.delete');
  await steps.submitDialog(t('records.archive'));
  await tour.page.getByRole('status').waitFor();
  await steps.toggleFilter(t('common.archived'));
  await steps.openRow('Amelia Hart');
  await capture('archived');
});

defineTour('customers-cashier', async tour => {
  const {page, isWide, capture, signInAs, openSection, clickButton} = tour;
  const register = createRegisterPage(page);
  const steps = createRecordSteps(tour);
  await signInAs('cashier');

  await register.tiles.first().click();
  if (!isWide) {
    await register.openCart();
  }
  await clickButton('register.addCustomer');
  await steps.dialog.getByText('Amelia Hart').waitFor();
  await capture('picker');
  await steps.dialog.getByRole('textbox').fill('zzz');
  await steps.captureDialog('picker-no-results');

  await openSection('Customers');
  await steps.openRow('Amelia Hart');
  await capture('detail');
});
