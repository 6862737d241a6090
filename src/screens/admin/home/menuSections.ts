import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUser from 'lucide-react-native/icons/file-user';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Tags from 'lucide-react-native/icons/tags';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { IconComponent, Tone } from '../../../design-system';
import { type AdminLink, createNavigateAction } from './adminLinks';

export interface MenuItem extends AdminLink {
  icon: IconComponent;
  /** How many items wait for staff. */
  openCount?: number;
}

export interface MenuSection {
  title: string;
  tone: Tone;
  items: MenuItem[];
}

const catalogueSection: MenuSection = {
  title: 'Catalogue',
  tone: 'brand',
  items: [
    {
      title: 'Products',
      subtitle: 'What you sell, with photos and allergens',
      icon: Package,
      action: createNavigateAction('Products'),
    },
    {
      title: 'Categories',
      subtitle: 'How the catalogue is grouped',
      icon: LayoutGrid,
      action: createNavigateAction('Categories'),
    },
    {
      title: 'Price lists',
      subtitle: 'What each customer pays',
      icon: Tags,
      action: createNavigateAction('PriceLists'),
    },
    {
      title: 'Offers',
      subtitle: 'Special prices between two dates',
      icon: BadgePercent,
      action: createNavigateAction('Offers'),
    },
  ],
};

const deliverySection: MenuSection = {
  title: 'Deliveries',
  tone: 'orange',
  items: [
    {
      title: 'Delivery days',
      subtitle: 'Your week, cut-offs and holidays',
      icon: CalendarClock,
      action: createNavigateAction('DeliveryDays'),
    },
    {
      title: 'Runs',
      subtitle: 'Drivers and the order of their stops',
      icon: Route,
      action: createNavigateAction('Runs'),
    },
  ],
};

const businessSection: MenuSection = {
  title: 'Business',
  tone: 'purple',
  items: [
    {
      title: 'Users',
      subtitle: 'Invite customers, drivers and staff',
      icon: UserRoundPlus,
      action: createNavigateAction('Users'),
    },
    {
      title: 'Business details',
      subtitle: 'Address, VAT and invoice settings',
      icon: Building2,
      action: createNavigateAction('BusinessDetails'),
    },
  ],
};

const importSection: MenuSection = {
  title: 'From a spreadsheet',
  tone: 'blue',
  items: [
    {
      title: 'Import products',
      subtitle: 'With their prices, from Excel or CSV',
      icon: FileSpreadsheet,
      action: createNavigateAction('Import', { kind: 'products' }),
    },
    {
      title: 'Import customers',
      subtitle: 'With their sites, from Excel or CSV',
      icon: FileUser,
      action: createNavigateAction('Import', { kind: 'customers' }),
    },
  ],
};

function createMoneySection(openReportCount: number): MenuSection {
  return {
    title: 'Money',
    tone: 'green',
    items: [
      {
        title: 'Accounts',
        subtitle: 'Sales figures and the Xero export',
        icon: ChartColumn,
        action: createNavigateAction('Accounts'),
      },
      {
        title: 'Problems and credits',
        subtitle: 'Missing or damaged goods',
        icon: MessageSquareWarning,
        openCount: openReportCount,
        action: createNavigateAction('ProblemReports'),
      },
    ],
  };
}

/** The columns stand side by side in a wide window, and one after the other in a narrow one. */
export function createMenuColumns(openReportCount: number): MenuSection[][] {
  return [
    [catalogueSection, deliverySection],
    [createMoneySection(openReportCount), businessSection, importSection],
  ];
}
