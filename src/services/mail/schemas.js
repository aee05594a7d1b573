import {createTextField, emailField, nameField} from '@tillwell/core';
import {z} from 'zod';
import {hostField, portField} from '../networkFields';

export const IMPLICIT_TLS_PORT = 465;

const MAX_BODY_LENGTH = 10000;

const addressField = emailField.unwrap().min(1, 'required');

/** An empty `password` keeps the stored one. */
export const mailAccountSchema = z.object({
  fromAddress: addressField,
  host: hostField,
  port: portField,
  username: nameField,
  password: z.string().max(1000, 'tooLong'),
});

export const messageSchema = z.object({
  to: addressField,
  subject: nameField.transform(text => text.replace(/\s+/g, ' ')),
  body: createTextField(MAX_BODY_LENGTH),
});
