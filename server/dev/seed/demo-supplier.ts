import type { Insertable } from 'kysely';
import type {
  CategoryIcon,
  Customers,
  MembershipRole,
  ProblemReason,
  Sites,
  Suppliers,
} from '../../src/database/tables.generated.js';
import type { WeekdayRule } from '../../src/delivery-days/weekly-pattern.js';
import type { DemoProduct } from './demo-products.js';

export type DemoSite = Omit<Insertable<Sites>, 'supplierId' | 'customerId'>;

export interface DemoCustomer extends Omit<
  Insertable<Customers>,
  'supplierId' | 'priceListId'
> {
  priceListName: string;
  sites: DemoSite[];
}

export interface DemoMember {
  email: string;
  displayName: string;
  role: MembershipRole;
  customerName?: string;
}

export interface DemoOffer {
  sku: string;
  priceMinor: number;
  /** The first and last day, relative to today. */
  dayOffsets: [start: number, end: number];
  customerNames?: string[];
}

export interface DemoStop {
  siteName: string;
  /** What the site usually orders. */
  quantityBySku: Record<string, number>;
  note?: string;
  poPrefix?: string;
}

export interface DemoRoute {
  name: string;
  driverEmail: string;
  stops: DemoStop[];
  /** Today's orders stay closed, for staff to review and put on a run. */
  awaitsReviewToday?: boolean;
}

export interface DemoStandingOrder extends DemoStop {
  weekdays: number[];
}

/** A problem with one unit of a product in the site's latest delivery. */
export interface DemoProblem {
  siteName: string;
  sku: string;
  reason: ProblemReason;
  note: string;
  /** Present when staff have accepted the report. */
  response?: string;
}

export interface DemoSupplier {
  id: string;
  details: Insertable<Suppliers>;
  weeklyPattern: WeekdayRule[];
  categories: { name: string; icon: CategoryIcon }[];
  products: DemoProduct[];
  priceLists: { name: string; percentOfBasePrice: number }[];
  offers: DemoOffer[];
  customers: DemoCustomer[];
  members: DemoMember[];
  routes: DemoRoute[];
  standingOrders: DemoStandingOrder[];
  problems: DemoProblem[];
}

export const DEMO_TIMEZONE = 'Europe/London';

export function getCustomerOfSite(
  { customers }: DemoSupplier,
  siteName: string,
): DemoCustomer {
  const customer = customers.find(({ sites }) =>
    sites.some(site => site.name === siteName),
  );
  if (!customer) {
    throw new Error(`No demo customer has siteName=${siteName}`);
  }
  return customer;
}
