import { mkdir, writeFile } from 'node:fs/promises';
import {
  type CDPSession,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { expectText, pressButton } from '../../support/appActions';
import { findAccessibilityViolations } from './accessibility';
import type { ApiInterceptor, Responder } from './ApiInterceptor';
import { createErrorResponder, createOverrideResponder } from './responders';
import { settings, type ThemeName, VIEWPORTS } from './settings';
import { waitForStableLayout } from './waitForStableLayout';

const OUTPUT_DIRECTORY = new URL('../../../screenshots/', import.meta.url);

type Action = () => Promise<unknown>;

/** Writes each state of a page to screenshots/<size>-<theme>/<name>.png, and scans it with axe. */
export class ScreenRecorder {
  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly api: ApiInterceptor,
  ) {}

  /** Captures the current state. `scrollTarget` is scrolled into view at each size. */
  async captureState(name: string, scrollTarget?: Locator) {
    await this.waitUntilIdle();
    if (!settings.namePattern.test(name)) {
      return;
    }
    const themes = [...settings.themes];
    for (const size of settings.sizes) {
      await this.page.setViewportSize(VIEWPORTS[size]);
      if (scrollTarget) {
        await this.scrollIntoView(scrollTarget);
      }
      for (const theme of themes) {
        await this.page.emulateMedia({ colorScheme: theme });
        await this.waitUntilIdle();
        await this.saveScreenshot(`${size}-${theme}`, name);
        if (size === settings.sizes[0]) {
          await this.checkAccessibility(name, theme);
        }
      }
      // The next size starts in the current theme, which saves a render.
      themes.reverse();
    }
    await this.page.setViewportSize(VIEWPORTS.phone);
    await this.waitUntilIdle();
  }

  /** Captures the states of a screen with no cached data, and ends on its content. */
  async captureQueryStates(name: string, openScreen: Action) {
    const { api, page } = this;
    await this.waitUntilIdle();
    api.suspendRequests();
    await openScreen();
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await this.captureState(`${name}-skeleton`);

    await api.setResponder(createErrorResponder(500, 'INTERNAL_ERROR'));
    await expectText(page, 'That didn’t load');
    await this.captureState(`${name}-error`);

    await api.setResponder(createErrorResponder(403, 'FORBIDDEN'));
    await api.refetchQueries();
    await expectText(page, 'No access');
    await this.captureState(`${name}-forbidden`);

    await this.restoreContent();
    await this.captureState(name);
    await this.captureOfflineState(`${name}-offline`);
  }

  /** Opens a dialog or a sheet with the button named `buttonName`, and closes it afterwards. */
  async captureDialog(name: string, buttonName: string | RegExp) {
    await pressButton(this.page, buttonName);
    const dialog = this.page.getByRole('dialog');
    await expect(dialog).toBeInViewport();
    await this.captureState(name);
    await pressButton(this.page, 'Close');
    await expect(dialog).toBeHidden();
  }

  async captureOfflineState(name: string) {
    await this.waitUntilIdle();
    await this.page.context().setOffline(true);
    await this.captureState(name);
    await this.page.context().setOffline(false);
    await this.waitUntilIdle();
  }

  /** Captures the current screen with `overrides` in the response to `path`. */
  async captureEmptyState(
    name: string,
    path: string,
    overrides: Record<string, unknown> = { items: [] },
  ) {
    await this.api.setResponder(createOverrideResponder(path, overrides));
    await this.api.refetchQueries();
    await this.captureState(`${name}-empty`);
    await this.restoreContent();
  }

  /** Captures a submission that is pending and then rejected. The API never receives it. */
  async captureSavingStates(
    name: string,
    submitForm: Action,
    conflictCode?: string,
  ) {
    await this.waitUntilIdle();
    this.api.suspendRequests();
    await submitForm();
    await this.captureState(`${name}-saving`);

    const rejectRequest: Responder = conflictCode
      ? createErrorResponder(409, conflictCode)
      : route => route.abort();
    await this.api.setResponder(route =>
      route.request().method() === 'GET'
        ? route.fallback()
        : rejectRequest(route),
    );
    await this.captureState(
      `${name}-${conflictCode ? 'conflict' : 'save-failed'}`,
    );
    await this.api.resetResponder();
  }

  /** A response can cause a render, and a render can start a request. */
  async waitUntilIdle() {
    do {
      await this.api.waitForResponses();
      await waitForStableLayout(this.page);
    } while (this.api.pendingRequestCount > 0);
  }

  /** Themes differ only in colour, so the second theme needs only the contrast rule. */
  private async checkAccessibility(name: string, theme: ThemeName) {
    const ruleId = theme === settings.themes[0] ? undefined : 'color-contrast';
    const violations = await findAccessibilityViolations(this.page, ruleId);
    expect.soft(violations, `axe: ${name}, ${theme}`).toEqual([]);
  }

  private async restoreContent() {
    await this.api.resetResponder();
    await this.api.refetchQueries();
    await this.waitUntilIdle();
  }

  private async scrollIntoView(target: Locator) {
    await this.waitUntilIdle();
    await target
      .filter({ visible: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }

  /** Unlike page.screenshot, the protocol offers the fast PNG encoder. */
  private async saveScreenshot(directoryName: string, name: string) {
    const { data } = await this.devTools.send('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    const directory = new URL(`${directoryName}/`, OUTPUT_DIRECTORY);
    await mkdir(directory, { recursive: true });
    await writeFile(new URL(`${name}.png`, directory), data, 'base64');
  }
}
