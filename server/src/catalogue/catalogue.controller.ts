import { Controller, Get, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type SiteQuery, siteQuerySchema } from '../ordering/ordering.dto.js';
import { prepareConditionalReply } from '../common/conditional-response.js';
import {
  type CatalogueQuery,
  catalogueQuerySchema,
  catalogueSchema,
  type ProductInformation,
  productInformationSchema,
  type UsualProductList,
  usualProductListSchema,
} from './catalogue.dto.js';
import { CatalogueService } from './catalogue.service.js';

@Controller('catalogue')
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Get()
  @Endpoint({ access: ['customer', 'staff'], response: catalogueSchema })
  async getCatalogue(
    @CurrentActor() actor: Actor,
    @Query({ schema: catalogueQuerySchema }) query: CatalogueQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer | undefined> {
    const ifNoneMatch = reply.request.headers['if-none-match'];
    return prepareConditionalReply(
      reply,
      await this.catalogue.getCatalogue(actor, query, ifNoneMatch),
    );
  }

  @Get('usuals')
  @Endpoint({ access: ['customer', 'staff'], response: usualProductListSchema })
  listUsualProducts(
    @CurrentActor() actor: Actor,
    @Query({ schema: siteQuerySchema }) query: SiteQuery,
  ): Promise<UsualProductList> {
    return this.catalogue.listUsualProducts(actor, query.siteId);
  }

  @Get('products/:id')
  @Endpoint({
    access: ['customer', 'staff'],
    response: productInformationSchema,
  })
  getProductInformation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<ProductInformation> {
    return this.catalogue.getProductInformation(actor, id);
  }
}
