import { seedDatabase, withClient } from '../../benchmark/database.js';
import { loadRequests } from '../../benchmark/scenario.js';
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
import { operations } from '../isolation/operations.js';
import { TODAY } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';
import { ACCOUNT_SCENARIOS } from './account-scenarios.js';
import type { CountScenario } from './count-scenario.js';
import { ORDER_SCENARIOS } from './order-scenarios.js';
import { PRODUCT_SCENARIOS } from './product-scenarios.js';
import { RUN_SCENARIOS } from './run-scenarios.js';
import { SCHEDULE_SCENARIOS } from './schedule-scenarios.js';

/** These take, load and return no list of rows. */
const SINGLE_ROW_OPERATION_IDS = [
  'changePassword',
  'checkLiveness',
  'createCategory',
  'createCustomer',
  'createInvitation',
  'deleteCustomer',
  'deleteOffer',
  'deleteSite',
  'getBusinessDetails',
  'getNoticePreferences',
  'getOperatorContact',
  'getPrivacyPolicy',
  'getProductPhoto',
  'getSetupStatus',
  'logOut',
  'previewInvitation',
  'renamePriceList',
  'requestResetCode',
  'resendInvitation',
  'resetPassword',
  'revokeInvitation',
  'setNoticePreference',
  'updateCategory',
  'updateMembership',
];

/** These need an emailed code. Their only list is the profile's, which logIn covers. */
const INVITATION_OPERATION_IDS = ['acceptInvitation', 'addMembership'];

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
  return async (scenario: CountScenario) => {
    for (const statement of scenario.setupStatements ?? []) {
      await withClient(server.databaseUrl, client =>
        client.query(
          `with context as (select $1::date as today) ${statement}`,
          [TODAY],
        ),
      );
    }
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

/** In an order in which each one leaves the rows that the next ones need. */
const scenarios = [
  // A 304 runs a subset of the statements of the full response.
  ...READ_SCENARIOS.filter(scenario => scenario.expectedStatus !== 304),
  ...EXPORT_SCENARIOS,
  ...WRITE_SCENARIOS,
  ...BULK_SCENARIOS,
  ...ORDER_SCENARIOS,
  ...RUN_SCENARIOS,
  ...SCHEDULE_SCENARIOS,
  ...PRODUCT_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
];

it('has a scenario or an exemption for each operation in openapi.json', () => {
  const operationIds = new Set([
    ...scenarios.map(({ name }) => name.split(':')[0]),
    ...SINGLE_ROW_OPERATION_IDS,
    ...INVITATION_OPERATION_IDS,
  ]);

  expect(operationIds).toEqual(
    new Set(operations.map(({ operationId }) => operationId)),
  );
});

it.each(scenarios)(
  '$name runs as many statements for many rows as for few',
  async scenario => {
    const expectedCount = await countWithFewRows(scenario);

    const statementCount = await countWithManyRows(scenario);

    expect(statementCount).toBeGreaterThan(0);
    expect(statementCount).toBe(expectedCount);
  },
);
