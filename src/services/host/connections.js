import {createErrorReply} from '@tillwell/core';
import {Buffer} from 'buffer';
import {createRequestParser} from './requestParser';

const CONNECTION_TIMEOUT_MS = 30_000;
const MAX_CONNECTIONS = 100;

function formatReply({status, body}) {
  const content = Buffer.from(JSON.stringify(body), 'utf8');
  const head = [
    `HTTP/1.1 ${status} ${status === 200 ? 'OK' : 'Error'}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${content.length}`,
    'Cache-Control: no-store',
    'Connection: close',
    '\r\n',
  ].join('\r\n');
  return Buffer.concat([Buffer.from(head, 'utf8'), content]);
}

/** Answers one request and closes. A refusal goes out without waiting for the body. */
function serveRequest(socket, openRequest) {
  let request;
  let isReading = true;
  let isAnswered = false;

  function sendReply(reply) {
    isReading = false;
    if (!isAnswered) {
      isAnswered = true;
      socket.end(formatReply(reply));
    }
  }
  const sendError = error => sendReply(createErrorReply(error));

  const parseChunk = createRequestParser(head => {
    request = openRequest(head);
    request.authorization.catch(sendError);
    return request.maxBodyBytes;
  });

  socket.on('close', () => {
    isAnswered = true;
  });
  socket.on('data', chunk => {
    try {
      const bodyText = isReading ? parseChunk(chunk) : null;
      if (bodyText !== null) {
        isReading = false;
        request
          .handleBody(bodyText)
          .then(body => sendReply({status: 200, body}), sendError);
      }
    } catch (error) {
      sendError(error);
    }
  });
}

/** Returns the listener for new sockets. `openRequest` comes from createRouter. */
export function createConnectionHandler(openRequest) {
  let connectionCount = 0;

  return function handleConnection(socket) {
    const timer = setTimeout(() => socket.destroy(), CONNECTION_TIMEOUT_MS);
    connectionCount += 1;
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      clearTimeout(timer);
      connectionCount -= 1;
    });
    if (connectionCount > MAX_CONNECTIONS) {
      socket.destroy();
    } else {
      serveRequest(socket, openRequest);
    }
  };
}
