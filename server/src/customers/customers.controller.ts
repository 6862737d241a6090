import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import {
  type ArchiveInput,
  archiveInputSchema,
  type Customer,
  type CustomerInput,
  customerInputSchema,
  type CustomerList,
  type CustomerListQuery,
  customerListQuerySchema,
  customerListSchema,
  customerSchema,
  type NewCustomerInput,
  newCustomerInputSchema,
  type TradingTermsInput,
  tradingTermsInputSchema,
} from './customers.dto.js';
import { CustomersService } from './customers.service.js';

@Controller('customers')
export class CustomersController {
  constructor(private readonly customers: CustomersService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: customerListSchema })
  listCustomers(
    @CurrentActor() actor: Actor,
    @Query({ schema: customerListQuerySchema }) query: CustomerListQuery,
  ): Promise<CustomerList> {
    return this.customers.listCustomers(actor, query);
  }

  @Post()
  @Endpoint({ access: ['staff'], response: customerSchema })
  createCustomer(
    @CurrentActor() actor: Actor,
    @Body({ schema: newCustomerInputSchema }) input: NewCustomerInput,
  ): Promise<Customer> {
    return this.customers.createCustomer(actor, input);
  }

  @Get(':id')
  @Endpoint({ access: ['staff'], response: customerSchema })
  getCustomer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<Customer> {
    return this.customers.getCustomer(actor, id);
  }

  @Put(':id')
  @Endpoint({ access: ['staff'], response: customerSchema })
  updateCustomer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: customerInputSchema }) input: CustomerInput,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Customer> {
    return this.customers.updateCustomer(actor, id, input, revision);
  }

  @Put(':id/trading-terms')
  @Endpoint({ access: ['staff'], response: customerSchema })
  updateTradingTerms(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: tradingTermsInputSchema }) input: TradingTermsInput,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Customer> {
    return this.customers.updateCustomer(actor, id, input, revision);
  }

  @Put(':id/archived')
  @Endpoint({ access: ['staff'], response: customerSchema })
  setCustomerArchived(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: archiveInputSchema }) input: ArchiveInput,
  ): Promise<Customer> {
    return this.customers.setArchived(actor, id, input);
  }

  @Delete(':id')
  @Endpoint({ access: ['staff'] })
  deleteCustomer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.customers.deleteCustomer(actor, id);
  }
}
