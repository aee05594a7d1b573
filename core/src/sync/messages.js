import {z} from 'zod';
import {ROLES} from '../permissions.js';
import {
  countField,
  createTextField,
  emailField,
  idField,
  makeOptional,
  nameField,
  optionalIdField,
  pinField,
  timestampField,
} from '../schemas/fields.js';
import {bulkMutationSchema, RECORD_TABLES} from '../schemas/mutations.js';
import {RECORD_SCHEMAS} from '../schemas/records.js';
import {CREDENTIAL_PATTERN} from './access.js';
import {JOIN_SECRET_PATTERN} from './joinCodes.js';
import {MAX_BATCH_MUTATIONS} from './limits.js';

const MAX_CLAIMED_REGISTER_NUMBER = 99_999;

/** Every successful reply carries the store's epoch. */
export const epochReplySchema = z.object({epoch: idField});

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  // `pinLocked`: the end of the lock by the host's clock, and the time until then.
  lockedUntil: timestampField.optional(),
  remainingMs: z.int().optional(),
  // `wrongPin`: the number of tries left.
  count: z.int().optional(),
});

export const healthReplySchema = epochReplySchema.extend({
  status: z.literal('ok'),
});

export const joinCodeReplySchema = epochReplySchema.extend({
  secret: z.string().regex(JOIN_SECRET_PATTERN),
  expiresAt: timestampField,
});

export const joinRequestSchema = z.object({
  secret: z.string().regex(JOIN_SECRET_PATTERN),
  deviceId: idField,
  credential: z.string().regex(CREDENTIAL_PATTERN),
  name: nameField,
  // The store that the device holds and wants to keep, and its register number there.
  storeId: optionalIdField,
  registerNumber: makeOptional(z.int().min(1).max(MAX_CLAIMED_REGISTER_NUMBER)),
  lastRegisterNumber: z
    .int()
    .min(0)
    .max(MAX_CLAIMED_REGISTER_NUMBER)
    .default(0),
});

export const joinReplySchema = epochReplySchema.extend({
  storeId: idField,
  registerNumber: countField,
  isUploadRequired: z.boolean(),
});

export const deviceParamsSchema = z.object({deviceId: idField});

export const deviceListReplySchema = epochReplySchema.extend({
  devices: z.array(
    z.object({
      id: idField,
      name: nameField,
      registerNumber: countField,
      joinedAt: timestampField,
      revokedAt: timestampField.nullable(),
    }),
  ),
});

export const loginRequestSchema = z.object({userId: idField, pin: pinField});

export const loginReplySchema = epochReplySchema.extend({
  token: z.string(),
  user: z.object({id: idField, name: nameField, role: z.enum(ROLES)}),
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_BATCH_MUTATIONS)
    .default(MAX_BATCH_MUTATIONS),
});

export const pullReplySchema = epochReplySchema.extend({
  // In `syncedAt` order. A record appears only in the mutation of its current version.
  mutations: z.array(bulkMutationSchema),
  // The `syncedAt` of the last mutation, or `since` for an empty page.
  cursor: z.int().min(0),
  // The number of mutations after `cursor`.
  remainingCount: z.int().min(0),
  lastRegisterNumber: countField,
  canSendMail: z.boolean(),
});

export const pushRequestSchema = z.object({
  // True for history that the host lacks: the first upload, or after a new epoch.
  isRecovery: z.boolean().default(false),
  // Unless the host has stored all of these mutations, it answers the whole batch with 424.
  prerequisiteIds: z.array(idField).max(MAX_BATCH_MUTATIONS).default([]),
  // Each is validated on its own, so that a bad one blocks no other.
  mutations: z.array(z.looseObject({id: idField})).max(MAX_BATCH_MUTATIONS),
});

export const pushReplySchema = epochReplySchema.extend({
  // One per mutation, in request order. 200 and 409 are stored; 403, 422 and 424 are not.
  results: z.array(
    z.object({
      id: idField,
      status: z.literal([200, 403, 409, 422, 424]),
      code: z.string().optional(),
      message: z.string().optional(),
    }),
  ),
  // A pull from `since` up to `cursor` would return only the mutations just stored.
  storedRange: z
    .object({since: z.int().min(0), cursor: z.int().min(0)})
    .optional(),
  // The stored version of each pushed record that differs from it.
  records: z.object(
    Object.fromEntries(
      RECORD_TABLES.map(table => [
        table,
        z.array(RECORD_SCHEMAS[table]).optional(),
      ]),
    ),
  ),
});

export const rejectionListReplySchema = epochReplySchema.extend({
  // Newest first. `type`, `userId` and `amount` are null where they were unreadable.
  rejections: z.array(
    z.object({
      id: idField,
      deviceId: idField,
      status: z.literal([403, 422]),
      code: z.string(),
      message: z.string(),
      type: z.string().nullable(),
      userId: idField.nullable(),
      amount: z.int().nullable(),
      createdAt: timestampField,
      rejectedAt: timestampField,
    }),
  ),
});

const headerTextField = createTextField(300)
  .min(1)
  .regex(/^[^\r\n]*$/, 'invalidCharacter');

export const mailRequestSchema = z.object({
  to: emailField.unwrap().min(1),
  subject: headerTextField,
  body: createTextField(100_000),
  attachment: makeOptional(
    z.object({
      name: headerTextField,
      mimeType: z.enum(['application/pdf', 'image/png', 'text/csv']),
      contentBase64: z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/),
    }),
  ),
});
