import { Injectable, StreamableFile } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import type { ConditionalResponse } from '../common/conditional-response.js';
import { ResponseCache } from '../common/response-cache.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { mapConstraintViolation } from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { serializeObject } from '../database/json-text.js';
import { assertRowsExist, lockRow } from '../database/supplier-rows.js';
import { PriceListsService } from '../price-lists/price-lists.service.js';
import { createPhotoFile } from './photo-processing.js';
import { PhotoRepository } from './photo.repository.js';
import { productInputSchema } from './product-input.js';
import { ProductRepository } from './product.repository.js';
import type {
  CustomerPriceCollection,
  PhotoQuery,
  Product,
  ProductCollection,
  ProductRequest,
} from './products.dto.js';

const MAX_CACHE_BYTES = 4 * 1024 * 1024;

const EDITABLE_FIELDS = [
  ...productInputSchema.keyof().options,
  'prices',
  'photoStoragePath',
] as const;

const rejectDuplicateSku = mapConstraintViolation(
  'products_sku_key',
  () => new ApiError('SKU_TAKEN', 'Another product has this sku'),
);

const rejectUnknownCategory = mapConstraintViolation(
  'products_supplier_id_category_id_fkey',
  () =>
    new ApiError('NOT_FOUND', 'categoryId is not a category of the supplier'),
);

@Injectable()
export class ProductsService {
  private readonly cache = new ResponseCache(MAX_CACHE_BYTES);

  constructor(
    private readonly database: Database,
    private readonly products: ProductRepository,
    private readonly photos: PhotoRepository,
    private readonly priceLists: PriceListsService,
  ) {}

  /** The app holds the whole list and searches it locally, so an unchanged list is not sent again. */
  listProducts(
    { supplierId }: SupplierContext,
    ifNoneMatch?: string,
  ): Promise<ConditionalResponse> {
    return this.cache.getResponse(
      {
        getEtag: async () =>
          `W/"${supplierId}-${await this.products.findSummariesHash(supplierId)}"`,
        buildJson: async etag =>
          serializeObject<ProductCollection, 'items'>(
            { etag },
            'items',
            await this.products.findSummariesJson(supplierId),
          ),
      },
      ifNoneMatch,
    );
  }

  async getProduct(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<Product> {
    const product = await this.products.findProduct(supplierId, id);
    if (!product) {
      throw new NotFoundError('Product', id);
    }
    return addRevision(product, EDITABLE_FIELDS);
  }

  async listCustomerPrices(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<CustomerPriceCollection> {
    await assertRowsExist(this.database.query, {
      table: 'products',
      supplierId,
      ids: [id],
    });
    return { items: await this.products.findCustomerPrices(supplierId, id) };
  }

  async getPhoto(
    { supplierId }: SupplierContext,
    { storagePath }: PhotoQuery,
  ): Promise<StreamableFile> {
    const photo = await this.photos.findPhoto(supplierId, storagePath);
    if (!photo) {
      throw new NotFoundError('Photo', storagePath);
    }
    return new StreamableFile(photo.content, { type: photo.contentType });
  }

  async createProduct(
    context: SupplierContext,
    { prices, photoBase64, ...input }: ProductRequest,
  ): Promise<Product> {
    const id = await this.products
      .insertProduct(context.supplierId, input)
      .catch(rejectDuplicateSku)
      .catch(rejectUnknownCategory);
    await this.savePricesAndPhoto(context, id, { prices, photoBase64 });
    return this.getProduct(context, id);
  }

  async updateProduct(
    context: SupplierContext,
    id: string,
    { prices, photoBase64, ...input }: ProductRequest,
    revision?: string,
  ): Promise<Product> {
    const { supplierId } = context;
    await lockRow(this.database.query, { table: 'products', supplierId, id });
    assertRevision(await this.getProduct(context, id), revision);
    await this.products
      .updateProduct(supplierId, id, input)
      .catch(rejectDuplicateSku)
      .catch(rejectUnknownCategory);
    await this.savePricesAndPhoto(context, id, { prices, photoBase64 });
    return this.getProduct(context, id);
  }

  private async savePricesAndPhoto(
    context: SupplierContext,
    productId: string,
    { prices, photoBase64 }: Pick<ProductRequest, 'prices' | 'photoBase64'>,
  ): Promise<void> {
    await this.priceLists.savePrices(
      context,
      prices.map(price => ({ ...price, productId })),
    );
    if (photoBase64 !== undefined) {
      await this.replacePhoto(context, productId, photoBase64);
    }
  }

  /** The caller has written the product's row, so its lock serialises concurrent replacements. */
  private async replacePhoto(
    context: SupplierContext,
    productId: string,
    photoBase64: string | null,
  ): Promise<void> {
    const { supplierId } = context;
    const { photoStoragePath: previousPath } = await this.getProduct(
      context,
      productId,
    );
    const photo =
      photoBase64 === null
        ? null
        : await createPhotoFile(Buffer.from(photoBase64, 'base64'));
    if (photo) {
      await this.photos.insertPhoto(supplierId, photo);
    }
    await this.products.updateProduct(supplierId, productId, {
      photoStoragePath: photo?.storagePath ?? null,
    });
    if (previousPath) {
      await this.photos.deleteUnusedPhoto(supplierId, previousPath);
    }
  }
}
