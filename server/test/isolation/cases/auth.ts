import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  logIn: { access: 'public' },
  requestResetCode: { access: 'public' },
  resetPassword: { access: 'public' },
  logOut: { access: 'session' },
  getProfile: { access: 'session' },
  updateProfile: { access: 'session' },
  changePassword: { access: 'session' },
};
