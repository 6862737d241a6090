import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from '../../../../test/renderApp';

async function openEmailNotices() {
  const api = createFakeApi();
  api.setHandler('GET /notice-preferences', () => ({
    disabledKinds: ['order_confirmed'],
  }));
  api.setHandler('POST /notice-preferences', () => undefined);
  await launchSignedIn(api);
  await pressControl('About me');
  await pressControl(/^Email notices/);
  return api;
}

it('shows the saved choices', async () => {
  await openEmailNotices();

  expect(await screen.findByLabelText(/^Order confirmed/)).not.toBeChecked();
  expect(screen.getByLabelText(/^Invoices/)).toBeChecked();
});

it('saves a choice when its switch is pressed', async () => {
  const api = await openEmailNotices();

  await pressControl(/^Invoices/);

  expect(api.getRequests('POST /notice-preferences')[0].body).toEqual({
    kind: 'invoice',
    isEnabled: false,
  });
});

it('restores the switch and explains when the save fails', async () => {
  const api = await openEmailNotices();
  api.mode = 'unreachable';

  await pressControl(/^Invoices/);

  expect(screen.getByLabelText(/^Invoices/)).toBeChecked();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});
