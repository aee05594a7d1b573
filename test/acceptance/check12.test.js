import {openShop} from '../browser/devices';
import {createTransferPage} from '../browser/pages/transferPage';
import {expectText} from '../browser/waitFor';

test('12. Import a CSV with one malformed row. The valid rows are imported and the error lists that row number.', async () => {
  const {page, services, shop} = await openShop();
  const transferPage = createTransferPage(page);

  await transferPage.openPane('import');
  await transferPage.chooseCsv(
    'Name,Price,Stock\nCoffee,3.50,10\nTea,cheap,5\nMug,8.00,2\n',
  );
  await transferPage.importRows(2);

  await expectText(page.getByTestId('import-error'), 'Line 3');
  await expectText(page.getByTestId('import-error'), '“cheap” is not a number');
  expect(
    await services.products.searchProducts({actorId: shop.ownerId}),
  ).toMatchObject([
    {name: 'Coffee', price: 350, stock: 10},
    {name: 'Mug', price: 800, stock: 2},
  ]);
});
