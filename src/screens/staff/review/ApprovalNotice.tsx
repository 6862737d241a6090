import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Order } from '../../../api/api.generated';
import { useOpenDocument } from '../../../components/documents/useOpenDocument';
import { Banner } from '../../../design-system';

/** Keeps the delivery note one tap away after the screen has moved on to the next order. */
export function ApprovalNotice({ order }: { order: Order }): ReactNode {
  const openDocument = useOpenDocument();
  const deliveryNote = order.documents.find(
    ({ kind }) => kind === 'delivery_note',
  );
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      message={`Order ${order.number} approved`}
      action={
        deliveryNote && {
          label: 'Delivery note',
          onPress: () => openDocument(deliveryNote),
        }
      }
    />
  );
}
