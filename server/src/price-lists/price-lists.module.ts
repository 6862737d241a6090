import { Module } from '@nestjs/common';
import { PriceListRepository } from './price-list.repository.js';
import { PriceListsController } from './price-lists.controller.js';
import { PriceListsService } from './price-lists.service.js';

@Module({
  controllers: [PriceListsController],
  providers: [PriceListRepository, PriceListsService],
  exports: [PriceListsService],
})
export class PriceListsModule {}
