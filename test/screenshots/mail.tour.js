import {createMailPage, TEST_MAIL_ACCOUNT} from '../browser/pages/mailPage';
import {defineTour} from './defineTour';

defineTour(
  'mail',
  async ({page, t, capture, signInAs, openSection, clickButton}) => {
    const fillField = (key, text) =>
      page.getByLabel(t(key), {exact: true}).fill(text);
    async function openEmailDialog() {
      await openSection('Reports');
      await clickButton('common.email');
    }

    await signInAs('owner');
    await openEmailDialog();
    await capture('no-account');
    await clickButton('common.cancel');

    await openSection('Settings');
    await clickButton('settings.sections.mail');
    await capture('empty');
    await clickButton('mail.addAccount');
    for (const [name, value] of Object.entries({
      ...TEST_MAIL_ACCOUNT,
      port: 587,
    })) {
      await fillField(`mail.${name}`, String(value));
    }
    await capture('form');
    await fillField('mail.port', '465');
    await clickButton('common.save');
    await createMailPage(page).setRefusal('smtpLoginRefused');
    await clickButton('mail.sendTest');
    await capture('settings');

    await openEmailDialog();
    await fillField('mail.to', 'accountant@example.com');
    await capture('compose');
    await clickButton('mail.send');
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await capture('refused');
  },
);
