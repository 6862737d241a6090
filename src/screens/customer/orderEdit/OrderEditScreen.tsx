import type { ReactNode } from 'react';
import { useGetOrderQuery } from '../../../api/api.generated';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { useCutoffLock } from '../../../components/orders/useCutoffLock';
import { QueryPlaceholder } from '../../../components/QueryView';
import { Header, Screen, ScreenScroll } from '../../../design-system';
import { useRevalidation } from '../../../hooks/useRevalidation';
import type { ScreenProps } from '../../../navigation/routeParams';
import { OrderEditor } from './OrderEditor';

export function OrderEditScreen({
  route,
}: ScreenProps<'OrderEdit'>): ReactNode {
  const query = useGetOrderQuery({ id: route.params.orderId });
  useRevalidation(query);
  const order = useCutoffLock(query.currentData);

  if (!order) {
    return (
      <Screen header={<Header title="Change order" />}>
        <ScreenScroll>
          <QueryPlaceholder query={query} />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <BasketScope
      site={order}
      draftKey={`order:${order.id}`}
      orderLines={order.lines}
      isReadOnly={!order.allowedActions.includes('edit')}
    >
      <OrderEditor
        order={order}

        fetchOrder={async () => (await query.refetch()).data ?? order}
      />
    </BasketScope>
  );
}
