import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  restartApp,
} from '../../../../test/renderApp';
import { launchAsStaff } from '../../../../test/staffActions';
import type { SalesReport } from '../../../api/api.generated';

const REPORT_ROUTE = 'GET /reports/sales';
const REPORT: SalesReport = {
  invoiceCount: 2,
  creditNoteCount: 1,
  netMinor: 29_000,
  vatMinor: 400,
  creditedNetMinor: -1_000,
  days: [
    { date: '2027-01-10', netMinor: 20_000 },
    { date: '2027-01-11', netMinor: 9_000 },
  ],
  topProducts: [
    {
      id: 'mince',
      name: 'Beef mince',
      categoryIcon: 'meat',
      photoStoragePath: null,
      netMinor: 15_000,
    },
  ],
  topCustomers: [{ id: 'anchor', name: 'The Anchor', netMinor: 16_000 }],
  xeroFileCount: 1,
};

async function navigateToAccounts() {
  await pressControl('Admin');
  await pressControl(/^Accounts/);
}

async function openAccounts(overrides: Partial<SalesReport> = {}) {
  const context = await launchAsStaff();
  context.api.setHandler(REPORT_ROUTE, () => ({ ...REPORT, ...overrides }));
  await navigateToAccounts();
  return context;
}

async function openExport(overrides?: Partial<SalesReport>) {
  const context = await openAccounts(overrides);
  await pressControl('Export for Xero');
  return context;
}

it('shows net sales with the top product and customer', async () => {
  await openAccounts();

  expect(await screen.findByText('£290.00')).toBeOnTheScreen();
  expect(screen.getByText('Beef mince')).toBeOnTheScreen();
  expect(screen.getByText('The Anchor')).toBeOnTheScreen();
});

it('shows the empty state of a period without documents', async () => {
  await openAccounts({ invoiceCount: 0, creditNoteCount: 0, xeroFileCount: 0 });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

it('requests the whole of last month', async () => {
  const { api } = await openAccounts();

  await pressControl('Last month');

  expect(api.getRequests(REPORT_ROUTE).at(-1)?.query).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

it('requests a range up to a chosen date', async () => {
  const { api } = await openAccounts();
  await pressControl('Dates');
  await pressControl(/^To: /);

  await pressControl('Tuesday 5 January');

  expect(api.getRequests(REPORT_ROUTE).at(-1)?.query.endDate).toBe(
    '2027-01-05',
  );
});

it('lets a screen reader step to the next day of the chart', async () => {
  await openAccounts();

  await fireEvent(
    await screen.findByLabelText('Sales by day'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );

  expect(screen.getByLabelText('Sales by day')).toHaveAccessibilityValue({
    text: 'Mon 11 Jan: £90.00',
  });
});

describe('the Xero export', () => {
  it('shares the file of the chosen period', async () => {
    const { device } = await openExport();

    await pressControl('Share CSV file');

    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'xero-2026-12-13-to-2027-01-11-1.csv',
      }),
    );
  });

  it('downloads one file of a period that needs several', async () => {
    const { device } = await openExport({ xeroFileCount: 3 });

    await pressControl('Share file 2');

    expect(device.files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringContaining('fileNumber=2') }),
    );
  });

  it('requires an account code', async () => {
    await openExport();
    await enterText('Sales account code', ' ');

    await pressControl('Share CSV file');

    expect(
      screen.getByText('Enter the code of your sales account.'),
    ).toBeOnTheScreen();
  });

  it('restores the account code after a restart', async () => {
    const { api, device } = await openExport();
    await enterText('Sales account code', '4000');
    await pressControl('Share CSV file');

    await restartApp(api, device);
    await navigateToAccounts();
    await pressControl('Export for Xero');

    expect(await screen.findByDisplayValue('4000')).toBeOnTheScreen();
  });

  it('shows a failed download', async () => {
    const { device } = await openExport();
    device.files.downloadFile.mockRejectedValue(new Error('Network error'));

    await pressControl('Share CSV file');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});
