import {DomainError} from '@tillwell/core';
import {createReplyParser} from './replyParser';

const MAX_UNREAD_REPLIES = 8;

export function createConnectionError(message) {
  return new DomainError('smtpUnreachable', `SMTP connection: ${message}`);
}

/** Reads replies from a connected socket. `exchange` writes a line and resolves with the next reply. */
export function createSession(socket) {
  const parseChunk = createReplyParser();
  const replies = [];
  let failure = null;
  let notifyReader = null;

  function failSession(message) {
    failure ??= createConnectionError(message);
    socket.destroy();
    notifyReader?.();
  }

  socket.on('error', error => failSession(error.message));
  socket.on('close', () => failSession('closed by the server'));
  socket.on('data', bytes => {
    try {
      replies.push(...parseChunk(bytes));
    } catch (error) {
      failSession(error.message);
    }
    if (replies.length > MAX_UNREAD_REPLIES) {
      failSession(`more than ${MAX_UNREAD_REPLIES} unrequested replies`);
    }
    notifyReader?.();
  });

  async function readReply(timeoutMs) {
    const timer = setTimeout(
      () => failSession(`no reply in ${timeoutMs} ms`),
      timeoutMs,
    );
    while (replies.length === 0 && !failure) {
      await new Promise(resolve => {
        notifyReader = resolve;
      });
    }
    clearTimeout(timer);
    // A server may send its refusal and close at once; the refusal says more.
    if (replies.length === 0) {
      throw failure;
    }
    return replies.shift();
  }

  return {
    readReply,
    exchange(data, timeoutMs) {
      if (!failure) {
        socket.write(`${data}\r\n`);
      }
      return readReply(timeoutMs);
    },
  };
}
