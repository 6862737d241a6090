import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  getNoticePreferences: {
    access: ['customer'],
    target: 'collection',
    createRequest: () => ({ url: '/notice-preferences' }),
  },
  setNoticePreference: {
    access: ['customer'],
    target: 'collection',
    createRequest: () => ({
      method: 'POST',
      url: '/notice-preferences',
      body: { kind: 'invoice', isEnabled: false },
    }),
  },
};
