import { Injectable } from '@nestjs/common';
import { DateTime, type DurationLike } from 'luxon';
import { toLocalDate } from './dates.js';

@Injectable()
export class Clock {
  /** Returns the current instant as an ISO 8601 string in UTC. */
  getNow(): string {
    return new Date().toISOString();
  }

  getToday(timezone: string): string {
    return toLocalDate(this.getNow(), timezone);
  }

  getInstantAfter(duration: DurationLike): string {
    return DateTime.fromISO(this.getNow()).toUTC().plus(duration).toISO();
  }

  hasPassed(instant: string): boolean {
    return Date.parse(instant) <= Date.parse(this.getNow());
  }
}
