/** Lets pending touches and renders run between the steps of a long task. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve));
}
