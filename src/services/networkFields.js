import {z} from 'zod';

/** A host name or an IPv4 address, without scheme, port or path. */
export const hostField = z
  .string('required')
  .trim()
  .min(1, 'required')
  .regex(/^[a-z\d]([a-z\d.-]{0,251}[a-z\d])?$/i, 'invalidHostName');

export const portField = z
  .int('invalidPortNumber')
  .min(1, 'invalidPortNumber')
  .max(65535, 'invalidPortNumber');
