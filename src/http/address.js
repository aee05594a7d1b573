import {DomainError, parseHostAddress} from '@tillwell/core';
import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

/** A name counts only where no public resolver answers for it. */
function isPrivateHostname(hostname) {
  return ipaddr.isValid(hostname)
    ? PRIVATE_RANGES.includes(ipaddr.process(hostname).range())
    : hostname === 'localhost' || hostname.endsWith('.local');
}

/** Returns the base URL of a typed address. Plain http must stay inside a private network. */
export function requireHostAddress(address) {
  const {url, hostname, isSecure} = parseHostAddress(address);
  if (!isSecure && !isPrivateHostname(hostname)) {
    throw new DomainError(
      'insecureAddress',
      `hostname ${hostname} is public and needs https`,
      {field: 'address'},
    );
  }
  return url;
}
