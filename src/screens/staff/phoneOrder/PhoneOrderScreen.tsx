import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { NewOrderBasket } from '../../../components/ordering/newOrder/NewOrderBasket';
import { NewOrderCatalogue } from '../../../components/ordering/newOrder/NewOrderCatalogue';
import { OrderingPanes } from '../../../components/ordering/OrderingPanes';
import { Header } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routeParams';

/** Staff order for a customer's site. The basket is kept if they leave, so a call can resume. */
export function PhoneOrderScreen({
  route: { params },
}: ScreenProps<'PhoneOrder'>): ReactNode {
  const navigation = useNavigation();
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
            onPlaced={order =>
              navigation.dispatch(
                StackActions.replace('OrderPlaced', { order }),
              )
            }
          />
        )}
      />
    </BasketScope>
  );
}
