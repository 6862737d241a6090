import { screen } from '@testing-library/react-native';
import { createTestReport } from '../../../../test/factories/documentFactories';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { enterText, pressControl } from '../../../../test/renderApp';
import { launchAsStaff } from '../../../../test/staffActions';

const ACCEPT_ROUTE = 'POST /problem-reports/:id/accept';
const DECLINE_ROUTE = 'POST /problem-reports/:id/decline';

async function openQueuedReport() {
  const { api } = await launchAsStaff();
  const report = createTestReport();
  api.setHandler('GET /problem-reports/open-count', () => ({ count: 1 }));
  api.setHandler('GET /problem-reports', () => ({
    items: report.status === 'open' ? [report] : [],
  }));
  api.setHandler('GET /problem-reports/:id', () => report);
  api.setHandler(ACCEPT_ROUTE, () =>
    Object.assign(report, { status: 'accepted' }),
  );
  api.setHandler(DECLINE_ROUTE, () =>
    Object.assign(report, { status: 'declined' }),
  );
  await pressControl('Review');
  await pressControl('Answer');
  await pressControl(/^The Anchor, Quayside, Whole milk, .*Waiting$/);
  return api;
}

it('removes an accepted report from the queue', async () => {
  await openQueuedReport();

  await pressControl('Credit £1.68');
  await pressControl('Issue credit note');
  await pressControl('Back');

  expect(screen.getByText('Nothing to answer')).toBeOnTheScreen();
});

it('credits the quantity that staff set', async () => {
  const api = await openQueuedReport();
  await pressControl('Increase Whole milk');

  await pressControl('Credit £3.36');
  await pressControl('Issue credit note');

  expect(api.getRequests(ACCEPT_ROUTE)[0].body.lines).toEqual([
    { productId: 'milk', acceptedQty: 2 },
  ]);
});

it('disables Credit when every quantity is 0', async () => {
  await openQueuedReport();

  await pressControl('Decrease Whole milk');

  expect(screen.getByLabelText('Credit £0.00')).toBeDisabled();
});

it('declines with a reason', async () => {
  const api = await openQueuedReport();
  await pressControl('Decline');
  await enterText('Reason', 'Signed for in full');

  await pressControl('Decline report');

  expect(api.getRequests(DECLINE_ROUTE)[0].body).toEqual({
    response: 'Signed for in full',
  });
});

it('shows an error when a colleague answered first', async () => {
  const api = await openQueuedReport();
  api.setHandler(ACCEPT_ROUTE, () => {
    throw new FakeApiError(409, 'ALREADY_RESOLVED');
  });

  await pressControl('Credit £1.68');
  await pressControl('Issue credit note');

  expect(
    screen.getByText('Someone has already dealt with this.'),
  ).toBeOnTheScreen();
});
