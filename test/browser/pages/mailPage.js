export const TEST_MAIL_ACCOUNT = {
  fromAddress: 'shop@example.com',
  host: 'smtp.example.com',
  port: 465,
  username: 'shop',
  password: 'app-password',
};

/** Settings > Email, the email dialog, and the preview's mailer. */
export function createMailPage(page) {
  const clickButton = name =>
    page.getByRole('button', {name, exact: true}).last().click();
  const fillField = (label, text) =>
    page.getByLabel(label, {exact: true}).fill(text);

  return {
    sendTestEmail: () => clickButton('Send test email'),
    shareInstead: () => clickButton('Share instead'),

    async addAccount({fromAddress, host, username, password}) {
      await clickButton('Add mail account');
      await fillField('Sender address', fromAddress);
      await fillField('Outgoing mail server', host);
      await fillField('User name', username);
      await fillField('Password', password);
      await clickButton('Save');
    },

    async sendTo(address) {
      await fillField('Email address', address);
      await clickButton('Send');
    },

    /** `errorCode` is what the mailer throws from now on, or null. */
    setRefusal: errorCode =>
      page.evaluate(code => {
        window.tillwell.services.platform.mailer.errorCode = code;
      }, errorCode),

    getSentMessages: () =>
      page.evaluate(
        () => window.tillwell.services.platform.mailer.sentMessages,
      ),
  };
}
