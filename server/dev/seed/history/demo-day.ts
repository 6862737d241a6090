import type { Actor } from '../../../src/common/actor.js';
import type { DemoApplication } from '../demo-application.js';
import type { DemoMember, DemoSupplier } from '../demo-supplier.js';

/** One delivery date of one demo supplier. */
export interface DemoDay {
  application: DemoApplication;
  supplier: DemoSupplier;
  date: string;
  cutoffAt: string;
  today: string;
}

function isStaff({ role }: DemoMember): boolean {
  return role === 'staff';
}

/** Acts as the member that `predicate` matches, or as staff when there is none. */
export function impersonateMember(
  { application, supplier }: DemoDay,
  predicate: (member: DemoMember) => boolean,
): Promise<Actor> {
  const [staff] = supplier.members.filter(isStaff);
  return application.impersonateMember(
    supplier.id,
    supplier.members.find(predicate) ?? staff,
  );
}

export function impersonateStaff(day: DemoDay): Promise<Actor> {
  return impersonateMember(day, isStaff);
}
