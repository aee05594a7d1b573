import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;

const portField = z.coerce.number().int().min(0).max(65535);
const httpUrlField = z.url({protocol: /^https?$/});

const databaseFields = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
};

const serverSchema = z
  .object({
    ...databaseFields,
    HOST: z.string().default('0.0.0.0'),
    PORT: portField.default(5220),
    TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGIN: httpUrlField.transform(url => new URL(url).origin).optional(),
    SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(({SMTP_URL, MAIL_FROM}) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Required when SMTP_URL is set',
  });

function toCamelCase(variableName) {
  return variableName
    .toLowerCase()
    .replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

/** Returns the variables of `schema` with camel-case keys. An empty variable counts as unset. */
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return Object.fromEntries(
    Object.entries(result.data).map(([name, value]) => [
      toCamelCase(name),
      value,
    ]),
  );
}

/** Returns the settings that the maintenance commands need. */
export function loadDatabaseConfig(environment) {
  return parseEnvironment(z.object(databaseFields), environment);
}

export function loadServerConfig(environment) {
  return parseEnvironment(serverSchema, environment);
}
