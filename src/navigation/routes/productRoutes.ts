import { CategoriesScreen } from '../../screens/admin/categories/CategoriesScreen';
import { OffersScreen } from '../../screens/admin/offers/OffersScreen';
import { PriceListCustomersScreen } from '../../screens/admin/priceListCustomers/PriceListCustomersScreen';
import { PriceListsScreen } from '../../screens/admin/priceLists/PriceListsScreen';
import { ProductsScreen } from '../../screens/admin/products/ProductsScreen';
import type { ScreenMap } from './ScreenMap';

export type ProductRoutes = {
  Products: undefined;
  Categories: undefined;
  PriceLists: undefined;
  PriceListCustomers: { priceListId: string; priceListName: string };
  Offers: undefined;
};

export const productScreens: ScreenMap<ProductRoutes> = {
  Products: ProductsScreen,
  Categories: CategoriesScreen,
  PriceLists: PriceListsScreen,
  PriceListCustomers: PriceListCustomersScreen,
  Offers: OffersScreen,
};
