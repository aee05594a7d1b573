import {Buffer} from 'buffer';
import fc from 'fast-check';
import {createRequestParser} from './requestParser';

const MAX_BODY_BYTES = 100;
const BODY = '{"name":"Käse ☕"}';
const REQUEST = Buffer.from(
  `POST /devices HTTP/1.1\r\nHost: till\r\nContent-Length: ${Buffer.byteLength(
    BODY,
  )}\r\n\r\n${BODY}`,
);
const CHUNKED_HEAD =
  'POST /sync HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n';

/** Returns the body, null for an incomplete request, or `{code}` for a refusal. */
function parseChunks(chunks) {
  const parseChunk = createRequestParser(() => MAX_BODY_BYTES);
  try {
    return chunks.reduce(
      (body, chunk) => body ?? parseChunk(Buffer.from(chunk)),
      null,
    );
  } catch ({code, message}) {
    return {code: code ?? message};
  }
}

function splitAt(bytes, indexes) {
  const bounds = [
    0,
    ...[...indexes].sort((left, right) => left - right),
    bytes.length,
  ];
  return bounds
    .slice(1)
    .map((end, index) => bytes.subarray(bounds[index], end));
}

test('a request gives the same body however it is split, also inside a character', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(REQUEST.length)), indexes => {
      expect(parseChunks(splitAt(REQUEST, indexes))).toBe(BODY);
    }),
  );
});

test('only the first of two pipelined requests is read', () => {
  expect(
    parseChunks([Buffer.concat([REQUEST, REQUEST, Buffer.from('junk\r\n')])]),
  ).toBe(BODY);
});

test.each([
  ['a declared length', ['POST /sync HTTP/1.1\r\nContent-Length: 101\r\n\r\n']],
  ['a chunked body', [CHUNKED_HEAD, `65\r\n${'x'.repeat(101)}`]],
  [
    'a head that never ends',
    ['GET /health HTTP/1.1\r\nX: ', 'x'.repeat(1_000_000)],
  ],
  ['a chunk size that never ends', [CHUNKED_HEAD, '0'.repeat(1_000_000)]],
])('%s past the limit is refused', (name, chunks) => {
  expect(parseChunks(chunks)).toEqual({code: 'requestTooLarge'});
});

test('any bytes give a bounded body, a wait for more, or a clear error', () => {
  const tokenArbitrary = fc.oneof(
    fc
      .constantFrom(
        '\r\n',
        '\n',
        ' ',
        ':',
        '-1',
        '0',
        'ffffffffffffffffffff',
        '1e9',
        'Content-Length: ',
        'Transfer-Encoding: chunked\r\n',
        'Connection: upgrade\r\nUpgrade: x\r\n',
        'CONNECT',
      )
      .map(text => Buffer.from(text)),
    fc.uint8Array({maxLength: 8}).map(bytes => Buffer.from(bytes)),
  );
  const editArbitrary = fc.record({
    index: fc.nat(80),
    length: fc.nat(6),
    token: tokenArbitrary,
  });
  const applyEdit = (bytes, {index, length, token}) =>
    Buffer.concat([
      bytes.subarray(0, index),
      token,
      bytes.subarray(index + length),
    ]);

  fc.assert(
    fc.property(
      fc.constantFrom(
        REQUEST,
        Buffer.from(`${CHUNKED_HEAD}2\r\n{}\r\n0\r\n\r\n`),
      ),
      fc.array(editArbitrary, {maxLength: 4}),
      fc.array(fc.nat(80), {maxLength: 3}),
      (request, edits, indexes) => {
        const result = parseChunks(
          splitAt(edits.reduce(applyEdit, request), indexes),
        );
        expect(result?.length ?? 0).toBeLessThanOrEqual(MAX_BODY_BYTES);
        expect([undefined, 'malformedRequest', 'requestTooLarge']).toContain(
          result?.code,
        );
      },
    ),
    {numRuns: 3000},
  );
});
