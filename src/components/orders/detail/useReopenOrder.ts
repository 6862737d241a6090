import { type Order, useReopenOrderMutation } from '../../../api/api.generated';
import { useDialogs, useToast } from '../../../design-system';

interface OrderReopening {
  reopenOrder: (order: Order) => Promise<void>;
  isReopening: boolean;
  error: unknown;
  clearError: () => void;
}

export function useReopenOrder(): OrderReopening {
  const dialogs = useDialogs();
  const showToast = useToast();
  const [sendReopening, { isLoading, error, reset }] = useReopenOrderMutation();

  async function reopenOrder({ id, number, version }: Order): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Reopen order ${number}?`,
      message:
        'It goes back to Review, and its delivery note is withdrawn until you approve it again.',
      confirmLabel: 'Reopen order',
    });
    if (!isConfirmed) {
      return;
    }
    const { data } = await sendReopening({
      id,
      reopenOrderRequest: { version },
    });
    if (data) {
      showToast(`Order ${number} reopened`);
    }
  }

  return { reopenOrder, isReopening: isLoading, error, clearError: reset };
}
