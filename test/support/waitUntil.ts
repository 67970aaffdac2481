import {setTimeout as sleep} from 'node:timers/promises';

/** Retries `assertion` in real time until it stops throwing; returns its value. */
export async function waitUntil(assertion, timeoutMs = 10_000) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) {
        throw error;
      }
      await sleep(10);
    }
  }
}
