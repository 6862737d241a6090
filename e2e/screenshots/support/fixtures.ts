import { test as e2eTest } from '../../support/fixtures';
import { ApiInterceptor } from './ApiInterceptor';
import { respondWithLongNames } from './responders';
import { ScreenRecorder } from './ScreenRecorder';
import { settings } from './settings';

export const test = e2eTest.extend<{ recorder: ScreenRecorder }>({
  async recorder({ context, page }, provide) {
    if (settings.hasLongNames) {
      await context.route(/\/api\/(?!imports)/, respondWithLongNames);
    }
    if (settings.fontScale) {
      await context.addInitScript(
        fontScale => localStorage.setItem('fontScale', fontScale),
        settings.fontScale,
      );
    }
    const api = new ApiInterceptor(page);
    await api.install();
    const devTools = await context.newCDPSession(page);
    await provide(new ScreenRecorder(page, devTools, api));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
