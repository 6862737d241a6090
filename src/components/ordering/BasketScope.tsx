import { createContext, type ReactNode, useContext, useMemo } from 'react';
import type { OrderLine } from '../../api/api.generated';
import { useActiveContext } from '../../hooks/useActiveContext';
import { getBasketKey } from '../../store/baskets/basketsSlice';

export interface OrderSite {
  customerId: string;
  siteId: string;
  siteName: string;
}

interface BasketScopeValue extends OrderSite {
  basketKey: string;
  /** The lines of the order being edited, which keep their prices. */
  orderLines?: OrderLine[];
  isReadOnly?: boolean;
}

interface BasketScopeProps extends Pick<
  BasketScopeValue,
  'orderLines' | 'isReadOnly'
> {
  site: OrderSite;
  /** The key of a draft to edit instead of the site's basket. */
  draftKey?: string;
  children: ReactNode;
}

export const BasketScopeContext = createContext<BasketScopeValue | null>(null);

/** Tells the catalogue and basket components which site they order for, and into which basket. */
export function BasketScope({
  site: { customerId, siteId, siteName },
  draftKey,
  orderLines,
  isReadOnly,
  children,
}: BasketScopeProps): ReactNode {
  const { membership } = useActiveContext();
  const basketKey = draftKey ?? getBasketKey(membership.id, siteId);
  const scope = useMemo(
    () => ({ customerId, siteId, siteName, basketKey, orderLines, isReadOnly }),
    [customerId, siteId, siteName, basketKey, orderLines, isReadOnly],
  );
  return <BasketScopeContext value={scope}>{children}</BasketScopeContext>;
}

export function useBasketScope(): BasketScopeValue {
  const scope = useContext(BasketScopeContext);
  if (!scope) {
    throw new Error('useBasketScope requires a BasketScope ancestor');
  }
  return scope;
}

/** Returns undefined for staff, and for a customer without a site. */
export function useActiveSite(): OrderSite | undefined {
  const {
    membership: { customerId },
    site,
  } = useActiveContext();
  return customerId && site
    ? { customerId, siteId: site.id, siteName: site.name }
    : undefined;
}
