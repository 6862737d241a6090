import type { ReactNode } from 'react';
import { useGetOrderQuery } from '../../../api/api.generated';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { useCutoffLock } from '../../../components/orders/useCutoffLock';
import { ScreenLoader } from '../../../components/ScreenLoader';
import type { ScreenProps } from '../../../navigation/routeParams';
import { OrderEditor } from './OrderEditor';

export function OrderEditScreen({
  route,
}: ScreenProps<'OrderEdit'>): ReactNode {
  const query = useGetOrderQuery({ id: route.params.orderId });
  const currentData = useCutoffLock(query.currentData);
  return (
    <ScreenLoader title="Change order" query={{ ...query, currentData }}>
      {order => (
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
      )}
    </ScreenLoader>
  );
}
