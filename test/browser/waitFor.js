import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Retries `assertion` until it stops throwing, and rethrows after `timeoutMs`. */
export async function waitForAssertion(assertion, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

export function expectVisible(locator) {
  return waitForAssertion(async () =>
    expect(await locator.filter({visible: true}).count()).toBeGreaterThan(0),
  );
}

export function expectHidden(locator) {
  return waitForAssertion(async () =>
    expect(await locator.filter({visible: true}).count()).toBe(0),
  );
}

export function expectText(locator, expectedText) {
  return waitForAssertion(async () =>
    expect(await locator.filter({visible: true}).innerText()).toContain(
      expectedText,
    ),
  );
}
