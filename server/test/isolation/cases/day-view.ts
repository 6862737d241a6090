import { createClosedOrder } from '../../support/order-factories.js';
import { DELIVERY_DATE } from '../../support/test-dates.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

function createDayCase(url: string): MemberRouteCase {
  return {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createClosedOrder(tenant);
      return { url };
    },
  };
}

export const cases: RouteCases = {
  getDayView: createDayCase(`/day-view?date=${DELIVERY_DATE}`),
  listDayOrders: createDayCase(`/day-view/orders?date=${DELIVERY_DATE}`),
  getPickList: createDayCase(
    `/day-view/pick-list?date=${DELIVERY_DATE}&groupBy=product`,
  ),
  getDayProduct: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { lines } = await createClosedOrder(tenant);
      return {
        url: `/day-view/products/${lines[0].productId}?date=${DELIVERY_DATE}`,
      };
    },
  },
};
