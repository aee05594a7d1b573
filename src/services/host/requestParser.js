import {DomainError} from '@tillwell/core';
import {Buffer} from 'buffer';
import {HTTPParser} from 'http-parser-js';

/** What a request may hold besides its body: the head, chunk sizes and trailers. */
const MAX_FRAMING_BYTES = 16_384;

function createTooLargeError(maxBytes) {
  return new DomainError(
    'requestTooLarge',
    `Request exceeds ${maxBytes} bytes`,
  );
}

function readHead({method, url, headers: headerList}) {
  const headers = new Map();
  for (let index = 0; index < headerList.length; index += 2) {
    headers.set(headerList[index].toLowerCase(), headerList[index + 1]);
  }
  return {method: HTTPParser.methods[method], url, headers};
}

/**
 * Reads the first HTTP request of a connection. `acceptHead({method, url, headers})`
 * returns the body's limit in bytes. The returned `parseChunk(chunk)` gives the body's
 * text once it is complete and null until then, or throws a DomainError.
 */
export function createRequestParser(acceptHead) {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  const bodyChunks = [];
  let maxBodyBytes = 0;
  let bodyByteCount = 0;
  let totalByteCount = 0;
  let body = null;

  parser[HTTPParser.kOnHeadersComplete] = info => {
    if (body === null) {
      const head = readHead(info);
      maxBodyBytes = acceptHead(head);
      if (Number(head.headers.get('content-length')) > maxBodyBytes) {
        throw createTooLargeError(maxBodyBytes);
      }
    }
  };
  parser[HTTPParser.kOnBody] = (chunk, start, length) => {
    bodyByteCount += length;
    if (body === null && bodyByteCount > maxBodyBytes) {
      throw createTooLargeError(maxBodyBytes);
    }
    bodyChunks.push(chunk.slice(start, start + length));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    body ??= Buffer.concat(bodyChunks).toString('utf8');
  };

  return function parseChunk(chunk) {
    // Short slices bound the parser's work on a head that never ends.
    for (let start = 0; start < chunk.length && body === null; ) {
      const slice = chunk.slice(start, start + MAX_FRAMING_BYTES);
      const result = parser.execute(slice);
      start += slice.length;
      totalByteCount += slice.length;
      if (body === null && typeof result !== 'number') {
        throw new DomainError('malformedRequest', 'The request is not HTTP');
      }
      if (body === null && totalByteCount - bodyByteCount > MAX_FRAMING_BYTES) {
        throw createTooLargeError(MAX_FRAMING_BYTES);
      }
    }
    return body;
  };
}
