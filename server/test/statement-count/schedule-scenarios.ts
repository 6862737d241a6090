import {
  createBusinessDetailsInput,
  createPatternInput,
} from '../support/supplier-inputs.js';
import { type CountScenario, toJsonLiteral } from './count-scenario.js';

export const SCHEDULE_SCENARIOS: CountScenario[] = [
  { name: 'getDeliverySchedule', query: `select '/delivery-schedule' as url` },
  {
    name: 'moveDateOrders',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-schedule/dates/' || delivery_date || '/orders/move' as url,
        json_build_object('orderIds', json_agg(id), 'newDate', delivery_date + 5) as body
      from context, orders where delivery_date = today + 3 group by delivery_date`,
  },
  {
    name: 'cancelDateOrders',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-schedule/dates/' || delivery_date || '/orders/cancel' as url,
        json_build_object('orderIds', json_agg(id), 'reason', 'Snow') as body
      from context, orders where delivery_date = today + 2 group by delivery_date`,
  },
  {
    name: 'closeDeliveryDate',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-schedule/dates/' || today + 2 || '/close' as url from context`,
  },
  {
    name: 'updateWeeklyPattern',
    method: 'PUT',
    query: `select '/delivery-schedule/pattern' as url,
      ${toJsonLiteral(createPatternInput([1, 3, 5]))} as body`,
  },
  {
    name: 'updateBusinessDetails: new time zone and no VAT number',
    method: 'PUT',
    query: `select '/supplier' as url, ${toJsonLiteral(createBusinessDetailsInput())}
      || '{"name": "Supplier 1", "timezone": "Europe/Paris", "vatNumber": null}' as body`,
  },
  {
    name: 'openDeliveryDate: cut-off in the past',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-schedule/dates/' || delivery_date || '/open' as url,
        '{"cutoffTime": "00:00", "cutoffDaysBefore": 14}'::json as body
      from orders where status = 'open'`,
  },
];
