import { addDays } from '../../../src/common/dates.js';
import { createApprovedOrder } from '../../support/review-factories.js';
import {
  createPlannedRun,
  createPlannedStop,
  createRunRequest,
} from '../../support/run-factories.js';
import { DELIVERY_DATE } from '../../support/test-dates.js';
import type { RouteCases } from '../route-case.js';

async function createCreation(tenant, overrides = {}) {
  const orders = [await createApprovedOrder(tenant)];
  return {
    method: 'POST',
    url: '/runs',
    body: createRunRequest(tenant, orders, overrides),
  } as const;
}

async function createUpdate(tenant, driverOwner = tenant) {
  const { id } = await createPlannedRun(tenant);
  return {
    method: 'PUT',
    url: `/runs/${id}`,
    body: { name: 'Harbour run', driverId: driverOwner.driver.membershipId },
  } as const;
}

async function createAddition(tenant, orderOwner = tenant) {
  const run = await createPlannedRun(tenant);
  const order = await createApprovedOrder(orderOwner);
  return {
    method: 'POST',
    url: `/runs/${run.id}/stops`,
    body: { orderIds: [order.id] },
  } as const;
}

async function createReordering(tenant, foreignStopId?: string) {
  const { run, stopId } = await createPlannedStop(tenant);
  return {
    method: 'PUT',
    url: `/runs/${run.id}/sequence`,
    body: { stopIds: [foreignStopId ?? stopId] },
  } as const;
}

async function createMove(tenant, runOwner = tenant) {
  const { stopId } = await createPlannedStop(tenant);
  const run = await createPlannedRun(runOwner);
  return {
    method: 'POST',
    url: `/stops/${stopId}/move`,
    body: { runId: run.id },
  } as const;
}

export const cases: RouteCases = {
  getRunPlan: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createPlannedStop(tenant);
      await createApprovedOrder(tenant);
      return { method: 'GET', url: `/runs?date=${DELIVERY_DATE}` };
    },
  },
  createRun: {
    access: ['staff'],
    target: 'resource',
    createRequest: tenant => createCreation(tenant, { driverId: null }),
    foreignReferences: {
      driverId: (tenant, other) =>
        createCreation(tenant, { driverId: other.driver.membershipId }),
      orderIds: async (tenant, other) =>
        createCreation(tenant, {
          orderIds: [(await createApprovedOrder(other)).id],
        }),
    },
  },
  copyPreviousRuns: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createPlannedStop(tenant);
      return {
        method: 'POST',
        url: '/runs/copy',
        body: { date: addDays(DELIVERY_DATE, 7) },
      };
    },
  },
  updateRun: {
    access: ['staff'],
    target: 'resource',
    createRequest: createUpdate,
    foreignReferences: { driverId: createUpdate },
  },
  deleteRun: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { run } = await createPlannedStop(tenant);
      return { method: 'DELETE', url: `/runs/${run.id}` };
    },
  },
  downloadRunDeliveryNotes: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { run } = await createPlannedStop(tenant);
      return { method: 'GET', url: `/runs/${run.id}/delivery-notes` };
    },
  },
  startRun: {
    access: ['driver'],
    target: 'resource',
    async createRequest(tenant) {
      const { run } = await createPlannedStop(tenant);
      return { method: 'POST', url: `/runs/${run.id}/start`, body: {} };
    },
  },
  addStops: {
    access: ['staff'],
    target: 'resource',
    createRequest: createAddition,
    foreignReferences: { orderIds: createAddition },
  },
  reorderStops: {
    access: ['staff'],
    target: 'resource',
    createRequest: createReordering,
    foreignReferences: {
      stopIds: async (tenant, other) =>
        createReordering(tenant, (await createPlannedStop(other)).stopId),
    },
  },
  moveStop: {
    access: ['staff'],
    target: 'resource',
    createRequest: createMove,
    foreignReferences: { runId: createMove },
  },
  removeStop: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { stopId } = await createPlannedStop(tenant);
      return { method: 'DELETE', url: `/stops/${stopId}` };
    },
  },
};
