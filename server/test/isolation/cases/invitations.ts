import { createTestInvitation } from '../../support/account-factories.js';
import type { RouteCases } from '../route-case.js';

function createInvitationRequest({ customerId }) {
  return {
    method: 'POST',
    url: '/invitations',
    body: { email: 'invited@test.example', role: 'customer', customerId },
  } as const;
}

export const cases: RouteCases = {
  previewInvitation: { access: 'public' },
  acceptInvitation: { access: 'public' },
  addMembership: { access: 'session' },
  createInvitation: {
    access: ['staff'],
    target: 'resource',
    createRequest: createInvitationRequest,
    foreignReferences: {
      customerId: (_tenant, other) => createInvitationRequest(other),
    },
  },
  resendInvitation: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createTestInvitation(tenant);
      return { method: 'POST', url: `/invitations/${id}/resend` };
    },
  },
  revokeInvitation: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createTestInvitation(tenant);
      return { method: 'DELETE', url: `/invitations/${id}` };
    },
  },
};
