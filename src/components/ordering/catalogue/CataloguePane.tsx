import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CatalogueProduct } from '../../../api/api.generated';
import {
  type ButtonProps,
  Card,
  Column,
  EmptyState,
  Row,
  Screen,
} from '../../../design-system';
import { QueryList } from '../../QueryList';
import { type Notice, Notices } from '../Notices';
import { usePaneLayout } from '../usePaneLayout';
import { useRefreshAll } from '../useRefreshAll';
import { BasketBar } from './BasketBar';
import { CatalogueFilters } from './CatalogueFilters';
import { ProductRow } from './ProductRow';
import { ProductSheet } from './ProductSheet';
import { useListColumnCount } from './useListColumnCount';
import { useListReset } from './useListReset';
import { useProductList } from './useProductList';

function EmptyCatalogue({ searchText }: { searchText: string }): ReactNode {
  return searchText ? (
    <EmptyState
      icon={SearchX}
      title="No matching products"
      message={`Nothing matches “${searchText.trim()}”. Try fewer words or the product code.`}
    />
  ) : (
    <EmptyState
      icon={Store}
      title="No products available yet."
      message="Products appear here once they have a price for this account."
    />
  );
}

interface CataloguePaneProps {
  header: ReactNode;
  deliveryCard?: ReactNode;
  notices?: Notice[];
  /** The button of the BasketBar, which a narrow window shows. */
  basketAction: ButtonProps;
}

export function CataloguePane({
  header,
  deliveryCard,
  notices = [],
  basketAction,
}: CataloguePaneProps): ReactNode {
  const layout = usePaneLayout();
  const list = useProductList();
  const refreshAll = useRefreshAll(list.query);
  const listRef = useRef<FlashListRef<CatalogueProduct>>(null);
  const columnCount = useListColumnCount(listRef, layout.columnCount);
  const { listedItems, resetList } = useListReset(
    listRef,
    list.products,
    columnCount,
  );
  const [openProductId, setOpenProductId] = useState<string>();
  const openProduct = openProductId
    ? list.query.currentData?.products.find(({ id }) => id === openProductId)
    : undefined;
  // Notices and the basket bar would hide the empty state on a small phone.
  const hasNoMatches = list.searchText !== '' && list.products?.length === 0;
  const isGrid = columnCount > 1;
  const hasDeliveryCard =
    Boolean(deliveryCard) && !layout.isDeliveryCardInPanel;

  const lastQuantityById = list.selectedGroup?.lastQuantityById;
  const renderProduct = useCallback(
    (product: CatalogueProduct) => {
      const row = (
        <ProductRow
          product={product}
          lastQuantity={lastQuantityById?.get(product.id)}
          isCompact={layout.isCompact}
          onOpen={setOpenProductId}
        />
      );
      return isGrid ? (
        <Card padding="none" justify="center" style={styles.gridCard}>
          {row}
        </Card>
      ) : (
        row
      );
    },
    [isGrid, lastQuantityById, layout.isCompact],
  );

  return (
    <Screen
      isFullWidth
      header={
        isGrid && hasDeliveryCard ? (
          <Row gap="md">
            <Column fill>{header}</Column>
            <Column fill>{deliveryCard}</Column>
          </Row>
        ) : (
          header
        )
      }
      toolbar={
        <>
          {!isGrid && hasDeliveryCard && deliveryCard}
          <CatalogueFilters list={list} onChange={resetList} />
        </>
      }
      footer={
        !layout.hasBasketPanel &&
        !hasNoMatches && <BasketBar action={basketAction} />
      }
    >
      <QueryList
        ref={listRef}
        query={list.query}
        items={listedItems}
        variant={isGrid ? 'cards' : 'grouped'}
        numColumns={columnCount}
        getKey={product => product.id}
        renderItem={renderProduct}
        header={
          list.products &&
          !hasNoMatches &&
          notices.length > 0 && <Notices notices={notices} />
        }
        empty={<EmptyCatalogue searchText={list.searchText} />}
        onRefresh={refreshAll}
      />
      {openProduct && (
        <ProductSheet
          product={openProduct}
          onClose={() => setOpenProductId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ gridCard: { flexGrow: 1 } });
