import { createContext, useContext } from 'react';
import type { Membership, MembershipSite, User } from '../api/api.generated';

export interface ActiveContextValue {
  user: User;
  membership: Membership;
  /** Undefined for staff, for drivers, and for a customer without a site. */
  site: MembershipSite | undefined;
}

export const ActiveContext = createContext<ActiveContextValue | null>(null);

/** Returns the signed-in user with their chosen membership and site. */
export function useActiveContext(): ActiveContextValue {
  const context = useContext(ActiveContext);
  if (!context) {
    throw new Error(
      'useActiveContext requires a signed-in user with a chosen membership',
    );
  }
  return context;
}
