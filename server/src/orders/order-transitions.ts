import { ApiError } from '../common/api-error.js';
import type {
  MembershipRole,
  OrderEventKind,
  OrderStatus,
} from '../database/tables.generated.js';
import type { OrderRow } from './order.model.js';
import type { OrderAction } from './orders.dto.js';

type ActorRole = MembershipRole | 'system';

export interface OrderTransition {
  from: OrderStatus;
  to: OrderStatus;
  roles: ActorRole[];
  event: OrderEventKind;
}

// prettier-ignore
export const ORDER_TRANSITIONS: OrderTransition[] = [
  { from: 'open',             to: 'closed',           event: 'closed',     roles: ['system'] },
  { from: 'open',             to: 'cancelled',        event: 'cancelled',  roles: ['customer', 'staff'] },
  { from: 'closed',           to: 'approved',         event: 'approved',   roles: ['staff'] },
  { from: 'closed',           to: 'cancelled',        event: 'cancelled',  roles: ['staff'] },
  { from: 'approved',         to: 'closed',           event: 'reopened',   roles: ['staff'] },
  { from: 'approved',         to: 'cancelled',        event: 'cancelled',  roles: ['staff'] },
  { from: 'approved',         to: 'out_for_delivery', event: 'dispatched', roles: ['driver', 'staff', 'system'] },
  { from: 'out_for_delivery', to: 'approved',         event: 'returned',   roles: ['driver', 'staff'] },
  { from: 'out_for_delivery', to: 'delivered',        event: 'delivered',  roles: ['driver', 'staff'] },
];

const EDITABLE_STATUSES: Partial<Record<ActorRole, OrderStatus[]>> = {
  customer: ['open'],
  staff: ['open', 'closed'],
};

function findTransition(
  from: OrderStatus,
  event: OrderEventKind,
  role: ActorRole,
): OrderTransition | undefined {
  return ORDER_TRANSITIONS.find(
    transition =>
      transition.from === from &&
      transition.event === event &&
      transition.roles.includes(role),
  );
}

export function getTransition(
  order: Pick<OrderRow, 'id' | 'status'>,
  event: OrderEventKind,
  role: ActorRole,
): OrderTransition {
  const transition = findTransition(order.status, event, role);
  if (!transition) {
    throw new ApiError(
      'INVALID_TRANSITION',
      `Invalid transition for orderId=${order.id}: status=${order.status} event=${event} role=${role}`,
    );
  }
  return transition;
}

export function getAllowedActions(
  status: OrderStatus,
  role: ActorRole,
): OrderAction[] {
  const isAllowedByAction: Record<OrderAction, unknown> = {
    edit: EDITABLE_STATUSES[role]?.includes(status),
    cancel: findTransition(status, 'cancelled', role),
    approve: findTransition(status, 'approved', role),
    reopen: findTransition(status, 'reopened', role),
    repeat: status !== 'open',
  };
  return (Object.keys(isAllowedByAction) as OrderAction[]).filter(
    action => isAllowedByAction[action],
  );
}
