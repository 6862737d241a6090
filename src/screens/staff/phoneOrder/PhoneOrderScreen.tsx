import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Order } from '../../../api/api.generated';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { NewOrderBasket } from '../../../components/ordering/newOrder/NewOrderBasket';
import { NewOrderCatalogue } from '../../../components/ordering/newOrder/NewOrderCatalogue';
import { OrderingPanes } from '../../../components/ordering/OrderingPanes';
import { Header, useToast } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';

/** Staff order for a customer's site. The basket is kept if they leave, so a call can resume. */
export function PhoneOrderScreen({
  route: { params },
}: ScreenProps<'PhoneOrder'>): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();

  /** Once the user has left, a replace action would remove another screen, or the tabs. */
  function showConfirmation(order: Order): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('OrderPlaced', { order }));
    } else {
      showToast(`Order ${order.number} placed`);
    }
  }

  return (
    <BasketScope site={params}>
      <OrderingPanes
        mainPane="catalogue"
        initialPane={params.opensBasket ? 'basket' : 'catalogue'}
        renderCatalogue={showBasket => (
          <NewOrderCatalogue
            header={<Header title="Phone order" subtitle={params.siteName} />}
            onViewBasket={showBasket}
          />
        )}
        renderBasket={showCatalogue => (
          <NewOrderBasket
            onBrowse={showCatalogue}
            onPlaced={showConfirmation}
          />
        )}
      />
    </BasketScope>
  );
}
