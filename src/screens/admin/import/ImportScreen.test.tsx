import { screen } from '@testing-library/react-native';
import {
  createTestImportFile,
  createTestImportReport,
} from '../../../../test/factories/importFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../../api/sendRequest';

const UPLOAD_ROUTE = 'POST /imports';
const PREVIEW_ROUTE = 'POST /imports/:id/preview';
const APPLY_ROUTE = 'POST /imports/:id/apply';

async function openImport({
  file = createTestImportFile(),
  report = createTestImportReport({ added: [{}] }),
  sizeBytes = 100,
} = {}) {
  const api = createFakeApi('staff');
  api.setHandler('GET /price-lists', () => ({ items: [] }));
  api.setHandler(UPLOAD_ROUTE, () => file);
  api.setHandler(PREVIEW_ROUTE, () => report);
  api.setHandler(APPLY_ROUTE, () => report);
  const { pickers } = await launchSignedIn(api);
  jest.mocked(pickers.pickSpreadsheet).mockResolvedValue({
    name: 'prices.csv',
    sizeBytes,
    readBase64: async () => 'Y3N2',
  });
  await pressControl('Admin');
  await pressControl(/^Import products/);
  return api;
}

async function openColumns(options?: Parameters<typeof openImport>[0]) {
  const api = await openImport(options);
  await pressControl('Choose a file');
  return api;
}

describe('choosing a file', () => {
  it('refuses a file over 10 MB without uploading it', async () => {
    const api = await openImport({ sizeBytes: 10 * 1024 * 1024 + 1 });

    await pressControl('Choose a file');

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('names the row limit', async () => {
    const api = await openImport();
    api.setHandler(UPLOAD_ROUTE, () => {
      throw new FakeApiError(400, 'TOO_MANY_ROWS', { count: 50_000 });
    });

    await pressControl('Choose a file');

    expect(screen.getByText(/at most 50,000 rows/)).toBeOnTheScreen();
  });

  it('offers Retry when an upload stalls', async () => {
    const api = await openImport();
    api.mode = 'slow';
    await pressControl('Choose a file');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  it('retries the same file after a connection error', async () => {
    const api = await openImport();
    api.mode = 'unreachable';
    await pressControl('Choose a file');
    api.mode = 'normal';

    await pressControl('Retry');

    expect(screen.getByText('Match the columns')).toBeOnTheScreen();
  });
});

describe('matching columns', () => {
  it('previews with the corrected columns and the supplied values', async () => {
    const api = await openColumns();
    await pressControl('Price, Left out');
    await pressControl('January, 1.68');
    await enterText('Unit for every new product', 'case');
    await pressControl('20%');

    await pressControl('Preview');

    expect(api.getRequests(PREVIEW_ROUTE)[0].body).toEqual({
      columnIndexByField: { sku: 0, name: 1, price: 2 },
      defaultTextByField: { unit: 'case', vatRate: '20%' },
      priceListName: 'Standard',
    });
  });

  it('requires a SKU column', async () => {
    const columns = [{ index: 0, heading: '', samples: ['001'] }];

    await openColumns({ file: createTestImportFile({ columns }) });

    expect(screen.getByText('Choose a column for SKU.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Preview')).toBeDisabled();
  });

  it('reads another sheet of the workbook', async () => {
    const file = createTestImportFile({
      sheetName: 'Meat',
      sheetNames: ['Meat', 'Fish'],
    });
    const api = await openColumns({ file });

    await pressControl('Sheet: Meat');
    await pressControl('Fish');

    expect(api.getRequests(UPLOAD_ROUTE)[1].body.sheetName).toBe('Fish');
  });

  it('asks before leaving', async () => {
    await openColumns();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('opens on the skipped rows, with their row number and reason', async () => {
    const report = createTestImportReport({
      added: [{}],
      skipped: [
        {
          rowNumber: 7,
          issue: { code: 'invalid_value', field: 'price', text: '1.234' },
        },
      ],
    });
    await openColumns({ report });

    await pressControl('Preview');

    expect(screen.getByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText(/Price “1.234” can’t be used/)).toBeOnTheScreen();
  });

  it('shows the old and new value of a change', async () => {
    const report = createTestImportReport({
      changed: [{ changes: [{ field: 'price', from: 168, to: 175 }] }],
    });
    await openColumns({ report });

    await pressControl('Preview');

    expect(screen.getByText('Price: £1.75 (was £1.68)')).toBeOnTheScreen();
  });

  it('offers no import when nothing would change', async () => {
    await openColumns({ report: createTestImportReport({ unchanged: [{}] }) });

    await pressControl('Preview');

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  });

  it('keeps the mapping after going back', async () => {
    await openColumns();
    await enterText('Unit for every new product', 'case');
    await pressControl('Preview');

    await pressControl('Back');

    expect(screen.getByDisplayValue('case')).toBeOnTheScreen();
  });
});

describe('applying', () => {
  it('reports the result', async () => {
    await openColumns();
    await pressControl('Preview');

    await pressControl('Import 1 product');

    expect(screen.getByText('1 product added')).toBeOnTheScreen();
  });

  it('shows that the import is in progress', async () => {
    const api = await openColumns();
    await pressControl('Preview');
    api.mode = 'slow';

    await pressControl('Import 1 product');

    expect(screen.getByLabelText('Importing 1 product…')).toBeBusy();
  });

  it('retries after a connection error', async () => {
    const api = await openColumns();
    await pressControl('Preview');
    api.mode = 'unreachable';
    await pressControl('Import 1 product');
    api.mode = 'normal';

    await pressControl('Retry');

    expect(screen.getByText('1 product added')).toBeOnTheScreen();
  });
});
