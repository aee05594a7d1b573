import {
  authorizeRequest,
  DomainError,
  ENDPOINTS,
  MAX_SMALL_BODY_BYTES,
  parseAuthorization,
  parseRequest,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {findJoinedDevice, getHost} from 'database/repositories/hostState';
import {findRowById} from 'database/rows';
import {createSigner, hashText} from './secrets';

const ROUTES = Object.entries(ENDPOINTS).map(([name, endpoint]) => ({
  name,
  endpoint,
  pattern: new RegExp(`^${endpoint.path.replace(/:\w+/g, '([^/]+)')}$`),
}));

function decodeComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    throw new DomainError('malformedRequest', 'The URL has a bad escape');
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text || '{}');
  } catch {
    throw new DomainError('malformedRequest', 'The body is not JSON');
  }
}

function readParams({endpoint, pattern}, path) {
  const values = pattern.exec(path).slice(1).map(decodeComponent);
  const names = endpoint.path.match(/:\w+/g);
  return Object.fromEntries(
    names.map((name, index) => [name.slice(1), values[index]]),
  );
}

function readQuery(queryText) {
  return Object.fromEntries(
    queryText.split('&').map(pair => pair.split('=').map(decodeComponent)),
  );
}

/**
 * Returns `openRequest(head)`, which gives `{maxBodyBytes, authorization, handleBody}`.
 * `handlers` maps each endpoint's name to a function of `{access, body, query, params}`.
 */
export function createRouter({database, platform}, handlers) {
  /** Returns the reply's `epoch` and the caller's `access`. */
  async function authorize(executor, endpoint, header) {
    if ((await getDevice(executor)).mode !== 'server') {
      throw new DomainError('unavailable', 'The device is not in server mode');
    }
    const host = await getHost(executor);
    if (endpoint.permission === null) {
      return {epoch: host.epoch, access: null};
    }
    const token = parseAuthorization(header);
    const access = authorizeRequest({
      endpoint,
      host,
      token,
      device: await findJoinedDevice(executor, token.deviceId),
      user: await findRowById(executor, 'users', token.userId),
      now: platform.clock.getTime(),
      hashText,
      signText: createSigner(host.tokenSecret),
    });
    return {epoch: host.epoch, access};
  }

  return function openRequest({method, url, headers}) {
    const [path, queryText = ''] = url.split('?');
    const route = ROUTES.find(
      ({endpoint, pattern}) => endpoint.method === method && pattern.test(path),
    );
    if (!route) {
      throw new DomainError('notFound', 'No route has this method and path');
    }
    const {name, endpoint} = route;
    const authorization = database.read(executor =>
      authorize(executor, endpoint, headers.get('authorization')),
    );

    async function handleBody(bodyText) {
      const {epoch, access} = await authorization;
      const {body, query, params} = endpoint;
      const reply = await handlers[name]({
        access,
        body: body && parseRequest(body, parseJson(bodyText)),
        query: query && parseRequest(query, readQuery(queryText)),
        params: params && parseRequest(params, readParams(route, path)),
      });
      return {epoch, ...reply};
    }

    return {
      maxBodyBytes: endpoint.maxBodyBytes ?? MAX_SMALL_BODY_BYTES,
      authorization,
      handleBody,
    };
  };
}
