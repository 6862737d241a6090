import { Injectable } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import type { Page } from '../common/pagination.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { Database } from '../database/database.js';
import { assertRowsExist, lockRow } from '../database/supplier-rows.js';
import { ProductRepository } from '../products/product.repository.js';
import { OfferRepository, type OfferRow } from './offer.repository.js';
import {
  type CreateOfferRequest,
  type Offer,
  type OfferListQuery,
  type OfferRequest,
  offerRequestSchema,
} from './offers.dto.js';

const EDITABLE_FIELDS = offerRequestSchema.keyof().options;

@Injectable()
export class OffersService {
  constructor(
    private readonly database: Database,
    private readonly offers: OfferRepository,
    private readonly products: ProductRepository,
  ) {}

  async listOffers(
    context: SupplierContext,
    query: OfferListQuery,
  ): Promise<Page<Offer>> {
    const page = await this.offers.findOfferPage(context, query);
    return { ...page, items: await this.attachProducts(context, page.items) };
  }

  async getOffer(context: SupplierContext, id: string): Promise<Offer> {
    const row = await this.offers.findOffer(context, id);
    if (!row) {
      throw new NotFoundError('Offer', id);
    }
    const [offer] = await this.attachProducts(context, [row]);
    return offer;
  }

  async createOffer(
    context: SupplierContext,
    request: CreateOfferRequest,
  ): Promise<Offer> {
    await this.assertReferencesExist(context, request);
    const id = await this.offers.upsertOffer(context.supplierId, request);
    return this.getOffer(context, id);
  }

  async updateOffer(
    context: SupplierContext,
    id: string,
    request: OfferRequest,
    revision?: string,
  ): Promise<Offer> {
    const { supplierId } = context;
    await lockRow(this.database.query, { table: 'offers', supplierId, id });
    assertRevision(await this.getOffer(context, id), revision);
    await this.assertReferencesExist(context, request);
    await this.offers.updateOffer(supplierId, id, request);
    return this.getOffer(context, id);
  }

  async deleteOffer(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<void> {
    await assertRowsExist(this.database.query, {
      table: 'offers',
      supplierId,
      ids: [id],
    });
    await this.offers.deleteOffer(supplierId, id);
  }

  private async assertReferencesExist(
    { supplierId }: SupplierContext,
    { productId, customerIds }: OfferRequest,
  ): Promise<void> {
    const { query } = this.database;
    await assertRowsExist(query, {
      table: 'products',
      supplierId,
      ids: [productId],
    });
    await assertRowsExist(query, {
      table: 'customers',
      supplierId,
      ids: customerIds ?? [],
    });
  }

  private async attachProducts(
    { supplierId }: SupplierContext,
    rows: OfferRow[],
  ): Promise<Offer[]> {
    const products = await this.products.findSummaries(
      supplierId,
      rows.map(row => row.productId),
    );
    const productsById = new Map(
      products.map(product => [product.id, product]),
    );
    return rows.map(row => ({
      ...addRevision(row, EDITABLE_FIELDS),
      product: productsById.get(row.productId)!,
    }));
  }
}
