import {openDevice} from '../browser/devices';
import {createFirstRunPage} from '../browser/pages/firstRunPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {expectVisible} from '../browser/waitFor';

test('1. Starting from a fresh install, complete first run. The Register opens, empty, with the add-product prompt.', async () => {
  const {page} = await openDevice();

  await createFirstRunPage(page).setUpShop({name: 'Corner Pantry'});

  await expectVisible(page.getByText('Add your first product'));
  await expectVisible(page.getByRole('heading', {name: 'Corner Pantry'}));
  await createRegisterPage(page).expectItemCount('0 items');
});
