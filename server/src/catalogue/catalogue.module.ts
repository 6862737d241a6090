import { Module } from '@nestjs/common';
import { OrderingModule } from '../ordering/ordering.module.js';
import { PricingModule } from '../pricing/pricing.module.js';
import { CatalogueController } from './catalogue.controller.js';
import { CatalogueRepository } from './catalogue.repository.js';
import { CatalogueService } from './catalogue.service.js';

@Module({
  imports: [OrderingModule, PricingModule],
  controllers: [CatalogueController],
  providers: [CatalogueRepository, CatalogueService],
})
export class CatalogueModule {}
