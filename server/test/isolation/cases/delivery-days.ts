import { createOpenOrder } from '../../support/order-factories.js';
import { createPatternInput } from '../../support/supplier-inputs.js';
import { DELIVERY_DATE } from '../../support/test-dates.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

const UNUSED_DATE_URL = '/delivery-schedule/dates/2027-12-25';
const ORDERS_URL = `/delivery-schedule/dates/${DELIVERY_DATE}/orders`;

function createOrdersCase(action: string, body: object): MemberRouteCase {
  async function createRequest(tenant, orderOwner = tenant) {
    const order = await createOpenOrder(orderOwner);
    return {
      method: 'POST',
      url: `${ORDERS_URL}/${action}`,
      body: { orderIds: [order.id], ...body },
    } as const;
  }
  return {
    access: ['staff'],
    target: 'resource',
    createRequest,
    foreignReferences: { orderIds: createRequest },
  };
}

export const cases: RouteCases = {
  getDeliverySchedule: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ url: '/delivery-schedule' }),
  },
  updateWeeklyPattern: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({
      method: 'PUT',
      url: '/delivery-schedule/pattern',
      body: createPatternInput([1, 2, 3, 4, 5, 6]),
    }),
  },
  openDeliveryDate: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({
      method: 'POST',
      url: `${UNUSED_DATE_URL}/open`,
      body: { cutoffTime: '12:00', cutoffDaysBefore: 2 },
    }),
  },
  closeDeliveryDate: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ method: 'POST', url: `${UNUSED_DATE_URL}/close` }),
  },
  listUndeliveredOrders: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createOpenOrder(tenant);
      return { url: ORDERS_URL };
    },
  },
  moveDateOrders: createOrdersCase('move', { newDate: '2027-01-13' }),
  cancelDateOrders: createOrdersCase('cancel', { reason: 'Bank holiday' }),
};
