import type { SetupStatus } from '../../../api/api.generated';
import { type AdminLink, createNavigateAction } from './adminLinks';

export interface SetupStep extends AdminLink {
  statusKey: keyof SetupStatus;
}

export const SETUP_STEPS: SetupStep[] = [
  {
    statusKey: 'hasBusinessDetails',
    title: 'Enter your business details',
    subtitle: 'They go on every invoice',
    action: createNavigateAction('BusinessDetails'),
  },
  {
    statusKey: 'hasProducts',
    title: 'Add your products',
    subtitle: 'Type them in or import a spreadsheet',
    action: createNavigateAction('Products'),
  },
  {
    statusKey: 'hasPrices',
    title: 'Set your prices',
    subtitle: 'Customers see only priced products',
    action: createNavigateAction('PriceLists'),
  },
  {
    statusKey: 'hasDeliveryDays',
    title: 'Choose your delivery days',
    subtitle: 'And when orders close',
    action: createNavigateAction('DeliveryDays'),
  },
  {
    statusKey: 'hasCustomers',
    title: 'Add your customers',
    subtitle: 'With the sites you deliver to',
    action: createNavigateAction('Tabs', { screen: 'Customers' }),
  },
  {
    statusKey: 'hasUsers',
    title: 'Invite your users',
    subtitle: 'They each get a code by email',
    action: createNavigateAction('Users'),
  },
];
