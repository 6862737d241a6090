import type { OrderAction, OrderStatus } from '../../../api/api.generated';

export type ActionName =
  OrderAction | 'document' | 'report' | 'runs' | 'standingOrder';

interface ActionLayout {
  /** From left to right; the last is the main action. */
  bar: ActionName[];
  /** Above the lines, where a long order does not hide them. */
  shortcuts?: ActionName[];
  /** Below the lines. */
  menu: ActionName[];
}

// These tables only position the controls. The order's allowedActions enables them.

export const CUSTOMER_ACTION_LAYOUTS: Record<OrderStatus, ActionLayout> = {
  open: { bar: ['cancel', 'edit'], menu: ['standingOrder'] },
  closed: { bar: ['edit', 'repeat'], menu: ['standingOrder'] },
  approved: { bar: ['document', 'repeat'], menu: ['standingOrder'] },
  out_for_delivery: { bar: ['document', 'repeat'], menu: ['standingOrder'] },
  delivered: {
    bar: ['document', 'repeat'],
    shortcuts: ['report'],
    menu: ['standingOrder'],
  },
  cancelled: { bar: ['repeat'], menu: ['standingOrder'] },
};

export const STAFF_ACTION_LAYOUTS: Record<OrderStatus, ActionLayout> = {
  open: { bar: ['cancel', 'edit'], menu: ['standingOrder'] },
  closed: {
    bar: ['edit', 'approve'],
    menu: ['repeat', 'standingOrder', 'cancel'],
  },
  approved: {
    bar: ['reopen', 'document'],
    menu: ['runs', 'repeat', 'standingOrder', 'cancel'],
  },
  out_for_delivery: {
    bar: ['repeat', 'document'],
    menu: ['runs', 'standingOrder'],
  },
  delivered: {
    bar: ['repeat', 'document'],
    shortcuts: ['report'],
    menu: ['standingOrder'],
  },
  cancelled: { bar: ['repeat'], menu: ['standingOrder'] },
};
