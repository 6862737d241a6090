import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  getPrivacyPolicy: { access: 'public' },
  getOperatorContact: { access: 'public' },
};
