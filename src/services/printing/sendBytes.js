const CONNECT_TIMEOUT_MS = 4000;
const WRITE_TIMEOUT_MS = 20000;

/** Resolves once `bytes` are written and the connection has closed. Raw printing has no other acknowledgement. */
export async function sendBytes(sockets, {host, port}, bytes) {
  const socket = await sockets.connect({
    host,
    port,
    isSecure: false,
    timeoutMs: CONNECT_TIMEOUT_MS,
  });
  let timer;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`Not written in ${WRITE_TIMEOUT_MS} ms`)),
        WRITE_TIMEOUT_MS,
      );
      socket.on('error', reject);
      socket.on('close', resolve);
      // Some printers send status bytes, and unread data would hold back the close.
      socket.on('data', () => {});
      socket.end(bytes);
    });
  } finally {
    clearTimeout(timer);
    socket.destroy();
  }
}
