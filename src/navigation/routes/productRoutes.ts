import { ProductsScreen } from '../../screens/admin/products/ProductsScreen';
import { PriceListsScreen } from '../../screens/admin/priceLists/PriceListsScreen';
import { OffersScreen } from '../../screens/admin/offers/OffersScreen';
import type { ScreenMap } from './ScreenMap';

export type ProductRoutes = {
  Products: undefined;
  PriceLists: undefined;
  Offers: undefined;
};

export const productScreens: ScreenMap<ProductRoutes> = {
  Products: ProductsScreen,
  PriceLists: PriceListsScreen,
  Offers: OffersScreen,
};
