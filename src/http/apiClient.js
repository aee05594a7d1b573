import {
  describeSchemaError,
  DomainError,
  ENDPOINTS,
  errorReplySchema,
  REQUEST_TIMEOUT_MS,
} from '@tillwell/core';
import axios, {AxiosError} from 'axios';

/** @typedef {import('./apiTypes').operations} Operations */

function createReplyError({status, data}) {
  const {success, data: reply} = errorReplySchema.safeParse(data);
  if (success) {
    const {code, message, ...details} = reply;
    return new DomainError(code, message, details);
  }
  // A proxy in front of the host answers in a format of its own.
  return status === 413
    ? new DomainError('requestTooLarge', 'A proxy answered status 413')
    : new DomainError('hostUnreachable', `Status ${status} came from no host`);
}

function createTransportError(error) {
  const isTimeout = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT].includes(
    error.code,
  );
  return new DomainError(
    isTimeout ? 'hostTimeout' : 'hostUnreachable',
    error.message,
  );
}

/** Returns `value` as `schema` parses it, or throws `invalidReply`. */
export function parseReply(schema, value) {
  const {success, data, error} = schema.safeParse(value);
  if (!success) {
    throw new DomainError('invalidReply', describeSchemaError(error));
  }
  return data;
}

export function createApiClient({adapter}) {
  const client = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
    // The queue holds JSON already, which the default would parse once more.
    transformRequest: body =>
      typeof body === 'string' ? body : JSON.stringify(body),
  });

  /**
   * Returns the validated reply, or throws a DomainError with the host's code,
   * `hostTimeout`, `hostUnreachable` or `invalidReply`. `body` may be JSON text, and
   * `onUploaded` is called once it is sent. `replySchema` replaces the endpoint's.
   * @template {keyof Operations} Name
   * @param {Name} name
   * @returns {Promise<Operations[Name]['responses'][200]['content']['application/json']>}
   */
  return async function callApi(name, request) {
    const {address, token, params, query, body, onUploaded} = request;
    const {method, path, reply} = ENDPOINTS[name];
    const response = await client
      .request({
        method,
        baseURL: address,
        url: path.replace(/:(\w+)/g, (_, key) =>
          encodeURIComponent(params[key]),
        ),
        params: query,
        data: body,
        onUploadProgress: ({progress}) => progress === 1 && onUploaded?.(),
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Content-Type': body ? 'application/json' : false,
        },
      })
      .catch(error => Promise.reject(createTransportError(error)));
    if (response.status !== 200) {
      throw createReplyError(response);
    }
    return parseReply(request.replySchema ?? reply, response.data);
  };
}
