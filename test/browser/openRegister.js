import {openShop} from './devices';
import {createLoginPage} from './pages/loginPage';
import {createPaymentPage} from './pages/paymentPage';
import {createReceiptPage} from './pages/receiptPage';
import {createRegisterPage} from './pages/registerPage';

export const TEA_BARCODE = '050000463916';

/** Opens a shop that sells Tea (4.00, stock 10) and Jam (6.00, stock 1), with the page objects of a sale. */
export async function openRegister(options) {
  const device = await openShop(options);
  const {page, shop, services} = device;
  const actorId = shop.ownerId;
  return {
    ...device,
    tea: await shop.addProduct({
      name: 'Tea',
      price: 400,
      stock: 10,
      barcode: TEA_BARCODE,
    }),
    jam: await shop.addProduct({name: 'Jam', price: 600, stock: 1}),
    login: createLoginPage(page),
    register: createRegisterPage(page),
    payment: createPaymentPage(page),
    receipt: createReceiptPage(page),
    listOrders: () => services.orders.listOrders({actorId}),

    /** Signs in a new cashier, in a shop that also has a manager. */
    async switchToCashier() {
      await shop.addUser('manager');
      await device.signIn(await shop.addUser('cashier'));
      await page
        .getByRole('tab', {name: 'Settings'})
        .waitFor({state: 'hidden'});
    },
  };
}
