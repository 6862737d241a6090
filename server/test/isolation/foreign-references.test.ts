import { createEmptyPriceList } from '../support/product-admin-factories.js';
import {
  createTestCustomer,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';
import { listIdNames, operations } from './operations.js';
import { memberRouteCases, routeCases } from './route-cases.js';
import {
  findLeakedIds,
  readCustomerRows,
  readSupplierRows,
} from './table-inspection.js';

/** The client generates this id, so it references no row. */
const IDEMPOTENCY_KEY = 'clientId';

/** Each names a part of the requested row, so the case's own request is the one that succeeds. */
const PART_ID_LABELS = [
  'acceptProblemReport.productId',
  'approveOrder.substitutesProductId',
  'completeStop.lineId',
  'createProblemReport.productId',
  'reorderStops.stopIds',
  'saveOrderReview.substitutesProductId',
  'saveProductWeights.orderId',
  'saveProductWeights.productId',
];

const server = useTestServer();

/** Returns the tenant as a new customer with a price list of its own. */
async function createOtherCustomer(tenant: TestTenant) {
  const { id: priceListId } = await createEmptyPriceList(tenant);
  const scope = { ...tenant, priceListId };
  return { ...scope, ...(await createTestCustomer(scope)) };
}

/** Returns the parties whose ids `role` must not use. */
function listIdOwners(role: string) {
  const otherSupplier = {
    role,
    name: 'another supplier',
    createTenant: () => createTestTenant(server),
    readRows: readSupplierRows,
  };
  const otherCustomer = {
    role,
    name: 'another customer',
    createTenant: createOtherCustomer,
    readRows: readCustomerRows,
  };
  return role === 'customer' ? [otherSupplier, otherCustomer] : [otherSupplier];
}

it('has a foreign reference for each id in a body or query of openapi.json', () => {
  const expectedLabels = operations.flatMap(operation =>
    listIdNames(operation)
      .filter(name => name !== IDEMPOTENCY_KEY)
      .map(name => `${operation.operationId}.${name}`),
  );

  const labels = memberRouteCases.flatMap(
    ([operationId, { foreignReferences = {} }]) =>
      Object.keys(foreignReferences).map(name => `${operationId}.${name}`),
  );

  expect(labels.toSorted()).toEqual(expectedLabels.toSorted());
});

describe.each(
  memberRouteCases.flatMap(([operationId, routeCase]) =>
    Object.keys(routeCase.foreignReferences ?? {}).map(
      idName => [operationId, idName, routeCase] as const,
    ),
  ),
)('%s %s', (operationId, idName, routeCase) => {
  const { access, target, createRequest, foreignReferences } = routeCase;

  // Otherwise the refusals below could have a cause other than the id.
  it("succeeds with the tenant's own id", async () => {
    const tenant = await createTestTenant(server);
    const request = PART_ID_LABELS.includes(`${operationId}.${idName}`)
      ? await createRequest(tenant)
      : await foreignReferences[idName](tenant, tenant);

    const response = await tenant[access[0]].sendRequest(request);

    expect(response.status, response.body.message).toBeLessThan(300);
  });

  it.each(access.flatMap(listIdOwners))(
    'gives role $role no access to $name',
    async owner => {
      const tenant = await createTestTenant(server);
      const other = await owner.createTenant(tenant);
      const request = await foreignReferences[idName](tenant, other);
      const rowsBefore = await owner.readRows(other);

      const response = await tenant[owner.role].sendRequest(request);

      const isListFilter = target === 'collection' && !request.body;
      if (isListFilter) {
        expect(response.body).toEqual({ items: [] });
      } else {
        expect(response.status).toBeOneOf([400, 404, 409]);
      }
      expect(await owner.readRows(other)).toEqual(rowsBefore);
    },
  );
});

describe.each(
  operations.filter(operation =>
    listIdNames(operation).includes(IDEMPOTENCY_KEY),
  ),
)('$operationId clientId', ({ operationId }) => {
  const { access, createRequest } = routeCases[operationId];

  it.each(access.flatMap(listIdOwners))(
    'is new for role $role after $name has used it',
    async owner => {
      const tenant = await createTestTenant(server);
      const other = await owner.createTenant(tenant);
      const otherRequest = await createRequest(other);
      await getSuccessBody(other[owner.role].sendRequest(otherRequest));
      const { clientId } = otherRequest.body;
      const request = await createRequest(tenant);

      const response = await tenant[owner.role].sendRequest({
        ...request,
        body: { ...request.body, clientId },
      });

      expect((await owner.readRows(tenant)).join()).toContain(clientId);
      expect(findLeakedIds(await owner.readRows(other), response.body)).toEqual(
        [],
      );
    },
  );
});
