import { screen } from '@testing-library/react-native';
import type { Role } from '../src/api/api.generated';
import { BEEF, COLA, MILK } from './factories/catalogueFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';

export function createOrderingApi(role: Role = 'customer') {
  const api = createFakeApi(role);
  api.data.catalogueProducts = [BEEF, COLA, MILK];
  return api;
}

/** Signs in, adds one of each named product and opens the basket. */
export async function launchWithBasket(
  productNames = [MILK.name],
  api = createOrderingApi(),
) {
  const device = await launchSignedIn(api);
  for (const name of productNames) {
    await pressControl(`Add ${name}`);
  }
  await pressControl('View basket');
  return { api, device };
}

export function queryQuantity(productName: string, quantity: number) {
  return screen.queryByLabelText(`Quantity of ${productName}: ${quantity}`);
}
