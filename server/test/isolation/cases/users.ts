import { createTestInvitation } from '../../support/account-factories.js';
import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  listUsers: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createTestInvitation(tenant);
      return { url: '/users' };
    },
  },
  updateMembership: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ driver }) => ({
      method: 'PUT',
      url: `/memberships/${driver.membershipId}`,
      body: { active: false },
    }),
  },
};
