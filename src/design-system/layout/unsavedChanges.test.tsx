import { screen } from '@testing-library/react-native';
import { createTestMembership } from '../../../test/factories/profileFactories';
import { createFakeApi } from '../../../test/fakeApi/createFakeApi';
import {
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../test/renderApp';

/** Leaves a half-filled form in a pane of the Customers tab, and opens About me. */
async function leaveUnsavedForm() {
  const api = createFakeApi('staff');
  api.data.profile.memberships.push(createTestMembership('driver'));
  api.setHandler('GET /customers', () => ({ items: [] }));
  api.setHandler('GET /price-lists', () => ({ items: [] }));
  await launchSignedIn(api);
  await resizeWindow(TABLET_SIZE);
  await pressControl('Harbour Foods, Staff');
  await pressControl('Customers');
  await pressControl('New customer');
  await enterText('Business name', 'The Crown');
  await pressControl('About me');
}

async function chooseDriverRole() {
  await pressControl(/Current$/);
  await pressControl('Harbour Foods, Driver');
}

it('keeps the edits of another tab when a switch of role is declined', async () => {
  await leaveUnsavedForm();
  await chooseDriverRole();

  await pressControl('Keep editing');
  await pressControl('Customers');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
    'The Crown',
  );
});

it('switches role once the edits are discarded', async () => {
  await leaveUnsavedForm();
  await chooseDriverRole();

  await pressControl('Discard changes');

  expect(await screen.findByRole('tab', { name: 'Run' })).toBeOnTheScreen();
});

it('warns that signing out loses the edits of another tab', async () => {
  await leaveUnsavedForm();

  await pressControl('Sign out');

  expect(screen.getByText(/unsaved changes on another tab/)).toBeOnTheScreen();
});
