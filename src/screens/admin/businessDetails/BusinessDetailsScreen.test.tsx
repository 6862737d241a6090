import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';
import type { BusinessDetails } from '../../../api/api.generated';

async function openBusinessDetails(overrides: Partial<BusinessDetails> = {}) {
  const api = createFakeApi('staff');
  const details: BusinessDetails = {
    name: 'Harbour Foods',
    addressLines: ['1 Dock Road', 'Bristol'],
    postcode: 'BS1 6XN',
    contactEmail: 'office@harbour.example',
    contactPhone: '',
    vatNumber: 'GB123456789',
    paymentDetails: '',
    defaultPaymentTermsDays: 30,
    timezone: 'Europe/London',
    availableTimezones: ['Europe/London', 'Europe/Isle_of_Man'],
    invoicePrefix: 'INV-',
    nextInvoiceNumber: 1,
    hasInvoices: false,
    ...overrides,
  };
  api.setHandler('GET /supplier', () => details);
  api.setHandler('PUT /supplier', () => details);
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Business details/);
  return api;
}

it('saves the first invoice number', async () => {
  const api = await openBusinessDetails();
  await enterText('First invoice number', '412');

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body.firstInvoiceNumber).toBe(412);
});

it('previews the first invoice reference', async () => {
  await openBusinessDetails();

  await enterText('Invoice prefix', 'HF-');

  expect(
    screen.getByText('Your first invoice will be HF-0001.'),
  ).toBeOnTheScreen();
});

it('omits the first invoice number once an invoice exists', async () => {
  const api = await openBusinessDetails({
    hasInvoices: true,
    nextInvoiceNumber: 8,
  });

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body).not.toHaveProperty(
    'firstInvoiceNumber',
  );
});

it('saves a blank VAT number as null', async () => {
  const api = await openBusinessDetails();
  await enterText('VAT number', ' ');

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body.vatNumber).toBeNull();
});

it('saves the chosen time zone', async () => {
  const api = await openBusinessDetails();
  await pressControl('Time zone: London');
  await pressControl('Isle of Man, Europe');

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body.timezone).toBe(
    'Europe/Isle_of_Man',
  );
});

it('saves the same values on Retry after a network error', async () => {
  const api = await openBusinessDetails();
  await enterText('Business name', 'Harbour Fine Foods');
  api.mode = 'unreachable';
  await pressControl('Save details');
  api.mode = 'normal';

  await pressControl('Retry');

  expect(api.getRequests('PUT /supplier')[0].body.name).toBe(
    'Harbour Fine Foods',
  );
});
