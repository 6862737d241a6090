import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  checkLiveness: { access: 'public' },
  checkReadiness: { access: 'public' },
};
