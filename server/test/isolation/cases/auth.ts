import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  logIn: { access: 'public' },
  logOut: { access: 'session' },
  getProfile: { access: 'session' },
};
