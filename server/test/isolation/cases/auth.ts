import { NEW_PASSWORD, WRONG_CODE } from '../../support/account-factories.js';
import { TEST_PASSWORD } from '../../support/tenant-factories.js';
import type { RouteCases } from '../route-case.js';

const email = 'unknown@test.example';

export const cases: RouteCases = {
  logIn: { access: 'public', body: { email, password: TEST_PASSWORD } },
  requestResetCode: { access: 'public', body: { email } },
  resetPassword: {
    access: 'public',
    body: { email, code: WRONG_CODE, newPassword: NEW_PASSWORD },
  },
  logOut: { access: 'session' },
  getProfile: { access: 'session' },
  updateProfile: { access: 'session', body: { displayName: 'Dev Patel' } },
  changePassword: {
    access: 'session',
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  },
};
