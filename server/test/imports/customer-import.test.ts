import { importCustomers, prepareImport } from '../support/import-factories.js';
import {
  createTestCustomer,
  createTestSite,
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const TWO_SITES = [
  'Customer,Site,Address,Postcode,Email',
  'Park Row,Hotel,40 Park Row,BS1 5LJ,buyer@parkrow.example',
  'PARK ROW,Townhouse,9 Sion Hill,BS8 4BA,',
];

async function fetchCustomer({ staff }: TestTenant, name: string) {
  const { body } = await staff.get('/customers');
  const { id } = body.items.find(customer => customer.name === name);
  return (await staff.get(`/customers/${id}`)).body;
}

it('saves a new customer with a site of the same name', async () => {
  const tenant = await createTestTenant(server);

  await importCustomers(tenant, [
    'Business name,Contact,Email,Tel,Terms,Address 1,Address 2,Town,Post code,Instructions',
    'Mill Lane Café,Beth,Beth@Mill.example,0117 496 0322,14 days,14 Mill Lane,,Bristol,bs16qa,Side door',
  ]);

  expect(await fetchCustomer(tenant, 'Mill Lane Café')).toMatchObject({
    contactName: 'Beth',
    contactEmail: 'beth@mill.example',
    contactPhone: '0117 496 0322',
    paymentTermsDays: 14,
    priceListName: 'Standard',
    sites: [
      {
        name: 'Mill Lane Café',
        addressLines: ['14 Mill Lane', 'Bristol'],
        postcode: 'BS1 6QA',
        deliveryInstructions: 'Side door',
      },
    ],
  });
});

it('joins rows with the same customer name into one customer', async () => {
  const tenant = await createTestTenant(server);

  await importCustomers(tenant, TWO_SITES);

  expect(await fetchCustomer(tenant, 'Park Row')).toMatchObject({
    contactEmail: 'buyer@parkrow.example',
    sites: [{ name: 'Hotel' }, { name: 'Townhouse' }],
  });
});

it('changes nothing on a second import', async () => {
  const tenant = await createTestTenant(server);
  await importCustomers(tenant, TWO_SITES);

  const report = await importCustomers(tenant, TWO_SITES);

  expect(report.unchanged.rowCount).toBe(2);
});

it('matches a customer whose name has another style of apostrophe', async () => {
  const tenant = await createTestTenant(server);
  await createTestCustomer(tenant, { name: 'O’Neill’s' });

  await importCustomers(tenant, ['Customer,Contact', "O'Neill's,Aoife"]);

  expect(await fetchCustomer(tenant, 'O’Neill’s')).toMatchObject({
    contactName: 'Aoife',
  });
});

it('matches a site by postcode when the row has no site name', async () => {
  const tenant = await createTestTenant(server);

  await importCustomers(tenant, [
    'Customer,Postcode,Instructions',
    'The Anchor,BS1 4RW,Knock loudly',
  ]);

  const { sites } = await fetchCustomer(tenant, 'The Anchor');
  expect(sites).toMatchObject([
    { id: tenant.siteId, deliveryInstructions: 'Knock loudly' },
  ]);
});

it('assigns the price list that a cell names', async () => {
  const tenant = await createTestTenant(server);
  await tenant.staff.post('/price-lists', { name: 'Trade' });

  await importCustomers(tenant, ['Customer,Price list', 'The Anchor,trade']);

  expect(await fetchCustomer(tenant, 'The Anchor')).toMatchObject({
    priceListName: 'Trade',
  });
});

it('skips a row that matches several sites', async () => {
  const tenant = await createTestTenant(server);
  await createTestSite(tenant, { name: 'The Anchor, Terrace' });

  const report = await importCustomers(tenant, [
    'Customer,Instructions',
    'The Anchor,Knock',
  ]);

  expect(report.skipped.rows).toMatchObject([
    { issue: { code: 'ambiguous_match', field: 'siteName' } },
  ]);
});

it('skips two unnamed sites of one customer', async () => {
  const tenant = await createTestTenant(server);

  const report = await importCustomers(tenant, [
    'Customer,Address,Postcode',
    'Deli,1 Corn Street,BS1 1HT',
    'Deli,2 The Mall,BS8 4DS',
  ]);

  expect(report.skipped.rows.map(row => row.issue?.code)).toEqual([
    'duplicate',
    'duplicate',
  ]);
});

it('skips a row that contradicts an earlier row of its customer', async () => {
  const tenant = await createTestTenant(server);

  const report = await importCustomers(tenant, [
    ...TWO_SITES,
    'Park Row,Spa,1 The Mall,BS8 4DS,spa@parkrow.example',
  ]);

  expect(report.skipped.rows).toMatchObject([
    {
      rowNumber: 4,
      issue: {
        code: 'conflicting_value',
        field: 'contactEmail',
        otherRowNumber: 2,
      },
    },
  ]);
});

it.each([
  ['Deli,,BS1 1HT,', { code: 'missing_value', field: 'address' }],
  ['Deli,1 Corn Street,Bristol,', { code: 'invalid_value', field: 'postcode' }],
  [
    'Deli,1 Corn Street,BS1 1HT,Stadnard',
    { code: 'invalid_value', field: 'priceList' },
  ],
])('skips %j', async (line, issue) => {
  const tenant = await createTestTenant(server);

  const report = await importCustomers(tenant, [
    'Customer,Address,Postcode,Price list',
    line,
  ]);

  expect(report.skipped.rows).toMatchObject([{ issue }]);
});

it('matches a site by the default site name when its postcode changed', async () => {
  const tenant = await createTestTenant(server);
  const { url, mapping } = await prepareImport(
    tenant,
    'Customer,Address,Postcode\nThe Anchor,9 Mill Lane,BS2 0AA',
    'customers',
  );

  const { body } = await tenant.staff.post(`${url}/apply`, {
    ...mapping,
    defaultTextByField: { siteName: 'The Anchor, Quayside' },
  });

  expect(body.changed.rowCount).toBe(1);
});
