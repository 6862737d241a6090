import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { withClient } from '../../benchmark/database.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/local-database.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Returns a database with the migrations that precede `migrationName`, for the current test. */
async function createDatabaseBefore(migrationName: string) {
  const url = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(url));
  const earlierNames = readdirSync(
    new URL('../../migrations', import.meta.url),
  ).filter(name => name < migrationName);
  await migrateDatabase(url, earlierNames.length);
  return {
    url,
    runSql: (text: string) => withClient(url, client => client.query(text)),
  };
}

it('makes an existing standing order cover only dates that close after the upgrade', async () => {
  const { url, runSql } = await createDatabaseBefore(
    '0090_overdue_occurrences',
  );
  const id = `'${randomUUID()}'`;
  await runSql(`
    insert into suppliers (id, name) values (${id}, 'Harbour Foods');
    insert into price_lists (id, supplier_id, name) values (${id}, ${id}, 'Standard');
    insert into customers (id, supplier_id, price_list_id, name)
      values (${id}, ${id}, ${id}, 'The Anchor');
    insert into sites (id, supplier_id, customer_id, name, address_lines, postcode)
      values (${id}, ${id}, ${id}, 'Quayside', '{}', 'BS1 4RW');
    insert into standing_orders (supplier_id, customer_id, site_id, client_id, weekdays)
      values (${id}, ${id}, ${id}, ${id}, '{3}')`);

  await migrateDatabase(url);

  const { rows } = await runSql(`
    select weekdays, effective_from between suppliers.created_at and now() as "startsAtUpgrade"
    from standing_orders, suppliers`);
  expect(rows).toEqual([{ weekdays: [3], startsAtUpgrade: true }]);
});
