import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { OfferRepository } from './offer.repository.js';
import { OffersController } from './offers.controller.js';
import { OffersService } from './offers.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [OffersController],
  providers: [OfferRepository, OffersService],
})
export class OffersModule {}
