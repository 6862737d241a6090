import type { Page } from '@playwright/test';

/** An onLayout event takes up to two frames to change the DOM. */
const STABLE_FRAME_COUNT = 3;

/** Waits for the fonts, and then for STABLE_FRAME_COUNT frames without a DOM mutation. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async requiredFrameCount => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
