import type {
  CatalogueProduct,
  Order,
  Role,
} from '../../src/api/api.generated';
import { createOrderingTerms } from '../factories/catalogueFactories';
import {
  createTestMembership,
  createTestProfile,
} from '../factories/profileFactories';
import { addAuthRoutes } from './authRoutes';
import { FakeApiServer } from './FakeApiServer';
import { addOrderingRoutes } from './orderingRoutes';
import { addOrderRoutes } from './orderRoutes';
import { addStaffRoutes } from './staffRoutes';
import { addRunRoutes, type FakeRunData } from './runRoutes';

export type FakeApi = ReturnType<typeof createFakeApi>;

/** Returns a fake with the main routes, and the `data` that they read and write. */
export function createFakeApi(role: Role = 'customer') {
  const server = new FakeApiServer();
  const data = {
    profile: createTestProfile([createTestMembership(role)]),
    orders: [] as Order[],
    runs: [] as FakeRunData['runs'],
    deliveryReports: [] as FakeRunData['deliveryReports'],
    catalogueProducts: [] as CatalogueProduct[],
    orderingTerms: createOrderingTerms(),
  };
  addAuthRoutes(server, data);
  addOrderRoutes(server, data);
  addStaffRoutes(server, data);
  addOrderingRoutes(server, data);
  addRunRoutes(server, data);
  return Object.assign(server, { data });
}
