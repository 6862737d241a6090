import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { type Kysely, sql } from 'kysely';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { AppConfig } from '../config/app-config.js';
import { createConnectionPool } from '../database/connection.js';
import type { DB } from '../database/tables.generated.js';
import { hashToken } from './secrets.js';

const WINDOW_MINUTES = 15;
export const ATTEMPT_LIMIT_BY_SCOPE = { account: 10, address: 50 };

export interface Attempt {
  kind: 'password' | 'code' | 'resetRequest';
  email: string;
  ipAddress: string;
}

type Scope = keyof typeof ATTEMPT_LIMIT_BY_SCOPE;

function hashCounterKey(attempt: Attempt, scope: Scope): Buffer {
  const subject =
    scope === 'account' ? attempt.email : normalizeIp(attempt.ipAddress);
  return hashToken(`${attempt.kind}:${scope}:${subject}`);
}

/** Limits attempts per account and per IP address, with counters that all API instances share. */
@Injectable()
export class AttemptThrottle implements OnApplicationShutdown {
  /**
   * Counters must commit when the request's transaction rolls back. Taking a second connection
   * from the request pool would deadlock once requests held all of its connections.
   */
  private readonly pool: Kysely<DB>;

  constructor(
    config: AppConfig,
    private readonly clock: Clock,
  ) {
    this.pool = createConnectionPool({
      connectionString: config.values.DATABASE_URL,
      max: 2,
      options: '-c role=dawnrun_anonymous',
    });
  }

  /**
   * Counts the attempt before `verify` runs, so concurrent attempts cannot exceed the limit, and
   * discounts it if `verify` does not throw.
   */
  async limitFailures<Result>(
    attempt: Attempt,
    verify: () => Promise<Result>,
  ): Promise<Result> {
    await this.countAttempt(attempt);
    const result = await verify();
    await this.decrementCounter(attempt, 'address');
    await this.decrementCounter(attempt, 'account');
    return result;
  }

  /** Throws TOO_MANY_REQUESTS at either limit. */
  async countAttempt(attempt: Attempt): Promise<void> {
    // The address is first, so that a throttled address cannot lock further accounts.
    await this.incrementCounter(attempt, 'address');
    await this.incrementCounter(attempt, 'account');
  }

  clearAccountCounter(attempt: Attempt): Promise<void> {
    return this.decrementCounter(
      attempt,
      'account',
      ATTEMPT_LIMIT_BY_SCOPE.account,
    );
  }

  private async incrementCounter(
    attempt: Attempt,
    scope: Scope,
  ): Promise<void> {
    const limit = ATTEMPT_LIMIT_BY_SCOPE[scope];
    const expiresAt = this.clock.getInstantAfter({ minutes: WINDOW_MINUTES });
    const { rows } = await sql<{ isAllowed: boolean }>`
      select increment_attempt_counter(
        ${hashCounterKey(attempt, scope)}, ${limit}, ${this.clock.getNow()}, ${expiresAt}
      ) as is_allowed`.execute(this.pool);
    if (!rows[0].isAllowed) {
      throw new ApiError(
        'TOO_MANY_REQUESTS',
        `Reached ${limit} attempts in ${WINDOW_MINUTES} minutes: kind=${attempt.kind} scope=${scope}`,
      );
    }
  }

  private async decrementCounter(
    attempt: Attempt,
    scope: Scope,
    amount = 1,
  ): Promise<void> {
    await sql`
      select decrement_attempt_counter(${hashCounterKey(attempt, scope)}, ${amount})
    `.execute(this.pool);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
