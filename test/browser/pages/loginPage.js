/** The PIN login, and the approval dialog that has the same keypad. */
export function createLoginPage(page, submitLabel = 'Confirm PIN') {
  const getTile = name => page.getByRole('radio', {name});

  async function typeDigits(digits) {
    for (const digit of digits) {
      await page.getByRole('button', {name: digit, exact: true}).click();
    }
  }

  async function enterPin(pin) {
    await typeDigits(pin);
    await page.getByRole('button', {name: submitLabel}).click();
  }

  async function chooseUserAndEnterPin(name, pin) {
    await getTile(name).click();
    await enterPin(pin);
  }

  return {
    getTile,
    typeDigits,
    enterPin,
    approve: chooseUserAndEnterPin,
    async logIn(name, pin) {
      await chooseUserAndEnterPin(name, pin);
      await page.getByRole('tablist').first().waitFor();
    },
  };
}
