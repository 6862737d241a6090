import {
  createTestInvitation,
  NEW_PASSWORD,
  WRONG_CODE,
} from '../../support/account-factories.js';
import type { RouteCases } from '../route-case.js';

const invitation = { email: 'invited@test.example', code: WRONG_CODE };

function createInvitationRequest({ customerId }) {
  return {
    method: 'POST',
    url: '/invitations',
    body: { email: 'invited@test.example', role: 'customer', customerId },
  } as const;
}

export const cases: RouteCases = {
  previewInvitation: { access: 'public', body: invitation },
  acceptInvitation: {
    access: 'public',
    body: { ...invitation, password: NEW_PASSWORD },
  },
  addMembership: { access: 'session', body: { code: WRONG_CODE } },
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
