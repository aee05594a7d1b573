import {Buffer} from 'buffer';
import {createEmitter} from 'services/createEmitter';

/** Turns an axios request `config` into `{host, text}`, where `text` is the HTTP request. */
export function formatHttpRequest({
  baseURL,
  url,
  params,
  method,
  headers,
  data,
}) {
  const target = new URL(baseURL + url);
  target.search = new URLSearchParams(params).toString();
  const body = data ?? '';
  const head = [
    `${method.toUpperCase()} ${target.pathname}${target.search} HTTP/1.1`,
    `Content-Length: ${Buffer.byteLength(body)}`,
    headers.toString(),
  ];
  return {
    host: target.host,
    text: `${head.filter(Boolean).join('\r\n')}\r\n\r\n${body}`,
  };
}

/** Returns the `{status, data}` of an axios response. */
export function parseHttpReply(text) {
  return {
    status: Number(text.split(' ', 2)[1]),
    data: text.slice(text.indexOf('\r\n\r\n') + 4),
  };
}

/** Hands `onSocket` a socket in memory. `replyText` resolves when the listener closes it. */
export function openMemorySocket(onSocket) {
  const events = {
    data: createEmitter(),
    error: createEmitter(),
    close: createEmitter(),
  };
  let close;
  const replyText = new Promise(resolve => {
    close = (data = '') => {
      resolve(data.toString('utf8'));
      events.close.emit();
    };
  });
  onSocket({
    on: (name, listener) => events[name].subscribe(listener),
    end: close,
    destroy: close,
  });
  return {replyText, close, write: data => events.data.emit(Buffer.from(data))};
}

export function exchangeHttpText(onSocket, requestText) {
  const socket = openMemorySocket(onSocket);
  socket.write(requestText);
  return socket.replyText;
}
