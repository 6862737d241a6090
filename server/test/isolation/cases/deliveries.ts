import {
  createCompletionRequest,
  createDeliveryConflict,
  createDispatchedStop,
  createSkipRequest,
} from '../../support/run-factories.js';
import type { RouteCases } from '../route-case.js';

async function createCompletion(tenant, overrides = {}) {
  const stop = await createDispatchedStop(tenant);
  return {
    method: 'POST',
    url: `/stops/${stop.stopId}/complete`,
    body: createCompletionRequest(stop, overrides),
  } as const;
}

export const cases: RouteCases = {
  listTodayRuns: {
    access: ['driver'],
    target: 'collection',
    async createRequest(tenant) {
      await createDispatchedStop(tenant);
      return { method: 'GET', url: '/runs/today' };
    },
  },
  completeStop: {
    access: ['driver', 'staff'],
    target: 'resource',
    createRequest: createCompletion,
    foreignReferences: {
      async lineId(tenant, other) {
        const { lines } = createCompletionRequest(
          await createDispatchedStop(other),
        );
        return createCompletion(tenant, { lines });
      },
    },
  },
  skipStop: {
    access: ['driver', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const stop = await createDispatchedStop(tenant);
      return {
        method: 'POST',
        url: `/stops/${stop.stopId}/skip`,
        body: createSkipRequest(stop),
      };
    },
  },
  listDeliveryConflicts: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createDeliveryConflict(tenant);
      return { method: 'GET', url: '/delivery-conflicts' };
    },
  },
  settleDeliveryConflict: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createDeliveryConflict(tenant);
      return {
        method: 'POST',
        url: `/delivery-conflicts/${id}/settle`,
        body: { resolution: 'accepted' },
      };
    },
  },
};
