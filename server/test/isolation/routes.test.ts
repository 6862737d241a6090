import {
  createTestCustomer,
  createTestMember,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';
import { operations } from './operations.js';
import { memberRouteCases, routeCases } from './route-cases.js';
import {
  findLeakedIds,
  readCustomerRows,
  readSupplierRows,
} from './table-inspection.js';

const ROLES = ['customer', 'staff', 'driver'] as const;

const server = useTestServer();

function listOutsiders(role: (typeof ROLES)[number]) {
  const otherSupplier = {
    name: `${role} of another supplier`,
    isOtherSupplier: true,
    readProtectedRows: readSupplierRows,
    createClient: async () => (await createTestTenant(server))[role],
  };
  const sameSupplier = {
    name: `another ${role} of the same supplier`,
    isOtherSupplier: false,
    readProtectedRows: readCustomerRows,
    createClient: async (tenant: TestTenant) =>
      role === 'customer'
        ? (await createTestCustomer(tenant)).customer
        : createTestMember(tenant, role),
  };
  return role === 'staff' ? [otherSupplier] : [otherSupplier, sameSupplier];
}

it('has exactly one isolation case for each operation in openapi.json', () => {
  const operationIds: string[] = operations.map(
    operation => operation.operationId,
  );

  expect(Object.keys(routeCases).toSorted()).toEqual(operationIds.toSorted());
});

describe.each(
  operations.filter(
    ({ operationId }) => routeCases[operationId]?.access !== 'public',
  ),
)('$operationId', ({ operationId, emptyRequest }) => {
  const access = routeCases[operationId]?.access;
  const deniedRoles = ROLES.filter(
    role => Array.isArray(access) && !access.includes(role),
  );

  it('returns 401 without a session', async () => {
    const response = await server.sendRequest(emptyRequest);

    expect(response.status).toBe(401);
  });

  it.each(deniedRoles)('returns 403 for role %s', async role => {
    const tenant = await createTestTenant(server);

    const response = await tenant[role].sendRequest(emptyRequest);

    expect(response.status).toBe(403);
  });
});

describe.each(memberRouteCases)('%s', (_operationId, routeCase) => {
  const { access, target } = routeCase;

  it.each(access)('succeeds for role %s', async role => {
    const tenant = await createTestTenant(server);

    const response = await tenant[role].sendRequest(
      await routeCase.createRequest(tenant),
    );

    expect(response.status, response.body.message).toBeLessThan(300);
  });

  it.each(access.flatMap(listOutsiders))(
    'isolates the data from $name',
    async outsider => {
      const tenant = await createTestTenant(server);
      const client = await outsider.createClient(tenant);
      const request = await routeCase.createRequest(tenant);
      const rowsBefore = await outsider.readProtectedRows(tenant);

      const response = await client.sendRequest(request);

      if (
        target === 'resource' ||
        (target === 'shared-resource' && outsider.isOtherSupplier)
      ) {
        expect(response.status).toBeOneOf([403, 404]);
      } else {
        expect(response.status).toBeLessThan(500);
        expect(findLeakedIds(rowsBefore, response.body)).toEqual([]);
      }
      expect(await outsider.readProtectedRows(tenant)).toEqual(rowsBefore);
    },
  );
});
