import { seedDatabase } from '../../benchmark/database.js';
import { loadRequests, type Scenario } from '../../benchmark/scenario.js';
import {
  EXPORT_SCENARIOS,
  READ_SCENARIOS,
} from '../../benchmark/scenarios/reads.js';
import {
  BULK_SCENARIOS,
  WRITE_SCENARIOS,
} from '../../benchmark/scenarios/writes.js';
import { SIZES } from '../../benchmark/sizes.js';
import { countStatements } from '../../benchmark/statement-count.js';
import { UNTIMED_SCENARIOS } from '../support/untimed-scenarios.js';
import { TODAY } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

/** Returns a statement counter for a database whose lists all grow with `rowCount`. */
function useSeededServer(rowCount: number) {
  const server = useTestServer();
  beforeAll(() =>
    seedDatabase(
      server.databaseUrl,
      {
        ...SIZES.peer,
        customerCount: 2 * rowCount,
        productCount: 10 * rowCount,
        dayCount: 11 + rowCount,
        lineCount: rowCount,
        stopCount: rowCount,
      },
      TODAY,
    ),
  );
  return async (scenario: Scenario) => {
    const [request] = await loadRequests(
      { url: server.databaseUrl, today: TODAY, stopCount: rowCount },
      scenario,
      1,
    );
    return countStatements(server.application, request);
  };
}

const countWithFewRows = useSeededServer(2);
const countWithManyRows = useSeededServer(11);

// A 304 runs a subset of the statements of the full response.
const scenarios = [
  ...READ_SCENARIOS.filter(scenario => scenario.expectedStatus !== 304),
  ...EXPORT_SCENARIOS,
  ...WRITE_SCENARIOS,
  ...BULK_SCENARIOS,
  ...UNTIMED_SCENARIOS,
];

it.each(scenarios)(
  '$name runs as many statements for many rows as for few',
  async scenario => {
    const expectedCount = await countWithFewRows(scenario);

    const statementCount = await countWithManyRows(scenario);

    expect(statementCount).toBeGreaterThan(0);
    expect(statementCount).toBe(expectedCount);
  },
);
