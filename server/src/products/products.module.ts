import { Module } from '@nestjs/common';
import { PriceListsModule } from '../price-lists/price-lists.module.js';
import { PhotoRepository } from './photo.repository.js';
import { ProductRepository } from './product.repository.js';
import { ProductsController } from './products.controller.js';
import { ProductsService } from './products.service.js';

@Module({
  imports: [PriceListsModule],
  controllers: [ProductsController],
  providers: [PhotoRepository, ProductRepository, ProductsService],
  exports: [ProductRepository],
})
export class ProductsModule {}
