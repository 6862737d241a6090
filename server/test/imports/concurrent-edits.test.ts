import { waitForBlockedStatement } from '../support/blocked-requests.js';
import { importProducts } from '../support/import-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('keeps an edit to another field that commits during an import', async () => {
  const tenant = await createTestTenant(server);
  const { id } = await createTestProduct(tenant, { sku: 'DA-001' });

  const { pendingImport } = await server.database
    .transaction()
    .execute(async transaction => {
      await transaction
        .updateTable('products')
        .set({ allergens: ['milk'] })
        .where('id', '=', id)
        .execute();
      const blockedImport = importProducts(
        tenant,
        'SKU,Name\nDA-001,Organic milk',
      );
      await waitForBlockedStatement(server);
      return { pendingImport: blockedImport };
    });
  await pendingImport;

  const product = await server.database
    .selectFrom('products')
    .select(['name', 'allergens'])
    .where('id', '=', id)
    .executeTakeFirst();
  expect(product).toEqual({ name: 'Organic milk', allergens: ['milk'] });
});
