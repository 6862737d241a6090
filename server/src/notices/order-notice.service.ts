import { Injectable, type OnModuleInit } from '@nestjs/common';
import { NotFoundError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { DocumentRepository } from '../documents/document.repository.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import { EMAIL_JOB_OPTIONS } from '../mail/mail.service.js';
import {
  type OrderEvent,
  OrderEventService,
} from '../orders/order-event.service.js';
import { OrderQueryRepository } from '../orders/order-query.repository.js';
import { type Notice, NoticeService } from './notice.service.js';
import type { NoticeKind } from './notices.dto.js';
import {
  describeAdjustments,
  describeCancellation,
  describeConfirmation,
  describeFailedDelivery,
  describeIssuedInvoice,
  describeRescheduling,
} from './order-notice-content.js';

type OrderNoticeKind = Exclude<NoticeKind, 'standing_order'>;

interface OrderNoticePayload {
  supplierId: string;
  customerId: string;
  orderId: string;
  kind: OrderNoticeKind;
  reason?: string;
}

/** Turns order events into notices. A request spends one statement on it; a job does the rest. */
@Injectable()
export class OrderNoticeService implements OnModuleInit {
  private readonly prepareJob: JobDefinition<OrderNoticePayload> = {
    name: 'prepare-order-notice',
    options: EMAIL_JOB_OPTIONS,
    execute: payload =>
      this.database.runAsSystem(payload.supplierId, () =>
        this.prepareNotice(payload),
      ),
  };

  constructor(
    private readonly notices: NoticeService,
    private readonly events: OrderEventService,
    private readonly orders: OrderQueryRepository,
    private readonly documents: DocumentRepository,
    private readonly jobs: JobQueue,
    private readonly database: Database,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(this.prepareJob);
    this.events.addListener(
      [
        'placed',
        'rescheduled',
        'approved',
        'cancelled',
        'returned',
        'delivered',
      ],
      event => this.enqueuePreparation(event),
    );
  }

  private async enqueuePreparation(event: OrderEvent): Promise<void> {
    const kind = findNoticeKind(event);
    if (kind) {
      await this.jobs.enqueueJobs(
        this.prepareJob,
        event.orders.map(({ id, supplierId, customerId }) => ({
          supplierId,
          customerId,
          orderId: id,
          kind,
          reason: event.reason,
        })),
      );
    }
  }

  private async prepareNotice(payload: OrderNoticePayload): Promise<void> {
    const { supplierId, customerId, kind } = payload;
    const { content, documentId } = await this.describeNotice(payload);
    if (content) {
      await this.notices.enqueueNotice({
        supplierId,
        customerId,
        kind,
        content,
        documentId,
      });
    }
  }

  private async describeNotice({
    supplierId,
    orderId,
    kind,
    reason,
  }: OrderNoticePayload): Promise<
    Partial<Pick<Notice, 'content' | 'documentId'>>
  > {
    const order = await this.orders.findDetail(supplierId, orderId);
    if (!order) {
      throw new NotFoundError('Order', orderId);
    }
    switch (kind) {
      case 'order_confirmed':
        return { content: describeConfirmation(order) };
      case 'order_rescheduled':
        return { content: describeRescheduling(order) };
      case 'order_adjusted':
        return { content: describeAdjustments(order) };
      case 'order_cancelled':
        return { content: describeCancellation(order, reason) };
      case 'not_delivered':
        return { content: describeFailedDelivery(order, reason) };
      case 'invoice': {
        const [invoice] = await this.documents.findOrderDocuments(
          supplierId,
          [orderId],
          'invoice',
        );
        return {
          content: describeIssuedInvoice(order, invoice),
          documentId: invoice.id,
        };
      }
    }
  }
}

function findNoticeKind({
  kind,
  actor,
  reason,
}: OrderEvent): OrderNoticeKind | undefined {
  switch (kind) {
    case 'placed':
      return 'order_confirmed';
    case 'rescheduled':
      return 'order_rescheduled';
    case 'approved':
      return 'order_adjusted';
    case 'cancelled':
      return actor.role === 'customer' ? undefined : 'order_cancelled';
    case 'returned':
      // Without a reason, staff only took the order off a run.
      return reason ? 'not_delivered' : undefined;
    case 'delivered':
      return 'invoice';
    default:
      return undefined;
  }
}
