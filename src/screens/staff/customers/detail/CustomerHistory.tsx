import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { usePagedDocuments } from '../../../../api/pagedDocuments';
import { usePagedOrders } from '../../../../api/pagedOrders';
import { DocumentRow } from '../../../../components/documents/DocumentRow';
import { useOpenDocument } from '../../../../components/documents/useOpenDocument';
import { OrderSummaryRow } from '../../../../components/orders/OrderSummaryRow';
import { QueryList } from '../../../../components/QueryList';
import { EmptyState } from '../../../../design-system';
import { formatDate } from '../../../../domain/dates';
import { useToday } from '../../../../hooks/useSupplierTime';

export function CustomerOrders({
  customerId,
  hasSeveralSites,
}: {
  customerId: string;
  hasSeveralSites: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = usePagedOrders({ customerId });
  return (
    <QueryList
      query={query}
      items={query.currentData}
      getKey={order => order.id}
      renderItem={order => (
        <OrderSummaryRow
          order={order}
          title={formatDate(order.deliveryDate, today)}
          onPress={() =>
            navigation.navigate('OrderDetail', { orderId: order.id })
          }
          detail={hasSeveralSites ? order.siteName : undefined}
        />
      )}
      empty={
        <EmptyState
          icon={ReceiptText}
          title="No orders yet"
          message="To take one by phone, choose a site under Details."
        />
      }
    />
  );
}

export function CustomerDocuments({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const query = usePagedDocuments({ customerId });
  const openDocument = useOpenDocument();
  return (
    <QueryList
      query={query}
      items={query.currentData}
      getKey={item => item.id}
      renderItem={item => (
        <DocumentRow document={item} onPress={() => openDocument(item)} />
      )}
      empty={
        <EmptyState
          icon={FileText}
          title="No documents yet"
          message="Approving an order issues its delivery note, and delivering it issues the invoice."
        />
      }
    />
  );
}
