import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError, ValidationError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addDays } from '../common/dates.js';
import { ResponseCache } from '../common/response-cache.js';
import { serializeObject } from '../database/json-text.js';
import { TradingTermsService } from '../ordering/trading-terms.service.js';
import { PriceRepository } from '../pricing/price.repository.js';
import type { ConditionalResponse } from '../common/conditional-response.js';
import {
  type Catalogue,
  type CatalogueQuery,
  type ProductInformation,
  type UsualProductList,
} from './catalogue.dto.js';
import { CatalogueRepository } from './catalogue.repository.js';

/** Part of the ETag. Increment it when `catalogueSchema` changes. */
const FORMAT_VERSION = 1;
const MAX_CACHE_BYTES = 16 * 1024 * 1024;
const USUALS_PERIOD_DAYS = 90;

@Injectable()
export class CatalogueService {
  /** Customers with the same price list and offers share an entry. */
  private readonly cache = new ResponseCache(MAX_CACHE_BYTES);

  constructor(
    private readonly catalogue: CatalogueRepository,
    private readonly prices: PriceRepository,
    private readonly tradingTerms: TradingTermsService,
    private readonly clock: Clock,
  ) {}

  async getCatalogue(
    actor: Actor,
    query: CatalogueQuery,
    ifNoneMatch?: string,
  ): Promise<ConditionalResponse> {
    const customerId = query.customerId ?? actor.customerId;
    if (!customerId) {
      throw ValidationError.forField('customerId', 'Required for role=staff');
    }
    return this.cache.getResponse(
      {
        getEtag: () => this.getEtag(actor, customerId),
        buildJson: etag => this.buildCatalogueJson(actor, customerId, etag),
      },
      ifNoneMatch,
    );
  }

  async getProductInformation(
    { supplierId }: Actor,
    productId: string,
  ): Promise<ProductInformation> {
    const information = await this.catalogue.findProductInformation(
      supplierId,
      productId,
    );
    if (!information) {
      throw new NotFoundError('Product', productId);
    }
    return information;
  }

  async listUsualProducts(
    { supplierId, timezone }: Actor,
    siteId: string,
  ): Promise<UsualProductList> {
    const { customerId } = await this.tradingTerms.getSiteTerms(
      supplierId,
      siteId,
    );
    const items = await this.catalogue.findUsualProducts(
      { supplierId, customerId, siteId },
      addDays(this.clock.getToday(timezone), -USUALS_PERIOD_DAYS),
    );
    return { items };
  }

  private async getEtag(actor: Actor, customerId: string): Promise<string> {
    const pricingHash = await this.prices.findPricingHash(actor, customerId);
    if (!pricingHash) {
      throw new NotFoundError('Customer', customerId);
    }
    return `W/"${FORMAT_VERSION}-${pricingHash}"`;
  }

  private async buildCatalogueJson(
    actor: Actor,
    customerId: string,
    etag: string,
  ): Promise<string> {
    const categories = await this.catalogue.findCategories(actor.supplierId);
    const { productsJson, categoryIds } = await this.catalogue.findProducts(
      actor,
      customerId,
    );
    const usedCategoryIds = new Set(categoryIds);
    return serializeObject<Catalogue, 'products'>(
      {
        etag,
        categories: categories.filter(({ id }) => usedCategoryIds.has(id)),
      },
      'products',
      productsJson,
    );
  }
}
