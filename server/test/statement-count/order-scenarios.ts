import type { CountScenario } from './count-scenario.js';

export const ORDER_SCENARIOS: CountScenario[] = [
  {
    name: 'listUndeliveredOrders',
    query: `select '/delivery-schedule/dates/' || today + 1 || '/orders' as url from context`,
  },
  {
    name: 'getCreditableInvoice',
    query: `select '/orders/' || id || '/creditable-invoice' as url
      from orders where status = 'delivered'`,
  },
  {
    name: 'getProblemReport',
    query: `select '/problem-reports/' || id as url from problem_reports where status = 'open'`,
  },
  {
    name: 'countOpenProblemReports',
    query: `select '/problem-reports/open-count' as url`,
  },
  {
    name: 'declineProblemReport',
    method: 'POST',
    query: `select '/problem-reports/' || id || '/decline' as url, '{"response": "No"}'::json as body
      from problem_reports where status = 'open'`,
  },
  {
    name: 'createStandingOrder',
    method: 'POST',
    query: `select '/standing-orders' as url, customer_id as sender, json_build_object(
        'clientId', gen_random_uuid(), 'siteId', site_id, 'lines', lines,
        'weekdays', array[extract(isodow from today)]) as body
      from context, orders join requested_lines on order_id = id where delivery_date = today`,
  },
  {
    name: 'saveOrderReview',
    method: 'PUT',
    query: `select '/orders/' || o.id || '/review' as url, json_build_object(
        'version', version,
        'lines', json_agg(json_build_object('productId', product_id, 'batchReference', 'B1'))) as body
      from context, orders o join order_lines on order_id = o.id
      where status = 'closed' and delivery_date = today + 1 group by o.id`,
  },
  {
    name: 'saveProductWeights',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/review-queue/weights' as url, json_build_object(
        'productId', product_id, 'weights', json_agg(json_build_object(
          'orderId', order_id, 'actualWeightKg', 1.1, 'previousQty', ordered_qty,
          'previousWeightKg', actual_weight_kg))) as body
      from orders o join order_lines on order_id = o.id
      where status = 'closed' and sold_by_weight group by product_id order by count(*) desc`,
  },
  {
    name: 'reopenOrder',
    method: 'POST',
    query: `select '/orders/' || id || '/reopen' as url, json_build_object('version', version) as body
      from context, orders where status = 'approved' and delivery_date = today + 1`,
  },
  {
    name: 'cancelOrder',
    method: 'POST',
    query: `select '/orders/' || id || '/cancel' as url, customer_id as sender,
        json_build_object('version', version) as body
      from context, orders where delivery_date > today + 3`,
  },
  {
    name: 'pauseStandingOrder',
    method: 'PUT',
    query: `select '/standing-orders/' || id || '/pause' as url,
        json_build_object('startsOn', today, 'endsOn', today) as body
      from context, standing_orders where id = customer_id`,
  },
  {
    name: 'resumeStandingOrder',
    method: 'DELETE',
    query: `select '/standing-orders/' || id || '/pause' as url
      from standing_orders where pause_ends_on is not null`,
  },
  {
    name: 'endStandingOrder',
    method: 'DELETE',
    expectedStatus: 204,
    query: `select '/standing-orders/' || id as url from standing_orders`,
  },
];
