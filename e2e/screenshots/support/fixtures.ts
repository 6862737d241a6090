import { test as e2eTest } from '../../support/fixtures';
import { ApiInterceptor } from './ApiInterceptor';
import { respondWithLongNames } from './responders';
import { ScreenRecorder } from './ScreenRecorder';
import { settings } from './settings';

interface ScreenshotFixtures {
  api: ApiInterceptor;
  recorder: ScreenRecorder;
}

export const test = e2eTest.extend<ScreenshotFixtures>({
  async api({ context, page }, provide) {
    if (settings.hasLongNames) {
      await context.route(/\/api\/(?!imports)/, respondWithLongNames);
    }
    const api = new ApiInterceptor(page);
    await api.install();
    await provide(api);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async recorder({ api, context, page }, provide) {
    if (settings.fontScale) {
      await context.addInitScript(
        fontScale => localStorage.setItem('fontScale', fontScale),
        settings.fontScale,
      );
    }
    const devTools = await context.newCDPSession(page);
    await provide(new ScreenRecorder(page, devTools, api));
  },
});
