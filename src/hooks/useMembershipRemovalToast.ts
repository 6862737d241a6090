import { useEffect, useRef } from 'react';
import { useToast } from '../design-system';
import { selectMembership } from '../store/session/sessionSlice';
import { useAppSelector } from '../store/storeHooks';

/** Explains the change of screen when the server removes the chosen membership. */
export function useMembershipRemovalToast(): void {
  const showToast = useToast();
  const memberships = useAppSelector(state => state.session.memberships);
  const membership = useAppSelector(selectMembership);
  const previousMembership = useRef(membership);

  useEffect(() => {
    const previous = previousMembership.current;
    previousMembership.current = membership;
    // With no membership left, the user has signed out or the context picker explains.
    if (
      previous &&
      memberships.length > 0 &&
      memberships.every(({ id }) => id !== previous.id)
    ) {
      showToast(
        `Your ${previous.role} access to ${previous.supplier.name} has ended`,
      );
    }
  }, [membership, memberships, showToast]);
}
