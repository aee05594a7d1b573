import {Buffer} from 'buffer';

export const MAX_REPLY_BYTES = 16384;

const REPLY_LINE_PATTERN = /^([2-5]\d\d)(?:([ -])([^]*))?$/;

export class SmtpProtocolError extends Error {}

/**
 * Returns `parseChunk(bytes)`, which returns the replies (`{code, lines}`) that
 * the chunk completes. It throws SmtpProtocolError on anything that is not SMTP.
 */
export function createReplyParser() {
  // Latin-1 keeps one character per byte, so a chunk may end inside a UTF-8 sequence.
  let pendingText = '';
  let lines = [];
  let replyByteCount = 0;

  function assertWithinLimit(byteCount) {
    if (replyByteCount + byteCount > MAX_REPLY_BYTES) {
      throw new SmtpProtocolError(`Reply exceeds ${MAX_REPLY_BYTES} bytes`);
    }
  }

  /** Returns the reply that `line` ends, or null. */
  function parseLine(line) {
    assertWithinLimit(line.length);
    const match = REPLY_LINE_PATTERN.exec(line.replace(/\r$/, ''));
    if (!match) {
      throw new SmtpProtocolError('Reply line has no status code');
    }
    const [, code, separator, text = ''] = match;
    lines.push(Buffer.from(text, 'latin1').toString());
    replyByteCount += line.length;
    if (separator === '-') {
      return null;
    }
    const reply = {code: Number(code), lines};
    lines = [];
    replyByteCount = 0;
    return reply;
  }

  return function parseChunk(bytes) {
    const receivedLines = (pendingText + bytes.toString('latin1')).split('\n');
    pendingText = receivedLines.pop();
    const replies = receivedLines.map(parseLine).filter(Boolean);
    assertWithinLimit(pendingText.length);
    return replies;
  };
}
