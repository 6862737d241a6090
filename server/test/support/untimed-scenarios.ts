import type { Scenario } from '../../benchmark/scenario.js';

const URL_BY_OPERATION_ID = {
  listCategories: '/categories',
  listOffers: '/offers',
  listPriceLists: '/price-lists',
  listUsers: '/users',
  getDeliverySchedule: '/delivery-schedule',
};

/** The routes that handle lists but are too rare to benchmark. */
export const UNTIMED_SCENARIOS: Scenario[] = [
  ...Object.entries(URL_BY_OPERATION_ID).map(([name, url]) => ({
    name,
    query: `select '${url}' as url`,
  })),
  {
    name: 'listCustomerPrices',
    query: `select '/products/' || id || '/customer-prices' as url from products`,
  },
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
    name: 'reorderCategories',
    method: 'PUT',
    query: `select '/categories/order' as url, json_build_object('categoryIds', json_agg(id)) as body
      from categories`,
  },
  {
    name: 'createPriceList',
    method: 'POST',
    query: `select '/price-lists' as url, json_build_object('name', 'Copy', 'copyFromId', id) as body
      from price_lists`,
  },
  {
    name: 'updatePrices',
    method: 'POST',
    query: `select '/price-lists/' || price_list_id || '/prices' as url, json_build_object(
        'prices', json_agg(
          json_build_object('productId', product_id, 'unitPriceMinor', unit_price_minor))) as body
      from price_list_items group by price_list_id`,
  },
  {
    name: 'assignPriceListCustomers',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/price-lists/' || price_list_id || '/customers' as url,
        json_build_object('customerIds', json_agg(id)) as body
      from customers group by price_list_id`,
  },
  {
    name: 'createOffer',
    method: 'POST',
    query: `select '/offers' as url, json_build_object(
        'clientId', gen_random_uuid(), 'productId', id, 'priceMinor', 1,
        'startsOn', today + 30, 'endsOn', today + 30,
        'customerIds', array(select id from customers)) as body
      from context, products`,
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
    name: 'reorderStops',
    method: 'PUT',
    query: `select '/runs/' || run_id || '/sequence' as url,
        json_build_object('stopIds', json_agg(id order by sequence desc)) as body
      from run_stops group by run_id having every(status = 'pending')`,
  },
  {
    name: 'copyPreviousRuns',
    method: 'POST',
    query: `select '/runs/copy' as url, json_build_object('date', today + 1) as body from context`,
  },
  {
    name: 'moveDateOrders',
    method: 'POST',
    expectedStatus: 204,
    query: `select '/delivery-schedule/dates/' || delivery_date || '/orders/move' as url,
        json_build_object('orderIds', json_agg(id), 'newDate', delivery_date + 20) as body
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
];
