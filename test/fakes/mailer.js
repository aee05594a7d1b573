import {DomainError} from '@tillwell/core';

/** Records messages in `sentMessages`. Assign a DomainError code to `errorCode` to refuse them. */
export function createFakeMailer() {
  const mailer = {
    sentMessages: [],
    errorCode: null,
    async sendMail(account, message) {
      if (mailer.errorCode) {
        throw new DomainError(mailer.errorCode, 'mailer.errorCode is set');
      }
      mailer.sentMessages.push({...message, account});
    },
  };
  return mailer;
}
