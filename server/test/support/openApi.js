import {readFileSync} from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import {parse} from 'yaml';
import {OPENAPI_PATH} from '../../dev/paths.cjs';

const description = parse(readFileSync(OPENAPI_PATH, 'utf8'));
const ajv = addFormats(new Ajv({strict: false})).addSchema(description, 'api');

const UNKNOWN_ROUTE_RESPONSES = {
  404: {
    description: 'notFound',
    content: {
      'application/json': {schema: {$ref: '#/components/schemas/ErrorReply'}},
    },
  },
};

function findResponses(method, path) {
  const [pathname] = path.split('?');
  const template = Object.keys(description.paths).find(candidate =>
    new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  const operation = description.paths[template]?.[method.toLowerCase()];
  return operation?.responses ?? UNKNOWN_ROUTE_RESPONSES;
}

/** Throws unless openapi.yaml lists the reply's status and error code and describes its body. */
export function assertReplyDocumented({method, path, status, body}) {
  const label = `${method} ${path} ${status} ${body.code ?? ''}`;
  const response = findResponses(method, path)[status];
  if (
    !response ||
    (status !== 200 && !response.description.split(', ').includes(body.code))
  ) {
    throw new Error(`openapi.yaml does not list ${label}`);
  }
  const {$ref} = response.content['application/json'].schema;
  if (!ajv.validate(`api${$ref}`, body)) {
    throw new Error(`${label} differs from openapi.yaml: ${ajv.errorsText()}`);
  }
}
