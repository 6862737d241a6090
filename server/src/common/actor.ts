import type { MembershipRole } from '../database/tables.generated.js';

/** The supplier on whose behalf a request or job runs. */
export interface SupplierContext {
  supplierId: string;
  timezone: string;
}

/** A signed-in user acting under one membership. */
export interface Actor extends SupplierContext {
  role: MembershipRole;
  userId: string;
  displayName: string;
  membershipId: string;
  customerId: string | null;
}

/** A background job or an automatic consequence of another action. */
export interface SystemActor extends SupplierContext {
  role: 'system';
}

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

export function createSystemActor({
  supplierId,
  timezone,
}: SupplierContext): SystemActor {
  return { role: 'system', supplierId, timezone };
}

export function getActorUserId(actor: Actor | SystemActor): string | null {
  return actor.role === 'system' ? null : actor.userId;
}
