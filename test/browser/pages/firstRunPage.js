export function createFirstRunPage(page) {
  const getField = label => page.getByLabel(label, {exact: true});
  return {
    async setUpShop({
      name = 'Test Shop',
      locationName = 'Main Street',
      currency = 'USD – US dollar',
      taxRate = '0',
      ownerName = 'Olivia',
      pin = '4821',
      pinConfirmation = pin,
    } = {}) {
      await getField('Shop name').fill(name);
      await getField('Location').fill(locationName);
      await getField('Currency').selectOption({label: currency});
      await getField('Tax rate').fill(taxRate);
      await getField('Your name').fill(ownerName);
      await getField('PIN').fill(pin);
      await getField('Repeat PIN').fill(pinConfirmation);
      await page.getByRole('button', {name: 'Open the shop'}).click();
    },
    openJoinDialog: () =>
      page.getByRole('button', {name: 'Join a shop'}).click(),
    openRestoreDialog: () =>
      page.getByRole('button', {name: 'Restore from a backup'}).click(),
  };
}
