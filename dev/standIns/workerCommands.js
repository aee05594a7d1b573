/** Returns `sendCommand(command, request)`, which resolves with the worker's result. */
export function createCommandSender(worker) {
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.onmessage = ({data: {requestId, result, errorMessage}}) => {
    const {resolve, reject} = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    return errorMessage ? reject(new Error(errorMessage)) : resolve(result);
  };

  return (command, request) =>
    new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, {resolve, reject});
      worker.postMessage({requestId, command, request});
    });
}

/** Runs in a worker: executes `commands` one at a time, in the order of arrival. */
export function serveCommands(commands) {
  let queue = Promise.resolve();
  self.onmessage = ({data: {requestId, command, request}}) => {
    queue = queue
      .then(() => commands[command](request))
      .then(
        result => self.postMessage({requestId, result}),
        error => self.postMessage({requestId, errorMessage: error.message}),
      );
  };
}
