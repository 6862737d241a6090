import type { Order, Role } from '../../src/api/api.generated';
import {
  createTestMembership,
  createTestProfile,
} from '../factories/profileFactories';
import { addAuthRoutes } from './authRoutes';
import { FakeApiServer } from './FakeApiServer';
import { addOrderRoutes } from './orderRoutes';

export type FakeApi = ReturnType<typeof createFakeApi>;

/** Returns a fake with the main routes, and the `data` that they read and write. */
export function createFakeApi(role: Role = 'customer') {
  const server = new FakeApiServer();
  const data = {
    profile: createTestProfile([createTestMembership(role)]),
    orders: [] as Order[],
  };
  addAuthRoutes(server, data);
  addOrderRoutes(server, data);
  return Object.assign(server, { data });
}
