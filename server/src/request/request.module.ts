import { Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { AuthModule } from '../auth/auth.module.js';
import { AppConfig } from '../config/app-config.js';
import { OrdersModule } from '../orders/orders.module.js';
import { ApiErrorFilter } from './api-error.filter.js';
import { InFlightInterceptor } from './in-flight.interceptor.js';
import { createLoggerOptions } from './logger-options.js';
import { TransactionInterceptor } from './transaction.interceptor.js';
import { createValidationPipe } from './validation-pipe.js';

/** The pipeline that every request passes through. */
@Module({
  imports: [
    AuthModule,
    OrdersModule,
    LoggerModule.forRootAsync({
      inject: [AppConfig],
      useFactory: createLoggerOptions,
    }),
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_PIPE, useFactory: createValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: InFlightInterceptor },
    // In this order, a response that fails serialisation also rolls back.
    { provide: APP_INTERCEPTOR, useClass: TransactionInterceptor },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
})
export class RequestModule {}
