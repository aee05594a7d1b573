/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves with the task's result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
