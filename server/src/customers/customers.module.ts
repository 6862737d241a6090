import { Module } from '@nestjs/common';
import { StandingOrdersModule } from '../standing-orders/standing-orders.module.js';
import { CustomerRepository } from './customer.repository.js';
import { CustomersController } from './customers.controller.js';
import { CustomersService } from './customers.service.js';
import { SiteRepository } from './site.repository.js';
import { SitesController } from './sites.controller.js';
import { SitesService } from './sites.service.js';

@Module({
  imports: [StandingOrdersModule],
  controllers: [CustomersController, SitesController],
  providers: [
    CustomerRepository,
    CustomersService,
    SiteRepository,
    SitesService,
  ],
})
export class CustomersModule {}
