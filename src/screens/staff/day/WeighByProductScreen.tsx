import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useGetDayViewQuery } from '../../../api/api.generated';
import {
  EmptyState,
  Header,
  ListDetailLayout,
  Screen,
  useSelection,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useLivePolling } from '../../../hooks/useLivePolling';
import { useToday } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';
import { DayProductDetail } from './DayProductDetail';
import { ProductTotalList } from './ProductTotalList';

export function WeighByProductScreen({
  route,
}: ScreenProps<'WeighByProduct'>): ReactNode {
  const { date } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const selection = useSelection();
  const query = useGetDayViewQuery({ date }, useLivePolling());
  const products = query.currentData?.products.filter(
    product =>
      product.missingWeightCount > 0 ||
      product.productId === selection.selectedId,
  );

  function openNextProduct(): void {
    const productIds = products?.map(product => product.productId) ?? [];
    const selectedIndex = productIds.lastIndexOf(selection.selectedId ?? '');
    selection.selectId(productIds[selectedIndex + 1] ?? null);
  }

  const list = (
    <Screen
      header={
        <Header
          title="Weigh by product"
          subtitle={formatRelativeDate(date, today)}
        />
      }
    >
      <ProductTotalList
        query={query}
        products={products}
        selection={selection}
        empty={
          <EmptyState
            icon={Scale}
            title="Everything is weighed"
            message="No closed order for this date is waiting for a weight."
            action={{
              label: 'Back to review',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
  return (
    <ListDetailLayout
      selection={selection}
      list={list}
      renderDetail={productId => (
        <DayProductDetail
          productId={productId}
          date={date}
          onCompleted={openNextProduct}
        />
      )}
      placeholder={{
        icon: Scale,
        title: 'Choose a product',
        message: 'Weigh it for every order in a row.',
      }}
    />
  );
}
