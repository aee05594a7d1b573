import {DomainError, parseOrThrow} from '@tillwell/core';
import {getStore} from 'database/repositories/device';
import {mailAccountSchema, messageSchema} from './schemas';

/** The keychain holds the whole account, so a password is never stored apart from its host. */
const ACCOUNT_KEY = 'mailAccount';
/** As Base64 it fits the 10 MB that a server accepts in one request. */
const MAX_ATTACHMENT_MEGABYTES = 7;

export function createMailService(context, services) {
  const {keychain, files, mailer} = context.platform;

  async function readAccount() {
    return JSON.parse(await keychain.getItem(ACCOUNT_KEY));
  }

  async function writeAccount(account) {
    await keychain.setItem(ACCOUNT_KEY, JSON.stringify(account));
    context.changes.emit({origin: 'device'});
  }

  /** The stored password serves only the host and user name that it was typed for. */
  async function completeAccount(values) {
    const account = parseOrThrow(mailAccountSchema, values);
    if (account.password) {
      return account;
    }
    const stored = await readAccount();
    if (stored?.host !== account.host || stored.username !== account.username) {
      throw new DomainError('required', 'password is empty', {
        field: 'password',
      });
    }
    return {...account, password: stored.password};
  }

  async function readAttachment({path, name, mimeType}) {
    const size = await files.getSize(path);
    if (size > MAX_ATTACHMENT_MEGABYTES * 1e6) {
      throw new DomainError('attachmentTooLarge', `file has ${size} bytes`, {
        megabytes: MAX_ATTACHMENT_MEGABYTES,
      });
    }
    const bytes = await files.readBytes(path);
    return {name, mimeType, contentBase64: bytes.toString('base64')};
  }

  /** Sends by this device's SMTP account. `attachment` is `{name, mimeType, contentBase64}`. */
  async function sendWithAccount({actorId, attachment, ...values}) {
    await context.authorize(actorId, 'sell');
    const message = parseOrThrow(messageSchema, values);
    const account = await readAccount();
    if (!account) {
      throw new DomainError('smtpAccountMissing', 'No SMTP account is stored');
    }
    const {name} = await getStore(context.database);
    await mailer.sendMail(
      {...account, fromName: name},
      {...message, attachment},
    );
  }

  return {
    sendWithAccount,

    async canSendMail() {
      return (
        (await services.sync.canSendMail()) || (await readAccount()) !== null
      );
    },

    /** Returns `{account, isSentByServer}`; the account has no password. */
    async getMailSettings({actorId}) {
      await context.authorize(actorId, 'manageSettings');
      const storedAccount = await readAccount();
      const {password, ...account} = storedAccount ?? {};
      return {
        account: storedAccount && account,
        isSentByServer: await services.sync.canSendMail(),
      };
    },

    async saveAccount({actorId, values}) {
      await context.authorize(actorId, 'manageSettings');
      await writeAccount(await completeAccount(values));
    },

    async removeAccount({actorId}) {
      await context.authorize(actorId, 'manageSettings');
      await writeAccount(null);
    },

    /** Sends through the shop's server where there is one. `file` is optional. */
    async sendMail({actorId, file, ...values}) {
      await context.authorize(actorId, 'sell');
      const request = {
        actorId,
        ...parseOrThrow(messageSchema, values),
        attachment: file && (await readAttachment(file)),
      };
      await ((await services.sync.canSendMail())
        ? services.sync.sendMail(request)
        : sendWithAccount(request));
    },
  };
}
