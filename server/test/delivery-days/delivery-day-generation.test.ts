import { createTestTenant } from '../support/tenant-factories.js';
import { DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function findDeliveryDay(supplierId, date) {
  return server.database
    .selectFrom('deliveryDays')
    .selectAll()
    .where(eb => eb.and({ supplierId, date }))
    .executeTakeFirst();
}

it('keeps delivery days 8 weeks ahead', async () => {
  const { supplierId } = await createTestTenant(server);
  server.clock.setNow('2027-05-06T12:00:00Z');

  await server.executeJob('generate-delivery-days');

  expect(await findDeliveryDay(supplierId, '2027-07-01')).toMatchObject({
    date: '2027-07-01',
    cutoffAt: '2027-06-30T21:00:00.000Z',
  });
});

it('keeps a staff override', async () => {
  const { supplierId } = await createTestTenant(server);
  await server.database
    .updateTable('deliveryDays')
    .set({ open: false, isOverride: true })
    .where(eb => eb.and({ supplierId, date: DELIVERY_DATE }))
    .execute();

  await server.executeJob('generate-delivery-days');

  expect(await findDeliveryDay(supplierId, DELIVERY_DATE)).toMatchObject({
    open: false,
  });
});
