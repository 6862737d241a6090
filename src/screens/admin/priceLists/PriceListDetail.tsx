import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactNode, useState } from 'react';
import type { ProductSummary } from '../../../api/api.generated';
import { NoMatchingProducts } from '../../../components/products/NoMatchingProducts';
import { ProductFilterBar } from '../../../components/products/ProductFilterBar';
import type { ProductFilter } from '../../../components/products/useProductFilter';
import { QueryList } from '../../../components/QueryList';
import {
  Banner,
  EmptyState,
  Header,
  Screen,
  type Selection,
  useStableCallback,
} from '../../../design-system';
import { formatQuantity } from '../../../domain/quantities';
import { useRowFocus } from '../../../hooks/useRowFocus';
import { PercentageDialog } from './PercentageDialog';
import { PriceDraftFooter } from './PriceDraftFooter';
import { PriceListMenu } from './PriceListMenu';
import { PriceListSummaryCard } from './PriceListSummaryCard';
import { PriceRow } from './PriceRow';
import { usePriceDraft } from './usePriceDraft';
import { usePriceListActions } from './usePriceListActions';
import { usePriceListProducts } from './usePriceListProducts';

function EmptyPrices({
  hasProducts,
  filter,
}: {
  hasProducts: boolean;
  filter: ProductFilter<'unpriced'>;
}): ReactNode {
  const navigation = useNavigation();
  if (!hasProducts) {
    return (
      <EmptyState
        icon={Package}
        title="No products to price"
        message="Add or import your products first."
        action={{
          label: 'Go to Products',
          onPress: () => navigation.navigate('Products'),
        }}
      />
    );
  }
  if (filter.scope.status === 'unpriced' && filter.searchText === '') {
    return (
      <EmptyState
        icon={PackageCheck}
        title="Everything is priced"
        message="Customers on this list can order every active product."
      />
    );
  }
  return <NoMatchingProducts filter={filter} />;
}

interface PriceListDetailProps {
  id: string;
  onSelect: Selection['selectId'];
}

export function PriceListDetail({
  id,
  onSelect,
}: PriceListDetailProps): ReactNode {
  const { listRef, registerInput, focusRow } = useRowFocus<ProductSummary>();
  const { query, priceList, products, categories, filter, visibleProducts } =
    usePriceListProducts(id, listRef);
  const draft = usePriceDraft(id, priceList);
  const actions = usePriceListActions(onSelect);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const hasChanges = draft.changeCount > 0;
  const unpricedCount = priceList?.unpricedProductCount ?? 0;
  const unpricedLabel =
    unpricedCount > 0
      ? `Unpriced ${formatQuantity(unpricedCount)}`
      : 'Unpriced';

  function showProduct({ sku }: ProductSummary): void {
    filter.setScope({});
    filter.setSearchText(sku);
  }

  const setPriceText = useStableCallback(draft.setText);
  const focusRowAfter = useStableCallback((product: ProductSummary) => {
    const rowIndex = visibleProducts.indexOf(product) + 1;
    focusRow({ id: visibleProducts[rowIndex].id, rowIndex });
  });

  function renderRow(product: ProductSummary, index: number): ReactNode {
    return (
      <PriceRow
        product={product}
        savedPriceMinor={draft.getSavedPrice(product.id)}
        entry={draft.getEntry(product.id)}
        registerInput={registerInput}
        onChangeText={setPriceText}
        onNext={index < visibleProducts.length - 1 ? focusRowAfter : undefined}
      />
    );
  }

  const actionError = actions.errorMessage ? (
    <Banner
      tone="danger"
      message={actions.errorMessage}
      action={{ label: 'OK', onPress: actions.clearError }}
    />
  ) : null;

  return (
    <Screen
      // Unpinning would remount the header on rotation, and close its menu.
      isHeaderAlwaysPinned
      header={
        <Header
          title={priceList?.name ?? 'Price list'}
          subtitle="Prices exclude VAT"
          trailing={
            priceList && (
              <PriceListMenu
                priceList={priceList}
                actions={actions}
                hasUnsavedChanges={hasChanges}
              />
            )
          }
        />
      }
      toolbar={
        <ProductFilterBar
          filter={filter}
          statuses={[{ status: 'unpriced', label: unpricedLabel }]}
          categories={categories}
        />
      }
      footer={
        hasChanges ? (
          <PriceDraftFooter
            draft={draft}
            products={products}
            onShowProduct={showProduct}
          />
        ) : (
          actionError
        )
      }
    >
      <QueryList
        ref={listRef}
        query={query}
        items={priceList && products && visibleProducts}
        getKey={product => product.id}
        renderItem={renderRow}
        header={
          priceList &&
          filter.searchText === '' && (
            <PriceListSummaryCard
              priceList={priceList}
              canAdjust={visibleProducts.some(
                product => draft.getPrice(product.id) !== null,
              )}
              onAdjust={() => setIsAdjusting(true)}
            />
          )
        }
        empty={
          <EmptyPrices
            hasProducts={Boolean(products?.length)}
            filter={filter}
          />
        }
      />
      {isAdjusting && (
        <PercentageDialog
          products={visibleProducts}
          draft={draft}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Screen>
  );
}
