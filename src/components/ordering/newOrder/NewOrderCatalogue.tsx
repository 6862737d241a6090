import type { ReactNode } from 'react';
import { useStandingOrderNotices } from '../../standingOrders/useStandingOrderNotices';
import { useBasketScope } from '../BasketScope';
import { CataloguePane } from '../catalogue/CataloguePane';
import { DeliveryDatePicker } from '../DeliveryDatePicker';
import { useDeliveryChoice } from '../useDeliveryChoice';
import { useDeliveryNotices } from '../useDeliveryNotices';
import { usePaneLayout } from '../usePaneLayout';

interface NewOrderCatalogueProps {
  header: ReactNode;
  onViewBasket: () => void;
}

export function NewOrderCatalogue({
  header,
  onViewBasket,
}: NewOrderCatalogueProps): ReactNode {
  const { hasBasketPanel } = usePaneLayout();
  const choice = useDeliveryChoice();
  const deliveryNotices = useDeliveryNotices(choice);
  const standingOrderNotices = useStandingOrderNotices(useBasketScope().siteId);
  return (
    <CataloguePane
      header={header}
      deliveryCard={<DeliveryDatePicker choice={choice} />}
      notices={[
        ...(hasBasketPanel ? [] : deliveryNotices),
        ...standingOrderNotices,
      ]}
      basketAction={{ label: 'View basket', onPress: onViewBasket }}
    />
  );
}
