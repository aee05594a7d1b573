import {
  bulkMutationSchema,
  ENDPOINTS,
  ERROR_STATUSES,
  errorReplySchema,
  groupBy,
  TABLE_SCHEMAS,
} from '@tillwell/core';
import {z} from 'zod';

const COMMON_ERROR_CODES = [
  'malformedRequest',
  'requestTooLarge',
  'tooManyRequests',
  'internalError',
  'unavailable',
];
const TOKEN_ERROR_CODES = ['unauthorized', 'forbidden', 'uploadInProgress'];

/** The summary of each endpoint, and the error codes that only it has. */
const OPERATIONS = {
  getHealth: {summary: 'Check that the host and its database answer'},
  createJoinCode: {summary: 'Create a join secret, voiding any earlier one'},
  joinDevice: {
    summary: 'Register a device; repeating the request repeats the reply',
    errorCodes: [
      'wrongJoinCode',
      'differentStore',
      'hostEmpty',
      'uploadInProgress',
    ],
  },
  listDevices: {summary: 'List the joined devices'},
  revokeDevice: {summary: 'Revoke a device', errorCodes: ['notFound']},
  logIn: {
    summary: 'Exchange a PIN for a session token',
    errorCodes: ['wrongPin', 'notFound', 'pinLocked'],
  },
  pullMutations: {summary: 'Read one page of the mutations after `since`'},
  pushMutations: {
    summary:
      'Store a batch; each element is validated as a Mutation on its own',
  },
  completeUpload: {summary: 'End the first upload, admitting other devices'},
  listRejections: {summary: 'List the mutations answered 403 or 422'},
  sendMail: {
    summary: 'Send one message over SMTP',
    errorCodes: ['mailRefused', 'mailNotConfigured'],
  },
};

const capitalize = text => text[0].toUpperCase() + text.slice(1);
const getSchemaUri = id => `#/components/schemas/${id}`;
const createJsonContent = id => ({
  'application/json': {schema: {$ref: getSchemaUri(id)}},
});

/** `io` is 'input' for requests, whose defaulted fields are optional, or 'output' for replies. */
function convertSchemas(entries, io) {
  const registry = z.registry();
  // A clone, since endpoints share schemas and a registry holds each schema once.
  entries.forEach(([id, schema]) =>
    registry.add(registry.has(schema) ? schema.clone() : schema, {id}),
  );
  const {schemas} = z.toJSONSchema(registry, {io, uri: getSchemaUri});
  return Object.fromEntries(
    Object.entries(schemas).map(([id, {$schema, $id, ...schema}]) => [
      id,
      schema,
    ]),
  );
}

function createComponentSchemas() {
  const endpoints = Object.entries(ENDPOINTS);
  const requestEntries = endpoints
    .filter(([, {body}]) => body)
    .map(([name, {body}]) => [`${capitalize(name)}Request`, body]);
  const replyEntries = [
    ...endpoints.map(([name, {reply}]) => [`${capitalize(name)}Reply`, reply]),
    ['ErrorReply', errorReplySchema],
    ['Mutation', bulkMutationSchema],
    ...Object.entries(TABLE_SCHEMAS).map(([table, schema]) => [
      `${capitalize(table)}Row`,
      schema,
    ]),
  ];
  return {
    ...convertSchemas(requestEntries, 'input'),
    ...convertSchemas(replyEntries, 'output'),
  };
}

function createParameters(schema, location) {
  const {properties = {}, required = []} = schema
    ? z.toJSONSchema(schema, {io: 'input'})
    : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function createErrorResponses(name, {permission, body, query, params}) {
  const errorCodes = [
    ...COMMON_ERROR_CODES,
    ...(permission ? TOKEN_ERROR_CODES : []),
    ...(body || query || params ? ['invalidRequest'] : []),
    ...(OPERATIONS[name].errorCodes ?? []),
  ];
  return Object.fromEntries(
    [...groupBy(errorCodes, code => ERROR_STATUSES[code])].map(
      ([status, codes]) => [
        status,
        {
          description: codes.join(', '),
          content: createJsonContent('ErrorReply'),
        },
      ],
    ),
  );
}

function describeAccess({permission, needsUser}) {
  if (!permission) {
    return 'Needs no token.';
  }
  const token = needsUser ? 'a session token' : 'a device or session token';
  return `Needs ${token} with the permission "${permission}".`;
}

function createOperation(name, endpoint) {
  return {
    operationId: name,
    summary: OPERATIONS[name].summary,
    description: describeAccess(endpoint),
    security: endpoint.permission ? [{bearerToken: []}] : [],
    parameters: [
      ...createParameters(endpoint.params, 'path'),
      ...createParameters(endpoint.query, 'query'),
    ],
    requestBody: endpoint.body && {
      required: true,
      content: createJsonContent(`${capitalize(name)}Request`),
    },
    responses: {
      200: {
        description: 'Success',
        content: createJsonContent(`${capitalize(name)}Reply`),
      },
      ...createErrorResponses(name, endpoint),
    },
  };
}

/** Describes ENDPOINTS and their zod schemas as OpenAPI 3.1. */
export function createOpenApiDocument() {
  const paths = {};
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: createOperation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Tillwell sync API',
      version: '1.0.0',
      description:
        'Served by the Express server and by a tablet in server mode. The description of an error response lists its codes.',
    },
    paths,
    components: {
      securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      schemas: createComponentSchemas(),
    },
  };
}
