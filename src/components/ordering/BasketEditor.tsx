import type { ReactNode } from 'react';
import { Header } from '../../design-system';
import { BasketPane, type BasketPaneProps } from './basket/BasketPane';
import { useBasketScope } from './BasketScope';
import { CataloguePane } from './catalogue/CataloguePane';
import { OrderingPanes } from './OrderingPanes';
import { usePaneLayout } from './usePaneLayout';

/** Edits the lines of an order or a standing order, with the catalogue at hand to add more. */
export function BasketEditor(
  props: Omit<BasketPaneProps, 'onBrowse' | 'hasBrowseRow'>,
): ReactNode {
  const { hasBasketPanel } = usePaneLayout();
  const { siteName, isReadOnly } = useBasketScope();
  return (
    <OrderingPanes
      mainPane="basket"
      renderCatalogue={showBasket => (
        <CataloguePane
          header={
            hasBasketPanel ? (
              props.header
            ) : (
              <Header title="Add products" subtitle={siteName} />
            )
          }
          deliveryCard={props.deliveryCard}
          basketAction={{ label: 'Review', onPress: showBasket }}
        />
      )}
      renderBasket={showCatalogue => (
        <BasketPane
          hasBrowseRow={!isReadOnly}
          onBrowse={showCatalogue}
          {...props}
        />
      )}
    />
  );
}
