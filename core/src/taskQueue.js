/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves with the task's result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueue(task) {
    const result = queueTail.then(task);
    // The caller receives the rejection; the queue only needs to continue.
    queueTail = result.catch(() => {});
    return result;
  };
}
