import { once } from 'node:events';
import net from 'node:net';
import { sql } from 'kysely';
import { waitForBlockedStatement } from '../support/blocked-requests.js';
import { createOrderRequest } from '../support/order-factories.js';
import {
  createTestTenant,
  TEST_PASSWORD,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const UNAVAILABLE_ERROR = { statusCode: 503, code: 'DATABASE_UNAVAILABLE' };

const sockets = new Set<net.Socket>();
let isReachable = true;

/** Forwards the application's connections to the test database. */
const proxy = net.createServer(socket => {
  if (!isReachable) {
    socket.destroy();
    return;
  }
  const { hostname, port } = new URL(server.databaseUrl);
  const upstream = net.connect(Number(port || 5432), hostname);
  socket.pipe(upstream).pipe(socket);
  socket.on('error', () => upstream.destroy());
  upstream.on('error', () => socket.destroy());
  sockets.add(socket).add(upstream);
});

beforeAll(() => once(proxy.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void proxy.close());
afterEach(() => {
  isReachable = true;
});

const server = useTestServer(databaseUrl => {
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as net.AddressInfo).port}`;
  return { DATABASE_URL: url.href, LOG_LEVEL: 'silent' };
});

function closeSockets() {
  sockets.forEach(socket => socket.destroy());
}

function startOutage() {
  isReachable = false;
  closeSockets();
}

function terminateBlockedSession() {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
}

/** Places an order, and calls `interrupt` once the request has written it but not its lines. */
async function interruptPlacement(interrupt: () => unknown) {
  const tenant = await createTestTenant(server);
  const request = await createOrderRequest(tenant);
  const response = await server.database
    .transaction()
    .execute(async transaction => {
      await sql`lock table order_lines in share mode`.execute(transaction);
      const blockedResponse = tenant.customer.post('/orders', request);
      await waitForBlockedStatement(server);
      await interrupt();
      return blockedResponse;
    });
  return { tenant, request, response };
}

it.each([
  ['PostgreSQL ends the session', terminateBlockedSession],
  ['the socket closes', closeSockets],
])('returns 503 when %s during a request', async (_name, interrupt) => {
  const { response } = await interruptPlacement(interrupt);

  expect(response.body).toMatchObject(UNAVAILABLE_ERROR);
});

it('creates one order when an interrupted placement is retried', async () => {
  const { tenant, request } = await interruptPlacement(terminateBlockedSession);

  await tenant.customer.post('/orders', request);

  const { body } = await tenant.customer.get('/orders');
  expect(body.items).toMatchObject([{ lineCount: 1 }]);
});

describe('while PostgreSQL is unreachable', () => {
  it.each(['/orders', '/me', '/health/ready'])(
    'returns 503 for GET %s',
    async url => {
      const { customer } = await createTestTenant(server);
      startOutage();

      const response = await customer.get(url);

      expect(response.body).toMatchObject(UNAVAILABLE_ERROR);
    },
  );

  it('returns 503 for a sign-in', async () => {
    const { customer } = await createTestTenant(server);
    startOutage();

    const response = await customer.post('/auth/login', {
      email: customer.user.email,
      password: TEST_PASSWORD,
    });

    expect(response.body).toMatchObject(UNAVAILABLE_ERROR);
  });
});

it('serves the first request after an outage', async () => {
  const { customer } = await createTestTenant(server);
  startOutage();
  await customer.get('/orders');
  isReachable = true;

  const response = await customer.get('/orders');

  expect(response.status).toBe(200);
});

it('returns 500 for a statement that fails on a working connection', async () => {
  const { staff } = await createTestTenant(server);
  await sql`revoke select on categories from dawnrun_staff`.execute(
    server.database,
  );

  const response = await staff.get('/categories');

  expect(response.status).toBe(500);
});
