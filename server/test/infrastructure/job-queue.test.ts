import { sql } from 'kysely';
import { Database } from '../../src/database/database.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function enqueueJob(payload) {
  const jobs = server.application.get(JobQueue);
  return jobs.enqueueJobs(jobs.definitions[0], [payload]);
}

async function countJobs(payload) {
  const { rows } =
    await sql`select from pgboss.job where data = ${JSON.stringify(payload)}`.execute(
      server.database,
    );
  return rows.length;
}

it('commits a job with its transaction', async () => {
  await server.application
    .get(Database)
    .runInTransaction(() => enqueueJob({ key: 'committed' }));

  expect(await countJobs({ key: 'committed' })).toBe(1);
});

it('rolls a job back with its transaction', async () => {
  const transaction = server.application
    .get(Database)
    .runInTransaction(async () => {
      await enqueueJob({ key: 'rolled back' });
      throw new Error('Handler failed');
    });

  await expect(transaction).rejects.toThrow('Handler failed');
  expect(await countJobs({ key: 'rolled back' })).toBe(0);
});
