import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Kysely, sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import {
  type ApiProcess,
  checkReadiness,
  startApiProcess,
} from '../dev/api-process.js';
import { waitUntil } from '../dev/wait-until.js';
import { createConnectionPool } from '../src/database/connection.js';
import type { DB } from '../src/database/tables.generated.js';

const SCRIPT_APPLICATION_NAME = 'dawnrun_faults';

/** Two built API instances on one database, with an SMTP server. */
export class Deployment {
  readonly instances: ApiProcess[] = [];
  readonly emailRecipients = new Set<string>();
  /** Connects as the table owner, and is exempt from `dropConnections`. */
  readonly database: Kysely<DB>;
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) =>
      stream.resume().on('end', () => {
        this.emailRecipients.add(envelope.rcptTo[0].address);
        callback();
      }),
  });

  constructor(readonly databaseUrl: string) {
    this.database = createConnectionPool({
      connectionString: databaseUrl,
      application_name: SCRIPT_APPLICATION_NAME,
      max: 2,
    });
    // A killed instance resets its SMTP connections.
    this.smtp.on('error', error => console.warn(`SMTP: ${error.message}`));
  }

  async start(): Promise<void> {
    await once(this.smtp.listen(0, '127.0.0.1'), 'listening');
    await this.startInstance(0);
    await this.startInstance(1);
  }

  /** Starts the instance at `index`, on its previous port if it had one. */
  async startInstance(index: number): Promise<void> {
    const previousUrl = this.instances.at(index)?.url;
    this.instances[index] = await startApiProcess({
      PORT: previousUrl && new URL(previousUrl).port,
      DATABASE_URL: this.databaseUrl,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      SMTP_URL: `smtp://127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'orders@dawnrun.example',
      OPERATOR_NAME: 'Fault Test Ltd',
      OPERATOR_EMAIL: 'privacy@dawnrun.example',
    });
  }

  /** Terminates the instances' PostgreSQL backends, in this database only. */
  async dropConnections(): Promise<void> {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and application_name <> ${SCRIPT_APPLICATION_NAME}`.execute(
      this.database,
    );
  }

  async waitUntilReady(): Promise<void> {
    for (const { url } of this.instances) {
      await waitUntil(`the API at ${url} is ready`, () => checkReadiness(url));
    }
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await Promise.all(this.instances.map(instance => instance.stop('SIGKILL')));
    await this.database.destroy();
    await new Promise<void>(resolve => this.smtp.close(resolve));
  }
}
