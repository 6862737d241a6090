import { memo, type ReactNode } from 'react';
import type { ProductTotal } from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { QueryList } from '../../../components/QueryList';
import {
  type Selection,
  StackableRow,
  Text,
  useIsNarrow,
} from '../../../design-system';
import { getProductSearch } from '../../../domain/productSearch';
import {
  formatCount,
  formatQuantity,
  formatWeight,
  inflectNoun,
  isLooseGoods,
} from '../../../domain/quantities';
import { formatTotalWeight } from './ProductSummary';

/** Returns ["46 packs", "est. 47.2 kg"] or ["214", "bottles"]. */
function describeTotal(product: ProductTotal): [string, string] {
  const { quantity, unit, weightKg, isWeightEstimate } = product;
  if (!weightKg) {
    return [formatQuantity(quantity), inflectNoun(unit, quantity)];
  }
  if (isLooseGoods(product)) {
    return [formatWeight(weightKg), isWeightEstimate ? 'estimated' : 'weighed'];
  }
  return [
    formatCount(quantity, unit),
    formatTotalWeight(weightKg, isWeightEstimate),
  ];
}

interface ProductTotalRowProps {
  product: ProductTotal;
  isSelected: boolean;
  onSelect: (productId: string) => void;
}

function ProductTotalRowContent({
  product,
  isSelected,
  onSelect,
}: ProductTotalRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const [total, detail] = describeTotal(product);
  const customers = formatCount(product.customerCount, 'customer');
  const weighing =
    product.missingWeightCount > 0 &&
    `${product.missingWeightCount}\u00a0to\u00a0weigh`;
  return (
    <StackableRow
      leading={!isNarrow && <ProductThumbnail product={product} />}
      title={product.name}
      accessibilityDetails={[customers, weighing, `${total} ${detail}`]}
      trailing={
        <>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {total}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        </>
      }
      isSelected={isSelected}
      onPress={() => onSelect(product.productId)}
    >
      <Text variant="caption">
        {customers}
        {weighing && (
          <Text variant="caption" color="warning">{` · ${weighing}`}</Text>
        )}
      </Text>
    </StackableRow>
  );
}

const ProductTotalRow = memo(ProductTotalRowContent);

interface ProductTotalListProps {
  query: QueryState<unknown>;
  products: ProductTotal[] | undefined;
  selection: Selection;
  searchText?: string | null;
  header?: ReactNode;
  empty: ReactNode;
}

export function ProductTotalList({
  products,
  selection,
  searchText,
  ...listProps
}: ProductTotalListProps): ReactNode {
  return (
    <QueryList
      items={
        products && searchText
          ? getProductSearch(products)(searchText)
          : products
      }
      getKey={({ productId, unit }) => `${productId} ${unit}`}
      renderItem={product => (
        <ProductTotalRow
          product={product}
          isSelected={product.productId === selection.selectedId}
          onSelect={selection.selectId}
        />
      )}
      {...listProps}
    />
  );
}
