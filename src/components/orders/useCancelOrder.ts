import {
  type OrderSummary,
  useCancelOrderMutation,
} from '../../api/api.generated';
import { useToast } from '../../design-system';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useNotePrompt } from '../../hooks/useNotePrompt';

type CancellableOrder = Pick<OrderSummary, 'id' | 'number' | 'version'>;

/** Returns a function that asks for a reason, and resolves with whether the order was cancelled. */
export function useCancelOrder(): (
  order: CancellableOrder,
) => Promise<boolean> {
  const promptForNote = useNotePrompt();
  const showToast = useToast();
  const isStaff = useActiveContext().membership.role === 'staff';
  const [sendCancellation] = useCancelOrderMutation();

  return async function cancelOrder({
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
  };
}
