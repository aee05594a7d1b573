import {expectText, waitForAssertion} from '../waitFor';

/** The Register. In a narrow window, call `openCart` before the cart's methods. */
export function createRegisterPage(page) {
  const dialog = page.getByRole('dialog');
  const getVisible = testId => page.getByTestId(testId).filter({visible: true});
  const getButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true});
  const getField = name => page.getByRole('textbox', {name, exact: true});
  const filterByName = (testId, name) =>
    getVisible(testId).filter({has: page.getByText(name, {exact: true})});
  const getTile = name => filterByName('product-tile', name);
  const getLine = name => filterByName('cart-line', name);
  const openLine = name => getLine(name).getByRole('button').first().click();

  async function submitDiscount({percent, amount, savedName}) {
    if (savedName) {
      await dialog.getByRole('radio', {name: savedName}).click();
    } else {
      await dialog
        .getByRole('radiogroup', {name: 'Type'})
        .getByRole('radio')
        .nth(amount ? 1 : 0)
        .click();
      await getField('Discount').fill(amount ?? percent);
    }
    await getButton('Apply', dialog).click();
  }

  return {
    getTile,
    getLine,
    openLine,
    lines: getVisible('cart-line'),
    tiles: getVisible('product-tile'),
    openCart: () => getVisible('open-cart').click(),
    openScanner: () => getButton('Scan').click(),
    search: text => getField('Name, SKU or barcode').fill(text),
    sortBy: label => page.getByLabel('Sort by').selectOption({label}),
    pay: () => getVisible('pay').click(),
    expectTotal: text => expectText(page.getByTestId('total'), text),
    expectItemCount: text => expectText(page.getByTestId('item-count'), text),

    /** Compares positions in one row, since the grid recycles its elements. */
    expectTileOrder: ([leftName, rightName]) =>
      waitForAssertion(async () =>
        expect((await getTile(leftName).boundingBox()).x).toBeLessThan(
          (await getTile(rightName).boundingBox()).x,
        ),
      ),

    async addProduct(name, qty = 1) {
      for (let count = 0; count < qty; count += 1) {
        await getTile(name).click();
      }
    },

    /** Types `code` and Enter into whatever has the focus, as a USB scanner does. */
    async scanWithKeyboard(code) {
      await waitForAssertion(async () =>
        expect(
          await page.evaluate(() => document.activeElement.ariaLabel),
        ).toBe('Barcode scanner'),
      );
      await page.keyboard.type(code);
      await page.keyboard.press('Enter');
    },

    /** Shows `code` to the open camera for three frames. */
    async scanWithCamera(code) {
      await getVisible('camera').waitFor();
      await page.evaluate(frameCode => {
        const {camera} = window.tillwell.services.platform;
        [1, 2, 3].forEach(() => camera.emitCode(frameCode));
      }, code);
    },

    async swipeLine(name) {
      const {x, y, width, height} = await getLine(name).boundingBox();
      await page.mouse.move(x + width - 10, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 100, y + height / 2, {steps: 12});
      await page.mouse.up();
    },

    async setQuantity(name, text) {
      await openLine(name);
      await getField('Quantity').fill(text);
      await getButton('Apply', dialog).click();
    },

    /** `discount` is `{percent}` or `{amount}` as typed text, or `{savedName}`. */
    async setLineDiscount(name, discount) {
      await openLine(name);
      await submitDiscount(discount);
    },

    async setOrderDiscount(discount) {
      await getVisible('order-discount').click();
      await submitDiscount(discount);
    },

    async enterPromoCode(code) {
      await getField('Promo code').fill(code);
      await getField('Promo code').press('Enter');
    },

    async chooseCustomer(name) {
      await getButton('Add customer').click();
      await dialog.getByRole('button', {name}).click();
    },

    async clear() {
      await getButton('Clear').click();
      await getButton('Clear sale').click();
    },

    async saveAsInvoice() {
      await getButton('Save as invoice').click();
      await getButton('Save invoice').click();
      await dialog.waitFor({state: 'hidden'});
    },

    async recordNoSale(reason = '') {
      await getButton('No sale').click();
      await getField('Reason').fill(reason);
      await getButton('Open drawer').click();
      await dialog.waitFor({state: 'hidden'});
    },

    async parkSale(name) {
      await getButton('Park').click();
      await getField('Name').fill(name);
      await getButton('Park sale').click();
      await dialog.waitFor({state: 'hidden'});
    },

    async resumeSale(name) {
      await page.getByRole('button', {name: /^\d+ parked$/}).click();
      await dialog.getByText(name, {exact: true}).click();
    },
  };
}
