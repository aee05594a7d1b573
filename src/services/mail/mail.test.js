import {createTestShop} from 'test/createTestShop';

const ACCOUNT = {
  fromAddress: 'shop@example.com',
  host: 'smtp.example.com',
  port: 465,
  username: 'shop',
  password: 'app-password',
};

let shop;
let mail;
let sentMessages;

const saveAccount = (values, actorId = shop.ownerId) =>
  mail.saveAccount({actorId, values: {...ACCOUNT, ...values}});

const sendMail = request =>
  mail.sendMail({
    actorId: shop.ownerId,
    to: 'ada@example.com',
    subject: 'Receipt',
    body: 'Thanks',
    ...request,
  });

async function writeFile(content) {
  const {files} = shop.platform;
  const path = `${files.cacheDirectory}/report.csv`;
  await files.writeFile(path, content);
  return {path, name: 'report.csv', mimeType: 'text/csv'};
}

beforeEach(async () => {
  shop = await createTestShop();
  ({mail} = shop.services);
  ({sentMessages} = shop.platform.mailer);
  await saveAccount();
});

test('a cashier sends a file from the shop’s account', async () => {
  await sendMail({
    actorId: await shop.addUser('cashier'),
    file: await writeFile('a'),
  });

  expect(sentMessages).toEqual([
    {
      account: {...ACCOUNT, fromName: 'Test Shop'},
      to: 'ada@example.com',
      subject: 'Receipt',
      body: 'Thanks',
      attachment: {
        name: 'report.csv',
        mimeType: 'text/csv',
        contentBase64: 'YQ==',
      },
    },
  ]);
});

test('a client sends through its server', async () => {
  const {sync} = shop.services;
  sync.canSendMail = async () => true;
  sync.sendMail = jest.fn();

  await sendMail();

  expect(sync.sendMail).toHaveBeenCalledWith(
    expect.objectContaining({to: 'ada@example.com'}),
  );
  expect(sentMessages).toEqual([]);
});

test('sending is refused once the account is removed', async () => {
  await mail.removeAccount({actorId: shop.ownerId});

  expect(await mail.canSendMail()).toBe(false);
  await expect(sendMail()).rejects.toMatchObject({code: 'smtpAccountMissing'});
});

test('the settings omit the password', async () => {
  const {account} = await mail.getMailSettings({actorId: shop.ownerId});

  expect(account).toEqual({...ACCOUNT, password: undefined});
});

test('only the keychain stores the password', () => {
  const holdsPassword = ({items}) =>
    [...items.values()].some(value => value.includes(ACCOUNT.password));

  expect(holdsPassword(shop.platform.keychain)).toBe(true);
  expect(holdsPassword(shop.platform.keyValueStorage)).toBe(false);
});

test('an empty password keeps the stored one', async () => {
  await saveAccount({fromAddress: 'till@example.com', password: ''});

  await sendMail();

  expect(sentMessages[0].account.password).toBe(ACCOUNT.password);
});

test('another host needs the password again', async () => {
  await expect(
    saveAccount({host: 'mail.example.org', password: ''}),
  ).rejects.toMatchObject({code: 'required', details: {field: 'password'}});
});

test('a manager may not change the account', async () => {
  await expect(
    saveAccount({}, await shop.addUser('manager')),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test('a line break in the subject becomes a space', async () => {
  await sendMail({subject: 'Hi\r\nBcc: eve@example.com'});

  expect(sentMessages[0].subject).toBe('Hi Bcc: eve@example.com');
});

test.each(['ada@example.com\r\nBcc: eve@example.com', 'a@b.de, c@d.de', 'ada'])(
  'the address %j is refused',
  async to => {
    await expect(sendMail({to})).rejects.toMatchObject({code: 'invalidEmail'});
  },
);

test('an attachment past the limit is refused', async () => {
  const file = await writeFile(Buffer.alloc(7_000_001));

  await expect(sendMail({file})).rejects.toMatchObject({
    code: 'attachmentTooLarge',
  });
});
