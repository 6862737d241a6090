import { createOpenOrder } from '../support/order-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function postRawBody(body, contentType = 'application/json') {
  return server.sendRequest({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': contentType },
    body,
  });
}

it('answers HEAD /health/live with 204', async () => {
  const response = await server.sendRequest({
    method: 'HEAD',
    url: '/health/live',
  });

  expect(response.status).toBe(204);
});

it('reports readiness when PostgreSQL is reachable', async () => {
  const response = await server.sendRequest({ url: '/health/ready' });

  expect(response.status).toBe(204);
});

it('returns NOT_FOUND for an unknown route', async () => {
  const response = await server.sendRequest({ url: '/unknown' });

  expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
});

it('returns VALIDATION_FAILED for malformed JSON', async () => {
  const response = await postRawBody('{');

  expect(response.body).toMatchObject({
    statusCode: 400,
    code: 'VALIDATION_FAILED',
  });
});

it('returns PAYLOAD_TOO_LARGE for an oversized body', async () => {
  const response = await postRawBody(' '.repeat(5 * 1024 * 1024));

  expect(response.body).toMatchObject({
    statusCode: 413,
    code: 'PAYLOAD_TOO_LARGE',
  });
});

it('returns UNSUPPORTED_MEDIA_TYPE for an unknown content type', async () => {
  const response = await postRawBody('<a/>', 'application/xml');

  expect(response.body).toMatchObject({
    statusCode: 415,
    code: 'UNSUPPORTED_MEDIA_TYPE',
  });
});

it("returns MEMBERSHIP_INVALID for another user's membership", async () => {
  const { customer, staff } = await createTestTenant(server);

  const response = await customer.sendRequest({
    url: '/orders',
    headers: { 'x-membership-id': staff.membershipId },
  });

  expect(response.body).toMatchObject({
    statusCode: 403,
    code: 'MEMBERSHIP_INVALID',
  });
});

it('forbids HTTP caching of responses', async () => {
  const { customer } = await createTestTenant(server);

  const response = await customer.get('/orders');

  expect(response.headers['cache-control']).toBe('no-store');
});

it("writes instants with the supplier's UTC offset", async () => {
  const tenant = await createTestTenant(server, {
    timezone: 'America/New_York',
  });

  const order = await createOpenOrder(tenant);

  expect(order.cutoffAt).toBe('2027-01-11T22:00:00.000-05:00');
});

it("sends the server's time with the supplier's UTC offset", async () => {
  const { customer } = await createTestTenant(server, {
    timezone: 'Europe/Paris',
  });

  const response = await customer.get('/orders');

  expect(response.headers['x-server-time']).toBe(
    '2027-01-11T22:00:00.000+01:00',
  );
});
