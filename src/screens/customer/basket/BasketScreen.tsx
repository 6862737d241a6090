import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Order } from '../../../api/api.generated';
import { ActiveSiteScope } from '../../../components/ordering/ActiveSiteScope';
import { NewOrderBasket } from '../../../components/ordering/newOrder/NewOrderBasket';

export function BasketScreen(): ReactNode {
  const navigation = useNavigation();

  function showCatalogue(): void {
    navigation.navigate('Tabs', { screen: 'Catalogue' }, { pop: true });
  }

  function showConfirmation(order: Order): void {
    // Closing the confirmation then leads to the catalogue, not to an empty basket.
    showCatalogue();
    navigation.navigate('OrderPlaced', { order });
  }

  return (
    <ActiveSiteScope>
      <NewOrderBasket onBrowse={showCatalogue} onPlaced={showConfirmation} />
    </ActiveSiteScope>
  );
}
