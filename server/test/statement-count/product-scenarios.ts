import { createProductRequest } from '../support/product-admin-factories.js';
import {
  type CountScenario,
  createImportScenarios,
  toJsonLiteral,
} from './count-scenario.js';

function selectProductRequest(): string {
  return `select ${toJsonLiteral(createProductRequest())} || jsonb_build_object(
      'prices', json_agg(json_build_object('priceListId', id, 'unitPriceMinor', 100)))
    from price_lists`;
}

export const PRODUCT_SCENARIOS: CountScenario[] = [
  { name: 'listCategories', query: `select '/categories' as url` },
  { name: 'listOffers', query: `select '/offers' as url` },
  {
    name: 'listCustomerPrices',
    query: `select '/products/' || id || '/customer-prices' as url from products`,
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
    name: 'getOffer',
    query: `select '/offers/' || id as url from offers where client_id is not null`,
  },
  {
    name: 'updateOffer',
    method: 'PUT',
    query: `select '/offers/' || id as url, json_build_object(
        'productId', product_id, 'priceMinor', 2, 'startsOn', starts_on, 'endsOn', ends_on,
        'customerIds', customer_ids) as body
      from offers where client_id is not null`,
  },
  {
    name: 'listPriceLists',
    setupStatements: [
      `insert into price_lists (supplier_id, name) select supplier_id, name from customers`,
    ],
    query: `select '/price-lists' as url`,
  },
  {
    name: 'createProduct',
    method: 'POST',
    query: `select '/products' as url, (${selectProductRequest()}) as body`,
  },
  {
    name: 'updateProduct',
    method: 'PUT',
    query: `select '/products/' || id as url, (${selectProductRequest()}) as body from products`,
  },
  {
    name: 'getProduct',
    query: `select '/products/' || id as url from products where unit = 'bottle'`,
  },
  {
    name: 'getProductInformation',
    query: `select '/catalogue/products/' || p.id as url, c.id as sender from products p, customers c`,
  },
  {
    name: 'deletePriceList',
    method: 'DELETE',
    expectedStatus: 204,
    query: `select '/price-lists/' || id as url from price_lists where name = 'Copy'`,
  },
  {
    name: 'deleteCategory',
    method: 'DELETE',
    expectedStatus: 204,
    query: `select '/categories/' || id as url from categories`,
  },
  ...createImportScenarios(
    'products',
    ['sku', 'name', 'category', 'price', 'unit', 'vatRate'],
    `select concat_ws(',', sku || suffix, 'New ' || name, name, '1.50', 'box', '20%') as line
      from products, unnest('{"",-NEW}'::text[]) as suffix`,
  ),
];
