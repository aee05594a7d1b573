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
