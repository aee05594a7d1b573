import {openShop} from '../browser/devices';
import {createRegisterPage} from '../browser/pages/registerPage';

test('7. Scan an unknown barcode. The "Create product" form opens with the barcode prefilled.', async () => {
  const {page} = await openShop();
  const register = createRegisterPage(page);

  await register.openScanner();
  await register.scanWithCamera('4006381333931');

  const form = page.getByRole('dialog', {name: 'Create product'});
  expect(await form.getByRole('textbox', {name: 'Barcode'}).inputValue()).toBe(
    '4006381333931',
  );
});
