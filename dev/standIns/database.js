async function connect(deviceName) {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), {
    type: 'module',
  });
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.onmessage = ({data: {requestId, result, errorMessage}}) => {
    const {resolve, reject} = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    return errorMessage ? reject(new Error(errorMessage)) : resolve(result);
  };

  function sendCommand(command, request) {
    return new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, {resolve, reject});
      worker.postMessage({requestId, command, ...request});
    });
  }

  await sendCommand('open', {deviceName});
  return {execute: (sql, params) => sendCommand('execute', {sql, params})};
}

/** SQLite in a worker, stored in the browser's private file system. */
export function createDatabaseStandIn(deviceName) {
  let connection;
  return {open: () => (connection ??= connect(deviceName))};
}
