import { createDeliveredOrder } from '../../support/run-factories.js';
import { DELIVERY_DATE } from '../../support/test-dates.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

const RANGE = `startDate=${DELIVERY_DATE}&endDate=${DELIVERY_DATE}`;

function createReportCase(url: string): MemberRouteCase {
  return {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createDeliveredOrder(tenant);
      return { url };
    },
  };
}

export const cases: RouteCases = {
  getSalesReport: createReportCase(`/reports/sales?${RANGE}`),
  exportXeroFile: createReportCase(`/reports/xero?${RANGE}&accountCode=200`),
};
