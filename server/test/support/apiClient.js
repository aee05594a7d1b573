import {REQUEST_TIMEOUT_MS} from '@tillwell/core';
import {assertReplyDocumented} from './openApi.js';

/**
 * Returns a client of the host at `url`. Each call resolves to `{status, body}`.
 * A string body is sent as it is, and any other as JSON.
 */
export function createApiClient(url, {token, shouldCheckReplies = true} = {}) {
  async function sendRequest(method, path, requestBody) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body:
        typeof requestBody === 'string'
          ? requestBody
          : JSON.stringify(requestBody),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const reply = {
      status: response.status,
      // `response.json()` gives objects of another realm, which Jest's matchers reject.
      body: JSON.parse(await response.text()),
    };
    if (shouldCheckReplies) {
      assertReplyDocumented({method, path, ...reply});
    }
    return reply;
  }

  return {
    token,
    sendRequest,
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    delete: path => sendRequest('DELETE', path),
    withToken: otherToken =>
      createApiClient(url, {token: otherToken, shouldCheckReplies}),
    withUrl: otherUrl => createApiClient(otherUrl, {token, shouldCheckReplies}),
  };
}

/** Returns the body of a reply that must have succeeded. */
export function getSuccessBody({status, body}) {
  if (status !== 200) {
    throw new Error(`Expected status 200, got ${status}: ${body.message}`);
  }
  return body;
}

/** Returns the result of each mutation: `{id, status, code?}`. */
export async function pushMutations(client, mutations, options) {
  const reply = await client.post('/sync', {mutations, ...options});
  return getSuccessBody(reply).results;
}

/** Pushes mutations that must all be accepted. */
export async function storeMutations(client, mutations, options) {
  const results = await pushMutations(client, mutations, options);
  const refusal = results.find(result => result.status !== 200);
  if (refusal) {
    throw new Error(`A mutation was refused: ${JSON.stringify(refusal)}`);
  }
}

/** Pulls every page after `since`. Returns `{mutations, cursor}`. */
export async function pullAllPages(client, {since = 0, limit = 1000} = {}) {
  const mutations = [];
  let page = {cursor: since};
  do {
    page = getSuccessBody(
      await client.get(`/sync?since=${page.cursor}&limit=${limit}`),
    );
    mutations.push(...page.mutations);
  } while (page.remainingCount > 0);
  return {mutations, cursor: page.cursor};
}

/** Returns all rows of `table` that the host serves. */
export async function pullRows(client, table) {
  const {mutations} = await pullAllPages(client);
  return mutations.flatMap(({rows}) => rows[table] ?? []);
}
