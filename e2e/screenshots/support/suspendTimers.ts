import type { Page } from '@playwright/test';

/**
 * Defers the callback of each new timer of at least `minDelayMs`. Playwright's clock would also
 * stop animation frames. Returns a function that runs the deferred callbacks.
 */
export async function suspendTimers(page: Page, minDelayMs: number) {
  const suspension = await page.evaluateHandle(thresholdMs => {
    const { setTimeout } = window;
    const { promise, resolve } = Promise.withResolvers<void>();
    window.setTimeout = (callback, delayMs, ...callbackArguments) => {
      const runCallback = () => callback(...callbackArguments);
      return setTimeout(
        delayMs >= thresholdMs ? () => promise.then(runCallback) : runCallback,
        delayMs,
      );
    };
    return {
      resumeTimers() {
        window.setTimeout = setTimeout;
        resolve();
      },
    };
  }, minDelayMs);
  return () => suspension.evaluate(({ resumeTimers }) => resumeTimers());
}
