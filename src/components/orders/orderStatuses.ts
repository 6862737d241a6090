import type { OrderStatus } from '../../api/api.generated';
import type { ColorName, Tone } from '../../design-system';

interface StatusAppearance {
  label: string;
  tone: Tone;
  progressColor: ColorName;
}

/** The statuses of an order that is delivered, in sequence. */
export const STATUS_SEQUENCE: OrderStatus[] = [
  'open',
  'closed',
  'approved',
  'out_for_delivery',
  'delivered',
];

export const ORDER_STATUSES: Record<OrderStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'brand', progressColor: 'brand' },
  closed: { label: 'Closed', tone: 'neutral', progressColor: 'brand' },
  approved: { label: 'Approved', tone: 'purple', progressColor: 'brand' },
  out_for_delivery: {
    label: 'Out for delivery',
    tone: 'warning',
    progressColor: 'warningFill',
  },
  delivered: {
    label: 'Delivered',
    tone: 'success',
    progressColor: 'successFill',
  },
  cancelled: { label: 'Cancelled', tone: 'danger', progressColor: 'danger' },
};
