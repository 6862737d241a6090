import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { OrderingTerms } from './ordering.dto.js';
import { OrderingRepository } from './ordering.repository.js';
import { isDatePermitted, type TradingTerms } from './trading-terms.js';

@Injectable()
export class TradingTermsService {
  constructor(
    private readonly ordering: OrderingRepository,
    private readonly clock: Clock,
  ) {}

  async getSiteTerms(
    supplierId: string,
    siteId: string,
  ): Promise<TradingTerms> {
    const terms = await this.ordering.findTradingTerms(supplierId, siteId);
    if (!terms) {
      throw new NotFoundError('Site', siteId);
    }
    return terms;
  }

  /** Returns the site's terms with the dates for which `actor` can order. */
  async getOrderingTerms(actor: Actor, siteId: string): Promise<OrderingTerms> {
    const terms = await this.getSiteTerms(actor.supplierId, siteId);
    const openDates = await this.ordering.findOpenDates(
      actor.supplierId,
      { customerId: terms.customerId, siteId },
      this.clock.getToday(actor.timezone),
    );
    const deliveryDates = openDates.filter(
      ({ date, cutoffAt }) =>
        isDatePermitted(terms, date) &&
        (actor.role === 'staff' || !this.clock.hasPassed(cutoffAt)),
    );
    return { ...terms, deliveryDates };
  }
}
