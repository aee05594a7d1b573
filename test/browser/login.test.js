import {TEST_PINS} from '../shopFixture';
import {openDevice} from './devices';
import {openRegister} from './openRegister';
import {createFirstRunPage} from './pages/firstRunPage';
import {createNavigationPage} from './pages/navigationPage';
import {expectText, expectVisible} from './waitFor';

function advanceClock(page, durationMs) {
  return page.evaluate(offset => {
    const {clock} = window.tillwell.services.platform;
    const {getTime} = clock;
    clock.getTime = () => getTime() + offset;
  }, durationMs);
}

test('first run refuses two different PINs and keeps what was typed', async () => {
  const {page} = await openDevice();

  await createFirstRunPage(page).setUpShop({
    name: 'Corner Pantry',
    pinConfirmation: '4822',
  });

  await expectVisible(page.getByText('The two PINs differ.'));
  expect(await page.getByLabel('Shop name').inputValue()).toBe('Corner Pantry');
});

test('choosing German at first run proposes euros with tax included', async () => {
  const {page} = await openDevice();

  await page.getByRole('radio', {name: 'Deutsch'}).click();

  await expectVisible(page.getByRole('switch', {checked: true}));
  await expectText(page.getByLabel('Währung').locator('..'), 'EUR – Euro');
});

test('five wrong PINs lock the tile, across a restart, until 60 s have passed', async () => {
  const {page, restart, login} = await openRegister();
  await createNavigationPage(page).lock();
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await login.enterPin('0000');
  }
  await expectText(login.getTile('Olivia'), 'Locked for');

  await restart();
  await expectText(login.getTile('Olivia'), 'Locked for');
  await advanceClock(page, 60000);

  await expectText(login.getTile('Olivia'), 'Owner');
  await login.logIn('Olivia', TEST_PINS.owner);
});

test('auto-lock returns to the PIN login and keeps the cart', async () => {
  const {page, services, login, register} = await openRegister();
  await services.preferences.setPreference('autoLockMinutes', 1);
  await register.addProduct('Tea');

  await advanceClock(page, 61000);
  await login.logIn('Olivia', TEST_PINS.owner);

  await register.expectTotal('$4.00');
});
