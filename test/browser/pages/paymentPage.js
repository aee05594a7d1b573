import {expectText} from '../waitFor';

export function createPaymentPage(page) {
  const completeButton = page.getByTestId('complete');
  const chooseMethod = name =>
    page.getByRole('radio', {name, exact: true}).click();

  /** `amount` is text with all its decimals, such as `20.00`. */
  async function typeAmount(amount) {
    for (const digit of amount.replace(/\D/g, '')) {
      await page.getByRole('button', {name: digit, exact: true}).click();
    }
  }

  return {
    completeButton,
    chooseMethod,
    typeAmount,
    tenders: page.getByTestId('tender'),
    expectChange: text => expectText(page.getByTestId('change-due'), text),
    expectRemaining: text => expectText(page.getByTestId('remaining'), text),
    expectEntryAmount: text =>
      expectText(page.getByTestId('entry-amount'), text),

    async addTender(methodName, amount) {
      await chooseMethod(methodName);
      await typeAmount(amount);
    },

    async addGiftCard(code) {
      await chooseMethod('Gift card');
      await page.getByLabel('Gift card code').fill(code);
      await page.getByRole('button', {name: 'Add gift card'}).click();
    },

    /** Resolves once the payment is saved and the screen has closed. */
    async complete() {
      await completeButton.click();
      await completeButton.waitFor({state: 'detached'});
    },
  };
}
