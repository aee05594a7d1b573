import {openShop} from '../browser/devices';
import {createRegisterPage} from '../browser/pages/registerPage';
import {expectVisible} from '../browser/waitFor';

test('6. A promo code has maxUses 1 and uses 1. Enter the code. "Code not valid" appears and the totals are unchanged.', async () => {
  const {page, shop} = await openShop();
  const product = await shop.addProduct({name: 'Tea', price: 1000});
  const promoCode = await shop.addPromoCode({code: 'ONCE', maxUses: 1});
  await shop.sell([{product}], {promoCodeId: promoCode.id});
  const register = createRegisterPage(page);
  await register.addProduct('Tea');

  await register.enterPromoCode('ONCE');

  await expectVisible(page.getByText('Code not valid'));
  await register.expectTotal('$10.00');
});
