import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { LOCAL_DATABASE_URL } from '../../dev/local-database.js';
import { createConnectionPool } from '../../src/database/connection.js';
import type { Order } from '../../src/orders/orders.dto.js';
import { fetchSuccessBody } from '../api-client.js';
import { forEachConcurrently } from '../concurrency.js';
import { assertInvoiceSequence } from '../database-checks.js';
import { Deployment } from '../deployment.js';
import {
  createApproval,
  createPlacement,
  dispatchOrders,
} from '../order-requests.js';
import { PASSWORD, type SupplierFixture } from '../supplier-fixture.js';

const ROLES_FILE = fileURLToPath(
  new URL('../../migrations/0000_roles.sql', import.meta.url),
);

const runCommand = promisify(execFile);

/** Throws unless `restoreUrl` names an empty database in a cluster that has never held Dawnrun. */
export async function assertFreshCluster(restoreUrl: string): Promise<void> {
  assert.equal(
    new URL(restoreUrl).username,
    new URL(LOCAL_DATABASE_URL).username,
    'RESTORE_DATABASE_URL and DATABASE_URL must have the same user name',
  );
  await using database = createConnectionPool({ connectionString: restoreUrl });
  const { rows } = await sql`
    select rolname from pg_roles where rolname = 'dawnrun_anonymous'
    union all select tablename from pg_tables where schemaname = 'public'`.execute(
    database,
  );
  assert.equal(
    rows.length,
    0,
    'RESTORE_DATABASE_URL must name an empty database in a cluster without the dawnrun_* roles',
  );
}

/** Runs the commands of docs/deployment.md. */
async function backUpAndRestore(
  sourceUrl: string,
  restoreUrl: string,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'dawnrun-backup-'));
  const dumpFile = join(directory, 'dawnrun.dump');
  try {
    const startTime = Date.now();
    await runCommand('pg_dump', [
      '--format=custom',
      `--file=${dumpFile}`,
      sourceUrl,
    ]);
    await runCommand('psql', [
      '--set=ON_ERROR_STOP=1',
      `--file=${ROLES_FILE}`,
      restoreUrl,
    ]);
    await runCommand('pg_restore', [
      '--single-transaction',
      `--dbname=${restoreUrl}`,
      dumpFile,
    ]);
    await runCommand('psql', ['--command=analyze', restoreUrl]);
    const sizeMib = (await stat(dumpFile)).size / 2 ** 20;
    console.log(
      `  ${sizeMib.toFixed(1)} MiB dumped and restored in ${Date.now() - startTime} ms`,
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

function listDocuments({ database }: Deployment) {
  return database.selectFrom('documents').selectAll().orderBy('id').execute();
}

async function downloadPdfs(
  { instances }: Deployment,
  { staff }: SupplierFixture,
  documents: { id: string }[],
): Promise<Map<string, Buffer>> {
  const pdfById = new Map<string, Buffer>();
  await forEachConcurrently(documents, async ({ id }, index) => {
    const pdf = await fetchSuccessBody<Buffer>(
      instances[index % instances.length],
      {
        method: 'GET',
        path: `/documents/${id}`,
        member: staff,
      },
    );
    assert.match(pdf.toString('latin1'), /^%PDF-.*%%EOF\s*$/s);
    pdfById.set(id, pdf);
  });
  return pdfById;
}

/** Signs in with a password, and relies on row-level security to list only that customer's orders. */
async function assertCustomerAccess(
  { instances: [instance] }: Deployment,
  { customers: [customer] }: SupplierFixture,
): Promise<void> {
  const { token } = await fetchSuccessBody<{ token: string }>(instance, {
    method: 'POST',
    path: '/auth/login',
    body: { email: customer.email, password: PASSWORD },
  });
  const { items } = await fetchSuccessBody<{ items: Order[] }>(instance, {
    method: 'GET',
    path: '/orders',
    member: { ...customer, token },
  });
  assert.deepEqual(
    items.map(order => order.customerId),
    [customer.customerId],
  );
}

async function deliverNewOrder(
  { instances: [instance] }: Deployment,
  supplier: SupplierFixture,
): Promise<void> {
  const order = await fetchSuccessBody<Order>(instance, {
    ...createPlacement(supplier, supplier.customers[0]),
    member: supplier.staff,
  });
  await fetchSuccessBody(instance, createApproval(supplier, order));
  const [completion] = await dispatchOrders(
    instance,
    supplier,
    supplier.drivers[0],
    [order.id],
  );
  await fetchSuccessBody(instance, completion);
}

export async function testBackupRestore(
  source: Deployment,
  supplier: SupplierFixture,
  restoreUrl: string,
): Promise<void> {
  console.log('Backup while serving, and restore onto a fresh cluster');
  const documents = await listDocuments(source);
  // A PDF is stored on first download. The restored server renders the others from their snapshots.
  const storedPdfs = await downloadPdfs(
    source,
    supplier,
    documents.slice(0, documents.length / 2),
  );

  await backUpAndRestore(source.databaseUrl, restoreUrl);
  await using restored = new Deployment(restoreUrl);
  await restored.start();

  assert.deepEqual(await listDocuments(restored), documents);
  const restoredPdfs = await downloadPdfs(restored, supplier, documents);
  for (const [id, pdf] of storedPdfs) {
    assert(
      restoredPdfs.get(id)?.equals(pdf),
      `PDF differs after the restore: documentId=${id}`,
    );
  }
  console.log(
    `  ${restoredPdfs.size} of ${documents.length} documents downloaded; the ${storedPdfs.size} downloaded before are byte-identical`,
  );
  await assertCustomerAccess(restored, supplier);
  await deliverNewOrder(restored, supplier);
  console.log(
    `  Sign-in works, and a new delivery took invoice ${await assertInvoiceSequence(restored.database)}`,
  );
}
