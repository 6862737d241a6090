import { Injectable } from '@nestjs/common';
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

  hasPassed(instant: string): boolean {
    return Date.parse(instant) <= Date.parse(this.getNow());
  }
}
