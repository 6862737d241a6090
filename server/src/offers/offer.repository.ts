import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { SupplierContext } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { createPage, type Page, parseCursor } from '../common/pagination.js';
import { dateSchema, idSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import { matchSubstring } from '../database/expressions.js';
import type {
  CreateOfferRequest,
  Offer,
  OfferListQuery,
  OfferRequest,
  OfferStatus,
} from './offers.dto.js';

export type OfferRow = Omit<Offer, 'product' | 'revision'> & {
  productId: string;
};

/** Each list starts with the date nearest to today. */
const SORT_BY_STATUS = {
  current: { column: 'endsOn', direction: 'asc' },
  upcoming: { column: 'startsOn', direction: 'asc' },
  ended: { column: 'endsOn', direction: 'desc' },
} as const;

const sortKeySchema = z.tuple([dateSchema, idSchema]);

@Injectable()
export class OfferRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async findOfferPage(
    context: SupplierContext,
    { status, search, cursor, limit }: OfferListQuery,
  ): Promise<Page<OfferRow>> {
    const { column, direction } = SORT_BY_STATUS[status];
    let offers = this.selectOffers(context).where(
      this.createStatusExpression(context),
      '=',
      status,
    );
    if (search) {
      const productIds = this.database.query
        .selectFrom('products')
        .select('id')
        .where('supplierId', '=', context.supplierId)
        .where(eb =>
          eb.or([
            matchSubstring('name', search),
            matchSubstring('sku', search),
          ]),
        );
      offers = offers.where('productId', 'in', productIds);
    }
    if (cursor) {
      const [date, id] = parseCursor(cursor, sortKeySchema);
      offers = offers.where(eb =>
        eb(
          eb.refTuple(column, 'id'),
          direction === 'asc' ? '>' : '<',
          eb.tuple(date, id),
        ),
      );
    }
    const rows = await offers
      .orderBy(column, direction)
      .orderBy('id', direction)
      .limit(limit + 1)
      .execute();
    return createPage(rows, limit, offer => [offer[column], offer.id]);
  }

  findOffer(
    context: SupplierContext,
    id: string,
  ): Promise<OfferRow | undefined> {
    return this.selectOffers(context).where('id', '=', id).executeTakeFirst();
  }

  /** A repeated `clientId` updates its offer, because the user may have edited before the retry. */
  async upsertOffer(
    supplierId: string,
    request: CreateOfferRequest,
  ): Promise<string> {
    const { id } = await this.database.query
      .insertInto('offers')
      .values({ ...request, supplierId })
      .onConflict(conflict =>
        conflict.columns(['supplierId', 'clientId']).doUpdateSet(request),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async updateOffer(
    supplierId: string,
    id: string,
    request: OfferRequest,
  ): Promise<void> {
    await this.database.query
      .updateTable('offers')
      .set(request)
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  async deleteOffer(supplierId: string, id: string): Promise<void> {
    await this.database.query
      .deleteFrom('offers')
      .where('supplierId', '=', supplierId)
      .where('id', '=', id)
      .execute();
  }

  private selectOffers(context: SupplierContext) {
    return this.database.query
      .selectFrom('offers')
      .select([
        'id',
        'productId',
        'priceMinor',
        'startsOn',
        'endsOn',
        'customerIds',
        this.createStatusExpression(context).as('status'),
      ])
      .where('supplierId', '=', context.supplierId);
  }

  private createStatusExpression({
    timezone,
  }: SupplierContext): RawBuilder<OfferStatus> {
    const today = this.clock.getToday(timezone);
    return sql`case
      when ends_on < ${today} then 'ended'
      when starts_on > ${today} then 'upcoming'
      else 'current' end`;
  }
}
