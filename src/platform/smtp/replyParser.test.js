import {Buffer} from 'buffer';
import fc from 'fast-check';
import {
  createReplyParser,
  MAX_REPLY_BYTES,
  SmtpProtocolError,
} from './replyParser';

const replyArbitrary = fc.record({
  code: fc.integer({min: 200, max: 599}),
  lines: fc.array(
    fc.string({unit: 'grapheme'}).map(text => text.replace(/[\r\n]/g, '')),
    {minLength: 1},
  ),
});

function formatReply({code, lines}) {
  return lines
    .map((line, index) => {
      const separator = index < lines.length - 1 ? '-' : ' ';
      return `${code}${separator}${line}\r\n`;
    })
    .join('');
}

function parseInChunks(content, chunkSize) {
  const bytes = Buffer.from(content);
  const parseChunk = createReplyParser();
  const replies = [];
  for (let start = 0; start < bytes.length; start += chunkSize) {
    replies.push(...parseChunk(bytes.slice(start, start + chunkSize)));
  }
  return replies;
}

function getOutcome(content, chunkSize) {
  try {
    return parseInChunks(content, chunkSize);
  } catch (error) {
    return error.constructor;
  }
}

test('a code without text is a reply', () => {
  expect(parseInChunks('250\r\n', 9)).toEqual([{code: 250, lines: ['']}]);
});

test('an HTTP response is a protocol error', () => {
  expect(getOutcome('HTTP/1.1 400 Bad Request\r\n', 99)).toBe(
    SmtpProtocolError,
  );
});

test.each([
  ['line', 'x'.repeat(MAX_REPLY_BYTES + 1)],
  ['reply', '250-more\r\n'.repeat(MAX_REPLY_BYTES)],
])('an endless %s is a protocol error', (description, content) => {
  expect(getOutcome(content, 1000)).toBe(SmtpProtocolError);
});

test('replies are parsed however their bytes are split', () => {
  fc.assert(
    fc.property(
      fc.array(replyArbitrary, {maxLength: 4}),
      fc.integer({min: 1, max: 64}),
      (replies, chunkSize) => {
        const content = replies.map(formatReply).join('');

        expect(parseInChunks(content, chunkSize)).toEqual(replies);
      },
    ),
  );
});

test('corrupt input gives the same replies or a protocol error at any chunk size', () => {
  const fragment = fc.oneof(
    fc.constantFrom('250', '535', '99', '-', ' ', '\r\n', '\n', '\r', '250 \n'),
    fc.uint8Array({maxLength: 4}),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const bytes = Buffer.concat(fragments.map(part => Buffer.from(part)));
      const outcome = getOutcome(bytes, 1000);

      expect(outcome === SmtpProtocolError || Array.isArray(outcome)).toBe(
        true,
      );
      expect(getOutcome(bytes, 1)).toEqual(outcome);
    }),
    {numRuns: 3000},
  );
});
