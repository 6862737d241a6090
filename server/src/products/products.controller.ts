import {
  Body,
  Controller,
  Get,
  Post,
  Put,
  Query,
  Res,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../common/actor.js';
import { prepareConditionalReply } from '../common/conditional-response.js';
import {
  BodyLimit,
  CurrentActor,
  Endpoint,
  IdParam,
} from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import { MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPE } from './photo-processing.js';
import {
  type CustomerPriceCollection,
  customerPriceCollectionSchema,
  type PhotoQuery,
  photoQuerySchema,
  type Product,
  productCollectionSchema,
  type ProductRequest,
  productRequestSchema,
  productSchema,
} from './products.dto.js';
import { ProductsService } from './products.service.js';

/** Base64 adds a third to the photo; the rest is for the other fields. */
const MAX_PRODUCT_BODY_BYTES = MAX_PHOTO_BYTES * 1.5;

@Controller()
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get('products')
  @Endpoint({ access: ['staff'], response: productCollectionSchema })
  async listProducts(
    @CurrentActor() actor: Actor,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer | undefined> {
    const ifNoneMatch = reply.request.headers['if-none-match'];
    return prepareConditionalReply(
      reply,
      await this.products.listProducts(actor, ifNoneMatch),
    );
  }

  @Get('products/:id')
  @Endpoint({ access: ['staff'], response: productSchema })
  getProduct(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<Product> {
    return this.products.getProduct(actor, id);
  }

  @Get('products/:id/customer-prices')
  @Endpoint({ access: ['staff'], response: customerPriceCollectionSchema })
  listCustomerPrices(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<CustomerPriceCollection> {
    return this.products.listCustomerPrices(actor, id);
  }

  @Post('products')
  @BodyLimit(MAX_PRODUCT_BODY_BYTES)
  @Endpoint({ access: ['staff'], response: productSchema })
  createProduct(
    @CurrentActor() actor: Actor,
    @Body({ schema: productRequestSchema }) request: ProductRequest,
  ): Promise<Product> {
    return this.products.createProduct(actor, request);
  }

  @Put('products/:id')
  @BodyLimit(MAX_PRODUCT_BODY_BYTES)
  @Endpoint({ access: ['staff'], response: productSchema })
  updateProduct(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: productRequestSchema }) request: ProductRequest,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Product> {
    return this.products.updateProduct(actor, id, request, revision);
  }

  @Get('product-photos')
  @Endpoint({
    access: ['customer', 'staff', 'driver'],
    contentType: PHOTO_CONTENT_TYPE,
  })
  getProductPhoto(
    @CurrentActor() actor: Actor,
    @Query({ schema: photoQuerySchema }) query: PhotoQuery,
  ): Promise<StreamableFile> {
    return this.products.getPhoto(actor, query);
  }
}
