import type { Type } from '@nestjs/common';
import { Test, type TestingModule } from '@nestjs/testing';
import { sql } from 'kysely';
import { AppModule } from '../../src/app.module.js';
import type { Actor } from '../../src/common/actor.js';
import { Clock } from '../../src/common/clock.js';
import { AppConfig } from '../../src/config/app-config.js';
import { Database } from '../../src/database/database.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { ManualClock } from '../manual-clock.js';
import { getDemoId } from './demo-ids.js';
import { DEMO_TIMEZONE, type DemoMember } from './demo-supplier.js';

/** Discards jobs, so that past orders send no email when the API starts. */
const nullJobQueue: Pick<JobQueue, 'registerJob' | 'enqueueJobs'> = {
  registerJob() {},
  async enqueueJobs() {},
};

/** The API's services on a manual clock, without HTTP. */
export class DemoApplication implements AsyncDisposable {
  private constructor(
    private readonly module: TestingModule,
    private readonly clock: ManualClock,
    readonly now: string,
  ) {}

  static async create(
    config: AppConfig,
    now: string,
  ): Promise<DemoApplication> {
    const clock = new ManualClock();
    const module = await Test.createTestingModule({ imports: [AppModule] })
      .overrideProvider(AppConfig)
      .useValue(config)
      .overrideProvider(Clock)
      .useValue(clock)
      .overrideProvider(JobQueue)
      .useValue(nullJobQueue)
      .compile();
    return new DemoApplication(await module.init(), clock, now);
  }

  getService<Service>(type: Type<Service>): Service {
    return this.module.get(type);
  }

  /** Sets the clock to `offsetMinutes` after `instant`, but never past `now`, and returns its time. */
  setClock(instant: string, offsetMinutes = 0): string {
    const time = Math.min(
      Date.parse(instant) + offsetMinutes * 60_000,
      Date.parse(this.now),
    );
    this.clock.setNow(new Date(time).toISOString());
    return this.clock.getNow();
  }

  /** Binds the current transaction to the membership, as authenticating a request does. */
  async impersonateMember(
    supplierId: string,
    { email, displayName, role, customerName }: DemoMember,
  ): Promise<Actor> {
    const userId = getDemoId('user', email);
    const membershipId = getDemoId(supplierId, 'membership', email);
    const customerId = customerName
      ? getDemoId(supplierId, 'customer', customerName)
      : null;
    await sql`select
      set_config('dawnrun.user_id', ${userId}, true),
      set_config('dawnrun.membership_id', ${membershipId}, true),
      set_config('dawnrun.supplier_id', ${supplierId}, true),
      set_config('dawnrun.customer_id', ${customerId ?? ''}, true),
      set_config('role', ${`dawnrun_${role}`}, true)`.execute(
      this.getService(Database).query,
    );
    return {
      supplierId,
      timezone: DEMO_TIMEZONE,
      role,
      userId,
      displayName,
      membershipId,
      customerId,
    };
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.module.close();
  }
}
