import type { BusinessDetails } from '../src/api/api.generated';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';

/** Signs in as staff and opens Business details. The fake reads the returned details. */
export async function openBusinessDetails(
  overrides: Partial<BusinessDetails> = {},
) {
  const api = createFakeApi('staff');
  const details: BusinessDetails = {
    revision: 'revision-1',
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
  return { api, details };
}
