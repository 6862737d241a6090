import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { EmptyState, Screen, ScreenScroll } from '../../design-system';
import { useActiveContext } from '../../hooks/useActiveContext';
import { ContextHeader } from '../ContextHeader';
import { BasketScope, useActiveSite } from './BasketScope';

/** The BasketScope of the customer's chosen site, or an explanation when they have none. */
export function ActiveSiteScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { membership } = useActiveContext();
  const site = useActiveSite();
  if (site) {
    return <BasketScope site={site}>{children}</BasketScope>;
  }
  return (
    <Screen header={<ContextHeader />}>
      <ScreenScroll>
        <EmptyState
          icon={MapPin}
          title="No delivery site yet"
          message={`Ask ${membership.supplier.name} to add your delivery address, then you can order.`}
        />
      </ScreenScroll>
    </Screen>
  );
}
