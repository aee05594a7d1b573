import {DomainError} from '../errors.js';
import {createJoinSecret} from './joinCodes.js';
import {JOIN_CODE_LIFETIME_MS, MAX_JOIN_FAILURES} from './limits.js';

/*
 * A host keeps one state row, which it locks while it decides:
 *   host: {storeId, epoch, uploaderId, lastRegisterNumber, joinSecretHash, joinExpiresAt, joinFailureCount}
 * `storeId` is null on an empty server, and `uploaderId` is the device whose first upload is incomplete.
 *   device: {id, name, credentialHash, registerNumber, joinedAt, revokedAt}
 */

/** After a loss of data, this many register numbers may be in use without the host's knowledge. */
export const REGISTER_NUMBER_GAP = 10;

export const NO_JOIN_CODE = {
  joinSecretHash: null,
  joinExpiresAt: null,
  joinFailureCount: 0,
};

/** Returns the `secret` to show and the `hostChanges` to store. It replaces any earlier code. */
export function planJoinCode({now, getRandomBytes, hashText}) {
  const secret = createJoinSecret(getRandomBytes);
  const expiresAt = now + JOIN_CODE_LIFETIME_MS;
  return {
    secret,
    expiresAt,
    hostChanges: {
      joinSecretHash: hashText(secret),
      joinExpiresAt: expiresAt,
      joinFailureCount: 0,
    },
  };
}

/** Returns the `hostChanges` for a host whose data may lack what its devices hold. */
export function planNewEpoch({host, epoch}) {
  return {
    ...NO_JOIN_CODE,
    epoch,
    lastRegisterNumber: host.lastRegisterNumber + REGISTER_NUMBER_GAP,
  };
}

function createRefusal(code, message, hostChanges = {}) {
  return {error: new DomainError(code, message), hostChanges};
}

function checkSecret({request, host, now, hashText}) {
  const isCodeActive =
    host.joinSecretHash !== null &&
    now < host.joinExpiresAt &&
    host.joinFailureCount < MAX_JOIN_FAILURES;
  if (isCodeActive && hashText(request.secret) === host.joinSecretHash) {
    return null;
  }
  return createRefusal(
    'wrongJoinCode',
    'secret is wrong, used or expired',
    isCodeActive ? {joinFailureCount: host.joinFailureCount + 1} : {},
  );
}

function checkStore({request, host}) {
  if (host.uploaderId && host.uploaderId !== request.deviceId) {
    return createRefusal('uploadInProgress', 'The first upload is incomplete');
  }
  if (request.storeId === null && (host.storeId === null || host.uploaderId)) {
    return createRefusal('hostEmpty', 'The first device must bring a store');
  }
  if (request.storeId && host.storeId && request.storeId !== host.storeId) {
    return createRefusal('differentStore', 'The host serves another storeId');
  }
  return null;
}

/** A device that brings its orders keeps its number. Any other would print from 0001 again. */
function chooseRegisterNumber({request, devices}, lastRegisterNumber) {
  const {storeId, deviceId, registerNumber} = request;
  const isTaken = devices.some(
    device =>
      device.id !== deviceId && device.registerNumber === registerNumber,
  );
  return storeId && registerNumber && !isTaken
    ? registerNumber
    : lastRegisterNumber + 1;
}

function createJoinReply(host, device) {
  return {
    epoch: host.epoch,
    storeId: host.storeId,
    registerNumber: device.registerNumber,
    isUploadRequired: host.uploaderId === device.id,
  };
}

function admitDevice(join) {
  const {request, host, now, hashText} = join;
  const lastRegisterNumber = Math.max(
    host.lastRegisterNumber,
    request.storeId ? request.lastRegisterNumber : 0,
  );
  const device = {
    id: request.deviceId,
    name: request.name,
    credentialHash: hashText(request.credential),
    registerNumber: chooseRegisterNumber(join, lastRegisterNumber),
    joinedAt: now,
    revokedAt: null,
  };
  const hostChanges = {
    ...NO_JOIN_CODE,
    storeId: host.storeId ?? request.storeId,
    uploaderId: host.storeId === null ? device.id : host.uploaderId,
    lastRegisterNumber: Math.max(lastRegisterNumber, device.registerNumber),
  };
  const reply = createJoinReply({...host, ...hostChanges}, device);
  return {hostChanges, device, reply};
}

/**
 * Decides `POST /devices` from `{request, host, devices, now, hashText}`. The caller
 * stores `hostChanges` (may be empty), upserts `device` if present and commits.
 * Only then does it throw `error` if present, or send `reply`.
 */
export function planJoin(join) {
  const {request, host, devices, hashText} = join;
  const stored = devices.find(device => device.id === request.deviceId);
  const isRepeat =
    stored?.revokedAt === null &&
    stored.credentialHash === hashText(request.credential);
  if (isRepeat) {
    return {hostChanges: {}, reply: createJoinReply(host, stored)};
  }
  return checkSecret(join) ?? checkStore(join) ?? admitDevice(join);
}
