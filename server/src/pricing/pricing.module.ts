import { Module } from '@nestjs/common';
import { PriceRepository } from './price.repository.js';

@Module({ providers: [PriceRepository], exports: [PriceRepository] })
export class PricingModule {}
