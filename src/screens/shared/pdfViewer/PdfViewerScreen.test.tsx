import { fireEvent, screen } from '@testing-library/react-native';
import { INVOICED_ORDER } from '../../../../test/factories/documentFactories';
import { openOrderAsCustomer } from '../../../../test/orderDetailActions';
import { pressControl } from '../../../../test/renderApp';

async function failFirstDownload() {
  const { device } = await openOrderAsCustomer(INVOICED_ORDER);
  device.files.downloadFile.mockRejectedValueOnce(new Error('Network error'));
  await pressControl('Invoice');
}

it('disables Share after a failed download', async () => {
  await failFirstDownload();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share')).toBeDisabled();
});

it('downloads again on Retry', async () => {
  await failFirstDownload();

  await pressControl('Retry');

  expect(screen.getByText('PDF INV-0001.pdf')).toBeOnTheScreen();
});

it('shows an error when the device cannot display the file', async () => {
  await openOrderAsCustomer(INVOICED_ORDER);
  await pressControl('Invoice');

  await fireEvent(screen.getByText('PDF INV-0001.pdf'), 'error');

  expect(screen.getByText('That file can’t be read.')).toBeOnTheScreen();
});

it('shows an error when sharing fails', async () => {
  const { device } = await openOrderAsCustomer(INVOICED_ORDER);
  device.files.shareFile.mockRejectedValueOnce(new Error('No activity'));
  await pressControl('Invoice');

  await pressControl('Share');

  expect(
    screen.getByText('That couldn’t be shared. Try again.'),
  ).toBeOnTheScreen();
});
