import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `checkCondition` until it returns true, and throws after `timeoutMs`. */
export async function waitUntil(
  description: string,
  checkCondition: () => boolean | Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out waiting until ${description}: timeoutMs=${timeoutMs}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
