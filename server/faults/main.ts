import {
  createTemporaryDatabase,
  dropDatabase,
} from '../dev/local-database.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { Deployment } from './deployment.js';
import { testApprovals } from './scenarios/approvals.js';
import {
  assertFreshCluster,
  testBackupRestore,
} from './scenarios/backup-restore.js';
import { testCompletions } from './scenarios/completions.js';
import { testCutoff } from './scenarios/cutoff.js';
import { testGracefulShutdown } from './scenarios/graceful-shutdown.js';
import { testJobRecovery } from './scenarios/job-recovery.js';
import { insertSupplierFixture } from './supplier-fixture.js';

const restoreUrl = process.env.RESTORE_DATABASE_URL;
if (restoreUrl) {
  await assertFreshCluster(restoreUrl);
}

const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  await using deployment = new Deployment(databaseUrl);
  const supplier = await deployment.database
    .transaction()
    .execute(insertSupplierFixture);
  await deployment.start();

  // The scenarios follow one trading day: each continues with the orders of the previous one.
  await testCutoff(deployment, supplier);
  await testApprovals(deployment, supplier);
  await testCompletions(deployment, supplier);
  await testJobRecovery(deployment, supplier);
  await testGracefulShutdown(deployment, supplier);
  if (restoreUrl) {
    await testBackupRestore(deployment, supplier, restoreUrl);
  } else {
    console.log('Backup and restore skipped: RESTORE_DATABASE_URL is not set');
  }
} finally {
  await dropDatabase(databaseUrl);
}
