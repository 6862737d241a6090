import type { OrderAction, OrderStatus } from '../../../api/api.generated';

export type ActionName = OrderAction | 'document' | 'report';

interface ActionLayout {
  /** From left to right; the last is the main action. */
  bar: ActionName[];
  menu: ActionName[];
}

// These tables only position the controls. The order's allowedActions enables them.

export const CUSTOMER_ACTION_LAYOUTS: Record<OrderStatus, ActionLayout> = {
  open: { bar: ['cancel', 'edit'], menu: [] },
  closed: { bar: ['edit', 'repeat'], menu: [] },
  approved: { bar: ['document', 'repeat'], menu: [] },
  out_for_delivery: { bar: ['document', 'repeat'], menu: [] },
  delivered: { bar: ['document', 'repeat'], menu: ['report'] },
  cancelled: { bar: ['repeat'], menu: [] },
};

export const STAFF_ACTION_LAYOUTS: Record<OrderStatus, ActionLayout> = {
  open: { bar: ['cancel', 'edit'], menu: [] },
  closed: { bar: ['edit', 'approve'], menu: ['repeat', 'cancel'] },
  approved: { bar: ['reopen', 'document'], menu: ['repeat', 'cancel'] },
  out_for_delivery: { bar: ['repeat', 'document'], menu: [] },
  delivered: { bar: ['repeat', 'document'], menu: ['report'] },
  cancelled: { bar: ['repeat'], menu: [] },
};
