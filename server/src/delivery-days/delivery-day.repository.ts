import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { DeliveryDate, WeekdayRule } from './weekly-pattern.js';

@Injectable()
export class DeliveryDayRepository {
  constructor(private readonly database: Database) {}

  findWeeklyPattern(supplierId: string): Promise<WeekdayRule[]> {
    return this.database.query
      .selectFrom('deliveryWeekdays')
      .select(['weekday', 'cutoffTime', 'cutoffDaysBefore'])
      .where('supplierId', '=', supplierId)
      .orderBy('weekday')
      .execute();
  }

  async insertMissingDays(
    supplierId: string,
    days: DeliveryDate[],
  ): Promise<void> {
    await this.database.query
      .insertInto('deliveryDays')
      .values(days.map(day => ({ supplierId, ...day })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
