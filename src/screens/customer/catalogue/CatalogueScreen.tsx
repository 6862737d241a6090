import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ContextHeader } from '../../../components/ContextHeader';
import { ActiveSiteScope } from '../../../components/ordering/ActiveSiteScope';
import { NewOrderBasket } from '../../../components/ordering/newOrder/NewOrderBasket';
import { NewOrderCatalogue } from '../../../components/ordering/newOrder/NewOrderCatalogue';
import { OrderingPanes } from '../../../components/ordering/OrderingPanes';

export function CatalogueScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ActiveSiteScope>
      <OrderingPanes
        mainPane="catalogue"
        renderCatalogue={() => (
          <NewOrderCatalogue
            header={<ContextHeader />}
            onViewBasket={() =>
              navigation.navigate('Tabs', { screen: 'Basket' })
            }
          />
        )}
        renderBasket={showCatalogue => (
          <NewOrderBasket
            onBrowse={showCatalogue}
            onPlaced={order => navigation.navigate('OrderPlaced', { order })}
          />
        )}
      />
    </ActiveSiteScope>
  );
}
