import {
  type CDPSession,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { expectText, pressButton } from '../../support/appActions';
import { findAccessibilityViolations } from './accessibility';
import {
  type ApiInterceptor,
  isMutation,
  isScreenQuery,
} from './ApiInterceptor';
import { addManifestEntry, saveScreenshot } from './output';
import { createErrorResponder, type Overrides } from './responders';
import { settings, type ThemeName, VIEWPORTS } from './settings';
import { suspendTimers } from './suspendTimers';

const MIN_TOAST_DURATION_MS = 2000;

type Action = () => Promise<unknown>;

/** An action, or the name of the button to press. */
type Trigger = Action | string | RegExp;

/** Writes each state of a page to screenshots/<size>-<theme>/<name>.png, and scans it with axe. */
export class ScreenRecorder {
  /** The current theme comes first, which saves a render at each size. */
  private readonly themes = [...settings.themes];

  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly api: ApiInterceptor,
  ) {}

  /** Captures the current state. `scrollTarget` is scrolled into view at each size. */
  async captureState(name: string, scrollTarget?: Locator) {
    const { api, page } = this;
    await api.waitUntilIdle();
    // React Navigation sets the document's title to the name of the current route.
    await addManifestEntry({ stateName: name, routeName: await page.title() });
    if (!settings.namePattern.test(name)) {
      return;
    }
    for (const size of settings.sizes) {
      await page.setViewportSize(VIEWPORTS[size]);
      if (scrollTarget) {
        await this.scrollIntoView(scrollTarget);
      }
      for (const theme of this.themes) {
        await page.emulateMedia({ colorScheme: theme });
        await api.waitUntilIdle();
        await saveScreenshot(this.devTools, `${size}-${theme}`, name);
        if (size === settings.sizes[0]) {
          await this.checkAccessibility(name, theme);
        }
      }
      this.themes.reverse();
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await api.waitUntilIdle();
  }

  /** Captures the states of a screen with no cached data, and ends on its content. */
  async captureQueryStates(name: string, openScreen: Trigger) {
    const { api, page } = this;
    await api.waitUntilIdle();
    await api.suspendRequests(isScreenQuery);
    await this.runTrigger(openScreen);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await this.captureState(`${name}-skeleton`);

    await api.setResponder(
      createErrorResponder(500, 'INTERNAL_ERROR'),
      isScreenQuery,
    );
    await expectText(page, 'That didn’t load');
    await this.captureState(`${name}-error`);

    await api.setResponder(
      createErrorResponder(403, 'FORBIDDEN'),
      isScreenQuery,
    );
    await api.refetchQueries();
    await expectText(page, 'No access');
    await this.captureState(`${name}-forbidden`);

    await api.restoreResponses();
    await this.captureState(name);
    await this.captureOfflineState(`${name}-offline`);
  }

  /** Captures a dialog or a sheet, and closes it. */
  async captureDialog(name: string, openDialog: Trigger) {
    await this.runTrigger(openDialog);
    const dialog = this.page.getByRole('dialog');
    await expect(dialog).toBeInViewport();
    await this.captureState(name);
    await pressButton(this.page, 'Close');
    await expect(dialog).toBeHidden();
  }

  async captureOfflineState(name: string) {
    await this.api.waitUntilIdle();
    await this.page.context().setOffline(true);
    await this.captureState(name);
    await this.page.context().setOffline(false);
    await this.api.waitUntilIdle();
  }

  /** Captures the current screen with `overrides` in the response to `path`. */
  async captureVariant(
    name: string,
    path: string | RegExp,
    overrides: Overrides,
  ) {
    await this.api.overrideResponse(path, overrides);
    await this.captureState(name);
    await this.api.restoreResponses();
  }

  captureEmptyState(
    name: string,
    path: string | RegExp,
    overrides: Overrides = { items: [] },
  ) {
    return this.captureVariant(`${name}-empty`, path, overrides);
  }

  /**
   * Captures a submission that is pending and then fails, and with `conflictCode` a second one
   * that gets a 409. The API receives neither.
   */
  async captureSavingStates(
    name: string,
    submitForm: Trigger,
    conflictCode?: string,
  ) {
    const { api } = this;
    await api.waitUntilIdle();
    await api.suspendRequests(isMutation);
    await this.sendMutation(submitForm);
    await this.captureState(`${name}-saving`);

    await api.setResponder(route => route.abort(), isMutation);
    await this.captureState(
      `${name}-save-failed`,
      this.page.getByText('You’re offline.'),
    );

    if (conflictCode) {
      await api.setResponder(
        createErrorResponder(409, conflictCode),
        isMutation,
      );
      await this.sendMutation(submitForm);
      await this.captureState(`${name}-conflict`);
    }
    await api.resetResponder();
  }

  /** Keeps the toast with `text` open for all of the screenshots, and ends after it closes. */
  async captureToast(name: string, showToast: Trigger, text: string | RegExp) {
    const resumeTimers = await suspendTimers(this.page, MIN_TOAST_DURATION_MS);
    await this.runTrigger(showToast);
    const toast = this.page.getByRole('alert').getByText(text);
    await toast.waitFor();
    await this.captureState(name);
    await resumeTimers();
    await toast.waitFor({ state: 'detached' });
  }

  private runTrigger(trigger: Trigger) {
    return typeof trigger === 'function'
      ? trigger()
      : pressButton(this.page, trigger);
  }

  private sendMutation(submitForm: Trigger) {
    return Promise.all([
      this.page.waitForRequest(isMutation),
      this.runTrigger(submitForm),
    ]);
  }

  /** Themes differ only in colour, so the second theme needs only the contrast rule. */
  private async checkAccessibility(name: string, theme: ThemeName) {
    const ruleId = theme === settings.themes[0] ? undefined : 'color-contrast';
    const violations = await findAccessibilityViolations(this.page, ruleId);
    expect.soft(violations, `axe: ${name}, ${theme}`).toEqual([]);
  }

  private async scrollIntoView(target: Locator) {
    await this.api.waitUntilIdle();
    await target
      .filter({ visible: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }
}
