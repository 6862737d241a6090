import {
  formatDate,
  formatMoney,
  formatQuantity,
  formatWeight,
} from '../common/formatting.js';
import type { Amounts, Invoice } from '../documents/document.model.js';
import type { EmailContent, EmailRow } from '../mail/email.model.js';
import { isLineShort, isLooseGoods } from '../orders/order-lines.js';
import type { OrderSummaryRow } from '../orders/order-query.repository.js';
import { type OrderLine, UNDELIVERED_STATUSES } from '../orders/order.model.js';
import { getBilledQty } from '../pricing/line-amounts.js';

type NoticeOrder = OrderSummaryRow & { lines: OrderLine[] };

export function describeConfirmation(order: NoticeOrder): EmailContent {
  const deliveryDate = formatDate(order.deliveryDate);
  const lineRows = order.lines.map(line => ({
    label: line.name,
    detail: formatLineQuantity(line, getBilledQty(line)),
    value: `${line.isEstimate ? 'est. ' : ''}${formatMoney(line.lineTotalMinor)}`,
  }));
  return {
    subject: `Order ${order.number} confirmed for ${deliveryDate}`,
    heading: 'Your order is confirmed',
    paragraphs: [
      `${formatOrderTitle(order)} is booked for delivery on ${deliveryDate}.`,
    ],
    rows: [
      ...lineRows,
      ...createTotalRows(order, order.isEstimate ? 'Estimated total' : 'Total'),
    ],
    closingParagraphs: order.isEstimate
      ? ['Products marked “est.” are charged on actual weight.']
      : [],
  };
}

/** Returns undefined if the order has since been delivered or cancelled. */
export function describeRescheduling(
  order: NoticeOrder,
): EmailContent | undefined {
  if (!UNDELIVERED_STATUSES.includes(order.status)) {
    return undefined;
  }
  const deliveryDate = formatDate(order.deliveryDate);
  return {
    subject: `Order ${order.number} has moved to ${deliveryDate}`,
    heading: 'Your delivery date has changed',
    paragraphs: [
      `${formatOrderTitle(order)} is now booked for delivery on ${deliveryDate}.`,
    ],
    closingParagraphs: ['Contact us if that date doesn’t suit you.'],
  };
}

/** Returns undefined without a shortage or a substitution, or if the approval was since withdrawn. */
export function describeAdjustments(
  order: NoticeOrder,
): EmailContent | undefined {
  const rows = order.lines.flatMap(
    line => createAdjustmentRow(line, order.lines) ?? [],
  );
  const isWithdrawn = order.status === 'closed' || order.status === 'cancelled';
  if (rows.length === 0 || isWithdrawn) {
    return undefined;
  }
  const deliveryDate = formatDate(order.deliveryDate);
  return {
    subject: `Changes to order ${order.number} for ${deliveryDate}`,
    heading: 'Your order has changed',
    paragraphs: [
      `${formatOrderTitle(order)} is approved for ${deliveryDate}, with these changes.`,
    ],
    rows,
    closingParagraphs: ['You are charged only for what is delivered.'],
  };
}

export function describeCancellation(
  order: NoticeOrder,
  reason: string | undefined,
): EmailContent {
  return {
    subject: `Order ${order.number} has been cancelled`,
    heading: 'Your order has been cancelled',
    paragraphs: [
      `${formatOrderTitle(order)} will not be delivered on ${formatDate(order.deliveryDate)}.`,
      ...describeReason(reason),
    ],
    closingParagraphs: ['You will not be charged for it.'],
  };
}

export function describeFailedDelivery(
  order: NoticeOrder,
  reason: string | undefined,
): EmailContent {
  return {
    subject: `Order ${order.number} was not delivered`,
    heading: 'We couldn’t deliver your order',
    paragraphs: [
      `${formatOrderTitle(order)} was not delivered.`,
      ...describeReason(reason),
    ],
    closingParagraphs: [
      'You have not been charged. We will deliver it on another run or cancel it.',
    ],
  };
}

export function describeIssuedInvoice(
  order: NoticeOrder,
  invoice: Invoice,
): EmailContent {
  return {
    subject: `Invoice ${invoice.reference} for order ${order.number}`,
    heading: `Invoice ${invoice.reference}`,
    paragraphs: [
      `${formatOrderTitle(order)} was delivered on ${formatDate(invoice.snapshot.supplyDate)}. The invoice is attached, and is due on ${formatDate(invoice.dueDate)}.`,
    ],
    rows: createTotalRows(invoice, 'Total'),
  };
}

function formatOrderTitle({ number, siteName }: NoticeOrder): string {
  return `Order ${number} for ${siteName}`;
}

function formatLineQuantity(line: OrderLine, quantity: number): string {
  return isLooseGoods(line)
    ? formatWeight(quantity)
    : `${formatQuantity(quantity)} × ${line.packSize || line.unit}`;
}

function describeReason(reason: string | undefined): string[] {
  return reason ? [`Reason: ${reason}`] : [];
}

function createAdjustmentRow(
  line: OrderLine,
  lines: OrderLine[],
): EmailRow | undefined {
  const quantity = getBilledQty(line);
  const row = {
    label: line.name,
    value: quantity === 0 ? 'Unavailable' : formatLineQuantity(line, quantity),
  };
  const substitutedLine = lines.find(
    ({ productId }) => productId === line.substitutesProductId,
  );
  if (substitutedLine && quantity > 0) {
    return { ...row, detail: `Instead of ${substitutedLine.name}` };
  }
  if (isLineShort(line)) {
    return {
      ...row,
      detail: `You ordered ${formatLineQuantity(line, line.orderedQty)}`,
    };
  }
  return undefined;
}

function createTotalRows(
  { netMinor, vatMinor }: Amounts,
  totalLabel: string,
): EmailRow[] {
  const totalRow = {
    label: totalLabel,
    value: formatMoney(netMinor + vatMinor),
    isTotal: true,
  };
  if (vatMinor === 0) {
    return [totalRow];
  }
  return [
    { label: 'Subtotal', value: formatMoney(netMinor) },
    { label: 'VAT', value: formatMoney(vatMinor) },
    totalRow,
  ];
}
