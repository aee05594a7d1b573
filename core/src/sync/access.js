import {DomainError} from '../errors.js';
import {hasPermission, isActiveRecord} from '../permissions.js';
import {SESSION_LIFETIME_MS} from './limits.js';

/*
 * A bearer token is `deviceId~credential` or `deviceId~userId~expiresAt~signature`.
 * A host passes in `hashText(text)`, the hex SHA-256, and `signText(text)`, the
 * hex HMAC-SHA256 under its secret.
 */

export const CREDENTIAL_BYTE_COUNT = 32;
export const CREDENTIAL_PATTERN = /^[0-9a-f]{64}$/;

const AUTHORIZATION_PATTERN =
  /^Bearer ([\w:.-]{1,80})~(?:([\w:.-]{1,80})~(\d{1,15})~)?([0-9a-f]{64})$/;

function createUnauthorizedError(message) {
  return new DomainError('unauthorized', message);
}

export function formatDeviceToken({deviceId, credential}) {
  return `${deviceId}~${credential}`;
}

/** Covers the credential, so that a device that joins again starts with no session. */
function signSession({device, userId, expiresAt}, signText) {
  return signText(
    [device.id, userId, expiresAt, device.credentialHash].join('~'),
  );
}

export function createSessionToken({device, userId, now, signText}) {
  const expiresAt = now + SESSION_LIFETIME_MS;
  const signature = signSession({device, userId, expiresAt}, signText);
  return [device.id, userId, expiresAt, signature].join('~');
}

/** Returns the unverified token of an Authorization header. `userId` is null for a device credential. */
export function parseAuthorization(header) {
  const match = AUTHORIZATION_PATTERN.exec(header ?? '');
  if (!match) {
    throw createUnauthorizedError('The bearer token is missing or malformed');
  }
  const [, deviceId, userId = null, expiresAt, secret] = match;
  return {deviceId, userId, expiresAt: Number(expiresAt), secret};
}

/** Compares hashes, so the time taken says nothing about the expected secret. */
function isTokenValid({token, device, user, now, hashText, signText}) {
  if (token.userId === null) {
    return hashText(token.secret) === device.credentialHash;
  }
  const signature = signSession({...token, device}, signText);
  return (
    hashText(token.secret) === hashText(signature) &&
    token.expiresAt > now &&
    isActiveRecord(user)
  );
}

/**
 * Checks a parsed `token` against the stored `device`, `user` (either may be null)
 * and `host`, then against the `endpoint`. Returns `{deviceId, userId, role}`.
 */
export function authorizeRequest({endpoint, host, ...credentials}) {
  const {token, device, user} = credentials;
  if (!device || device.revokedAt !== null || !isTokenValid(credentials)) {
    throw createUnauthorizedError('The token is invalid, expired or revoked');
  }
  if (host.uploaderId && host.uploaderId !== device.id) {
    throw new DomainError('uploadInProgress', 'The first upload is incomplete');
  }
  // No user exists on the host until the first upload has delivered one.
  const deviceRole = host.uploaderId ? 'owner' : 'cashier';
  const role = token.userId === null ? deviceRole : user.role;
  if (
    (endpoint.needsUser && token.userId === null) ||
    !hasPermission(role, endpoint.permission)
  ) {
    throw new DomainError(
      'forbidden',
      `The route needs a user with permission "${endpoint.permission}"`,
    );
  }
  return {deviceId: device.id, userId: token.userId, role};
}
