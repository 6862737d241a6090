import type { LoginResponse, Profile } from '../../src/api/api.generated';
import { FakeApiError, type FakeApiServer } from './FakeApiServer';

export const TEST_PASSWORD = 'correct-test-password';
export const TEST_TOKEN = 'test-token';

export function addAuthRoutes(
  server: FakeApiServer,
  data: { profile: Profile },
) {
  server.setHandler('POST /auth/login', ({ body }): LoginResponse => {
    if (
      body.email !== data.profile.user.email ||
      body.password !== TEST_PASSWORD
    ) {
      throw new FakeApiError(401, 'INVALID_CREDENTIALS');
    }
    return { ...data.profile, token: TEST_TOKEN };
  });
  server.setHandler('POST /auth/logout', () => undefined);
  server.setHandler('GET /me', (): Profile => data.profile);
}
