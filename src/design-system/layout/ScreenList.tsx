import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { type ReactNode, type Ref, useCallback, useContext } from 'react';
import { ActivityIndicator, type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { Column } from '../components/Flex';
import { createStylesHook, useColors } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { ScreenContentContext } from './layoutContexts';
import { useRefreshControl } from './useRefreshControl';

const HALF_GAP = spacing.md / 2;
/** Points rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;

export interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'getItemType' | 'onEndReached' | 'onScroll'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** 'grouped' joins the rows into one card; 'cards' spaces items that draw their own. */
  variant?: 'grouped' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  isLoadingMore?: boolean;
  onRefresh?: () => unknown;
}

function ListScrollView(props: ScrollViewProps): ReactNode {
  const { footerHeight } = useContext(ScreenContentContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      {...props}
    />
  );
}

function renderScrollComponent(props: ScrollViewProps): ReactNode {
  return <ListScrollView {...props} />;
}

/** Takes the free height to centre an EmptyState, unless the keyboard would then cover it. */
function EmptyArea({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View style={[styles.inset, !isKeyboardVisible && styles.grow]}>
      {children}
    </View>
  );
}

/** A Screen's virtualised list. Rows are recycled, so they must not keep state of their own. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  variant = 'grouped',
  header,
  footer,
  empty,
  isLoadingMore,
  onRefresh,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { scrollingHeader, bottomPadding } = useContext(ScreenContentContext);
  const refreshControl = useRefreshControl(onRefresh);
  const lastIndex = items.length - 1;
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View
        style={
          variant === 'cards'
            ? styles.spaced
            : [
                styles.row,
                index === 0 && styles.firstRow,
                index === lastIndex && styles.lastRow,
              ]
        }
      >
        {renderItem(item, index)}
      </View>
    ),
    [lastIndex, renderItem, styles, variant],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={
        <View style={styles.inset}>
          {scrollingHeader}
          {header ? (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          ) : null}
        </View>
      }
      ListEmptyComponent={empty ? <EmptyArea>{empty}</EmptyArea> : null}
      ListFooterComponent={
        <Column
          gap="md"
          style={[styles.inset, variant === 'grouped' && styles.footer]}
        >
          {isLoadingMore && (
            <ActivityIndicator aria-label="Loading more" color={colors.brand} />
          )}
          {footer}
        </Column>
      }
      renderScrollComponent={renderScrollComponent}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...(items.length === 0 && styles.grow),
        paddingHorizontal: spacing.lg - HALF_GAP,
        paddingBottom: bottomPadding,
      }}
      {...listProps}
    />
  );
}

// Each item carries half of the gap between columns on both sides.
const useStyles = createStylesHook(colors => ({
  inset: { marginHorizontal: HALF_GAP },
  grow: { flexGrow: 1 },
  // A grid's cell has the minimum height of its row's tallest item, which a card can then fill.
  spaced: {
    flexGrow: 1,
    paddingHorizontal: HALF_GAP,
    paddingBottom: spacing.md,
  },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  // FlashList ignores a 1-pixel change in height, so a recycled first row must be no taller.
  row: {
    marginHorizontal: HALF_GAP,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
