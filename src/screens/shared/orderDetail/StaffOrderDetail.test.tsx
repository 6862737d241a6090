import { screen } from '@testing-library/react-native';
import { createTestDeliveryNote } from '../../../../test/factories/documentFactories';
import { createTestRunPlan } from '../../../../test/factories/runFactories';
import { openOrderAsStaff } from '../../../../test/orderDetailActions';
import { pressControl } from '../../../../test/renderApp';

function openApprovedOrder() {
  return openOrderAsStaff({
    status: 'approved',
    allowedActions: ['cancel', 'reopen', 'repeat'],
    documents: [createTestDeliveryNote()],
  });
}

it('acceptance 7: downloads and shares the delivery note of an approved order', async () => {
  const { device } = await openApprovedOrder();

  await pressControl('Delivery note');
  await pressControl('Share');

  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://api.test.example/documents/note-1',
    }),
  );
  expect(device.files.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/DN-1001.pdf',
    fileName: 'DN-1001.pdf',
    mimeType: 'application/pdf',
  });
});

it('reopens an approved order after confirmation', async () => {
  const { api } = await openApprovedOrder();
  api.setHandler('POST /orders/:id/reopen', () => api.data.orders[0]);

  await pressControl('Reopen');
  await pressControl('Reopen order');

  expect(api.getRequests('POST /orders/:id/reopen')).toMatchObject([
    { body: { version: 1 } },
  ]);
});

it('shows the conflict message when reopening fails with 409', async () => {
  const { api } = await openApprovedOrder();
  api.mode = 'conflict';

  await pressControl('Reopen');
  await pressControl('Reopen order');

  expect(screen.getByText('This order changed; reload.')).toBeOnTheScreen();
});

it('requires a reason to cancel', async () => {
  const { api } = await openApprovedOrder();

  await pressControl('Cancel order');
  await pressControl('Cancel this order');

  expect(
    screen.getByText('Enter a reason for the customer.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /orders/:id/cancel')).toEqual([]);
});

it("opens the runs of a dispatched order's delivery date", async () => {
  const { api } = await openOrderAsStaff({ status: 'out_for_delivery' });
  api.setHandler('GET /runs', () => createTestRunPlan());

  await pressControl(/^Open this day’s runs/);

  expect(api.getRequests('GET /runs')[0].query).toEqual({ date: '2027-01-12' });
});
