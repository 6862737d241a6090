import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestDeliveryNote,
  createTestInvoice,
} from '../../../../test/factories/documentFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  restartApp,
  setOnline,
  TABLET_SIZE,
} from '../../../../test/renderApp';

const INVOICE_ROW = 'Invoice, INV-0001, £3.36, Due Sun 7 Feb';

async function openDocuments() {
  const api = createFakeApi();
  const documents = [createTestInvoice(), createTestDeliveryNote()];
  api.setHandler('GET /documents', ({ query: { kind, search = '' } }) => ({
    items: documents
      .filter(document => !kind || document.kind === kind)
      .filter(document => document.reference.includes(search)),
  }));
  const device = await launchSignedIn(api);
  await pressControl('Documents');
  return { api, device };
}

it("groups an order's documents under one heading", async () => {
  await openDocuments();

  expect(screen.getAllByText('Order 1001')).toHaveLength(1);
  expect(screen.getByLabelText(INVOICE_ROW)).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery note, DN-1001')).toBeOnTheScreen();
});

it('requests the documents of the chosen site', async () => {
  const { api } = await openDocuments();

  expect(api.getRequests('GET /documents')[0].query.siteId).toBe('site-1');
});

it('shows the empty state of a filter without documents', async () => {
  await openDocuments();

  await pressControl('Credit notes');

  expect(screen.getByText('No credit notes')).toBeOnTheScreen();
});

it('shows the empty state of a search without matches', async () => {
  await openDocuments();
  await pressControl('Search documents');

  await enterText('Invoice, order or PO number', '9999');
  await advanceTime(500);

  expect(await screen.findByText('No matching documents')).toBeOnTheScreen();
});

it('lists all documents as soon as the search closes', async () => {
  await openDocuments();
  await pressControl('Search documents');
  await enterText('Invoice, order or PO number', '9999');
  await advanceTime(500);

  await fireEvent.press(screen.getByLabelText('Close search'));

  expect(screen.getByLabelText(INVOICE_ROW)).toBeOnTheScreen();
});

it('keeps the PDF beside the list on a tablet when a filter hides its row', async () => {
  await openDocuments();
  await resizeWindow(TABLET_SIZE);
  await pressControl(INVOICE_ROW);

  await pressControl('Delivery notes');

  expect(screen.getByText('PDF INV-0001.pdf')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery note, DN-1001')).toBeOnTheScreen();
});

it('lists cached documents after an offline restart', async () => {
  const { api, device } = await openDocuments();
  await setOnline(api, device, false);

  await restartApp(api, device);
  await pressControl('Documents');

  expect(screen.getByLabelText(INVOICE_ROW)).toBeOnTheScreen();
});
