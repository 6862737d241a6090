import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { DeliveryScheduleService } from '../delivery-days/delivery-schedule.service.js';
import { OrderVatService } from '../orders/order-vat.service.js';
import { SupplierRepository } from './supplier.repository.js';
import {
  type BusinessDetails,
  type BusinessDetailsInput,
  businessDetailsInputSchema,
  type SetupStatus,
} from './suppliers.dto.js';

const EDITABLE_FIELDS = businessDetailsInputSchema
  .omit({ firstInvoiceNumber: true })
  .keyof().options;

const TIMEZONES = Intl.supportedValuesOf('timeZone');

@Injectable()
export class SuppliersService {
  constructor(
    private readonly suppliers: SupplierRepository,
    private readonly schedule: DeliveryScheduleService,
    private readonly orderVat: OrderVatService,
    private readonly clock: Clock,
  ) {}

  async getBusinessDetails({ supplierId }: Actor): Promise<BusinessDetails> {
    const details = await this.suppliers.getDetails(supplierId);
    return {
      ...addRevision(
        details,
        details.hasInvoices
          ? EDITABLE_FIELDS
          : [...EDITABLE_FIELDS, 'nextInvoiceNumber'],
      ),
      availableTimezones: [...new Set([details.timezone, ...TIMEZONES])],
    };
  }

  async updateBusinessDetails(
    actor: Actor,
    { firstInvoiceNumber, ...changes }: BusinessDetailsInput,
    revision?: string,
  ): Promise<BusinessDetails> {
    const { supplierId } = actor;
    await this.schedule.beginScheduleChange(actor);
    // Read under the lock: actor.timezone is stale if a concurrent request changed it.
    const current = await this.getBusinessDetails(actor);
    assertRevision(current, revision);
    const { timezone, vatNumber } = current;
    if (changes.timezone !== timezone) {
      await this.schedule.convertFutureCutoffs(
        { supplierId, timezone },
        changes.timezone,
      );
      await this.schedule.endScheduleChange(actor);
    }
    const isVatRegistered = changes.vatNumber !== null;
    if (isVatRegistered !== (vatNumber !== null)) {
      await this.orderVat.applyVatRegistration(supplierId, isVatRegistered);
    }
    await this.suppliers.updateSupplier(supplierId, changes);
    if (firstInvoiceNumber !== undefined) {
      await this.setFirstInvoiceNumber(actor, firstInvoiceNumber);
    }
    return this.getBusinessDetails(actor);
  }

  getSetupStatus({ supplierId, timezone }: Actor): Promise<SetupStatus> {
    return this.suppliers.getSetupStatus(
      supplierId,
      this.clock.getToday(timezone),
    );
  }

  /** Writes before it checks: the counter's row lock waits for an invoice that is being issued. */
  private async setFirstInvoiceNumber(
    { supplierId }: Actor,
    firstInvoiceNumber: number,
  ): Promise<void> {
    await this.suppliers.setNextInvoiceNumber(supplierId, firstInvoiceNumber);
    const { hasInvoices } = await this.suppliers.getDetails(supplierId);
    if (hasInvoices) {
      throw new ApiError(
        'INVOICE_NUMBER_LOCKED',
        'firstInvoiceNumber cannot change once an invoice exists',
      );
    }
  }
}
