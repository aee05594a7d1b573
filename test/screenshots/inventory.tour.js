import {setUpShopFixture, createShopFixture} from '../shopFixture';
import {createRecordSteps, LARGE_AMOUNT, LONG_NAME} from './createRecordSteps';
import {defineTour} from './defineTour';
import {failService} from './serviceFaults';

defineTour('inventory', async tour => {
  const {services, t, capture, signInAs, openSection} = tour;
  const steps = createRecordSteps(tour);
  const shop = createShopFixture(services, await signInAs('owner'));
  await shop.addProduct({
    name: LONG_NAME,
    price: LARGE_AMOUNT,
    stock: -1200,
    sku: 'LONG-1',
  });

  await openSection('Inventory');
  await steps.getRow('Almond croissant').waitFor();
  await capture('list');
  await steps.clickAction('common.email');
  await steps.captureDialog('email');
  await steps.openRow('Almond croissant');
  await capture('detail');
  await steps.clickAction('common.delete');
  await steps.captureDialog('archive');
  await steps.clickAction('common.edit');
  await steps.clickDialogAction('inventory.icon');
  await steps.captureDialog('icons');
  await steps.captureDialog('edit');
  await steps.returnToList();

  await steps.toggleFilter(t('inventory.lowStock'));
  await capture('low-stock');
  await steps.search('extraordinarily');
  await steps.openRow(LONG_NAME);
  await capture('long-name');
  await steps.returnToList();
  await steps.search('zzz');
  await capture('no-results');

  await steps.clickAction('inventory.newLabel');
  await steps.clickDialogAction('common.save');
  await capture('form-errors');
  await steps.dialog.getByRole('combobox').last().scrollIntoViewIfNeeded();
  await steps.captureDialog('form-end');

  await steps.clickAction('inventory.categories.title');
  await steps.clickDialogAction('inventory.categories.add');
  await steps.captureDialog('category-form');
  await steps.clickDialogAction('inventory.categories.delete', {
    name: 'Bakery',
  });
  await steps.captureDialog('category-delete');
  await steps.captureDialog('categories');

  await steps.clickAction('suppliers.title');
  await steps.openRow('Lakeside Roasters');
  await capture('supplier');
  await steps.clickAction('common.edit');
  await steps.captureDialog('supplier-form');
});

defineTour(
  'empty',
  async tour => {
    const {page, services, t, capture, signInAs, openSection} = tour;
    const steps = createRecordSteps(tour);
    await setUpShopFixture(services);
    await signInAs('owner');

    await openSection('Inventory');
    await capture('inventory');
    await steps.toggleFilter(t('common.archived'));
    await capture('archive');
    await steps.clickAction('inventory.categories.title');
    await steps.captureDialog('categories');
    await openSection('Customers');
    await capture('customers');
    await openSection('Promotions');
    await capture('discounts');

    await failService(page, 'products', 'searchProducts');
    await openSection('Inventory');
    await steps.search('tea');
    await capture('inventory-error');
  },
  {name: 'empty'},
);
