import {once} from 'node:events';
import {MAX_MAILS_PER_MINUTE} from '@tillwell/core';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {uploadShop} from './support/shop.js';
import {startTestServer} from './support/startTestServer.js';

const REFUSED_ADDRESS = 'unknown@example.test';
const MAIL = {
  to: 'customer@example.test',
  subject: 'Ihr Beleg für 9,99 €',
  body: 'Vielen Dank!',
  attachment: {
    name: 'Beleg.pdf',
    mimeType: 'application/pdf',
    contentBase64: Buffer.from([0, 255, 13, 10]).toString('base64'),
  },
};

const receivedMessages = [];
let smtpServer;
let server;
let shop;
let client;

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error('No such user') : null),
    async onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      receivedMessages.push({...(await simpleParser(stream)), recipients});
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Shop <shop@example.test>',
  });
  shop = await uploadShop(server);
});

beforeEach(async () => {
  receivedMessages.length = 0;
  ({client} = await shop.addRegister('cashier'));
});

afterAll(async () => {
  await server.stop();
  await new Promise(resolve => smtpServer.close(resolve));
});

test('delivers the text and the attachment unchanged', async () => {
  expect((await client.post('/mail', MAIL)).status).toBe(200);

  const [message] = receivedMessages;
  expect(message.recipients).toEqual([MAIL.to]);
  expect(message.from.value[0].address).toBe('shop@example.test');
  expect(message.subject).toBe(MAIL.subject);
  expect(message.text.trim()).toBe(MAIL.body);
  expect(message.attachments[0].filename).toBe(MAIL.attachment.name);
  expect(message.attachments[0].content.toString('base64')).toBe(
    MAIL.attachment.contentBase64,
  );
});

test('tells registers that it can send mail', async () => {
  expect((await client.get('/sync')).body.canSendMail).toBe(true);
});

test('answers 502 when the SMTP server refuses', async () => {
  const reply = await client.post('/mail', {...MAIL, to: REFUSED_ADDRESS});

  expect(reply).toMatchObject({status: 502, body: {code: 'mailRefused'}});
});

test('limits the mail of each device on its own', async () => {
  const replies = await Promise.all(
    Array.from({length: MAX_MAILS_PER_MINUTE + 2}, () =>
      client.post('/mail', MAIL),
    ),
  );

  expect(replies.filter(({status}) => status === 429)).toHaveLength(2);
  expect(receivedMessages).toHaveLength(MAX_MAILS_PER_MINUTE);
  expect((await shop.owner.client.post('/mail', MAIL)).status).toBe(200);
});
