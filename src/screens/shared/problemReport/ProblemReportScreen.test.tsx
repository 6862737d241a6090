import { screen } from '@testing-library/react-native';
import {
  createTestReport,
  INVOICED_ORDER,
} from '../../../../test/factories/documentFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { openOrderAsCustomer } from '../../../../test/orderDetailActions';
import { pressControl } from '../../../../test/renderApp';
import type { ProblemReport } from '../../../api/api.generated';

async function openReportAsCustomer(overrides: Partial<ProblemReport> = {}) {
  const api = createFakeApi();
  const report = createTestReport(overrides);
  api.setHandler('GET /problem-reports', () => ({ items: [report] }));
  api.setHandler('GET /problem-reports/:id', () => report);
  await openOrderAsCustomer(INVOICED_ORDER, api);
  await pressControl(/^Whole milk, Reported 09:00/);
}

it('gives a customer no control over an open report', async () => {
  await openReportAsCustomer();

  expect(screen.getByText('Damaged: 1 bottle')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Credit|Decline|Increase)/)).toBeNull();
});

it("shows the supplier's reason for declining", async () => {
  await openReportAsCustomer({
    status: 'declined',
    response: 'Signed for in full',
  });

  expect(screen.getByText('Signed for in full')).toBeOnTheScreen();
});

it('opens the credit note of an accepted report', async () => {
  await openReportAsCustomer({
    status: 'accepted',
    creditNote: { id: 'credit-1', reference: 'CN-0001', totalMinor: -168 },
  });

  await pressControl('Credit note, CN-0001, −£1.68');

  expect(screen.getByText('PDF CN-0001.pdf')).toBeOnTheScreen();
});
