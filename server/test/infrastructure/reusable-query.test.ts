import { sql } from 'kysely';
import { ReusableQuery } from '../../src/database/reusable-query.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function buildConcatenation(first, second) {
  return server.database.selectNoFrom(
    sql`${second}::text || ${'-'} || ${first}`.as('joinedText'),
  );
}

it("binds each execution's own arguments", async () => {
  const query = new ReusableQuery(buildConcatenation);
  await query.execute(server.database, 'a', 'b');

  const rows = await query.execute(server.database, 'c', 'd');

  expect(rows).toEqual([{ joinedText: 'd-c' }]);
});

it('builds the statement once', async () => {
  const buildQuery = vi.fn(buildConcatenation);
  const query = new ReusableQuery(buildQuery);

  await query.execute(server.database, 'a', 'b');
  await query.execute(server.database, 'c', 'd');

  expect(buildQuery).toHaveBeenCalledOnce();
});
