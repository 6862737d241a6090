import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { InjectOptions } from 'fastify';
import { type Kysely, sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createInProcessApplication } from '../../dev/in-process-application.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/local-database.js';
import { ManualClock } from '../../dev/manual-clock.js';
import { AppConfig } from '../../src/config/app-config.js';
import { createConnectionPool } from '../../src/database/connection.js';
import type { DB } from '../../src/database/tables.generated.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { NOW } from './test-dates.js';

/** Returns the settings that replace the defaults. */
type EnvironmentFactory = (databaseUrl: string) => NodeJS.ProcessEnv;

/** The whole application on a database of its own, with a manual clock and no job workers. */
export class TestServer {
  readonly clock = new ManualClock();
  application!: NestFastifyApplication;
  databaseUrl!: string;
  /** Connects as the table owner, which row-level security does not restrict. */
  database!: Kysely<DB>;

  async start(getEnvironment?: EnvironmentFactory) {
    this.databaseUrl = await createTemporaryDatabase(
      inject('templateDatabaseUrl'),
    );
    this.database = createConnectionPool({
      connectionString: this.databaseUrl,
      max: 3,
    });
    const config = new AppConfig({
      DATABASE_URL: this.databaseUrl,
      LOG_LEVEL: 'error',
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'orders@dawnrun.example',
      OPERATOR_NAME: 'Test Operator Ltd',
      OPERATOR_EMAIL: 'privacy@dawnrun.example',
      ...getEnvironment?.(this.databaseUrl),
    });
    this.application = await createInProcessApplication(config, this.clock);
  }

  async stop() {
    await this.application?.close();
    await this.database.destroy();
    await dropDatabase(this.databaseUrl);
  }

  async sendRequest(options: InjectOptions) {
    const response = await this.application.inject(options);
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body:
        isJson && !response.headers['content-encoding']
          ? response.json()
          : response.rawPayload,
    };
  }

  /** Executes a job's handler once, as its schedule or a worker would. */
  executeJob(name: string, payload: object = {}) {
    const definition = this.application
      .get(JobQueue)
      .definitions.find(job => job.name === name);
    if (!definition) {
      throw new Error(`Job is not registered: name=${name}`);
    }
    return definition.execute(payload);
  }

  /** Executes the queued jobs of one name in order. A job that throws stays queued. */
  async executeQueuedJobs(name: string) {
    const { rows } = await sql<{ id: string; data: object }>`
      select id, data from pgboss.job where name = ${name} order by created_on`.execute(
      this.database,
    );
    for (const { id, data } of rows) {
      await this.executeJob(name, data);
      await sql`delete from pgboss.job where id = ${id}`.execute(this.database);
    }
  }
}

/** Runs a server for the current test file, and resets its clock to NOW before each test. */
export function useTestServer(getEnvironment?: EnvironmentFactory) {
  const server = new TestServer();
  server.clock.setNow(NOW);
  beforeAll(() => server.start(getEnvironment));
  beforeEach(() => server.clock.setNow(NOW));
  afterAll(() => server.stop());
  return server;
}
