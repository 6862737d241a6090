import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { fromKysely, PgBoss, type QueueOptions } from 'pg-boss';
import { AppConfig } from '../config/app-config.js';
import { Database } from '../database/database.js';

export interface JobDefinition<Payload extends object> {
  name: string;
  execute(payload: Payload): Promise<void>;
  /** Retry and retention settings. */
  options?: QueueOptions;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
}

@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly logger = new Logger(JobQueue.name);
  private readonly boss: PgBoss;
  readonly definitions: JobDefinition<object>[] = [];

  constructor(
    config: AppConfig,
    private readonly database: Database,
  ) {
    this.boss = new PgBoss({
      connectionString: config.values.DATABASE_URL,
      max: 3,
      migrate: false,
    });
    this.boss.on('error', error => this.logger.error(error));
  }

  /** Call from `onModuleInit`, so that the queue exists before the first request. */
  registerJob<Payload extends object>(
    definition: JobDefinition<Payload>,
  ): void {
    this.definitions.push(definition);
  }

  /** Enqueues one job per payload. They commit or roll back with the current transaction. */
  async enqueueJobs<Payload extends object>(
    definition: JobDefinition<Payload>,
    payloads: Payload[],
  ): Promise<void> {
    if (payloads.length > 0) {
      const jobs = payloads.map(data => ({ data }));
      await this.boss.insert(definition.name, jobs, {
        db: fromKysely(this.database.query),
      });
    }
  }

  async startWorkers(): Promise<void> {
    for (const definition of this.definitions) {
      if (definition.schedule) {
        await this.boss.schedule(definition.name, definition.schedule);
      }
      await this.boss.work<object>(
        definition.name,
        { burstWhenReadyExceeds: 1 },
        ([job]) =>
          definition.execute(job.data).catch((error: unknown) => {
            this.logger.error(
              { err: error },
              `Job failed: name=${job.name} id=${job.id}`,
            );
            throw error;
          }),
      );
    }
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const { name, options } of this.definitions) {
      await this.boss.createQueue(name, options);
    }
  }

  /** Waits for running jobs while the connection pool that they use is still open. */
  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(
      this.definitions.map(({ name }) =>
        this.boss.offWork(name, { wait: true }),
      ),
    );
  }

  onApplicationShutdown(): Promise<void> {
    return this.boss.stop();
  }
}
