import STAFF from '../../dev/demo/staff.json';
import {createLoginPage} from '../browser/pages/loginPage';
import {defineTour} from './defineTour';

const WRONG_PIN = '9090';

defineTour('login', async ({page, t, capture, isPhone, clickButton}) => {
  const login = createLoginPage(page, t('login.submit'));
  const cashier = STAFF.find(({role}) => role === 'cashier');
  await capture('users');

  await login.getTile(cashier.name).click();
  await login.typeDigits('909');
  await capture('pin');

  await login.enterPin('0');
  await page.getByRole('alert').waitFor();
  await capture('wrong-pin');

  for (let attempt = 2; attempt <= 5; attempt += 1) {
    await login.enterPin(WRONG_PIN);
  }
  await capture('locked');
  if (isPhone) {
    await clickButton('common.close');
    await capture('locked-tile');
  }
});

defineTour(
  'firstRun',
  async ({page, t, capture, clickButton}) => {
    await capture('form');
    await clickButton('firstRun.submit');
    await capture('errors');

    const values = {
      shopName: 'Corner Pantry',
      location: 'Main Street',
      ownerName: 'Mara K.',
      pin: '4821',
      pinConfirmation: '4821',
    };
    for (const [key, text] of Object.entries(values)) {
      await page.getByLabel(t(`firstRun.${key}`), {exact: true}).fill(text);
    }
    await page.getByLabel(t('settings.taxRate'), {exact: true}).fill('8');
    await clickButton('firstRun.submit');
    await page.getByText(t('register.firstProductTitle')).waitFor();
    await capture('empty-register');
  },
  {name: 'fresh'},
);
