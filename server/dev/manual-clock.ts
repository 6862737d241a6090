import type { DurationLike } from 'luxon';
import { Clock } from '../src/common/clock.js';

/** A clock that moves only when it is set. */
export class ManualClock extends Clock {
  private now = super.getNow();

  override getNow(): string {
    return this.now;
  }

  setNow(instant: string): void {
    this.now = new Date(instant).toISOString();
  }

  advanceTime(duration: DurationLike): void {
    this.setNow(this.getInstantAfter(duration));
  }
}
