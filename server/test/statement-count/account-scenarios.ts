import { hashPassword } from '../../src/auth/secrets.js';
import { createSiteInput } from '../support/customer-inputs.js';
import { TEST_PASSWORD } from '../support/tenant-factories.js';
import {
  type CountScenario,
  createImportScenarios,
  toJsonLiteral,
} from './count-scenario.js';

const SITE = toJsonLiteral(createSiteInput());

/** The first scenario gives this customer as many sites and users as there are customers. */
const CUSTOMER = `customers where name = 'Customer 0'`;

export const ACCOUNT_SCENARIOS: CountScenario[] = [
  {
    name: 'getCustomer',
    setupStatements: [
      `insert into sites (supplier_id, customer_id, name, address_lines, postcode)
        select supplier_id, (select id from ${CUSTOMER}), 'Second ' || name, address_lines, postcode
        from sites`,
      `insert into memberships (supplier_id, user_id, role, customer_id)
        select c.supplier_id, other.id, 'customer', c.id
        from customers c join customers other on other.id <> c.id`,
    ],
    query: `select '/customers/' || id as url from ${CUSTOMER}`,
  },
  { name: 'listUsers', query: `select '/users' as url` },
  {
    name: 'logIn',
    method: 'POST',
    setupStatements: [
      `update users set password_hash = '${await hashPassword(TEST_PASSWORD)}'`,
    ],
    query: `select '/auth/login' as url,
        json_build_object('email', email, 'password', '${TEST_PASSWORD}') as body
      from users where id = (select id from ${CUSTOMER})`,
  },
  {
    name: 'updateProfile',
    method: 'PUT',
    query: `select '/me' as url, id as sender, '{"displayName": "Dev"}'::json as body from ${CUSTOMER}`,
  },
  {
    name: 'updateCustomer',
    method: 'PUT',
    query: `select '/customers/' || id as url,
        json_build_object('name', name, 'priceListId', price_list_id) as body
      from ${CUSTOMER}`,
  },
  {
    name: 'updateTradingTerms',
    method: 'PUT',
    query: `select '/customers/' || id || '/trading-terms' as url,
        '{"minimumOrderMinor": 1, "deliveryWeekdays": [1], "onHold": false}'::json as body
      from ${CUSTOMER}`,
  },
  {
    name: 'createSite',
    method: 'POST',
    query: `select '/customers/' || id || '/sites' as url, ${SITE} as body from ${CUSTOMER}`,
  },
  {
    name: 'updateSite',
    method: 'PUT',
    query: `select '/sites/' || id as url, ${SITE} as body from sites where name = ${SITE} ->> 'name'`,
  },
  {
    name: 'setSiteArchived',
    method: 'PUT',
    setupStatements: [
      `update sites set archived = true where name = 'Kitchen 0'`,
    ],
    query: `select '/sites/' || id || '/archived' as url, '{"archived": false}'::json as body
      from sites where archived`,
  },
  {
    name: 'setCustomerArchived',
    method: 'PUT',
    setupStatements: [
      `update customers set archived = true where name = 'Customer 0'`,
    ],
    query: `select '/customers/' || id || '/archived' as url, '{"archived": false}'::json as body
      from customers where archived`,
  },
  ...createImportScenarios(
    'customers',
    ['customerName', 'siteName', 'address', 'postcode'],
    `select concat_ws(',', name || suffix, 'Annexe', '2 Quay Street', 'BS1 4RW') as line
      from customers, unnest('{""," Ltd"}'::text[]) as suffix`,
  ),
];
