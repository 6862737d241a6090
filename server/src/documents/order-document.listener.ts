import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type OrderEvent,
  OrderEventService,
} from '../orders/order-event.service.js';
import { DocumentIssuer } from './document-issuer.js';
import { DocumentRepository } from './document.repository.js';

/** Keeps an order's documents in step with its status, in the transaction that changes it. */
@Injectable()
export class OrderDocumentListener implements OnModuleInit {
  constructor(
    private readonly events: OrderEventService,
    private readonly issuer: DocumentIssuer,
    private readonly documents: DocumentRepository,
  ) {}

  onModuleInit(): void {
    this.events.addListener(['approved'], event =>
      this.issuer.issueDeliveryNotes(event.actor, getOrderIds(event)),
    );
    this.events.addListener(['reopened'], event =>
      this.supersedeDeliveryNotes(event, getOrderIds(event)),
    );
    this.events.addListener(['cancelled', 'rescheduled'], event =>
      this.reviseDeliveryNotes(event),
    );
    this.events.addListener(['delivered'], event =>
      this.issuer.issueInvoices(
        event.actor,
        getOrderIds(event),
        event.occurredAt,
      ),
    );
  }

  private async reviseDeliveryNotes(event: OrderEvent): Promise<void> {
    // Only an approved order has a note, so a customer's cancellation writes nothing.
    const orderIds = event.orders
      .filter(order => order.approvedAt !== null)
      .map(order => order.id);
    if (orderIds.length === 0) {
      return;
    }
    await this.supersedeDeliveryNotes(event, orderIds);
    if (event.kind === 'rescheduled') {
      await this.issuer.issueDeliveryNotes(event.actor, orderIds);
    }
  }

  private supersedeDeliveryNotes(
    { actor, occurredAt }: OrderEvent,
    orderIds: string[],
  ): Promise<void> {
    return this.documents.supersedeDeliveryNotes(
      actor.supplierId,
      orderIds,
      occurredAt,
    );
  }
}

function getOrderIds({ orders }: OrderEvent): string[] {
  return orders.map(order => order.id);
}
