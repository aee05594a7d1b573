/** The screen that chooses returned items, for a refund or an exchange. */
export function createRefundPage(page) {
  const dialog = page.getByRole('dialog');
  const submitButton = page.getByTestId('refund-submit');
  const clickButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true}).click();

  return {
    submitButton,
    addUnit: productName => clickButton(`One more: ${productName}`),
    markUnitDamaged: productName =>
      clickButton(`One more: damaged ${productName}`),
    selectAll: () => clickButton('Select all'),
    typeReason: reason =>
      page.getByRole('textbox', {name: 'Reason'}).fill(reason),
    submit: () => submitButton.click(),

    async typeQuantity(productName, text) {
      await page
        .getByRole('button', {name: `Quantity of ${productName}:`})
        .click();
      await dialog.getByRole('textbox', {name: 'Quantity'}).fill(text);
      await clickButton('Apply', dialog);
    },

    /** `amountsByMethod` maps a method's label to the text to type. */
    async splitTenders(amountsByMethod) {
      await clickButton('Change or split');
      for (const [name, text] of Object.entries(amountsByMethod)) {
        await dialog.getByRole('textbox', {name}).fill(text);
      }
      await clickButton('Apply', dialog);
    },
  };
}
