import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  getNoticePreferences: {
    access: ['customer'],
    target: 'collection',
    createRequest: () => ({ url: '/notice-preferences' }),
  },
  updateNoticePreferences: {
    access: ['customer'],
    target: 'collection',
    createRequest: () => ({
      method: 'PUT',
      url: '/notice-preferences',
      body: { disabledKinds: ['invoice'] },
    }),
  },
};
