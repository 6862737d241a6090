import type { Actor } from '../../../src/common/actor.js';
import type { DemoApplication } from '../demo-application.js';
import {
  type DemoMember,
  type DemoSupplier,
  getCustomerOfSite,
} from '../demo-supplier.js';

export interface DemoContext {
  application: DemoApplication;
  supplier: DemoSupplier;
}

/** One delivery date of the supplier. */
export interface DemoDay extends DemoContext {
  date: string;
  cutoffAt: string;
  today: string;
}

function isStaff({ role }: DemoMember): boolean {
  return role === 'staff';
}

/** Acts as the member that `predicate` matches, or as staff when there is none. */
export function impersonateMember(
  { application, supplier }: DemoContext,
  predicate: (member: DemoMember) => boolean,
): Promise<Actor> {
  const [staff] = supplier.members.filter(isStaff);
  return application.impersonateMember(
    supplier.id,
    supplier.members.find(predicate) ?? staff,
  );
}

export function impersonateStaff(context: DemoContext): Promise<Actor> {
  return impersonateMember(context, isStaff);
}

/** Staff act for a customer without a login, as they do on the phone. */
export function impersonateBuyer(
  context: DemoContext,
  siteName: string,
): Promise<Actor> {
  const { name } = getCustomerOfSite(context.supplier, siteName);
  return impersonateMember(context, member => member.customerName === name);
}
