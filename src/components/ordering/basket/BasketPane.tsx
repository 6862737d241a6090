import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Icon,
  ListRow,
  MIN_TOUCH_SIZE,
  Row,
  RowGroup,
  Screen,
  ScreenList,
  type ScreenListProps,
  spacing,
  Text,
} from '../../../design-system';
import type { BasketLine } from '../../../domain/basketContent';
import { QueryList } from '../../QueryList';
import { type Notice, Notices } from '../Notices';
import { usePaneLayout } from '../usePaneLayout';
import { usePricedBasket } from '../usePricedBasket';
import { useRefreshAll } from '../useRefreshAll';
import { BasketLineRow } from './BasketLineRow';
import { BasketTotals } from './BasketTotals';
import { OrderNotesRow } from './OrderNotesRow';

export interface BasketPaneProps {
  /** As a side panel, the pane leaves `header` to the catalogue, and `deliveryCard` too unless the window is short. */
  header: ReactNode;
  deliveryCard?: ReactNode;
  panelTitle: string;
  panelAction?: ReactNode;
  notices?: Notice[];
  /** Shown above the lines. */
  fields?: ReactNode;
  /** A ListRow under the totals. */
  extraRow?: ReactNode;
  footnote?: string;
  footer: ReactNode;
  emptyTitle: string;
  onBrowse: () => void;
  /** Offers `onBrowse` under the lines too, for a screen that opens on its basket. */
  hasBrowseRow?: boolean;
}

export function BasketPane({
  notices = [],
  fields,
  onBrowse,
  ...props
}: BasketPaneProps): ReactNode {
  const {
    hasBasketPanel: isPanel,
    isDeliveryCardInPanel,
    isCompact,
  } = usePaneLayout();
  const { basket, catalogueQuery, productsById, totals } = usePricedBasket();
  const refreshAll = useRefreshAll(catalogueQuery);
  const isEmpty = basket.lines.length === 0;
  const lines =
    isEmpty || catalogueQuery.currentData ? basket.lines : undefined;

  const renderLine = useCallback(
    (line: BasketLine) => (
      <BasketLineRow
        line={line}
        product={productsById.get(line.productId)}
        isCompact={isCompact}
      />
    ),
    [isCompact, productsById],
  );

  const listProps: Omit<ScreenListProps<BasketLine>, 'items'> = {
    getKey: line => line.productId,
    renderItem: renderLine,
    header: (notices.length > 0 || fields) && (
      <>
        <Notices notices={notices} />
        {fields}
      </>
    ),
    empty: isEmpty && (
      <EmptyState
        icon={ShoppingBasket}
        title={props.emptyTitle}
        message="Products you add from the catalogue appear here."
        action={
          isPanel ? undefined : { label: 'Add products', onPress: onBrowse }
        }
      />
    ),
    footer: lines && (
      <>
        {!isEmpty && (
          <>
            <RowGroup>
              {props.hasBrowseRow && !isPanel && (
                <ListRow
                  leading={<Icon icon={Plus} color="brand" />}
                  title="Add products"
                  onPress={onBrowse}
                />
              )}
              <OrderNotesRow basket={basket} />
            </RowGroup>
            <BasketTotals totals={totals} footnote={props.footnote} />
          </>
        )}
        {props.extraRow ? <RowGroup>{props.extraRow}</RowGroup> : null}
      </>
    ),
  };
  const footer = lines && !isEmpty && props.footer;

  if (isPanel) {
    const title = (
      <Row style={styles.panelTitle}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} fill>
          {props.panelTitle}
        </Text>
        {props.panelAction}
      </Row>
    );
    return (
      <Screen
        isPanel
        header={title}
        toolbar={isDeliveryCardInPanel && props.deliveryCard}
        footer={footer}
      >
        <ScreenList items={lines ?? []} {...listProps} />
      </Screen>
    );
  }
  return (
    <Screen header={props.header} toolbar={props.deliveryCard} footer={footer}>
      <QueryList
        query={catalogueQuery}
        items={lines}
        onRefresh={refreshAll}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panelTitle: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
