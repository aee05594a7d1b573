import {simpleParser} from 'mailparser';
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';

export const SMTP_LOGIN = {username: 'shop', password: 'pässword 1'};

/** Returns one PEM text with a new key and its self-signed certificate for `localhost`. */
export function createLocalhostCertificate() {
  return execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-nodes', '-days', '1', '-keyout', '-'],
      ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1'],
      ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost'],
    ],
    {encoding: 'utf8', stdio: 'pipe'},
  );
}

/** A real SMTP server with implicit TLS on loopback. `options` are smtp-server's. */
export async function startSmtpServer(pem, options) {
  const messages = [];
  const loginAttempts = [];
  const server = new SMTPServer({
    secure: true,
    key: pem,
    cert: pem,
    closeTimeout: 1,
    disableReverseLookup: true,
    onAuth({method, username, password}, session, callback) {
      loginAttempts.push(method);
      const isValid =
        username === SMTP_LOGIN.username && password === SMTP_LOGIN.password;
      callback(isValid ? null : new Error('Bad login'), {user: username});
    },
    async onData(stream, {envelope}, callback) {
      const raw = Buffer.concat(await stream.toArray()).toString();
      messages.push({
        ...(await simpleParser(raw)),
        raw,
        recipients: envelope.rcptTo.map(({address}) => address),
      });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate is an error to the server, and expected here.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    loginAttempts,
    port: listener.address().port,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
