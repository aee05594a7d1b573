import {MAX_MAIL_BODY_BYTES, MAX_SYNC_BODY_BYTES} from './limits.js';
import {
  deviceListReplySchema,
  deviceParamsSchema,
  epochReplySchema,
  healthReplySchema,
  joinCodeReplySchema,
  joinReplySchema,
  joinRequestSchema,
  loginReplySchema,
  loginRequestSchema,
  mailRequestSchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  rejectionListReplySchema,
} from './messages.js';

/**
 * The API of both hosts; success is always 200. `permission` is null for a route
 * that takes no token, and `needsUser` refuses a bare device credential.
 * A body is limited to `maxBodyBytes`, or else to MAX_SMALL_BODY_BYTES.
 */
export const ENDPOINTS = {
  getHealth: {
    method: 'GET',
    path: '/health',
    permission: null,
    reply: healthReplySchema,
  },
  createJoinCode: {
    method: 'POST',
    path: '/join-codes',
    permission: 'manageDevices',
    needsUser: true,
    reply: joinCodeReplySchema,
  },
  joinDevice: {
    method: 'POST',
    path: '/devices',
    permission: null,
    body: joinRequestSchema,
    reply: joinReplySchema,
  },
  listDevices: {
    method: 'GET',
    path: '/devices',
    permission: 'manageDevices',
    needsUser: true,
    reply: deviceListReplySchema,
  },
  revokeDevice: {
    method: 'DELETE',
    path: '/devices/:deviceId',
    permission: 'manageDevices',
    needsUser: true,
    params: deviceParamsSchema,
    reply: epochReplySchema,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    permission: 'sell',
    body: loginRequestSchema,
    reply: loginReplySchema,
  },
  pullMutations: {
    method: 'GET',
    path: '/sync',
    permission: 'sell',
    query: pullQuerySchema,
    reply: pullReplySchema,
  },
  pushMutations: {
    method: 'POST',
    path: '/sync',
    permission: 'sell',
    body: pushRequestSchema,
    maxBodyBytes: MAX_SYNC_BODY_BYTES,
    reply: pushReplySchema,
  },
  completeUpload: {
    method: 'POST',
    path: '/sync/upload-completion',
    permission: 'sell',
    reply: epochReplySchema,
  },
  listRejections: {
    method: 'GET',
    path: '/rejected-mutations',
    permission: 'resolveReviews',
    needsUser: true,
    reply: rejectionListReplySchema,
  },
  sendMail: {
    method: 'POST',
    path: '/mail',
    permission: 'sell',
    needsUser: true,
    body: mailRequestSchema,
    maxBodyBytes: MAX_MAIL_BODY_BYTES,
    reply: epochReplySchema,
  },
};
