import {DomainError} from '@tillwell/core';
import {Buffer} from 'buffer';
import {buildMimeMessage, encodeBase64} from './mimeMessage';
import {createConnectionError, createSession} from './session';

const REPLY_TIMEOUT_MS = 15000;
/** Adds time for the upload of a message, at the speed of a poor mobile connection. */
const MIN_UPLOAD_BYTES_PER_MS = 20;
const MAX_SHOWN_REPLY_LENGTH = 200;
// A device has no host name, and RFC 5321 allows an address literal instead.
const CLIENT_NAME = '[127.0.0.1]';
const ENVELOPE_ADDRESS_PATTERN = /^[^\s<>@]+@[^\s<>@]+$/;

/** Codes 2xx and 3xx let the dialogue go on; `errorCode` describes any other. */
function assertAccepted({code, lines}, errorCode = 'smtpRefused') {
  if (code >= 400) {
    const reply = `${code} ${lines.join(' ')}`.slice(0, MAX_SHOWN_REPLY_LENGTH);
    throw new DomainError(errorCode, `SMTP server replied ${reply}`, {reply});
  }
}

function createLoginCommands({username, password}, extensions) {
  const offersPlain = extensions.some(line => /^AUTH\b.*\bPLAIN\b/i.test(line));
  return offersPlain
    ? [`AUTH PLAIN ${encodeBase64(`\0${username}\0${password}`)}`]
    : ['AUTH LOGIN', encodeBase64(username), encodeBase64(password)];
}

async function deliverMessage(session, {account, to, content, timeoutMs}) {
  async function sendCommand(command, errorCode) {
    const reply = await session.exchange(command, timeoutMs);
    assertAccepted(reply, errorCode);
    return reply;
  }

  assertAccepted(await session.readReply(timeoutMs));
  const {lines: extensions} = await sendCommand(`EHLO ${CLIENT_NAME}`);
  for (const command of createLoginCommands(account, extensions)) {
    await sendCommand(command, 'smtpLoginRefused');
  }
  await sendCommand(`MAIL FROM:<${account.fromAddress}>`);
  await sendCommand(`RCPT TO:<${to}>`, 'smtpRecipientRefused');
  await sendCommand('DATA');
  assertAccepted(
    await session.exchange(
      `${content}\r\n.`,
      timeoutMs + content.length / MIN_UPLOAD_BYTES_PER_MS,
    ),
  );
}

/** Sends mail over implicit TLS, which is all that the device's sockets support. */
export function createSmtpMailer(
  {sockets, clock, random},
  {timeoutMs = REPLY_TIMEOUT_MS} = {},
) {
  return {
    /**
     * `account` is `{host, port, username, password, fromAddress, fromName}`, and
     * `message` is `{to, subject, body, attachment}`.
     */
    async sendMail(account, message) {
      const {host, port, fromAddress, fromName} = account;
      const {to} = message;
      if (
        ![fromAddress, to].every(text => ENVELOPE_ADDRESS_PATTERN.test(text))
      ) {
        throw new DomainError('invalidEmail', 'fromAddress or to is invalid');
      }
      const content = buildMimeMessage({
        ...message,
        id: Buffer.from(random.getBytes(16)).toString('hex'),
        time: clock.getTime(),
        from: {name: fromName, address: fromAddress},
      });
      const socket = await sockets
        .connect({host, port, isSecure: true, timeoutMs})
        .catch(error => Promise.reject(createConnectionError(error.message)));
      try {
        const session = createSession(socket);
        await deliverMessage(session, {account, to, content, timeoutMs});
        socket.end('QUIT\r\n');
      } catch (error) {
        socket.destroy();
        throw error;
      }
    },
  };
}
