/** Returns `runExclusive(task)`, which starts each task once the previous one has settled. */
export function createMutex() {
  let queueTail = Promise.resolve();
  return function runExclusive(task) {
    const result = queueTail.then(task);
    // The caller receives the rejection; the queue only needs to continue.
    queueTail = result.catch(() => {});
    return result;
  };
}
