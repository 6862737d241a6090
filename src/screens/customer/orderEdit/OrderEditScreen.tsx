import type { ReactNode } from 'react';
import { useGetOrderQuery } from '../../../api/api.generated';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { QueryPlaceholder } from '../../../components/QueryView';
import { Header, Screen, ScreenScroll } from '../../../design-system';
import { hasPassed } from '../../../domain/cutoff';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useRevalidation } from '../../../hooks/useRevalidation';
import { useSupplierTime } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';
import { OrderEditor } from './OrderEditor';

export function OrderEditScreen({
  route,
}: ScreenProps<'OrderEdit'>): ReactNode {
  const { role } = useActiveContext().membership;
  const query = useGetOrderQuery({ id: route.params.orderId });
  useRevalidation(query);
  const order = query.currentData;
  const isPastCutoff = useSupplierTime(
    now => order && hasPassed(order.cutoffAt, now),
  );

  if (!order) {
    return (
      <Screen header={<Header title="Edit order" />}>
        <ScreenScroll>
          <QueryPlaceholder query={query} />
        </ScreenScroll>
      </Screen>
    );
  }
  const isReadOnly =
    !order.allowedActions.includes('edit') ||
    (role === 'customer' && isPastCutoff);
  return (
    <BasketScope
      site={order}
      draftKey={`order:${order.id}`}
      orderLines={order.lines}
      isReadOnly={isReadOnly}
    >
      <OrderEditor
        order={order}
        status={
          order.status === 'open' && isPastCutoff ? 'closed' : order.status
        }
        fetchOrder={async () => (await query.refetch()).data ?? order}
      />
    </BasketScope>
  );
}
