import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactNode, useRef } from 'react';
import {
  type ProductSummary,
  useListCategoriesQuery,
  useListProductsQuery,
} from '../../../api/api.generated';
import { combineQueries } from '../../../api/combineQueries';
import { AddButton } from '../../../components/editor/AddButton';
import type { EditorListProps } from '../../../components/editor/EditorLayout';
import { describeProduct } from '../../../components/products/describeProduct';
import { NoMatchingProducts } from '../../../components/products/NoMatchingProducts';
import { ProductFilterBar } from '../../../components/products/ProductFilterBar';
import { useProductFilter } from '../../../components/products/useProductFilter';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { QueryList } from '../../../components/QueryList';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  ListRow,
  Row,
  Screen,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';

function ProductLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        label="Categories"
        icon={LayoutGrid}
        variant="secondary"
        size="small"
        fill
        onPress={() => navigation.navigate('Categories')}
      />
      <Button
        label="Import"
        accessibilityLabel="Import from a spreadsheet"
        icon={FileUp}
        variant="secondary"
        size="small"
        fill
        onPress={() => navigation.navigate('Import', { kind: 'products' })}
      />
    </Row>
  );
}

interface ProductRowProps {
  product: ProductSummary;
  isSelected: boolean;
  onSelect: (productId: string) => void;
}

function ProductRowContent({
  product,
  isSelected,
  onSelect,
}: ProductRowProps): ReactNode {
  return (
    <ListRow
      title={product.name}
      subtitle={describeProduct(product)}
      accessibilityLabel={`${product.name}, ${describeProduct(product)}${product.active ? '' : ', inactive'}`}
      leading={<ProductThumbnail product={product} />}
      trailing={product.active ? undefined : <Badge label="Inactive" />}
      isSelected={isSelected}
      onPress={() => onSelect(product.id)}
    />
  );
}

const ProductRow = memo(ProductRowContent);

export function ProductList({
  selectedId,
  onSelect,
  onCreate,
}: EditorListProps): ReactNode {
  const productsQuery = useListProductsQuery();
  const categoriesQuery = useListCategoriesQuery();
  const products = productsQuery.currentData?.items;
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  const filter = useProductFilter<'inactive'>(products, listRef);
  const matches =
    filter.scope.status === 'inactive'
      ? filter.matches.filter(product => !product.active)
      : filter.matches;
  const hasNoProducts = products?.length === 0;

  return (
    <Screen
      header={
        <Header
          title="Products"
          subtitle={products && formatCount(products.length, 'product')}
          trailing={<AddButton label="Add product" onPress={onCreate} />}
        />
      }
      toolbar={
        !hasNoProducts && (
          <ProductFilterBar
            filter={filter}
            statuses={[{ status: 'inactive', label: 'Inactive' }]}
            categories={categoriesQuery.currentData?.items}
          />
        )
      }
    >
      <QueryList
        ref={listRef}
        query={combineQueries(productsQuery, categoriesQuery)}
        items={products && matches}
        getKey={product => product.id}
        header={filter.searchText === '' && <ProductLinks />}
        renderItem={product => (
          <ProductRow
            product={product}
            isSelected={product.id === selectedId}
            onSelect={onSelect}
          />
        )}
        empty={
          hasNoProducts ? (
            <EmptyState
              icon={Package}
              title="No products yet"
              message="Import your spreadsheet, or add products one at a time."
              action={{ label: 'Add your first product', onPress: onCreate }}
            />
          ) : (
            <NoMatchingProducts filter={filter} />
          )
        }
      />
    </Screen>
  );
}
