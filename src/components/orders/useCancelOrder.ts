import {
  type OrderSummary,
  useCancelOrderMutation,
} from '../../api/api.generated';
import { getErrorMessage } from '../../api/errorMessages';
import { useDialogs, useToast } from '../../design-system';
import { useActiveContext } from '../../hooks/useActiveContext';
import { dataInvalidated } from '../../store/connectionSlice';
import { useAppDispatch } from '../../store/storeHooks';

type CancellableOrder = Pick<OrderSummary, 'id' | 'number' | 'version'>;

interface OrderCancellation {
  /** Asks for confirmation and a reason. Resolves with whether the order was cancelled. */
  cancelOrder: (order: CancellableOrder) => Promise<boolean>;
  isCancelling: boolean;
}

export function useCancelOrder(): OrderCancellation {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const showToast = useToast();
  const isStaff = useActiveContext().membership.role === 'staff';
  const [sendCancellation, { isLoading }] = useCancelOrderMutation();

  function cancelOrder({
    id,
    number,
    version,
  }: CancellableOrder): Promise<boolean> {
    return new Promise(resolve => {
      async function submitReason(reason: string): Promise<string | void> {
        if (isStaff && reason === '') {
          return 'Enter a reason for the customer.';
        }
        const { error } = await sendCancellation({
          id,
          cancelOrderRequest: { version, reason },
        });
        if (error) {
          // The order behind the dialog may be out of date.
          dispatch(dataInvalidated());
          return getErrorMessage(error);
        }
        showToast(`Order ${number} cancelled`);
        resolve(true);
      }

      dialogs.showPrompt({
        title: `Cancel order ${number}?`,
        message: isStaff
          ? 'The customer will see your reason. This can’t be undone.'
          : 'Nothing on it will be delivered. This can’t be undone.',
        field: {
          label: isStaff ? 'Reason' : 'Reason (optional)',
          autoFocus: isStaff,
          multiline: true,
          maxLength: 1000,
        },
        submitLabel: 'Cancel this order',
        isDestructive: true,
        onSubmit: submitReason,
        onClose: () => resolve(false),
      });
    });
  }

  return { cancelOrder, isCancelling: isLoading };
}
