import {expectHidden, expectText, expectVisible} from '../waitFor';
import {createNavigationPage} from './navigationPage';

export function createOrdersPage(page) {
  const dialog = page.getByRole('dialog');
  const getButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true});
  const getOrderRow = printedNumber =>
    page.getByTestId(`order-${printedNumber}`).filter({visible: true});

  return {
    dialog,
    getButton,
    getOrderRow,
    open: () => createNavigationPage(page).openSection('Orders'),
    search: text =>
      page.getByRole('textbox', {name: 'Order number or customer'}).fill(text),
    chooseFilter: (name, label) =>
      page.getByRole('combobox', {name}).selectOption({label}),
    expectStatus: status =>
      expectText(page.getByTestId('order-status'), status),

    async openOrder(printedNumber) {
      await getOrderRow(printedNumber).click();
      await expectVisible(
        page.getByRole('heading', {name: `Order ${printedNumber}`}),
      );
    },

    startRefund: () => getButton('Refund').click(),
    startExchange: () => getButton('Exchange').click(),
    takePayment: () => getButton('Take payment').click(),
    resendReceipt: () => getButton('Resend receipt').click(),

    /** Pass `isCashReturned` only for an order whose confirmation asks. */
    async trashOrder({reason = '', isCashReturned} = {}) {
      await getButton('Delete').click();
      await dialog.getByRole('textbox', {name: 'Reason'}).fill(reason);
      if (isCashReturned !== undefined) {
        const name = isCashReturned ? 'Yes, handed back' : 'No';
        await dialog.getByRole('radio', {name, exact: true}).click();
      }
      await getButton('Move to trash', dialog).click();
      await expectHidden(dialog);
    },
  };
}
