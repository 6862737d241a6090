import { screen } from '@testing-library/react-native';
import { openBusinessDetails } from '../../../../test/openBusinessDetails';
import { enterText, pressControl } from '../../../../test/renderApp';

it('saves the first invoice number', async () => {
  const { api } = await openBusinessDetails();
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
  const { api } = await openBusinessDetails({
    hasInvoices: true,
    nextInvoiceNumber: 8,
  });

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body).not.toHaveProperty(
    'firstInvoiceNumber',
  );
});

it('saves a blank VAT number as null', async () => {
  const { api } = await openBusinessDetails();
  await enterText('VAT number', ' ');

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body.vatNumber).toBeNull();
});

it('saves the chosen time zone', async () => {
  const { api } = await openBusinessDetails();
  await pressControl('Time zone: London');
  await pressControl('Isle of Man, Europe');

  await pressControl('Save details');

  expect(api.getRequests('PUT /supplier')[0].body.timezone).toBe(
    'Europe/Isle_of_Man',
  );
});

it('saves the same values on Retry after a network error', async () => {
  const { api } = await openBusinessDetails();
  await enterText('Business name', 'Harbour Fine Foods');
  api.mode = 'unreachable';
  await pressControl('Save details');
  api.mode = 'normal';

  await pressControl('Retry');

  expect(api.getRequests('PUT /supplier')[0].body.name).toBe(
    'Harbour Fine Foods',
  );
});
