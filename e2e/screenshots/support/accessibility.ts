import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// The preview renders a ScrollView as a <div>, which Safari's Tab key skips without a tabindex.
// On a phone it is a native scroll view, which assistive technology scrolls directly.
const PREVIEW_ONLY_RULES = ['scrollable-region-focusable'];

// Its violations are never serious, and it takes a quarter of a scan's time.
const LANDMARK_RULE = 'region';

// axe reads the letters of an Avatar or a WeekdayStrip as part of a control's visible label.
// They are pictures of what the label says in words, and WCAG 2.5.3 exempts symbolic text.
const HIDE_SYMBOLIC_TEXT_CSS =
  ':is(button, [role="radio"], [role="checkbox"]) [aria-hidden="true"] { visibility: hidden }';

async function isCutOffByViewport(page: Page, selector: string) {
  const { y, height } = await page.locator(selector).boundingBox();
  return y < 0 || y + height > page.viewportSize().height;
}

/** Returns one line for each element with a serious or critical violation of `ruleId`, or of any rule. */
export async function findAccessibilityViolations(page: Page, ruleId?: string) {
  // Loading axe takes as long as a scan, so a page that has it gets an empty script instead.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const builder = new AxeBuilder({
    page,
    axeSource: isAxeLoaded ? ';' : undefined,
  })
    // Legacy mode opens no second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules([...PREVIEW_ONLY_RULES, LANDMARK_RULE]);
  if (ruleId) {
    builder.withRules(ruleId);
  }
  const styleTag = await page.addStyleTag({ content: HIDE_SYMBOLIC_TEXT_CSS });
  const { violations } = await builder.analyze();
  await styleTag.evaluate((element: Element) => element.remove());

  const lines: string[] = [];
  for (const { id, nodes } of violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  )) {
    for (const { failureSummary, html, target } of nodes) {
      // Of a half-scrolled row, axe compares only the fragments in view with the label.
      const isPartialText =
        id === 'label-content-name-mismatch' &&
        (await isCutOffByViewport(page, String(target)));
      if (!isPartialText) {
        lines.push(`${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' '));
      }
    }
  }
  return lines;
}
