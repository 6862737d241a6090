import { accountScreens } from './routes/accountRoutes';
import { importScreens } from './routes/importRoutes';
import { orderScreens } from './routes/orderRoutes';
import { orderingScreens } from './routes/orderingRoutes';
import { productScreens } from './routes/productRoutes';
import { runScreens } from './routes/runRoutes';
import { settingsScreens } from './routes/settingsRoutes';
import { staffScreens } from './routes/staffRoutes';
import { RoleTabs } from './RoleTabs';

/** The screens of a signed-in user with a chosen membership. The first is the initial route. */
export const memberScreens = {
  Tabs: RoleTabs,
  ...accountScreens,
  ...importScreens,
  ...orderScreens,
  ...orderingScreens,
  ...productScreens,
  ...runScreens,
  ...settingsScreens,
  ...staffScreens,
};
