import { screen } from '@testing-library/react-native';
import { createProductAdminApi } from '../../test/factories/productAdminFactories';
import {
  enterText,
  launchSignedIn,
  pressControl,
  setOnline,
} from '../../test/renderApp';

it('shows the offline notice in a form and keeps its text', async () => {
  const api = createProductAdminApi();
  const device = await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Products/);
  await pressControl('Add product');
  await enterText('Name', 'Hake');

  await setOnline(api, device, false);

  expect(screen.getByText('Offline. Updated just now.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hake');
});
