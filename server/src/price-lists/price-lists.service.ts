import { Injectable } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import {
  ApiError,
  NotFoundError,
  ValidationError,
} from '../common/api-error.js';
import {
  mapConstraintViolation,
  rejectDuplicateName,
} from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { assertRowsExist } from '../database/supplier-rows.js';
import {
  type PriceChange,
  PriceListRepository,
} from './price-list.repository.js';
import type {
  AssignCustomersRequest,
  CreatePriceListRequest,
  PriceList,
  PriceListCollection,
  PriceListSummary,
  RenamePriceListRequest,
  UpdatePricesRequest,
} from './price-lists.dto.js';

const rejectAssignedList = mapConstraintViolation(
  'customers_supplier_id_price_list_id_fkey',
  () => new ApiError('RESOURCE_IN_USE', 'Price list is assigned to customers'),
);

@Injectable()
export class PriceListsService {
  constructor(
    private readonly database: Database,
    private readonly priceLists: PriceListRepository,
  ) {}

  async listPriceLists({
    supplierId,
  }: SupplierContext): Promise<PriceListCollection> {
    return { items: await this.priceLists.findSummaries(supplierId) };
  }

  async getPriceList(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<PriceList> {
    return {
      ...(await this.getSummary(supplierId, id)),
      priceMinorByProductId: await this.priceLists.findPrices(supplierId, id),
    };
  }

  async createPriceList(
    { supplierId }: SupplierContext,
    { name, copyFromId }: CreatePriceListRequest,
  ): Promise<PriceListSummary> {
    const id = await this.priceLists
      .insertPriceList(supplierId, name)
      .catch(rejectDuplicateName);
    if (copyFromId) {
      await this.assertListsExist(supplierId, [copyFromId]);
      await this.priceLists.copyPrices(supplierId, copyFromId, id);
    }
    return this.getSummary(supplierId, id);
  }

  async renamePriceList(
    { supplierId }: SupplierContext,
    id: string,
    { name }: RenamePriceListRequest,
  ): Promise<PriceListSummary> {
    await this.priceLists
      .renamePriceList(supplierId, id, name)
      .catch(rejectDuplicateName);
    return this.getSummary(supplierId, id);
  }

  async deletePriceList(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<void> {
    await this.assertListsExist(supplierId, [id]);
    await this.priceLists
      .deletePriceList(supplierId, id)
      .catch(rejectAssignedList);
  }

  async updatePrices(
    context: SupplierContext,
    priceListId: string,
    { prices }: UpdatePricesRequest,
  ): Promise<PriceList> {
    await this.savePrices(
      context,
      prices.map(price => ({ ...price, priceListId })),
    );
    return this.getPriceList(context, priceListId);
  }

  async savePrices(
    { supplierId }: SupplierContext,
    changes: PriceChange[],
  ): Promise<void> {
    const keys = changes.map(
      change => `${change.priceListId}:${change.productId}`,
    );
    if (new Set(keys).size < keys.length) {
      throw ValidationError.forField(
        'prices',
        'Expected one entry per price list and product',
      );
    }
    await this.assertListsExist(
      supplierId,
      changes.map(change => change.priceListId),
    );
    await assertRowsExist(this.database.query, {
      table: 'products',
      supplierId,
      ids: changes.map(change => change.productId),
    });
    await this.priceLists.savePrices(supplierId, changes);
  }

  async assignCustomers(
    { supplierId }: SupplierContext,
    id: string,
    { customerIds }: AssignCustomersRequest,
  ): Promise<void> {
    await this.assertListsExist(supplierId, [id]);
    await assertRowsExist(this.database.query, {
      table: 'customers',
      supplierId,
      ids: customerIds,
    });
    await this.priceLists.assignCustomers(supplierId, id, customerIds);
  }

  private async getSummary(
    supplierId: string,
    id: string,
  ): Promise<PriceListSummary> {
    const [summary] = await this.priceLists.findSummaries(supplierId, id);
    if (!summary) {
      throw new NotFoundError('Price list', id);
    }
    return summary;
  }

  private assertListsExist(supplierId: string, ids: string[]): Promise<void> {
    return assertRowsExist(this.database.query, {
      table: 'priceLists',
      supplierId,
      ids,
    });
  }
}
