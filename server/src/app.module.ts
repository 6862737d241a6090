import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.js';
import { CategoriesModule } from './categories/categories.module.js';
import { CatalogueModule } from './catalogue/catalogue.module.js';
import { CoreModule } from './core.module.js';
import { CreditsModule } from './credits/credits.module.js';
import { CustomersModule } from './customers/customers.module.js';
import { DayViewModule } from './day-view/day-view.module.js';
import { DeliveriesModule } from './deliveries/deliveries.module.js';
import { DeliveryDaysModule } from './delivery-days/delivery-days.module.js';
import { DocumentsModule } from './documents/documents.module.js';
import { HealthModule } from './health/health.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InvitationsModule } from './invitations/invitations.module.js';
import { NoticesModule } from './notices/notices.module.js';
import { OffersModule } from './offers/offers.module.js';
import { OrderingModule } from './ordering/ordering.module.js';
import { OrdersModule } from './orders/orders.module.js';
import { PriceListsModule } from './price-lists/price-lists.module.js';
import { PrivacyModule } from './privacy/privacy.module.js';
import { ProductsModule } from './products/products.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { RequestModule } from './request/request.module.js';
import { ReviewModule } from './review/review.module.js';
import { RunsModule } from './runs/runs.module.js';
import { SuppliersModule } from './suppliers/suppliers.module.js';
import { UsersModule } from './users/users.module.js';
import { StandingOrdersModule } from './standing-orders/standing-orders.module.js';

@Module({
  imports: [
    CoreModule,
    RequestModule,
    AuthModule,
    CatalogueModule,
    CategoriesModule,
    CreditsModule,
    CustomersModule,
    DayViewModule,
    DeliveriesModule,
    DeliveryDaysModule,
    DocumentsModule,
    HealthModule,
    ImportsModule,
    InvitationsModule,
    NoticesModule,
    OffersModule,
    OrderingModule,
    OrdersModule,
    PriceListsModule,
    PrivacyModule,
    ProductsModule,
    ReportsModule,
    ReviewModule,
    RunsModule,
    SuppliersModule,
    UsersModule,
    StandingOrdersModule,
  ],
})
export class AppModule {}
