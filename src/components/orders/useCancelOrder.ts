import {
  type OrderSummary,
  useCancelOrderMutation,
} from '../../api/api.generated';
import { useToast } from '../../design-system';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useNotePrompt } from '../useNotePrompt';

type CancellableOrder = Pick<OrderSummary, 'id' | 'number' | 'version'>;

interface OrderCancellation {
  /** Asks for confirmation and a reason. Resolves with whether the order was cancelled. */
  cancelOrder: (order: CancellableOrder) => Promise<boolean>;
  isCancelling: boolean;
}

export function useCancelOrder(): OrderCancellation {
  const promptForNote = useNotePrompt();
  const showToast = useToast();
  const isStaff = useActiveContext().membership.role === 'staff';
  const [sendCancellation, { isLoading }] = useCancelOrderMutation();

  async function cancelOrder({
    id,
    number,
    version,
  }: CancellableOrder): Promise<boolean> {
    const cancelledOrder = await promptForNote({
      title: `Cancel order ${number}?`,
      message: isStaff
        ? 'The customer will see your reason. This can’t be undone.'
        : 'Nothing on it will be delivered. This can’t be undone.',
      fieldLabel: 'Reason',
      requiredMessage: isStaff ? 'Enter a reason for the customer.' : undefined,
      submitLabel: 'Cancel this order',
      isDestructive: true,
      sendRequest: reason =>
        sendCancellation({
          id,
          cancelOrderRequest: { version, reason },
        }).unwrap(),
    });
    if (cancelledOrder) {
      showToast(`Order ${number} cancelled`);
    }
    return cancelledOrder !== undefined;
  }

  return { cancelOrder, isCancelling: isLoading };
}
