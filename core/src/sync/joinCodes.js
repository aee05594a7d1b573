import {DomainError} from '../errors.js';

// Crockford's base 32, which leaves out the letters that look like digits.
const SECRET_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_LENGTH = 8;
export const JOIN_SECRET_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

const MAX_ADDRESS_LENGTH = 300;
const MAX_PORT = 65535;
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:.]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/?$/i;

export function createJoinSecret(getRandomBytes) {
  return Array.from(
    getRandomBytes(SECRET_LENGTH),
    byte => SECRET_ALPHABET[byte % SECRET_ALPHABET.length],
  ).join('');
}

/** Parses `[http[s]://]host[:port][/path]` into `{url, hostname, port, isSecure}`. The default is http. */
export function parseHostAddress(text) {
  const match =
    text.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.exec(text.trim());
  const [, scheme = 'http', host, port, path] = match || [];
  if (!match || Number(port) === 0 || Number(port) > MAX_PORT) {
    throw new DomainError(
      'invalidAddress',
      'address is not of the form [http[s]://]host[:port][/path]',
      {field: 'address'},
    );
  }
  const origin = `${scheme}://${host}`.toLowerCase();
  return {
    url: `${origin}${port ? `:${Number(port)}` : ''}${path}`,
    hostname: host.toLowerCase().replace(/[[\]]/g, ''),
    port: port ? Number(port) : null,
    isSecure: origin.startsWith('https:'),
  };
}

/** For example `K7QM-2XPD@192.168.1.20:8470` or `K7QM-2XPD@https://pos.example.com`. */
export function formatJoinCode({secret, address}) {
  const shortAddress = parseHostAddress(address).url.replace('http://', '');
  return `${secret.slice(0, 4)}-${secret.slice(4)}@${shortAddress}`;
}

/** Returns `{secret, address}`. Letter case, spaces and look-alike letters in the secret do not matter. */
export function parseJoinCode(code) {
  const [secretText, addressText, ...rest] = code.replace(/\s/g, '').split('@');
  const secret = secretText
    .toUpperCase()
    .replace(/-/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!addressText || rest.length > 0 || !JOIN_SECRET_PATTERN.test(secret)) {
    throw new DomainError(
      'invalidJoinCode',
      'code is not of the form SECRET@address',
      {field: 'code'},
    );
  }
  return {secret, address: parseHostAddress(addressText).url};
}
