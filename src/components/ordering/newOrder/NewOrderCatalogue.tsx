import type { ReactNode } from 'react';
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
  return (
    <CataloguePane
      header={header}
      deliveryCard={<DeliveryDatePicker choice={choice} />}
      notices={hasBasketPanel ? [] : deliveryNotices}
      basketAction={{ label: 'View basket', onPress: onViewBasket }}
    />
  );
}
