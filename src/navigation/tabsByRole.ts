import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType } from 'react';
import type { Role } from '../api/api.generated';
import type { IconComponent } from '../design-system';
import { AboutMeScreen } from '../screens/account/aboutMe/AboutMeScreen';
import { AdminScreen } from '../screens/admin/home/AdminScreen';
import { BasketScreen } from '../screens/customer/basket/BasketScreen';
import { CatalogueScreen } from '../screens/customer/catalogue/CatalogueScreen';
import { DocumentsScreen } from '../screens/customer/documents/DocumentsScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { LoadScreen } from '../screens/driver/load/LoadScreen';
import { RunScreen } from '../screens/driver/run/RunScreen';
import { CustomersScreen } from '../screens/staff/customers/CustomersScreen';
import { DayScreen } from '../screens/staff/day/DayScreen';
import { ReviewScreen } from '../screens/staff/review/ReviewScreen';
import type { TabName } from './routeParams';

interface TabDefinition {
  name: TabName;
  label: string;
  icon: IconComponent;
  component: ComponentType;
}

const aboutMeTab: TabDefinition = {
  name: 'AboutMe',
  label: 'About me',
  icon: UserRound,
  component: AboutMeScreen,
};

export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  customer: [
    {
      name: 'Catalogue',
      label: 'Catalogue',
      icon: Store,
      component: CatalogueScreen,
    },
    {
      name: 'Basket',
      label: 'Basket',
      icon: ShoppingBasket,
      component: BasketScreen,
    },
    {
      name: 'Orders',
      label: 'Orders',
      icon: ReceiptText,
      component: OrdersScreen,
    },
    {
      name: 'Documents',
      label: 'Documents',
      icon: FileText,
      component: DocumentsScreen,
    },
    aboutMeTab,
  ],
  staff: [
    { name: 'Day', label: 'Day', icon: CalendarDays, component: DayScreen },
    {
      name: 'Review',
      label: 'Review',
      icon: ClipboardCheck,
      component: ReviewScreen,
    },
    {
      name: 'Customers',
      label: 'Customers',
      icon: UsersRound,
      component: CustomersScreen,
    },
    { name: 'Admin', label: 'Admin', icon: Settings2, component: AdminScreen },
    aboutMeTab,
  ],
  driver: [
    { name: 'Run', label: 'Run', icon: Route, component: RunScreen },
    { name: 'Load', label: 'Load', icon: Package, component: LoadScreen },
    aboutMeTab,
  ],
};
