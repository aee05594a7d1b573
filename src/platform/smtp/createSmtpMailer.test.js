/** @jest-environment node */
import {randomBytes} from 'node:crypto';
import {createFakeClock} from 'test/fakes/clock';
import {
  createLocalhostCertificate,
  SMTP_LOGIN,
  startSmtpServer,
} from 'test/fakes/smtpServer';
import {createNodeSockets} from 'test/fakes/sockets';
import {createSmtpMailer} from './createSmtpMailer';

const SHORT_TIMEOUT_MS = 500;
const pem = createLocalhostCertificate();
const trustingSockets = createNodeSockets({certificateAuthority: pem});
let server;

function sendMail({
  account,
  message,
  sockets = trustingSockets,
  timeoutMs,
} = {}) {
  const clock = createFakeClock(Date.UTC(2026, 2, 10, 12));
  const random = {getBytes: randomBytes};
  return createSmtpMailer({sockets, clock, random}, {timeoutMs}).sendMail(
    {
      host: 'localhost',
      port: server.port,
      fromAddress: 'shop@example.com',
      fromName: 'Café Müller',
      ...SMTP_LOGIN,
      ...account,
    },
    {to: 'ada@example.com', subject: 'Receipt', body: 'Thanks', ...message},
  );
}

function createRefusal(responseCode, text) {
  return (...args) =>
    args.at(-1)(Object.assign(new Error(text), {responseCode}));
}

afterEach(() => server.close());

describe('with a server that accepts mail', () => {
  beforeEach(async () => {
    server = await startSmtpServer(pem);
  });

  test('the sender, subject and body arrive unchanged', async () => {
    const message = {subject: 'Beleg für 12,50 €', body: 'Grüße\n.\n.Ende'};

    await sendMail({message});

    expect(server.messages).toMatchObject([
      {
        recipients: ['ada@example.com'],
        from: {value: [{name: 'Café Müller', address: 'shop@example.com'}]},
        date: new Date('2026-03-10T12:00:00Z'),
        subject: message.subject,
        text: message.body,
      },
    ]);
  });

  test('an attachment keeps its bytes and its name', async () => {
    const content = randomBytes(300000);
    const name = 'Umsätze "März".pdf';

    await sendMail({
      message: {
        attachment: {
          name,
          mimeType: 'application/pdf',
          contentBase64: content.toString('base64'),
        },
      },
    });

    const [attachment] = server.messages[0].attachments;
    expect(attachment.filename).toBe(name);
    expect(attachment.content.equals(content)).toBe(true);
  });

  test('a long name, subject and body are folded into short lines', async () => {
    await sendMail({
      account: {fromName: '漢'.repeat(200)},
      message: {subject: '漢'.repeat(200), body: '漢'.repeat(10000)},
    });

    const lengths = server.messages[0].raw
      .split('\r\n')
      .map(line => line.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(100);
  });

  test('a line break in the subject, sender or file name adds no header', async () => {
    const text = 'Hi\r\nBcc: eve@example.com';

    await sendMail({
      account: {fromName: text},
      message: {
        subject: text,
        attachment: {name: text, mimeType: 'text/csv', contentBase64: 'YQ=='},
      },
    });

    expect(server.messages[0].raw).not.toContain('Bcc');
  });

  test.each([
    {mimeType: 'text/csv\r\nBcc: eve', contentBase64: 'YQ=='},
    {mimeType: 'text/csv', contentBase64: 'YQ==\r\n.\r\nRSET'},
  ])('a line break in an attachment is refused: %j', async fields => {
    await expect(
      sendMail({message: {attachment: {name: 'a.csv', ...fields}}}),
    ).rejects.toThrow('malformed');
  });

  test.each([
    {message: {to: 'ada@example.com>\r\nRCPT TO:<eve@example.com'}},
    {message: {to: 'ada@example.com\n'}},
    {account: {fromAddress: 'shop@example.com\r\nBcc: eve'}},
  ])('a line break in an address is refused: %j', async request => {
    await expect(sendMail(request)).rejects.toMatchObject({
      code: 'invalidEmail',
    });
  });

  test('a wrong password is reported as a refused login', async () => {
    await expect(sendMail({account: {password: 'x'}})).rejects.toMatchObject({
      code: 'smtpLoginRefused',
    });
  });

  test.each([
    ['an untrusted certificate', {sockets: createNodeSockets()}],
    ['a certificate of another host', {account: {host: '127.0.0.1'}}],
  ])('the password is not sent to %s', async (description, request) => {
    await expect(sendMail(request)).rejects.toMatchObject({
      code: 'smtpUnreachable',
    });
    expect(server.loginAttempts).toEqual([]);
  });
});

test('a server without AUTH PLAIN gets AUTH LOGIN', async () => {
  server = await startSmtpServer(pem, {authMethods: ['LOGIN']});

  await sendMail();

  expect(server.loginAttempts).toEqual(['LOGIN']);
  expect(server.messages).toHaveLength(1);
});

test.each([
  ['onConnect', 554, 'smtpRefused'],
  ['onMailFrom', 451, 'smtpRefused'],
  ['onRcptTo', 550, 'smtpRecipientRefused'],
])('a refusal in %s carries the reply', async (hook, responseCode, code) => {
  server = await startSmtpServer(pem, {
    [hook]: createRefusal(responseCode, 'Not today'),
  });

  await expect(sendMail()).rejects.toMatchObject({
    code,
    details: {reply: `${responseCode} Not today`},
  });
});

test('a refusal after the upload is no success', async () => {
  const refuse = createRefusal(552, 'Too large');
  server = await startSmtpServer(pem, {
    onData: (stream, session, callback) =>
      stream.resume().on('end', () => refuse(callback)),
  });

  await expect(sendMail()).rejects.toMatchObject({code: 'smtpRefused'});
});

test.each(['onConnect', 'onRcptTo', 'onData'])(
  'a server that stalls in %s times out',
  async hook => {
    server = await startSmtpServer(pem, {[hook]: () => {}});

    await expect(sendMail({timeoutMs: SHORT_TIMEOUT_MS})).rejects.toMatchObject(
      {
        code: 'smtpUnreachable',
      },
    );
  },
);

test('a STARTTLS port is reported as no secure connection', async () => {
  server = await startSmtpServer(pem, {secure: false});

  await expect(sendMail()).rejects.toMatchObject({code: 'smtpUnreachable'});
});

test('a connection that drops ends the dialogue', async () => {
  server = await startSmtpServer(pem, {onRcptTo: () => server.close()});

  await expect(sendMail()).rejects.toMatchObject({
    code: expect.stringMatching(/^smtp/),
  });
  expect(server.messages).toEqual([]);
});
