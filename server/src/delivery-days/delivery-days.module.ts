import { Module } from '@nestjs/common';
import { DeliveryDayGenerator } from './delivery-day-generator.js';
import { DeliveryDayRepository } from './delivery-day.repository.js';

@Module({ providers: [DeliveryDayGenerator, DeliveryDayRepository] })
export class DeliveryDaysModule {}
